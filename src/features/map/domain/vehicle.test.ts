import { buildCall, buildTrackSet } from '@dev/testing/track-fixtures';

import { buildVehicles, estimatePosition } from './vehicle';

type Fixture = Parameters<typeof buildTrackSet>[0];

const toTime = (clock: string) => `2027-01-13T${clock}+01:00`;

function estimateAt(fixture: Fixture, time: string) {
  const [vehicle] = buildVehicles(buildTrackSet(fixture));
  return estimatePosition(vehicle!, Date.parse(time));
}

function matchCoordinate(lat: number, lon: number) {
  return { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) };
}

/** Three stops due north of each other, with a dwell at the second. */
function buildNorthbound(delays: (number | null)[] = []): Fixture {
  return {
    points: [
      [51, 13],
      [51.01, 13],
      [51.02, 13],
    ],
    calls: [
      buildCall(toTime('08:00'), toTime('08:00'), delays[0]),
      buildCall(toTime('08:02'), toTime('08:04'), delays[1]),
      buildCall(toTime('08:06'), toTime('08:06'), delays[2]),
    ],
  };
}

test('is halfway between two stops after half the running time', () => {
  expect(estimateAt(buildNorthbound(), toTime('08:01'))).toEqual({
    coordinate: matchCoordinate(51.005, 13),
    bearing: 0,
    delaySec: null,
  });
});

test.each(['08:02:00', '08:03:00', '08:04:00'])(
  'stays at the stop during its dwell, at %s',
  (clock) => {
    expect(estimateAt(buildNorthbound(), toTime(clock))?.coordinate).toEqual(
      matchCoordinate(51.01, 13)
    );
  }
);

test('shifts the position by the delay', () => {
  expect(
    estimateAt(buildNorthbound([120, 120, 120]), toTime('08:03'))
  ).toMatchObject({ coordinate: matchCoordinate(51.005, 13), delaySec: 120 });
});

test('slows down on a segment where the delay grows', () => {
  expect(
    estimateAt(buildNorthbound([0, 120, 120]), toTime('08:01'))?.coordinate
  ).toEqual(matchCoordinate(51.0025, 13));
});

test('applies the next delay to a passed stop that the feed has dropped', () => {
  expect(
    estimateAt(buildNorthbound([null, 600, 600]), toTime('08:11'))?.coordinate
  ).toEqual(matchCoordinate(51.005, 13));
});

test('never passes a stop early when a later stop has less delay', () => {
  expect(
    estimateAt(buildNorthbound([600, 600, null]), toTime('08:11'))?.coordinate
  ).toEqual(matchCoordinate(51.005, 13));
});

test.each([
  ['before the start', [], '07:59:59'],
  ['after the end', [], '08:06:01'],
  ['before a delayed start', [120, 120, 120], '08:01:00'],
])('is hidden %s', (_, delays, clock) => {
  expect(estimateAt(buildNorthbound(delays), toTime(clock))).toBeNull();
});

test('follows the shape around a corner', () => {
  const corner: Fixture = {
    points: [
      [0, 0],
      [0.01, 0],
      [0.01, 0.01],
    ],
    stopPointIndexes: [0, 2],
    calls: [buildCall(toTime('08:00')), buildCall(toTime('08:04'))],
  };

  expect(estimateAt(corner, toTime('08:03'))).toMatchObject({
    coordinate: matchCoordinate(0.01, 0.005),
    bearing: 90,
  });
});

test.each([
  ['08:01', 0],
  ['08:03', 180],
])('passes one point of a loop at %s with bearing %d', (clock, bearing) => {
  const loop: Fixture = {
    points: [
      [51, 13],
      [51.01, 13],
      [51, 13],
    ],
    calls: ['08:00', '08:02', '08:04'].map((time) => buildCall(toTime(time))),
  };

  expect(estimateAt(loop, toTime(clock))).toMatchObject({
    coordinate: matchCoordinate(51.005, 13),
    bearing,
  });
});

test('keeps moving across midnight', () => {
  const overnight: Fixture = {
    points: [
      [51, 13],
      [51.04, 13],
    ],
    calls: [buildCall(toTime('23:58')), buildCall('2027-01-14T00:02+01:00')],
  };

  expect(estimateAt(overnight, '2027-01-14T00:01+01:00')?.coordinate).toEqual(
    matchCoordinate(51.03, 13)
  );
});

test('is at the later of two stops that have the same time', () => {
  const sameMinute: Fixture = {
    ...buildNorthbound(),
    calls: ['08:00', '08:00', '08:02'].map((time) => buildCall(toTime(time))),
  };

  expect(estimateAt(sameMinute, toTime('08:00'))?.coordinate).toEqual(
    matchCoordinate(51.01, 13)
  );
});

test('stays in position between two stops at one point', () => {
  const samePoint: Fixture = {
    points: [
      [51, 13],
      [51, 13],
    ],
    calls: [buildCall(toTime('08:00')), buildCall(toTime('08:02'))],
  };

  expect(estimateAt(samePoint, toTime('08:01'))?.coordinate).toEqual(
    matchCoordinate(51, 13)
  );
});
