import { createFavouriteRecord } from '@dev/fakes/account-fixtures';

import { createDefaultSettings } from '@/features/settings/domain/settings';

import { mergeResponse } from './merge-response';

const EARLY = '2027-01-02T00:00:00.000Z';
const LATE = '2027-01-03T00:00:00.000Z';
const NOW = '2027-01-04T00:00:00.000Z';
const FUTURE = '2027-01-05T00:00:00.000Z';
const settings = createDefaultSettings('en');

/** Merges versions of one favourite, each given as its differences from a common record. */
function mergeVersions({ local, received, before = local, wasSent = false }) {
  const toRecords = (changes) => ({
    favourites: [createFavouriteRecord('A', changes)],
    settings,
  });
  return mergeResponse({
    before: toRecords(before),
    local: toRecords(local),
    sent: wasSent ? toRecords(before) : { favourites: [] },
    received: toRecords(received),
    timestamp: NOW,
  }).favourites;
}

test('takes a later edit from the server', () => {
  const merged = mergeVersions({
    local: { updatedAt: EARLY },
    received: { lineFilter: ['4'], updatedAt: LATE },
  });

  expect(merged).toMatchObject([{ lineFilter: ['4'] }]);
});

test('keeps a later deletion until it is sent', () => {
  const merged = mergeVersions({
    local: { deleted: true, updatedAt: LATE },
    received: { updatedAt: EARLY },
  });

  expect(merged).toMatchObject([{ deleted: true }]);
});

test('drops a deleted record once the server has it', () => {
  const deletion = { deleted: true, updatedAt: LATE };

  expect(
    mergeVersions({ local: deletion, received: deletion, wasSent: true })
  ).toEqual([]);
});

test('does not undo a deletion by a later reorder', () => {
  const merged = mergeVersions({
    local: { sortIndex: 2, sortedAt: LATE },
    received: { deleted: true, updatedAt: EARLY },
  });

  expect(merged).toMatchObject([{ deleted: true }]);
});

test('combines a local reorder with a line filter from the server', () => {
  const merged = mergeVersions({
    local: { sortIndex: 2, sortedAt: EARLY },
    received: { lineFilter: ['4'], updatedAt: LATE },
  });

  expect(merged).toMatchObject([{ sortIndex: 2, lineFilter: ['4'] }]);
});

test('takes the clamped timestamp of a sent record', () => {
  const merged = mergeVersions({
    local: { updatedAt: FUTURE },
    received: { updatedAt: LATE },
    wasSent: true,
  });

  expect(merged).toMatchObject([{ updatedAt: LATE }]);
});

test('gives an edit made during the request a winning timestamp', () => {
  const merged = mergeVersions({
    before: {},
    local: { lineFilter: ['4'], updatedAt: EARLY },
    received: { updatedAt: LATE },
    wasSent: true,
  });

  expect(merged).toMatchObject([{ lineFilter: ['4'], updatedAt: NOW }]);
});

test('compares timestamps as instants, not as text', () => {
  const merged = mergeVersions({
    local: { lineFilter: ['4'], updatedAt: '2027-01-02T00:00:00.500Z' },
    received: { updatedAt: '2027-01-02T00:00:00Z' },
  });

  expect(merged).toMatchObject([{ lineFilter: ['4'] }]);
});
