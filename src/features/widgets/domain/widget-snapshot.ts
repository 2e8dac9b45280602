import type { TFunction } from 'i18next';

import type { Board } from '@/core/api/types';
import type { Pack } from '@/features/offline/domain/pack';

/** Everything that is known about one favourite's departures. */
export interface WidgetSource {
  readonly stopId: string;
  readonly name: string;
  readonly town: string;
  /** Empty for all lines. */
  readonly lineIds: readonly string[];
  readonly pack: Pack | undefined;
  /** The server's answer at `updatedAt`, already filtered by `lineIds`. */
  readonly liveBoard: Board | undefined;
}

export interface WidgetSnapshot {
  readonly hasPlus: boolean;
  /** One for each favourite, in their order. */
  readonly sources: readonly WidgetSource[];
  /** Epoch milliseconds. */
  readonly updatedAt: number;
  readonly t: TFunction<['widgets', 'common']>;
}

/** The home screen of the platform. */
export interface WidgetHost {
  /** Redraws every widget from `snapshot`. */
  readonly publishSnapshot: (
    snapshot: WidgetSnapshot,
    stopIdsByWidgetId: Readonly<Record<string, string>>
  ) => Promise<void>;
}
