import { POSTPLATZ } from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { renderHook } from '@testing-library/react-native';

import { useSearchIndexing } from './use-stops';

const STOPS = Array.from({ length: 1000 }, (_, index) => ({
  ...POSTPLATZ,
  id: `stop-${index}`,
  name: `Stop ${index}`,
}));

async function startIndexing() {
  const app = await createTestApp({
    api: createFakeApi({ 'GET /stops': { version: 'large', stops: STOPS } }),
  });
  const { catalog } = app.services.stops.catalogStore.getState();
  const extendSearchIndex = jest.spyOn(catalog, 'extendSearchIndex');
  await renderHook(useSearchIndexing, { wrapper: app.Wrapper });
  return { catalog, extendSearchIndex };
}

test('the first render does no indexing', async () => {
  const { extendSearchIndex } = await startIndexing();
  expect(extendSearchIndex).not.toHaveBeenCalled();
});

test('indexing runs in batches and stops when it is complete', async () => {
  const { extendSearchIndex } = await startIndexing();

  await advanceTime(1000);

  expect(extendSearchIndex.mock.results.map(({ value }) => value)).toEqual([
    false,
    false,
    false,
    false,
    true,
  ]);
});

test('a search during indexing finds the last stop', async () => {
  const { catalog } = await startIndexing();
  await advanceTime(20);

  expect(catalog.searchStops('stop 999', 'dresden')).toEqual([STOPS[999]]);
});
