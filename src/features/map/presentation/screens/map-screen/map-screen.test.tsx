import { POSTPLATZ, TRAM_11 } from '@dev/fakes/api-fixtures';
import { createMapTestApp, TRACK_SET } from '@dev/testing/map';
import { grantPlus, lapsePlus } from '@dev/testing/plus';
import { advanceTime } from '@dev/testing/render';
import { createLocationProvider } from '@dev/testing/test-adapters';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getBasemap } from '../../../domain/appearance';
import { MapTabScreen } from '.';

const VEHICLE_LABEL = 'Tram 11 to Zschertnitz';

async function renderMap(adapters = {}) {
  const app = await createMapTestApp(adapters);
  await app.render(<MapTabScreen />);
  await advanceTime(200);
  return app;
}

async function pressLabel(label: string | RegExp) {
  await fireEvent.press(screen.getByLabelText(label));
  await advanceTime(600);
}

const pushSpy = jest.spyOn(router, 'push').mockImplementation(() => {});

afterEach(() => pushSpy.mockClear());

test('says that positions are estimates', async () => {
  await renderMap();

  expect(screen.getByText('Positions are estimates')).toBeOnTheScreen();
});

test("starts each five-second tick at the previous tick's destination", async () => {
  const app = await renderMap();
  const { coordinate, destination } = app.getVehicleMarker();
  await advanceTime(5000);

  expect(destination).not.toEqual(coordinate);
  expect(app.getVehicleMarker().coordinate).toEqual(destination);
});

test('hides a vehicle whose trip has ended', async () => {
  await renderMap();
  await advanceTime(125_000);

  expect(screen.getByText('Nothing running here right now')).toBeOnTheScreen();
});

test('replaces the vehicles with pushed ones', async () => {
  const app = await renderMap();
  await act(() =>
    app.liveClient.pushMessage({ vehicles: { ...TRACK_SET, tracks: [] } })
  );
  await advanceTime(100);

  expect(app.getVehicleMarker()).toBeUndefined();
});

test('does not poll while vehicles are pushed', async () => {
  const app = await renderMap();
  await act(() => app.liveClient.pushMessage({ vehicles: TRACK_SET }));
  await advanceTime(31_000);

  expect(app.getQueries('GET /vehicles')).toHaveLength(1);
});

test('polls after the socket drops', async () => {
  const app = await renderMap();
  await act(() => app.liveClient.pushMessage({ vehicles: TRACK_SET }));
  await act(() => app.liveClient.dropConnection());
  await advanceTime(31_000);

  expect(app.getQueries('GET /vehicles')).toHaveLength(3);
});

test('unsubscribes in the background', async () => {
  const app = await renderMap();
  expect(app.liveClient.subscribers.size).toBe(1);
  await act(() =>
    app.services.core.deviceStatus.setState({ isForeground: false })
  );

  expect(app.liveClient.subscribers.size).toBe(0);
});

test('keeps the vehicles under a banner when the server refuses', async () => {
  const app = await renderMap();
  app.api.setFault({ kind: 'refuse' });
  await advanceTime(31_000);

  expect(screen.getByText('Data temporarily unavailable')).toBeOnTheScreen();
  expect(screen.getByLabelText(VEHICLE_LABEL)).toBeOnTheScreen();
});

test("shows a pressed vehicle's trip", async () => {
  await renderMap();
  await pressLabel(VEHICLE_LABEL);

  expect(screen.getByText('Pirnaischer Platz')).toBeOnTheScreen();
  expect(screen.getByText('+2 min')).toBeOnTheScreen();
});

test("draws only a pressed vehicle's path in full colour", async () => {
  const app = await renderMap();
  await pressLabel(VEHICLE_LABEL);

  expect(
    app.getMapProps().polylines.filter(({ color }) => color === TRAM_11.color)
  ).toMatchObject([{ id: 'selected-trip' }]);
});

test('closes the trip on a press on the empty map', async () => {
  const app = await renderMap();
  await pressLabel(VEHICLE_LABEL);
  await act(() => app.getMapProps().onPress({ lat: 50, lon: 13 }));

  expect(screen.queryByTestId('trip-header')).toBeNull();
});

test("opens a stop's board on a press just beside its dot", async () => {
  const app = await renderMap();
  await act(() =>
    app.getMapProps().onPress({ ...POSTPLATZ, lon: POSTPLATZ.lon + 0.001 })
  );

  expect(pushSpy).toHaveBeenCalledWith(
    expect.objectContaining({ params: { stopId: POSTPLATZ.id } })
  );
});

test('hides trams and their lines when the filter selects buses', async () => {
  const app = await renderMap();
  await pressLabel('Map options');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Bus' }));

  expect(app.getVehicleMarker()).toBeUndefined();
  expect(app.getMapProps().polylines).toEqual([]);
});

test("moves to the user's position", async () => {
  const position = { lat: 51.06, lon: 13.75 };
  const app = await renderMap({
    locationProvider: createLocationProvider(position),
  });
  await pressLabel('Show my location');

  expect(app.getMapProps().camera.center).toEqual(position);
  expect(screen.getByLabelText('My location')).toBeOnTheScreen();
});

test('says so when location access is denied', async () => {
  await renderMap();
  await pressLabel('Show my location');

  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
});

test('opens the Plus screen for a paid style and saves nothing', async () => {
  const app = await renderMap();
  await pressLabel('Map options');
  await pressLabel('Paper');

  expect(pushSpy).toHaveBeenCalledWith('/plus');
  expect(app.services.settings.getState().settings.mapStyle).toBe('standard');
});

test('applies a paid style with Plus', async () => {
  const app = await renderMap();
  await grantPlus(app);
  await pressLabel('Map options');
  await pressLabel('Paper');

  expect(app.getMapProps().basemap).toBe(getBasemap('paper', 'light'));
});

test('draws the standard style after a lapse and keeps the setting', async () => {
  const app = await renderMap();
  await grantPlus(app);
  await pressLabel('Map options');
  await pressLabel('Paper');
  await lapsePlus(app);

  expect(app.getMapProps().basemap).toBe(getBasemap('standard', 'light'));
  expect(app.services.settings.getState().settings.mapStyle).toBe('paper');
});

test('shows a notice in a build without a map key', async () => {
  await renderMap({ MapView: null });

  expect(screen.getByText('The map is not available')).toBeOnTheScreen();
});
