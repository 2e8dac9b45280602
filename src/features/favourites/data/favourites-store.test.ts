import { DRESDEN_HBF, LEIPZIG_HBF, POSTPLATZ } from '@dev/fakes/api-fixtures';
import { createMemoryStorage } from '@dev/fakes/memory-storage';

import { listFavourites } from '../domain/favourite';
import { createFavouritesStore } from './favourites-store';

async function createStoreWith(...stops) {
  let counter = 0;
  const createValue = () => String(++counter);
  const store = await createFavouritesStore({
    storage: createMemoryStorage(),
    createId: createValue,
    createTimestamp: createValue,
  });
  stops.forEach((stop) => store.getState().addFavourite(stop));
  return store;
}

function listStopIds(store) {
  return listFavourites(store.getState().records).map(
    (favourite) => favourite.stopId
  );
}

test('a new favourite goes last', async () => {
  const store = await createStoreWith(POSTPLATZ, DRESDEN_HBF);
  expect(listStopIds(store)).toEqual([POSTPLATZ.id, DRESDEN_HBF.id]);
});

test('a removed favourite stays as a deleted record', async () => {
  const store = await createStoreWith(POSTPLATZ);
  store.getState().removeFavourite(POSTPLATZ.id);
  expect(store.getState().records).toMatchObject([
    { stopId: POSTPLATZ.id, deleted: true },
  ]);
});

test('adding a removed stop again reuses its record', async () => {
  const store = await createStoreWith(POSTPLATZ);
  const [{ id }] = store.getState().records;
  store.getState().removeFavourite(POSTPLATZ.id);

  store.getState().addFavourite(POSTPLATZ);

  expect(store.getState().records).toMatchObject([{ id, deleted: false }]);
});

test('a favourite moves to the target index', async () => {
  const store = await createStoreWith(POSTPLATZ, DRESDEN_HBF, LEIPZIG_HBF);
  store.getState().moveFavourite(LEIPZIG_HBF.id, 0);
  expect(listStopIds(store)).toEqual([
    LEIPZIG_HBF.id,
    POSTPLATZ.id,
    DRESDEN_HBF.id,
  ]);
});

test('a move leaves updatedAt unchanged', async () => {
  const store = await createStoreWith(POSTPLATZ, DRESDEN_HBF);
  const listTimestamps = () =>
    store.getState().records.map((record) => record.updatedAt);
  const expectedTimestamps = listTimestamps();

  store.getState().moveFavourite(DRESDEN_HBF.id, 0);

  expect(listTimestamps()).toEqual(expectedTimestamps);
});
