import {
  getFixtureTime,
  POSTPLATZ,
  TRAM_2,
  TRAM_4,
} from '@dev/fakes/api-fixtures';
import { buildDisruption } from '@dev/fakes/disruption-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { REGIONAL_EXPRESS } from '@dev/fakes/journey-fixtures';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { DisruptionBanner } from './disruption-banner';

function createApp(disruptions) {
  return createTestApp({
    api: createFakeApi({ 'GET /disruptions': { disruptions } }),
  });
}

async function openRoute(
  disruptions,
  { url = '/disruptions', favourite } = {}
) {
  const app = await createApp(disruptions);
  if (favourite) app.services.favourites.getState().addFavourite(favourite);
  await app.renderRoute(url);
  await advanceTime(100);
  return app;
}

describe('the list', () => {
  test("starts with the notices on a favourite stop's lines", async () => {
    await openRoute(
      [
        buildDisruption({ title: 'Train', lines: [REGIONAL_EXPRESS] }),
        buildDisruption({ title: 'Tram', lines: [TRAM_4] }),
      ],
      { favourite: POSTPLATZ }
    );
    expect(screen.getAllByTestId('disruption-card')[0]).toHaveTextContent(
      /Tram/
    );
  });

  test('applies a push', async () => {
    const app = await openRoute([]);
    const disruptions = [buildDisruption()];

    await act(() =>
      app.services.live.pushMessage({ disruptions: { disruptions } })
    );

    expect(await screen.findByText('Diversion')).toBeOnTheScreen();
  });

  test('stays when the server refuses', async () => {
    const app = await openRoute([buildDisruption()]);
    app.api.setFault({ kind: 'refuse' });

    await advanceTime(61_000);

    expect(screen.getByText('Data temporarily unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Diversion')).toBeOnTheScreen();
  });

  test('shows the rest of a long section on request', async () => {
    await openRoute(
      [...'ABCDEFGHIJK'].map((title) => buildDisruption({ title }))
    );
    expect(screen.queryByText('K')).toBeNull();

    await fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

    expect(screen.getByText('K')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-13T07:40', null, 'Since 07:40'],
    ['2026-11-02T07:40', null, 'Since 2 November 2026'],
    ['2027-01-13T07:40', '2027-01-13T14:00', 'Until 14:00'],
    ['2027-01-13T07:40', '2027-01-16T00:00', 'Until Fri 15 Jan'],
    ['2027-01-18T04:00', null, 'From Mon 18 Jan'],
    ['2027-01-18T04:00', '2027-01-18T09:00', 'Mon 18 Jan, 04:00 – 09:00'],
    ['2027-01-18T04:00', '2027-01-31T22:00', 'Mon 18 Jan – Sun 31 Jan'],
  ])('shows %s to %s as "%s"', async (start, end, expected) => {
    const validTo = end && `${end}:00+01:00`;
    await openRoute([
      buildDisruption({ validFrom: `${start}:00+01:00`, validTo }),
    ]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('shows markup in the body as text', async () => {
    const body = '<b>Gleisbau</b> {{count}}';
    await openRoute([buildDisruption({ body })], {
      url: '/disruption/Diversion',
    });
    expect(screen.getByText(body)).toBeOnTheScreen();
  });

  test('says when the notice was withdrawn', async () => {
    await openRoute([], { url: '/disruption/Diversion' });
    expect(screen.getByText('This notice no longer applies')).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  async function renderBanner(disruptions) {
    const app = await createApp(disruptions);
    await app.render(
      <DisruptionBanner stop={POSTPLATZ} lineIds={[TRAM_4.id]} />
    );
    await advanceTime(100);
  }

  test("omits other lines' notices", async () => {
    await renderBanner([buildDisruption({ lines: [TRAM_2] })]);
    expect(screen.queryByTestId('disruption-banner')).toBeNull();
  });

  test('appears when a notice comes into force', async () => {
    await renderBanner([buildDisruption({ validFrom: getFixtureTime(1) })]);
    expect(screen.queryByText('Diversion')).toBeNull();

    await advanceTime(65_000);

    expect(screen.getByText('Diversion')).toBeOnTheScreen();
  });

  test('lists several notices on a tap', async () => {
    await renderBanner([
      buildDisruption(),
      buildDisruption({ title: 'Works' }),
    ]);

    await fireEvent.press(screen.getByText('and 1 more notice'));

    expect(screen.getAllByTestId('disruption-card')).toHaveLength(2);
  });
});
