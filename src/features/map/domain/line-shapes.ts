import type { Bounds, Line, Mode, Schemas } from '@/core/api/types';
import {
  type Coordinate,
  getEnclosingBounds,
  intersectsBounds,
} from '@/core/map/projection';

import { MODES_BY_PRIORITY } from './mode-groups';
import { decodePolyline } from './path';

const MAX_LINE_SHAPES = 300;

export interface LineShape {
  readonly id: string;
  readonly line: Line;
  readonly coordinates: readonly Coordinate[];
  readonly bounds: Bounds;
  /** The position in drawing order; a shape with a lower rank lies on top. */
  readonly rank: number;
}

/** Decodes the shapes of each line, in order of priority. */
export function buildLineShapes({
  lines,
  shapes,
}: Schemas['Network']): LineShape[] {
  const polylines = new Map(shapes.map(({ id, polyline }) => [id, polyline]));

  return MODES_BY_PRIORITY.flatMap((mode) =>
    lines.filter((line) => line.mode === mode)
  )
    .flatMap((line) => line.shapeIds.map((shapeId) => ({ line, shapeId })))
    .map(({ line, shapeId }, rank) => {
      const coordinates = decodePolyline(polylines.get(shapeId) ?? '');
      const bounds = getEnclosingBounds(coordinates);
      return { id: `${line.id}/${shapeId}`, line, coordinates, bounds, rank };
    });
}

export function findVisibleShapes(
  shapes: readonly LineShape[],
  bounds: Bounds,
  modes: readonly Mode[]
): LineShape[] {
  return shapes
    .filter(
      (shape) =>
        intersectsBounds(shape.bounds, bounds) &&
        modes.includes(shape.line.mode)
    )
    .slice(0, MAX_LINE_SHAPES);
}
