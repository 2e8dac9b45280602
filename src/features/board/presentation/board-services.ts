import { createServiceContext } from '@/core/services/create-service-context';

import type { BoardStore } from '../data/board-store';
import type { KioskMode } from '../domain/kiosk-mode';

export interface BoardServices {
  readonly store: BoardStore;
  readonly kioskMode: KioskMode;
}

export const [BoardContext, useBoardServices] =
  createServiceContext<BoardServices>('Board');
