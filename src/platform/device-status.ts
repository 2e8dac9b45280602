import { addEventListener } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { DeviceStatusStore } from '@/core/device/device-status';

export function createDeviceStatusStore(): DeviceStatusStore {
  const store = createStore(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));
  addEventListener(({ isConnected }) =>
    store.setState({ isOnline: isConnected !== false })
  );
  AppState.addEventListener('change', (state) =>
    store.setState({ isForeground: state !== 'background' })
  );
  return store;
}
