import {
  BOARD,
  buildStop,
  DRESDEN_HBF,
  FIXTURE_TIME,
  POSTPLATZ,
  TRAM_4,
} from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { createLocationProvider } from '@dev/testing/test-adapters';
import { fireEvent, screen, within } from '@testing-library/react-native';

const BATCH_ROUTE = 'POST /departures/batch';
const OFFER_TITLE = 'You are in another area';

function createBatchApi() {
  return createFakeApi({
    [BATCH_ROUTE]: ({ body }) => ({
      boards: body.stops.map(() => BOARD),
      unknownStopIds: [],
    }),
  });
}

async function openHome({
  favourites = [],
  lineFilter = [],
  areaId = 'dresden',
  position = null,
  adapters = {},
  ...options
} = {}) {
  const app = await createTestApp({
    api: createBatchApi(),
    adapters: {
      locationProvider: createLocationProvider(position),
      ...adapters,
    },
    ...options,
  });
  app.services.settings.getState().updateSettings({ areaId });
  favourites.forEach((stop) =>
    app.services.favourites.getState().addFavourite(stop, lineFilter)
  );
  await app.renderRoute('/');
  await advanceTime(2000);
  return app;
}

function listBatches(app) {
  return app.api.requests
    .filter((request) => request.route === BATCH_ROUTE)
    .map((request) => request.body.stops);
}

function listCardNames() {
  return screen
    .getAllByTestId('stop-card')
    .map(
      (card) =>
        within(card).getByText(/^(Postplatz|Hauptbahnhof)$/).props.children
    );
}

test('favourites come before nearer stops', async () => {
  await openHome({ favourites: [DRESDEN_HBF], position: POSTPLATZ });
  expect(listCardNames()).toEqual(['Hauptbahnhof', 'Postplatz']);
});

test('nearby stops are sorted by distance', async () => {
  await openHome({ position: DRESDEN_HBF });
  expect(listCardNames()).toEqual(['Hauptbahnhof', 'Postplatz']);
});

test('one request covers favourite and nearby stops, with the line filter', async () => {
  const app = await openHome({
    favourites: [DRESDEN_HBF],
    lineFilter: [TRAM_4.id],
    position: POSTPLATZ,
  });
  expect(listBatches(app).at(-1)).toEqual([
    { stopId: DRESDEN_HBF.id, lineIds: [TRAM_4.id] },
    { stopId: POSTPLATZ.id },
  ]);
});

test('more than 50 favourites are split into batches', async () => {
  const app = await openHome({
    favourites: Array.from({ length: 51 }, (_, index) =>
      buildStop({ id: `stop-${index}` })
    ),
  });
  expect(listBatches(app).map((stops) => stops.length)).toEqual([50, 1]);
});

test('a favourite moves up', async () => {
  await openHome({ favourites: [POSTPLATZ, DRESDEN_HBF] });

  await fireEvent.press(screen.getByText('Reorder'));
  await fireEvent.press(screen.getByLabelText('Move Hauptbahnhof up'));
  await fireEvent.press(screen.getByText('Done'));

  expect(listCardNames()).toEqual(['Hauptbahnhof', 'Postplatz']);
});

test('a favourite that left the timetable says so', async () => {
  const api = createFakeApi({
    [BATCH_ROUTE]: { boards: [BOARD], unknownStopIds: [DRESDEN_HBF.id] },
  });
  await openHome({ favourites: [DRESDEN_HBF, POSTPLATZ], api });
  expect(screen.getAllByTestId('stop-card')[0]).toHaveTextContent(
    /not in the current timetable/
  );
});

test('after a restart the first render has the cached rows', async () => {
  const adapters = {
    storage: createMemoryStorage(),
    fileStorage: createMemoryStorage(),
  };
  await openHome({ favourites: [POSTPLATZ], adapters });
  await screen.unmount();
  const app = await createTestApp({ adapters });
  app.api.setFault({ kind: 'delay', delayMs: 5000 });

  await app.renderRoute('/');

  expect(screen.getByText('Laubegast')).toBeOnTheScreen();
});

test('a stop chosen from the search becomes a recent stop', async () => {
  await openHome();
  await fireEvent.changeText(screen.getByTestId('stop-search'), 'post');
  await fireEvent.press(await screen.findByText('Postplatz'));
  await fireEvent.press(await screen.findByLabelText('Back'));

  await fireEvent(await screen.findByTestId('stop-search'), 'focus');

  expect(screen.getByText('Recent').parent.parent).toHaveTextContent(
    /Postplatz/
  );
});

test('without the location permission a button asks for it', async () => {
  const app = await openHome();
  await fireEvent.press(screen.getByText('Enable location'));
  expect(
    app.services.core.locationProvider.requestPermission
  ).toHaveBeenCalled();
});

test('a permanently denied location leads to the system settings', async () => {
  const locationProvider = {
    ...createLocationProvider(),
    getPermission: async () => 'blocked',
  };
  await openHome({ adapters: { locationProvider } });
  await fireEvent.press(screen.getByText('Open settings'));
  expect(locationProvider.openSettings).toHaveBeenCalled();
});

test('a dismissed area offer keeps the area', async () => {
  const app = await openHome({ areaId: 'vogtland', position: POSTPLATZ });
  await fireEvent.press(screen.getByText('Not now'));

  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  expect(app.services.settings.getState().settings.areaId).toBe('vogtland');
});

test.each([
  [3, 0],
  [24, 1],
])(
  'a restart %i hours after an area offer shows %i offers',
  async (hours, offerCount) => {
    const options = {
      areaId: 'vogtland',
      position: POSTPLATZ,
      adapters: { storage: createMemoryStorage() },
    };
    await openHome(options);
    await screen.unmount();

    await openHome({ ...options, now: FIXTURE_TIME + hours * 3_600_000 });

    expect(screen.queryAllByText(OFFER_TITLE)).toHaveLength(offerCount);
  }
);
