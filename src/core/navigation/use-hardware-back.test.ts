import { renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useHardwareBack } from './use-hardware-back';

test('a render does not move a handler ahead of a later one', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const calls = [];
  const screen = await renderHook(() =>
    useHardwareBack(() => calls.push('screen'))
  );
  await renderHook(() => useHardwareBack(() => calls.push('sheet')));
  await screen.rerender();

  const [, latestListener] = addEventListener.mock.lastCall;
  latestListener();

  expect(calls).toEqual(['sheet']);
});
