import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from './key-value-storage';
import { isBackupKey } from './persisted-store';

export type StorageProblem = 'unreadable' | 'writeFailed';

export interface MonitoredStorage extends KeyValueStorage {
  /** The latest problem that the user has not dismissed. */
  readonly problemStore: StoreApi<{ readonly problem: StorageProblem | null }>;
}

/** Wraps a storage so that its calls never reject; problems go to `problemStore`. */
export function createMonitoredStorage(
  storage: KeyValueStorage
): MonitoredStorage {
  const problemStore: MonitoredStorage['problemStore'] = createStore(() => ({
    problem: null,
  }));
  const reportWriteFailure = (): void =>
    problemStore.setState({ problem: 'writeFailed' });

  return {
    problemStore,
    getItem: (key) =>
      storage.getItem(key).catch(() => {
        problemStore.setState({ problem: 'unreadable' });
        return null;
      }),
    setItem: (key, value) => {
      if (isBackupKey(key)) problemStore.setState({ problem: 'unreadable' });
      return storage.setItem(key, value).catch(reportWriteFailure);
    },
    removeItem: (key) => storage.removeItem(key).catch(reportWriteFailure),
  };
}
