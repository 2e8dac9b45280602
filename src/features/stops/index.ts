export type { NearbyStop, StopCatalog } from './domain/stop-catalog';
export { StopSearchResults } from './presentation/stop-search-results';
export { useStop, useStopCatalog } from './presentation/use-stops';
