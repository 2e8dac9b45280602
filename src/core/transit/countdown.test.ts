import {
  getCountdown,
  getDelayMinutes,
  getExpectedTime,
  hasDeparted,
} from './countdown';

test.each([
  [-30, { kind: 'now' }],
  [59, { kind: 'now' }],
  [60, { kind: 'minutes', minutes: 1 }],
  [89, { kind: 'minutes', minutes: 1 }],
  [90, { kind: 'minutes', minutes: 2 }],
  [3599, { kind: 'minutes', minutes: 59 }],
  [3600, { kind: 'clockTime' }],
])('with %i seconds left the countdown is %j', (seconds, expected) => {
  expect(getCountdown(seconds * 1000, 0)).toEqual(expected);
});

test('the expected time includes the delay', () => {
  expect(getExpectedTime('2027-01-13T08:07:00+01:00', 120)).toBe(
    Date.parse('2027-01-13T08:09:00+01:00')
  );
});

test.each([
  [null, null],
  [-120, null],
  [59, null],
  [60, 1],
  [179, 2],
])('a delay of %p seconds shows as %p minutes', (delaySec, expected) => {
  expect(getDelayMinutes(delaySec)).toBe(expected);
});

test.each([
  [59, false],
  [60, true],
])(
  '%i seconds after its expected time, a row has departed: %p',
  (seconds, expected) => {
    expect(hasDeparted(0, seconds * 1000)).toBe(expected);
  }
);
