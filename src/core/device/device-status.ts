import { type StoreApi, useStore } from 'zustand';

import { useCoreServices } from '@/core/services/core-services';

export interface DeviceStatus {
  readonly isOnline: boolean;
  readonly isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function useIsOnline(): boolean {
  return useStore(useCoreServices().deviceStatus, (status) => status.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(
    useCoreServices().deviceStatus,
    (status) => status.isForeground
  );
}
