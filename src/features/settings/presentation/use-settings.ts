import { useStore } from 'zustand';

import { createServiceContext } from '@/core/services/create-service-context';

import type { SettingsState, SettingsStore } from '../data/settings-store';
import type { Settings } from '../domain/settings';

export const [SettingsContext, useSettingsStore] =
  createServiceContext<SettingsStore>('Settings');

export function useSetting<Key extends keyof Settings>(
  key: Key
): Settings[Key] {
  return useStore(useSettingsStore(), (state) => state.settings[key]);
}

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return useStore(useSettingsStore(), (state) => state.updateSettings);
}
