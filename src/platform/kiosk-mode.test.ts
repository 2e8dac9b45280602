import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { kioskMode } from './kiosk-mode';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
}));

test.each([
  ['phone', { width: 844, height: 390 }, OrientationLock.PORTRAIT_UP],
  ['tablet', { width: 1180, height: 820 }, OrientationLock.DEFAULT],
])(
  'leaving the board applies the default orientation of a %s',
  async (_device, screenSize, expectedLock) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue(screenSize);

    await kioskMode.exit();

    expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);
  }
);

test('a refused lock does not reject', async () => {
  lockAsync.mockRejectedValueOnce(new Error('Unsupported orientation lock'));

  await expect(kioskMode.enter()).resolves.toBeUndefined();
});
