export type { OfflineStore } from './data/offline-store';
export { overlayLiveBoard } from './domain/live-overlay';
export {
  useOfflineBoards,
  usePackIndex,
  usePacks,
} from './presentation/use-offline';
