import {
  type Coordinate,
  type Point,
  projectCoordinate,
} from '@/core/map/projection';

// Paths are built once, at one zoom and near the origin, where SVG's
// single-precision numbers are exact enough. The camera only transforms them.
const PATH_ZOOM = 14;
const PATH_ORIGIN: Coordinate = { lat: 51, lon: 13.5 };

export function buildSvgPath(coordinates: readonly Coordinate[]): string {
  const origin = projectCoordinate(PATH_ORIGIN, PATH_ZOOM);
  const points = coordinates.map((coordinate) => {
    const { x, y } = projectCoordinate(coordinate, PATH_ZOOM);
    return `${(x - origin.x).toFixed(2)} ${(y - origin.y).toFixed(2)}`;
  });
  return points.length > 0 ? `M${points.join('L')}` : '';
}

/** Returns the transform from the units of {@link buildSvgPath} to the screen. */
export function getPathTransform(
  projectToScreen: (coordinate: Coordinate) => Point,
  zoom: number
): { transform: string; scale: number } {
  const { x, y } = projectToScreen(PATH_ORIGIN);
  const scale = 2 ** (zoom - PATH_ZOOM);
  return { transform: `translate(${x} ${y}) scale(${scale})`, scale };
}
