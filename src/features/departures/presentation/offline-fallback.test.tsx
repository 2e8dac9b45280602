import { DRESDEN_HBF, POSTPLATZ, TRAM_4 } from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { buildOfflinePack, grantPlus } from '@dev/testing/plus';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { renderHook } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/core/api/use-server-query';

import { useBoard } from './use-board';
import { useBoardPreviews } from './use-board-previews';

const stopId = POSTPLATZ.id;

/** Renders `useHook` for a Plus user who has the pack of Postplatz and no cached board. */
async function renderWithPack(useHook, fault = { kind: 'fail' }) {
  const api = createFakeApi({ 'GET /offline-packs': buildOfflinePack() });
  const app = await createTestApp({ api });
  await grantPlus(app);
  await app.services.offline.getState().updatePacks([stopId]);
  api.setFault(fault);
  const { result } = await renderHook(useHook, { wrapper: app.Wrapper });
  await advanceTime(100);
  return { api, result };
}

describe('useBoard', () => {
  test("yields the pack's departures with the failure", async () => {
    const { result } = await renderWithPack(() =>
      useBoard({ stopId, limit: 2 })
    );

    expect(result.current).toMatchObject({
      status: 'offline',
      data: {
        departures: [{ tripId: 'timetable-0' }, { tripId: 'timetable-1' }],
      },
    });
  });

  test('applies the line filter to the pack', async () => {
    const { result } = await renderWithPack(() =>
      useBoard({ stopId, lineIds: [TRAM_4.id], limit: 2 })
    );

    expect(result.current.data.departures.map(({ lineId }) => lineId)).toEqual([
      TRAM_4.id,
      TRAM_4.id,
    ]);
  });

  test('takes no arrivals from the pack', async () => {
    const { result } = await renderWithPack(() =>
      useBoard({ stopId, type: 'arrivals' })
    );

    expect(result.current.data).toBeUndefined();
  });

  test('uses the pack while a request is slow', async () => {
    const { result } = await renderWithPack(() => useBoard({ stopId }), {
      kind: 'delay',
      delayMs: 20_000,
    });

    await advanceTime(11_000);

    expect(result.current).toMatchObject({
      status: 'slow',
      data: { stop: POSTPLATZ },
    });
  });

  test('keeps the pack during the next poll', async () => {
    const { api, result } = await renderWithPack(() => useBoard({ stopId }));
    api.setFault({ kind: 'delay', delayMs: 5000 });

    await advanceTime(POLL_INTERVAL_MS + 1000);

    expect(result.current.data?.stop).toEqual(POSTPLATZ);
  });

  test('returns to live data after a successful poll', async () => {
    const { api, result } = await renderWithPack(() => useBoard({ stopId }));
    api.setFault(null);

    await advanceTime(POLL_INTERVAL_MS + 1000);

    expect(result.current.status).toBe('ready');
  });
});

describe('useBoardPreviews', () => {
  test('yields a board for each stop that has a pack', async () => {
    const { result } = await renderWithPack(() =>
      useBoardPreviews([{ stopId }, { stopId: DRESDEN_HBF.id }])
    );

    expect(Object.keys(result.current.data)).toEqual([stopId]);
  });
});
