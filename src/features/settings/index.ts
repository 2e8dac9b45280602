export type { SettingsStore } from './data/settings-store';
export { AREA_IDS, AREAS } from './domain/areas';
export { AreaChip } from './presentation/area-picker';
export { AreaSketch } from './presentation/area-sketch';
export { useSetting, useUpdateSettings } from './presentation/use-settings';
