import type { Line, Mode } from '@/core/api/types';
import type { Basemap } from '@/core/map/map-view';
import { getContrastRatio } from '@/core/theme/contrast';
import type { ColorScheme } from '@/core/theme/tokens';

export const MAP_STYLES = [
  'standard',
  'paper',
  'blueprint',
  'satellite',
] as const;
export const MAP_COLORS = ['standard', 'mode', 'delay'] as const;
export const VEHICLE_STYLES = ['standard', 'badge', 'icon', 'arrow'] as const;

export type MapStyle = (typeof MAP_STYLES)[number];
export type MapColors = (typeof MAP_COLORS)[number];
export type VehicleStyle = (typeof VEHICLE_STYLES)[number];

export interface MapAppearance {
  readonly mapStyle: MapStyle;
  readonly mapColors: MapColors;
  readonly vehicleStyle: VehicleStyle;
}

/**
 * Returns the appearance to draw. Without Plus, and for a value that this
 * version does not know, that is the standard; the settings stay as they are.
 */
export function resolveAppearance(
  settings: Readonly<Record<keyof MapAppearance, string>>,
  hasPlus: boolean
): MapAppearance {
  function resolveOption<T extends string>(
    options: readonly T[],
    value: string
  ): T | 'standard' {
    return options.find((option) => hasPlus && option === value) ?? 'standard';
  }
  return {
    mapStyle: resolveOption(MAP_STYLES, settings.mapStyle),
    mapColors: resolveOption(MAP_COLORS, settings.mapColors),
    vehicleStyle: resolveOption(VEHICLE_STYLES, settings.vehicleStyle),
  };
}

const BASEMAPS = {
  light: {
    hasImagery: false,
    isDark: false,
    land: '#E9ECE6',
    water: '#BFD9E6',
    park: '#D5E5CE',
    road: '#FAFBF8',
    label: '#5C636B',
  },
  dark: {
    hasImagery: false,
    isDark: true,
    land: '#2E3438',
    water: '#1D3D50',
    park: '#2A3F32',
    road: '#40474D',
    label: '#B4BBC1',
  },
  paper: {
    hasImagery: false,
    isDark: false,
    land: '#F4E9D0',
    water: '#B5CFC6',
    park: '#DDDBAE',
    road: '#FFF9EA',
    label: '#6B5B3C',
  },
  blueprint: {
    hasImagery: false,
    isDark: true,
    land: '#0E2E5C',
    water: '#081C3B',
    park: '#143B70',
    road: '#27528F',
    label: '#A9C4EC',
  },
  satellite: {
    hasImagery: true,
    isDark: true,
    land: '#3D4636',
    water: '#1D3540',
    park: '#24371F',
    road: '#6A6C5F',
    label: '#E6E9DF',
  },
} as const satisfies Record<string, Basemap>;

export function getBasemap(style: MapStyle, scheme: ColorScheme): Basemap {
  return BASEMAPS[style === 'standard' ? scheme : style];
}

export const MODE_COLORS = {
  tram: '#D7263D',
  bus: '#8E44AD',
  coach: '#8E44AD',
  suburban_rail: '#0B8550',
  regional_rail: '#1668C7',
  long_distance_rail: '#1668C7',
  ferry: '#0B8CA3',
  cableway: '#B5651D',
} as const satisfies Record<Mode, string>;

export const DELAY_COLORS = {
  onTime: '#0B8550',
  late: '#F5B83D',
  veryLate: '#D7263D',
  unknown: '#6B737B',
} as const;

export type DelayClass = keyof typeof DELAY_COLORS;

const LATE_SEC = 60;
const VERY_LATE_SEC = 300;
const NEUTRAL_LINE_COLOR = '#8B949C';
const CONTRAST_FIXES = {
  light: { minContrast: 1.3, target: '#000000', fraction: 0.14 },
  dark: { minContrast: 2.2, target: '#FFFFFF', fraction: 0.3 },
} as const;
const FADED_OPACITY = 0.22;

export function classifyDelay(delaySec: number | null): DelayClass {
  if (delaySec === null) return 'unknown';
  if (delaySec >= VERY_LATE_SEC) return 'veryLate';
  return delaySec >= LATE_SEC ? 'late' : 'onTime';
}

export function getVehicleColor(
  line: Line,
  delaySec: number | null,
  colors: MapColors
): string {
  if (colors === 'delay') return DELAY_COLORS[classifyDelay(delaySec)];
  return colors === 'mode' ? MODE_COLORS[line.mode] : line.color;
}

/** Moves `from` by `fraction` towards `to`; both are `#RRGGBB`. */
function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    const value = Math.round(start + (end - start) * fraction);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** A colour that would vanish on the basemap is lightened or darkened. */
export function getLineColor(
  line: Line,
  colors: MapColors,
  { land, isDark }: Basemap
): string {
  if (colors === 'delay') return NEUTRAL_LINE_COLOR;
  const color = colors === 'mode' ? MODE_COLORS[line.mode] : line.color;
  const { minContrast, target, fraction } =
    CONTRAST_FIXES[isDark ? 'dark' : 'light'];
  return getContrastRatio(color, land) >= minContrast
    ? color
    : mixColors(color, target, fraction);
}

/** Returns an opaque tint of `color`, so that overlapping lines do not add up. */
export function fadeColor(color: string, basemap: Basemap): string {
  return mixColors(basemap.land, color, FADED_OPACITY);
}
