import { z } from 'zod';

import { type Language, LANGUAGES } from '@/core/i18n/languages';

import { AREA_IDS } from './areas';

export const THEMES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  areaId: z.enum(AREA_IDS),
  theme: z.enum(THEMES),
  ticketOwned: z.boolean(),
  mapStyle: z.string(),
  mapColors: z.string(),
  vehicleStyle: z.string(),
  appIcon: z.string(),
  updatedAt: z.string(),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    areaId: 'dresden',
    theme: 'system',
    ticketOwned: false,
    mapStyle: 'standard',
    mapColors: 'standard',
    vehicleStyle: 'standard',
    appIcon: 'default',
    updatedAt: new Date(0).toISOString(),
  };
}
