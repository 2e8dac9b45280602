import { FIXTURE_TIME } from '@dev/fakes/api-fixtures';
import { createTestApp } from '@dev/testing/render';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import { DateTimePicker } from './date-time-picker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

test("the native picker works in Berlin's zone, not the device's", async () => {
  const app = await createTestApp();

  await app.render(<DateTimePicker isOpen mode="time" value={FIXTURE_TIME} />);

  expect(ModalDateTimePicker.mock.lastCall[0]).toMatchObject({
    timeZoneName: 'Europe/Berlin',
    date: new Date(FIXTURE_TIME),
  });
});

test('on Android the time dialog follows the date dialog, on the picked day', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const app = await createTestApp();
  await app.render(
    <DateTimePicker isOpen mode="datetime" value={FIXTURE_TIME} />
  );
  const pickedDay = new Date('2027-01-20T08:02:00+01:00');

  await act(() => ModalDateTimePicker.mock.lastCall[0].onConfirm(pickedDay));

  expect(ModalDateTimePicker.mock.lastCall[0]).toMatchObject({
    mode: 'time',
    date: pickedDay,
  });
});
