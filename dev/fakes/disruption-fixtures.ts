import type { Disruption } from '@/core/api/types';

import { getFixtureTime, TRAM_4 } from './api-fixtures';

/** By default, a warning on tram 4 since 07:40, without an end. */
export function buildDisruption({
  lines = [TRAM_4],
  validFrom = getFixtureTime(-22),
  validTo = null,
  title = 'Diversion',
  ...overrides
}: Partial<Disruption> = {}): Disruption {
  return {
    id: title,
    areaId: 'dresden',
    title,
    body: 'Trams run via Albertplatz.',
    lines,
    lineIds: lines.map(({ id }) => id),
    stopIds: [],
    validFrom,
    validTo,
    periods: [{ validFrom, validTo }],
    severity: 'warning',
    ...overrides,
  };
}
