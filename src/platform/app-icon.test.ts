import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { AppState } from 'react-native';

import { createDeferredSwitcher } from './app-icon';

jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

/** `getAppIconName` names the running activity's icon: null for any but an alias. */
function createSwitcher(runningIconName) {
  jest.clearAllMocks();
  getAppIconName.mockReturnValue(runningIconName);
  return createDeferredSwitcher();
}

function leaveApp() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('background');
  return new Promise((resolve) => setTimeout(resolve));
}

test('applies only the last choice, when the user leaves the app', async () => {
  const switcher = createSwitcher(null);
  await switcher.setIcon('yellow');
  await switcher.setIcon('night');

  await leaveApp();

  expect(setAlternateAppIcon.mock.calls).toEqual([['Night']]);
});

test('applies no second change from the disabled activity', async () => {
  const switcher = createSwitcher(null);
  await switcher.setIcon('yellow');
  await leaveApp();

  await switcher.setIcon('night');
  await leaveApp();

  expect(setAlternateAppIcon.mock.calls).toEqual([['Yellow']]);
});

test("applies no change from the widget's set-up activity", async () => {
  await createSwitcher('Yellow').setIcon('yellow');
  getAppIconName.mockReturnValue(null);

  await leaveApp();

  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});
