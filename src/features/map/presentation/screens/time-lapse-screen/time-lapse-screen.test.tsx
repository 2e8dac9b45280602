import { TRAM_2, TRAM_11 } from '@dev/fakes/api-fixtures';
import { createMapTestApp, TRACK_SET } from '@dev/testing/map';
import { grantPlus } from '@dev/testing/plus';
import { advanceTime } from '@dev/testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function renderTimeLapse(trackSet = TRACK_SET) {
  const app = await createMapTestApp();
  app.api.setResponse('GET /line-trips', trackSet);
  await grantPlus(app);
  await app.renderRoute(`/time-lapse?lineId=${TRAM_11.id}`);
  await advanceTime(200);
  await advanceTime(200);
  return app;
}

const getClock = () => screen.getByTestId('time-lapse-clock');

test("requests three hours of the route's line from the full hour", async () => {
  const app = await renderTimeLapse();

  expect(app.getQueries('GET /line-trips')).toEqual([
    { lineId: TRAM_11.id, time: '2027-01-13T07:00:00.000Z', hours: 3 },
  ]);
});

test('requests nothing without Plus', async () => {
  const app = await createMapTestApp();
  await app.renderRoute('/time-lapse');
  await advanceTime(200);

  expect(app.getQueries('GET /network')).toEqual([]);
});

test('moves a vehicle along its line while playing', async () => {
  const app = await renderTimeLapse();
  const startLat = app.getVehicleMarker().coordinate.lat;
  await fireEvent.press(screen.getByLabelText('Play'));
  await advanceTime(400);

  expect(app.getVehicleMarker().coordinate.lat).toBeGreaterThan(startLat);
});

test.each([
  ['×60', '08:01'],
  ['×300', '08:05'],
  ['×900', '08:15'],
])('at %s, shows %s after one second', async (speed, expected) => {
  await renderTimeLapse();
  await fireEvent.press(screen.getByText(speed));
  await fireEvent.press(screen.getByLabelText('Play'));
  await advanceTime(1000);

  expect(getClock()).toHaveTextContent(expected);
});

test('pauses in the background', async () => {
  const app = await renderTimeLapse();
  await fireEvent.press(screen.getByLabelText('Play'));
  await advanceTime(1000);
  await act(() =>
    app.services.core.deviceStatus.setState({ isForeground: false })
  );
  await advanceTime(5000);

  expect(getClock()).toHaveTextContent('08:05');
});

test("steps forward on a screen reader's action", async () => {
  await renderTimeLapse();
  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getClock()).toHaveTextContent('08:15');
});

test('requests the chosen length', async () => {
  const app = await renderTimeLapse();
  await fireEvent.press(screen.getByLabelText('3 hours'));
  await fireEvent.press(screen.getByText('6 hours'));
  await advanceTime(100);

  expect(app.getQueries('GET /line-trips').at(-1)).toMatchObject({ hours: 6 });
});

test('requests a line found by its destination', async () => {
  const app = await renderTimeLapse();
  await fireEvent.press(screen.getByTestId('time-lapse-line'));
  await fireEvent.changeText(
    screen.getByLabelText('Line or destination'),
    'gorb'
  );
  await fireEvent.press(screen.getByRole('radio'));
  await advanceTime(100);

  expect(app.getQueries('GET /line-trips').at(-1)).toMatchObject({
    lineId: TRAM_2.id,
  });
});

test('says so when the window has no trips', async () => {
  await renderTimeLapse({ ...TRACK_SET, tracks: [] });

  expect(screen.getByText('No trips at this time')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play')).toBeDisabled();
});
