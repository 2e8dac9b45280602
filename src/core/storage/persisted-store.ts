import { fromThrowable } from 'neverthrow';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from './key-value-storage';

export interface StoredValueOptions<T> {
  readonly storage: KeyValueStorage;
  readonly key: string;
  /** The format version. A value of another version counts as unreadable. */
  readonly version: number;
  readonly schema: z.ZodType<T>;
}

const BACKUP_KEY_SUFFIX = '.unreadable';

const parseJson = fromThrowable((text: string): unknown => JSON.parse(text));

/**
 * Returns the stored value, or undefined when it is missing or unreadable. An
 * unreadable value moves to `<key>.unreadable`, where no write replaces it.
 */
export async function readStoredValue<T>({
  storage,
  key,
  version,
  schema,
}: StoredValueOptions<T>): Promise<T | undefined> {
  const text = await storage.getItem(key);
  if (text === null) return undefined;

  const envelope = z
    .object({ version: z.literal(version), value: z.unknown() })
    .safeParse(parseJson(text).unwrapOr(undefined));
  const parsed = envelope.success
    ? schema.safeParse(envelope.data.value)
    : envelope;
  if (parsed.success) return parsed.data;

  await storage.setItem(key + BACKUP_KEY_SUFFIX, text);
  await storage.removeItem(key);
  return undefined;
}

export function isBackupKey(key: string): boolean {
  return key.endsWith(BACKUP_KEY_SUFFIX);
}

export function writeStoredValue<T>(
  { storage, key, version }: StoredValueOptions<T>,
  value: T
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version, value }));
}

/**
 * Loads a store from storage and writes it back after every change. Actions are
 * functions, which JSON omits.
 */
export async function createPersistedStore<
  Stored extends object,
  Actions extends object = object,
>(
  options: StoredValueOptions<Stored> & {
    readonly initialState: Stored;
    readonly createActions: (
      set: (state: Partial<Stored>) => void,
      get: () => Stored
    ) => Actions;
  }
): Promise<StoreApi<Stored & Actions>> {
  const storedState = (await readStoredValue(options)) ?? options.initialState;
  const store = createStore<Stored & Actions>((set, get) => ({
    ...storedState,
    ...options.createActions((changes) => set({ ...get(), ...changes }), get),
  }));
  store.subscribe((state) => void writeStoredValue(options, state));
  return store;
}
