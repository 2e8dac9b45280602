import type { Mode } from '@/core/api/types';

import {
  getModesOfGroups,
  GROUP_OF_MODE,
  MODE_GROUPS,
  type ModeGroup,
} from './mode-groups';
import type { LabelKind } from './stop-labels';

export interface DetailLevel {
  readonly minZoom: number;
  readonly lineWidth: number;
  /** Hidden unless the filter selects nothing else. */
  readonly hiddenGroups: readonly ModeGroup[];
  /** Groups whose vehicles are dots without a line name. */
  readonly compactGroups: readonly ModeGroup[];
  readonly labelKind: LabelKind;
  /** The least distance between two stop dots, in points. */
  readonly stopSpacing: number;
  /** The free space around a stop plate, in points. */
  readonly plateSpacing: number;
  /** Slow markers need few frames to look smooth. */
  readonly frameIntervalMs: number;
}

const REGION: DetailLevel = {
  minZoom: 0,
  lineWidth: 2.5,
  hiddenGroups: ['tram', 'bus', 'other'],
  compactGroups: MODE_GROUPS,
  labelKind: 'town',
  stopSpacing: 36,
  plateSpacing: 10,
  frameIntervalMs: 1000,
};

const CITY: DetailLevel = {
  minZoom: 11,
  lineWidth: 2.5,
  hiddenGroups: ['bus'],
  compactGroups: MODE_GROUPS,
  labelKind: 'qualified',
  stopSpacing: 72,
  plateSpacing: 24,
  frameIntervalMs: 500,
};

const DISTRICT: DetailLevel = {
  minZoom: 12.5,
  lineWidth: 3,
  hiddenGroups: [],
  compactGroups: ['tram', 'bus', 'other'],
  labelKind: 'name',
  stopSpacing: 30,
  plateSpacing: 30,
  frameIntervalMs: 200,
};

const NEIGHBOURHOOD: DetailLevel = {
  minZoom: 13.75,
  lineWidth: 3.5,
  hiddenGroups: [],
  compactGroups: ['bus'],
  labelKind: 'name',
  stopSpacing: 20,
  plateSpacing: 22,
  frameIntervalMs: 100,
};

const STREET: DetailLevel = {
  minZoom: 14.5,
  lineWidth: 4.5,
  hiddenGroups: [],
  compactGroups: [],
  labelKind: 'name',
  stopSpacing: 16,
  plateSpacing: 4,
  frameIntervalMs: 66,
};

export function getDetailLevel(zoom: number): DetailLevel {
  return (
    [STREET, NEIGHBOURHOOD, DISTRICT, CITY].find(
      ({ minZoom }) => zoom >= minZoom
    ) ?? REGION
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
