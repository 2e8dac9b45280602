import type { Line } from '@/core/api/types';
import type { MapPolyline } from '@/core/map/map-view';
import type { Coordinate } from '@/core/map/projection';
import { palettes } from '@/core/theme';

import { fadeColor, getLineColor, MODE_COLORS } from '../domain/appearance';
import type { LineShape } from '../domain/line-shapes';
import { GROUP_OF_MODE } from '../domain/mode-groups';
import type { ResolvedAppearance } from './hooks/use-map-appearance';

const BUS_WIDTH_FACTOR = 0.6;
const ROUTE_WIDTH = 5;
const ROUTE_CASING_WIDTH = 8;
/** Network shapes count down from here by rank; a route lies above them all. */
const NETWORK_Z_INDEX = 100_000;

interface NetworkStyle {
  readonly appearance: ResolvedAppearance;
  readonly lineWidth: number;
  /** Lets a highlighted route stand out. */
  readonly isFaded: boolean;
}

export function buildNetworkPolylines(
  shapes: readonly LineShape[],
  { appearance: { mapColors, basemap }, lineWidth, isFaded }: NetworkStyle
): MapPolyline[] {
  return shapes.map(({ id, line, coordinates, rank }) => {
    const color = getLineColor(line, mapColors, basemap);
    const isBus = GROUP_OF_MODE[line.mode] === 'bus';
    return {
      id,
      coordinates,
      color: isFaded ? fadeColor(color, basemap) : color,
      width: isBus ? lineWidth * BUS_WIDTH_FACTOR : lineWidth,
      zIndex: NETWORK_Z_INDEX - rank,
    };
  });
}

export interface Route {
  readonly id: string;
  readonly coordinates: readonly Coordinate[];
  /** Undefined for a walk. */
  readonly line: Line | undefined;
}

/** Draws a ride with a casing that shows on any basemap, and a walk dotted. */
export function buildRoutePolylines(
  { id, coordinates, line }: Route,
  { mapColors, basemap }: ResolvedAppearance
): MapPolyline[] {
  const outline = {
    id: `${id}/outline`,
    coordinates,
    color: palettes[basemap.isDark ? 'dark' : 'light'].text,
    zIndex: NETWORK_Z_INDEX + 1,
  };
  if (!line) return [{ ...outline, width: ROUTE_WIDTH, isDotted: true }];

  const color = mapColors === 'mode' ? MODE_COLORS[line.mode] : line.color;
  return [
    { ...outline, width: ROUTE_CASING_WIDTH },
    { id, coordinates, color, width: ROUTE_WIDTH, zIndex: NETWORK_Z_INDEX + 2 },
  ];
}
