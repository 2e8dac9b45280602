import { createMemoryStorage } from '@dev/fakes/memory-storage';

import { createRecordClock } from './record-clock';

const toTimestamp = (time) => `2027-01-13T${time}Z`;

async function createClock(deviceTime, storage = createMemoryStorage()) {
  const device = { time: deviceTime };
  const clock = await createRecordClock(storage, {
    now: () => Date.parse(toTimestamp(device.time)),
  });
  return { ...clock, device, storage };
}

test('corrects a slow device clock by the server time', async () => {
  const clock = await createClock('07:50');
  clock.calibrate(toTimestamp('08:00'));

  clock.device.time = '07:55';

  expect(clock.createTimestamp()).toBe(toTimestamp('08:05:00.000'));
});

test('keeps the correction across a restart', async () => {
  const { calibrate, storage } = await createClock('07:50');
  calibrate(toTimestamp('08:00'));

  const restarted = await createClock('07:55', storage);

  expect(restarted.createTimestamp()).toBe(toTimestamp('08:05:00.000'));
});

test('does not go backwards when the device clock does', async () => {
  const clock = await createClock('08:00');
  clock.createTimestamp();

  clock.device.time = '07:00';

  expect(clock.createTimestamp()).toBe(toTimestamp('08:00:00.001'));
});

test('recovers from a device clock that was ahead', async () => {
  const clock = await createClock('20:00');
  clock.createTimestamp();

  clock.calibrate(toTimestamp('08:00'));

  expect(clock.createTimestamp()).toBe(toTimestamp('08:00:00.001'));
});
