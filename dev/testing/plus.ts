import { act } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { systemClock } from '@/core/time/clock';

import {
  buildDeparture,
  getFixtureTime,
  POSTPLATZ,
  TRAM_2,
  TRAM_4,
} from '../fakes/api-fixtures';
import { createFakeAdSlot } from '../fakes/fake-ad-slot';
import { createFakeBilling, fakeBillingSchema } from '../fakes/fake-billing';

export function createPlusAdapters(adMode = 'house') {
  const billing = createFakeBilling(
    createStore(() => fakeBillingSchema.parse({})),
    systemClock
  );
  return { billing, adSlot: createFakeAdSlot(billing, () => adMode) };
}

function refreshEntitlement(app) {
  return act(() =>
    app.services.plus.entitlementStore.getState().refreshEntitlement()
  );
}

/** Activates Plus in a test app, before or after it is rendered. */
export async function grantPlus(app, plan = 'lifetime') {
  app.services.plus.billing.grantPlan(plan);
  await refreshEntitlement(app);
}

export async function lapsePlus(app) {
  app.services.plus.billing.lapsePlan();
  await refreshEntitlement(app);
}

/** Returns a response of `GET /offline-packs`: trams 2 and 4 alternate every 10 minutes for `hours`. */
export function buildOfflinePack({ stop = POSTPLATZ, hours = 96 } = {}) {
  const departures = Array.from({ length: hours * 6 }, (_, index) =>
    buildDeparture({
      tripId: `timetable-${index}`,
      stopId: stop.id,
      plannedTime: getFixtureTime(8 + index * 10),
      ...(index % 2 === 0
        ? { lineId: TRAM_2.id, headsign: 'Kleinzschachwitz' }
        : { lineId: TRAM_4.id, headsign: 'Weinböhla' }),
    })
  );
  return {
    stop,
    validFrom: '2027-01-13',
    validTo: '2027-01-19',
    lines: [TRAM_2, TRAM_4],
    departures,
  };
}
