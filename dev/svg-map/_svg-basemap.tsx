import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Basemap } from '@/core/map/map-view';
import { type Coordinate, interpolateCoordinate } from '@/core/map/projection';

import { LAKES, PARKS, RIVERS, ROADS, STREAMS } from './landmarks';
import { buildSvgPath } from './svg-path';

const SMOOTHING_PASSES = 3;

function parseOutline(outline: string): Coordinate[] {
  return outline.split(' ').map((pair) => {
    const [lat = 0, lon = 0] = pair.split(',').map(Number);
    return { lat, lon };
  });
}

/** One pass of Chaikin's algorithm, which rounds each corner. */
function cutCorners(
  coordinates: readonly Coordinate[],
  isClosed: boolean
): Coordinate[] {
  return coordinates.flatMap((from, index) => {
    const to =
      coordinates[index + 1] ?? (isClosed ? coordinates[0] : undefined);
    return to
      ? [0.25, 0.75].map((fraction) =>
          interpolateCoordinate(from, to, fraction)
        )
      : [];
  });
}

function buildSmoothPath(
  outlines: readonly string[],
  { isClosed }: { isClosed: boolean }
): string {
  return outlines
    .map((outline) => {
      let coordinates = parseOutline(outline);
      for (let pass = 0; pass < SMOOTHING_PASSES; pass++) {
        coordinates = cutCorners(coordinates, isClosed);
      }
      return buildSvgPath(coordinates);
    })
    .join('');
}

const PARK_PATH = buildSmoothPath(PARKS, { isClosed: true });
const LAKE_PATH = buildSmoothPath(LAKES, { isClosed: true });

/** Widths are in path units, so they grow with the zoom; minimums in points. */
const STROKES = [
  {
    path: buildSmoothPath(RIVERS, { isClosed: false }),
    color: 'water',
    width: 24,
    minWidth: 3,
  },
  {
    path: buildSmoothPath(STREAMS, { isClosed: false }),
    color: 'water',
    width: 6,
    minWidth: 1,
  },
  {
    path: buildSmoothPath(ROADS, { isClosed: false }),
    color: 'road',
    width: 6,
    minWidth: 1.5,
  },
] as const;

interface Props {
  readonly basemap: Basemap;
  readonly scale: number;
}

export const SvgBasemap = memo(function SvgBasemap({
  basemap,
  scale,
}: Props): ReactElement {
  return (
    <>
      <Path d={PARK_PATH} fill={basemap.park} />
      <Path d={LAKE_PATH} fill={basemap.water} />
      {STROKES.map(({ path, color, width, minWidth }, index) => (
        <Path
          key={index}
          d={path}
          fill="none"
          stroke={basemap[color]}
          strokeWidth={Math.max(width, minWidth / scale)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
});
