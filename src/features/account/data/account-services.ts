import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import type { Clock } from '@/core/time/clock';

import { type AuthClient, createAuthClient } from './auth-client';
import { createAuthorize } from './authorize';
import { createSessionStore, type SessionStore } from './session-store';
import {
  createSyncStore,
  type SyncDependencies,
  type SyncStore,
} from './sync-store';

export interface AccountAdapters {
  /** The keychain or keystore, for tokens. */
  readonly secureStorage: KeyValueStorage;
  /** Returns the digest in hexadecimal. */
  readonly hashSha256: (text: string) => Promise<string>;
}

export interface AccountServices {
  readonly sessionStore: SessionStore;
  readonly authClient: AuthClient;
  readonly syncStore: SyncStore;
}

interface Dependencies
  extends
    AccountAdapters,
    Omit<SyncDependencies, 'authorize' | 'sessionStore'> {
  /** The real time, whereas `clock` is the time that screens show. */
  readonly deviceClock: Clock;
  readonly createId: () => string;
}

export async function createAccountServices(
  dependencies: Dependencies
): Promise<AccountServices> {
  const sessionStore = await createSessionStore(dependencies.secureStorage);
  const authorize = createAuthorize(dependencies.api, sessionStore);
  return {
    sessionStore,
    authClient: createAuthClient({ ...dependencies, sessionStore, authorize }),
    syncStore: await createSyncStore({
      ...dependencies,
      sessionStore,
      authorize,
    }),
  };
}
