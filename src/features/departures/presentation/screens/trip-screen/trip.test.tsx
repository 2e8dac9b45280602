import { TRIP } from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

async function openTrip(trip, stopSequence = 2) {
  const app = await createTestApp({
    api: createFakeApi({ 'GET /trips': trip }),
  });
  await app.renderRoute(
    `/trip?tripId=trip-4&serviceDate=2027-01-13&stopSequence=${stopSequence}`
  );
  await screen.findByTestId('trip-stops');
}

function changeSecondStop(changes) {
  return {
    ...TRIP,
    stops: TRIP.stops.map((stop, index) =>
      index === 1 ? { ...stop, ...changes } : stop
    ),
  };
}

test.each([
  [120, '2 minutes late'],
  [0, 'On time'],
  [null, 'No real-time data'],
])(
  "a delay of %p seconds at the rider's stop reads %s",
  async (delaySec, expected) => {
    await openTrip(
      changeSecondStop({
        arrivalDelaySec: delaySec,
        departureDelaySec: delaySec,
      })
    );
    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
);

test('only a skipped stop is marked as cancelled', async () => {
  await openTrip(changeSecondStop({ skipped: true }));
  expect(screen.getByLabelText(/Cancelled/)).toHaveTextContent(/Postplatz/);
});

test('a changed platform shows beside the planned one', async () => {
  await openTrip(changeSecondStop({ platform: '5', plannedPlatform: '3' }));
  expect(screen.getByLabelText(/^Postplatz/)).toHaveTextContent(/3Pl\. 5/);
});

test('earlier stops open on request', async () => {
  const stops = Array.from({ length: 10 }, (_, index) => ({
    ...TRIP.stops[1],
    stopSequence: index,
    name: `Stop ${index}`,
  }));
  await openTrip({ ...TRIP, stops }, 8);
  expect(screen.queryByText('Stop 0')).not.toBeOnTheScreen();

  await fireEvent.press(screen.getByText('6 earlier stops'));

  expect(screen.getByText('Stop 0')).toBeOnTheScreen();
});

test('a trip that left the timetable says so', async () => {
  const app = await createTestApp();
  app.api.setFault({ kind: 'refuse', status: 404 }, 'GET /trips');
  await app.renderRoute('/trip?tripId=old&serviceDate=2027-01-13');
  expect(
    await screen.findByText('This trip is no longer in the timetable.')
  ).toBeOnTheScreen();
});
