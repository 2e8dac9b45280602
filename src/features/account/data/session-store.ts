import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createMonitoredStorage } from '@/core/storage/monitored-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';

const sessionSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** By the device's clock. */
  signedInAt: z.number(),
});

const sessionStateSchema = z.object({
  session: sessionSchema.nullable(),
  /** The server, not the user, ended the last session. */
  wasSessionEnded: z.boolean(),
  /** The secret that binds the requested links to this device. */
  pendingLink: z
    .object({ codeVerifier: z.string(), resetsPassword: z.boolean() })
    .nullable(),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionStore = StoreApi<z.infer<typeof sessionStateSchema>>;

export function createSessionStore(
  secureStorage: KeyValueStorage
): Promise<SessionStore> {
  return createPersistedStore<z.infer<typeof sessionStateSchema>>({
    // An unreadable keychain counts as signed out, and must not stop the app from starting.
    storage: createMonitoredStorage(secureStorage),
    key: 'session',
    version: 1,
    schema: sessionStateSchema,
    initialState: { session: null, wasSessionEnded: false, pendingLink: null },
    createActions: () => ({}),
  });
}
