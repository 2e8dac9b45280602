import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { z } from 'zod';

import { createMonitoredStorage } from './monitored-storage';
import { createPersistedStore } from './persisted-store';

function createCounterStore(storage) {
  return createPersistedStore({
    storage,
    key: 'counter',
    version: 2,
    schema: z.object({ count: z.number() }),
    initialState: { count: 0 },
    createActions: (set, get) => ({
      increment: () => set({ count: get().count + 1 }),
    }),
  });
}

test('a new store has the state that the previous one wrote', async () => {
  const storage = createMemoryStorage();
  (await createCounterStore(storage)).getState().increment();

  expect((await createCounterStore(storage)).getState().count).toBe(1);
});

test('the stored value carries the format version', async () => {
  const storage = createMemoryStorage();
  (await createCounterStore(storage)).getState().increment();

  expect(JSON.parse(await storage.getItem('counter'))).toEqual({
    version: 2,
    value: { count: 1 },
  });
});

describe.each([
  ['truncated JSON', '{"version":2,"val'],
  ['a wrong type', '{"version":2,"value":{"count":"many"}}'],
  ['another version', '{"version":3,"value":{"count":5}}'],
])('with %s in storage', (_name, text) => {
  test('the store starts from its initial state', async () => {
    const store = await createCounterStore(
      createMemoryStorage({ counter: text })
    );
    expect(store.getState().count).toBe(0);
  });

  test('a later write leaves a backup of the text', async () => {
    const storage = createMemoryStorage({ counter: text });
    (await createCounterStore(storage)).getState().increment();
    expect(await storage.getItem('counter.unreadable')).toBe(text);
  });
});

test('a failed read is reported as a problem', async () => {
  const storage = createMonitoredStorage({
    ...createMemoryStorage(),
    getItem: () => Promise.reject(new Error('I/O error')),
  });

  await createCounterStore(storage);

  expect(storage.problemStore.getState().problem).toBe('unreadable');
});
