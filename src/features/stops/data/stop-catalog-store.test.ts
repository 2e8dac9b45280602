import { POSTPLATZ, STOP_INDEX } from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { createMemoryStorage } from '@dev/fakes/memory-storage';

import { createApiClient } from '@/core/api/api-client';

import { createStopCatalogStore } from './stop-catalog-store';

const BUNDLED_INDEX = { version: 'bundled', stops: [POSTPLATZ] };

function createCatalogStore({
  fault = null,
  fileStorage = createMemoryStorage(),
} = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setFault(fault);
  const api = createApiClient('https://api.test', fakeApi.httpAdapter);
  return createStopCatalogStore({
    api,
    fileStorage,
    loadBundledStopIndex: () => BUNDLED_INDEX,
  });
}

async function loadCatalog(options) {
  const store = createCatalogStore(options);
  await store.getState().updateCatalog();
  return store.getState();
}

test("the server's index replaces a bundled one of another version", async () => {
  expect((await loadCatalog()).catalog.stops).toEqual(STOP_INDEX.stops);
});

test('the bundled index serves while the server is unreachable', async () => {
  expect((await loadCatalog({ fault: { kind: 'fail' } })).catalog.version).toBe(
    'bundled'
  );
});

test('a downloaded index is still there after an offline restart', async () => {
  const fileStorage = createMemoryStorage();
  await loadCatalog({ fileStorage });

  const { catalog } = await loadCatalog({
    fileStorage,
    fault: { kind: 'fail' },
  });

  expect(catalog.version).toBe(STOP_INDEX.version);
});

test('a damaged stored index falls back to the bundled one', async () => {
  const fileStorage = createMemoryStorage({
    'stop-index': '{"version":1,"value":{"stops":[',
  });
  expect(
    (await loadCatalog({ fileStorage, fault: { kind: 'fail' } })).catalog
      .version
  ).toBe('bundled');
});

test('status 304 is no failure', async () => {
  expect(
    (await loadCatalog({ fault: { kind: 'refuse', status: 304 } })).failureKind
  ).toBeNull();
});

describe('a download of two minutes', () => {
  let store;
  beforeEach(() => {
    jest.useFakeTimers();
    store = createCatalogStore({ fault: { kind: 'delay', delayMs: 120_000 } });
    void store.getState().updateCatalog();
  });
  afterEach(() => jest.useRealTimers());

  test('is reported as slow after ten seconds', async () => {
    await jest.advanceTimersByTimeAsync(10_000);
    expect(store.getState().failureKind).toBe('slow');
  });

  test('still arrives', async () => {
    await jest.advanceTimersByTimeAsync(120_000);
    expect(store.getState()).toMatchObject({
      catalog: { version: STOP_INDEX.version },
      failureKind: null,
    });
  });
});
