import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { ApiFailure } from '@/core/api/api-failure';
import type { DeviceStatusStore } from '@/core/device/device-status';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';
import type { Clock } from '@/core/time/clock';

import { joinAccount, type JoinStrategy } from '../domain/join-account';
import { mergeResponse } from '../domain/merge-response';
import type { SessionStore } from './session-store';
import {
  createSyncClient,
  type SyncClient,
  type SyncClientDependencies,
} from './sync-client';

export const SYNC_RETRY_DELAY_MS = 60_000;

type Blocker = 'plusRequired' | 'otherAccount' | 'offline';

export type SyncProgress =
  | { readonly status: Blocker | 'syncing' }
  | { readonly status: 'synced'; readonly syncedAt: number }
  | { readonly status: 'failed'; readonly failure: ApiFailure };

export interface SyncState {
  /** Meaningful only while an account is signed in. */
  readonly progress: SyncProgress;
  /** Resolves when the sync has ended, in any way. */
  readonly syncNow: () => Promise<void>;
  /** Answers the `otherAccount` status. */
  readonly confirmTakeover: (strategy: JoinStrategy) => void;
  /** Whether this device has ever synced. */
  readonly hasSyncedBefore: () => boolean;
}

export type SyncStore = StoreApi<SyncState>;

type EntitlementSource = Pick<
  StoreApi<{ readonly entitlement: { readonly active: boolean } }>,
  'getState' | 'subscribe'
>;

export interface SyncDependencies extends SyncClientDependencies {
  readonly storage: KeyValueStorage;
  readonly clock: Clock;
  readonly deviceStatus: DeviceStatusStore;
  readonly sessionStore: SessionStore;
  readonly entitlementStore: EntitlementSource;
}

interface Connection {
  readonly accountId: string;
  readonly client: SyncClient;
  takeoverStrategy?: JoinStrategy;
}

/** Syncs at launch, after an edit, on foreground and on reconnect, one request at a time. */
export async function createSyncStore(
  dependencies: SyncDependencies
): Promise<SyncStore> {
  const {
    storage,
    clock,
    deviceStatus,
    sessionStore,
    entitlementStore,
    favouritesStore,
    settingsStore,
  } = dependencies;
  const ownerStore = await createPersistedStore<{ accountId: string | null }>({
    storage,
    key: 'sync-owner',
    version: 1,
    schema: z.object({ accountId: z.string().nullable() }),
    initialState: { accountId: null },
    createActions: () => ({}),
  });

  let connection: Connection | undefined;
  let isRequestDue = false;
  let isRunning = false;
  let lastRun = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<SyncState>(() => ({
    progress: { status: 'syncing' },
    syncNow,
    confirmTakeover: (strategy) => {
      if (connection) connection.takeoverStrategy = strategy;
      void syncNow();
    },
    hasSyncedBefore: () => ownerStore.getState().accountId !== null,
  }));

  function findBlocker({
    accountId,
    takeoverStrategy,
  }: Connection): Blocker | undefined {
    if (!entitlementStore.getState().entitlement.active) return 'plusRequired';
    const ownerId = ownerStore.getState().accountId;
    if (ownerId !== null && ownerId !== accountId && !takeoverStrategy)
      return 'otherAccount';
    return deviceStatus.getState().isOnline ? undefined : 'offline';
  }

  /** Sends one request. Its response is dropped if the account has changed meanwhile. */
  async function exchangeRecords(
    source: Connection
  ): Promise<ApiFailure | undefined> {
    const isOwner = ownerStore.getState().accountId === source.accountId;
    const result = await source.client.exchangeRecords((exchange) => {
      if (source !== connection) return undefined;
      return isOwner
        ? mergeResponse(exchange)
        : joinAccount(exchange, source.takeoverStrategy ?? 'merge');
    });
    if (result.isErr()) return result.error;
    if (!isOwner && source === connection)
      ownerStore.setState({ accountId: source.accountId });
    return undefined;
  }

  async function runSync(): Promise<void> {
    isRunning = true;
    clearTimeout(retryTimer);
    let failure: ApiFailure | undefined;
    while (
      connection &&
      !findBlocker(connection) &&
      (isRequestDue || (!failure && connection.client.hasPendingRecords()))
    ) {
      isRequestDue = false;
      store.setState({ progress: { status: 'syncing' } });
      failure = await exchangeRecords(connection);
    }
    isRunning = false;
    reportOutcome(failure);
  }

  function reportOutcome(failure: ApiFailure | undefined): void {
    if (!connection) return;
    const blocker = findBlocker(connection);
    if (blocker) {
      store.setState({ progress: { status: blocker } });
    } else if (failure) {
      store.setState({ progress: { status: 'failed', failure } });
      retryTimer = setTimeout(syncInForeground, SYNC_RETRY_DELAY_MS);
    } else {
      store.setState({ progress: { status: 'synced', syncedAt: clock.now() } });
    }
  }

  function syncNow(): Promise<void> {
    isRequestDue = true;
    if (!isRunning) lastRun = runSync();
    return lastRun;
  }

  function syncInForeground(): void {
    if (deviceStatus.getState().isForeground) void syncNow();
  }

  /** A running sync finds new edits by itself. */
  function syncAfterEdit(): void {
    if (!isRunning) void syncNow();
  }

  function connectAccount(): void {
    const accountId = sessionStore.getState().session?.accountId;
    if (accountId === connection?.accountId) return;
    connection =
      accountId === undefined
        ? undefined
        : { accountId, client: createSyncClient(dependencies) };
    syncInForeground();
  }

  sessionStore.subscribe(connectAccount);
  deviceStatus.subscribe(syncInForeground);
  entitlementStore.subscribe((state, previous) => {
    if (state.entitlement.active !== previous.entitlement.active)
      syncInForeground();
  });
  favouritesStore.subscribe(syncAfterEdit);
  settingsStore.subscribe(syncAfterEdit);
  connectAccount();
  return store;
}
