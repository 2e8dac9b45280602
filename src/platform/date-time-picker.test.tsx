import { FIXTURE_TIME } from '@dev/fakes/api-fixtures';
import { createTestApp } from '@dev/testing/render';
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
