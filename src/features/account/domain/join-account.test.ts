import { createFavouriteRecord } from '@dev/fakes/account-fixtures';

import { listFavourites } from '@/features/favourites/domain/favourite';
import { createDefaultSettings } from '@/features/settings/domain/settings';

import { joinAccount } from './join-account';

const LATE = '2027-01-03T00:00:00.000Z';
const NOW = '2027-01-04T00:00:00.000Z';
const localSettings = { ...createDefaultSettings('de'), updatedAt: LATE };

function joinRecords({
  local = [],
  before = local,
  account = [],
  accountSettings = undefined,
  strategy = 'merge',
}) {
  const exchange = {
    before: { favourites: before, settings: localSettings },
    local: { favourites: local, settings: localSettings },
    sent: { favourites: [] },
    received: { favourites: account, settings: accountSettings },
    timestamp: NOW,
  };
  const { favourites, settings } = joinAccount(exchange, strategy);
  return {
    stopIds: listFavourites(favourites).map((favourite) => favourite.stopId),
    favourites,
    settings,
  };
}

const [a, b, c] = ['A', 'B', 'C'].map((stopId, sortIndex) =>
  createFavouriteRecord(stopId, { sortIndex })
);

test("appends the device's favourites to the account's, without duplicates", () => {
  expect(joinRecords({ local: [b, a, c], account: [c] }).stopIds).toEqual([
    'C',
    'A',
    'B',
  ]);
});

test('restores a local favourite that the account once deleted', () => {
  const { favourites } = joinRecords({
    local: [a],
    account: [{ ...a, deleted: true, updatedAt: LATE }],
  });

  expect(favourites).toMatchObject([{ deleted: false, updatedAt: NOW }]);
});

test('ignores a deletion from before the first sign-in', () => {
  expect(
    joinRecords({
      local: [{ ...a, deleted: true, updatedAt: LATE }],
      account: [a],
    }).stopIds
  ).toEqual(['A']);
});

test("replaces the device's favourites on request", () => {
  expect(
    joinRecords({ local: [a], account: [b], strategy: 'replace' }).stopIds
  ).toEqual(['B']);
});

test('keeps a favourite added during the request', () => {
  expect(
    joinRecords({ before: [], local: [a], account: [b], strategy: 'replace' })
      .stopIds
  ).toEqual(['B', 'A']);
});

test("takes the account's settings over a fresh install's later ones", () => {
  const accountSettings = createDefaultSettings('es');

  expect(joinRecords({ accountSettings }).settings).toEqual(accountSettings);
});

test("gives a new account the device's settings", () => {
  expect(joinRecords({}).settings).toEqual({
    ...localSettings,
    updatedAt: NOW,
  });
});
