import { z } from 'zod';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';
import type { Clock } from '@/core/time/clock';

/** Issues the timestamps that order edits across devices. */
export interface RecordClock {
  /** Returns the server's time as far as known, always later than the previous timestamp and the last server time. */
  readonly createTimestamp: () => string;
  /** Corrects the clock by a server time that has just arrived. */
  readonly calibrate: (serverTime: string) => void;
}

export async function createRecordClock(
  storage: KeyValueStorage,
  deviceClock: Clock
): Promise<RecordClock> {
  const store = await createPersistedStore({
    storage,
    key: 'record-clock',
    version: 1,
    schema: z.object({ offsetMs: z.number(), latestTime: z.number() }),
    initialState: { offsetMs: 0, latestTime: 0 },
    createActions: () => ({}),
  });

  return {
    createTimestamp: () => {
      const { offsetMs, latestTime } = store.getState();
      const time = Math.max(deviceClock.now() + offsetMs, latestTime + 1);
      store.setState({ latestTime: time });
      return new Date(time).toISOString();
    },
    calibrate: (serverTime) => {
      // Resetting `latestTime` recovers from a device clock that was once far ahead.
      const latestTime = Date.parse(serverTime);
      store.setState({ offsetMs: latestTime - deviceClock.now(), latestTime });
    },
  };
}
