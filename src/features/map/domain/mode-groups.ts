import type { Mode } from '@/core/api/types';

export const MODE_GROUPS = ['tram', 'bus', 'train', 'other'] as const;

/** The modes as the map's filter offers them. */
export type ModeGroup = (typeof MODE_GROUPS)[number];

export const GROUP_OF_MODE = {
  tram: 'tram',
  bus: 'bus',
  coach: 'bus',
  suburban_rail: 'train',
  regional_rail: 'train',
  long_distance_rail: 'train',
  ferry: 'other',
  cableway: 'other',
} as const satisfies Record<Mode, ModeGroup>;

/** An earlier mode is drawn above a later one, and outlasts it at a limit. */
export const MODES_BY_PRIORITY: readonly Mode[] = [
  'tram',
  'suburban_rail',
  'long_distance_rail',
  'regional_rail',
  'cableway',
  'ferry',
  'bus',
  'coach',
];

export function getModesOfGroups(groups: readonly ModeGroup[]): Mode[] {
  return MODES_BY_PRIORITY.filter((mode) =>
    groups.includes(GROUP_OF_MODE[mode])
  );
}
