import {
  type Coordinate,
  type Point,
  projectCoordinate,
  type Size,
} from '@/core/map/projection';

export const MAX_STOP_MARKERS = 120;
export const STOP_DOT_SIZE = 12;
export const PLATE_GAP = 3;
export const PLATE_PADDING = 6;

const PLATE_HEIGHT = 20;
const PLATE_FONT_SIZE = 12;
const MAX_PLATE_WIDTH = 190;
const PLATE_SIDES = ['top', 'bottom', 'right', 'left'] as const;

export type PlateSide = (typeof PLATE_SIDES)[number];

export interface MapStop extends Coordinate {
  readonly id: string;
  readonly name: string;
}

export interface Plate extends Size {
  readonly side: PlateSide;
}

export interface PlacedStop {
  readonly stop: MapStop;
  /** Null where the name has no room. */
  readonly plate: Plate | null;
}

export interface StopLayoutOptions {
  readonly zoom: number;
  readonly stopSpacing: number;
  readonly plateSpacing: number;
  readonly fontScale: number;
}

/** A rectangle by its centre. */
type Box = Point & Size;

/** Returns an upper estimate of the character's width in Inter, in ems. */
function getCharacterWidth(character: string): number {
  if (" .,'()/Ifijlrt".includes(character)) return 0.38;
  if ('MWmw'.includes(character)) return 0.98;
  return character === character.toLowerCase() ? 0.63 : 0.75;
}

/** The plate is clipped to this size, so an estimate cannot cause overlap. */
function measurePlate(name: string, fontScale: number): Size {
  let ems = 0;
  for (const character of name) ems += getCharacterWidth(character);
  const width = ems * PLATE_FONT_SIZE * fontScale + 2 * PLATE_PADDING;
  return {
    width: Math.ceil(Math.min(width, MAX_PLATE_WIDTH * fontScale)),
    height: Math.ceil(PLATE_HEIGHT * fontScale),
  };
}

/** Returns the offset of the plate's centre from its stop. */
export function getPlateOffset({ side, width, height }: Plate): Point {
  const clearance = STOP_DOT_SIZE / 2 + PLATE_GAP;
  switch (side) {
    case 'top':
      return { x: 0, y: -clearance - height / 2 };
    case 'bottom':
      return { x: 0, y: clearance + height / 2 };
    case 'right':
      return { x: clearance + width / 2, y: 0 };
    case 'left':
      return { x: -clearance - width / 2, y: 0 };
  }
}

function overlapsAny(box: Box, others: readonly Box[], gap: number): boolean {
  for (const other of others) {
    if (
      Math.abs(box.y - other.y) < (box.height + other.height) / 2 + gap &&
      Math.abs(box.x - other.x) < (box.width + other.width) / 2 + gap
    ) {
      return true;
    }
  }
  return false;
}

function placeDots(
  stops: readonly MapStop[],
  { zoom, stopSpacing }: StopLayoutOptions
): Map<MapStop, Box> {
  const dotsByStop = new Map<MapStop, Box>();
  const dots: Box[] = [];
  const placedIds = new Set<string>();
  for (const stop of stops) {
    if (placedIds.has(stop.id)) continue;
    const { x, y } = projectCoordinate(stop, zoom);
    const dot = { x, y, width: STOP_DOT_SIZE, height: STOP_DOT_SIZE };
    if (overlapsAny(dot, dots, stopSpacing - STOP_DOT_SIZE)) continue;
    placedIds.add(stop.id);
    dotsByStop.set(stop, dot);
    if (dots.push(dot) === MAX_STOP_MARKERS) break;
  }
  return dotsByStop;
}

/**
 * Gives each stop a dot, and a plate on its first free side, while there is
 * room. A plate overlaps neither another plate nor a dot.
 *
 * @param stops - In order of priority. A repeated ID is placed once.
 */
export function placeStops(
  stops: readonly MapStop[],
  options: StopLayoutOptions
): PlacedStop[] {
  const dotsByStop = placeDots(stops, options);
  const dots = [...dotsByStop.values()];
  const plates: Box[] = [];

  return [...dotsByStop].map(([stop, dot]) => {
    const { width, height } = measurePlate(stop.name, options.fontScale);
    for (const side of stop.name === '' ? [] : PLATE_SIDES) {
      const plate = { side, width, height };
      const offset = getPlateOffset(plate);
      const box = { x: dot.x + offset.x, y: dot.y + offset.y, width, height };
      if (overlapsAny(box, plates, options.plateSpacing)) continue;
      if (overlapsAny(box, dots, 0)) continue;
      plates.push(box);
      return { stop, plate };
    }
    return { stop, plate: null };
  });
}
