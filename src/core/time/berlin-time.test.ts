import {
  formatClockTime,
  fromBerlinTime,
  getBerlinDate,
  toBerlinTime,
} from './berlin-time';
import { formatDay } from './format-day';

const HOUR_MS = 3_600_000;

test('the tests run on a device in Taipei', () => {
  expect(new Date('2027-01-13T07:05:00Z').getHours()).toBe(15);
});

test('formats an instant in Berlin, whatever offset it was written with', () => {
  expect(formatClockTime('2027-01-13T02:05:00-05:00')).toBe('08:05');
});

test('agrees with Intl at every hour of three years', () => {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Berlin',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const times = Array.from(
    { length: 3 * 366 * 24 },
    (_, hour) => Date.UTC(2026, 0, 1) + hour * HOUR_MS
  );

  const mismatches = times.filter(
    (time) =>
      `${getBerlinDate(time)} ${formatClockTime(time)}` !== format.format(time)
  );

  expect(mismatches).toEqual([]);
});

test.each([
  '2027-03-28T01:30:00+01:00',
  '2027-03-28T03:00:00+02:00',
  '2027-03-28T06:30:00+02:00',
  '2027-10-31T01:30:00+02:00',
  '2027-10-31T03:00:00+01:00',
  '2027-10-31T06:30:00+01:00',
])('a picked wall-clock time around a clock change is %s', (time) => {
  expect(fromBerlinTime(toBerlinTime(time))).toBe(Date.parse(time));
});

test.each([
  ['en', 'Fri 15 Jan'],
  ['de', 'Fr., 15. Jan.'],
  ['es', 'vie 15 ene'],
])(
  'formats the Berlin day in %s while Taipei is a day ahead',
  (language, expected) => {
    expect(formatDay('2027-01-15T23:30:00+01:00', language)).toBe(expected);
  }
);
