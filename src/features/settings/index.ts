export type { SettingsState, SettingsStore } from './data/settings-store';
export { type Area, AREA_IDS, AREAS } from './domain/areas';
export { type Settings, settingsSchema } from './domain/settings';
export { AreaMap } from './presentation/area-map';
export { AreaChip } from './presentation/area-picker';
export { useSetting, useUpdateSettings } from './presentation/use-settings';
