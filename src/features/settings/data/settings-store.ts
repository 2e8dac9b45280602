import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { Language } from '@/core/i18n/languages';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';

import {
  createDefaultSettings,
  type Settings,
  settingsSchema,
} from '../domain/settings';

export type SettingsChanges = Partial<Omit<Settings, 'updatedAt'>>;

export interface SettingsState {
  readonly settings: Settings;
  readonly updateSettings: (changes: SettingsChanges) => void;
  /** Replaces the settings without a new `updatedAt`, for sync. */
  readonly replaceSettings: (settings: Settings) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface Dependencies {
  readonly storage: KeyValueStorage;
  readonly defaultLanguage: Language;
  readonly createTimestamp: () => string;
}

export function createSettingsStore({
  storage,
  defaultLanguage,
  createTimestamp,
}: Dependencies): Promise<SettingsStore> {
  return createPersistedStore({
    storage,
    key: 'settings',
    version: 1,
    schema: z.object({ settings: settingsSchema }),
    initialState: { settings: createDefaultSettings(defaultLanguage) },
    createActions: (set, get) => ({
      updateSettings: (changes: SettingsChanges) =>
        set({
          settings: {
            ...get().settings,
            ...changes,
            updatedAt: createTimestamp(),
          },
        }),
      replaceSettings: (settings: Settings) => set({ settings }),
    }),
  });
}
