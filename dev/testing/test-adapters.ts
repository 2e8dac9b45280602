import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand';

import { systemClock } from '@/core/time/clock';
import type { Adapters } from '@/services';

import { STOP_INDEX } from '../fakes/api-fixtures';
import { createFakeLiveClient } from '../fakes/fake-live-client';
import { inertDeviceAdapters } from '../fakes/inert-device-adapters';
import { createMemoryStorage } from '../fakes/memory-storage';
import { PreviewDateTimePicker } from '../preview/preview-date-time-picker';
import { SvgMap } from '../svg-map';
import { createPlusAdapters } from './plus';
import { createAccountAdapters } from './sync-device';

export function createLocationProvider(position = null) {
  const getPermission = async () => (position ? 'granted' : 'denied');
  return {
    getPermission,
    requestPermission: jest.fn(getPermission),
    getPosition: async () => position,
    openSettings: jest.fn(),
  };
}

export function createTestAdapters(): Adapters {
  return {
    ...createPlusAdapters(),
    ...createAccountAdapters(),
    ...inertDeviceAdapters,
    apiUrl: 'https://api.test',
    appVersion: '1.0.0',
    clock: systemClock,
    storage: createMemoryStorage(),
    fileStorage: createMemoryStorage(),
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: true })),
    deviceLanguageCodes: ['en'],
    locationProvider: createLocationProvider(),
    DateTimePicker: PreviewDateTimePicker,
    MapView: SvgMap,
    liveClient: createFakeLiveClient(),
    createId: randomUUID,
    playHapticFeedback: jest.fn(),
    openUrl: jest.fn(),
    setSystemAppearance: jest.fn(),
    loadBundledStopIndex: () => STOP_INDEX,
  };
}
