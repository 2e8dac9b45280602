import type { Mode } from '@/core/api/types';

import { getModesOfGroups, GROUP_OF_MODE, type ModeGroup } from './mode-groups';

export interface DetailLevel {
  readonly minZoom: number;
  readonly lineWidth: number;
  /** Hidden unless the filter selects nothing else. */
  readonly hiddenGroups: readonly ModeGroup[];
  /** Groups whose vehicles are dots without a line name. */
  readonly compactGroups: readonly ModeGroup[];
  /** The least distance between two stop dots, in points. */
  readonly stopSpacing: number;
  /** The free space around a stop plate, in points. */
  readonly plateSpacing: number;
  /** Slow markers need few frames to look smooth. */
  readonly frameIntervalMs: number;
}

const REGION: DetailLevel = {
  minZoom: 0,
  lineWidth: 2,
  hiddenGroups: ['tram', 'bus', 'other'],
  compactGroups: ['tram', 'bus', 'train', 'other'],
  stopSpacing: 60,
  plateSpacing: 20,
  frameIntervalMs: 1000,
};

const CITY: DetailLevel = {
  minZoom: 10.5,
  lineWidth: 2.5,
  hiddenGroups: ['bus'],
  compactGroups: ['tram', 'bus', 'other'],
  stopSpacing: 56,
  plateSpacing: 20,
  frameIntervalMs: 500,
};

const DISTRICT: DetailLevel = {
  minZoom: 12.5,
  lineWidth: 3.5,
  hiddenGroups: [],
  compactGroups: ['bus'],
  stopSpacing: 26,
  plateSpacing: 14,
  frameIntervalMs: 160,
};

const STREET: DetailLevel = {
  minZoom: 13.5,
  lineWidth: 4.5,
  hiddenGroups: [],
  compactGroups: [],
  stopSpacing: 16,
  plateSpacing: 4,
  frameIntervalMs: 66,
};

export function getDetailLevel(zoom: number): DetailLevel {
  return (
    [STREET, DISTRICT, CITY].find(({ minZoom }) => zoom >= minZoom) ?? REGION
  );
}

/** Returns the modes of the `selectedGroups` that `detail` has room for. */
export function getVisibleModes(
  selectedGroups: readonly ModeGroup[],
  detail: DetailLevel
): Mode[] {
  const groups = selectedGroups.filter(
    (group) => !detail.hiddenGroups.includes(group)
  );
  return getModesOfGroups(groups.length > 0 ? groups : selectedGroups);
}

export function isCompactMode(mode: Mode, detail: DetailLevel): boolean {
  return detail.compactGroups.includes(GROUP_OF_MODE[mode]);
}
