import {
  type Coordinate,
  type Point,
  projectCoordinate,
  type Size,
} from '@/core/map/projection';

import { getStopLabel, type LabelKind, type MapStop } from './stop-labels';

export const MAX_STOP_MARKERS = 120;
export const STOP_DOT_SIZE = 12;
export const PLATE_PADDING = 6;

/** Keeps the name readable while a vehicle waits at the stop. */
const PLATE_GAP = 7;

const PLATE_HEIGHT = 20;
const PLATE_FONT_SIZE = 12;
const MAX_PLATE_WIDTH = 220;
const PLATE_SIDES = ['top', 'bottom'] as const;

export type PlateSide = (typeof PLATE_SIDES)[number];

export interface Plate extends Size {
  readonly label: string;
  readonly side: PlateSide;
}

export interface PlacedStop {
  readonly stop: MapStop;
  /** Null where the name has no room. */
  readonly plate: Plate | null;
}

export interface Obstacle {
  readonly coordinate: Coordinate;
  readonly size: Size;
}

export interface StopLayoutOptions {
  readonly zoom: number;
  readonly stopSpacing: number;
  readonly plateSpacing: number;
  readonly labelKind: LabelKind;
  readonly fontScale: number;
  /** Other markers to keep clear of, each centred on its coordinate. */
  readonly obstacles?: readonly Obstacle[];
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

/** Returns how far the plate's centre lies below its stop; negative above. */
export function getPlateOffset({ side, height }: Plate): number {
  const distance = STOP_DOT_SIZE / 2 + PLATE_GAP + height / 2;
  return side === 'top' ? -distance : distance;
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

interface StopDot extends Box {
  readonly stop: MapStop;
  readonly label: string;
}

function placeDots(
  stops: readonly MapStop[],
  obstacles: readonly Box[],
  { zoom, stopSpacing, labelKind }: StopLayoutOptions
): StopDot[] {
  const dots: StopDot[] = [];
  const placedKeys = new Set<string>();
  const mainTown = stops.find(({ town }) => town !== '')?.town;
  for (const stop of stops) {
    const label = getStopLabel(stop, labelKind, mainTown);
    const key = labelKind === 'town' && label !== '' ? label : stop.id;
    if (placedKeys.has(key)) continue;
    const { x, y } = projectCoordinate(stop, zoom);
    const dot = {
      x,
      y,
      width: STOP_DOT_SIZE,
      height: STOP_DOT_SIZE,
      stop,
      label,
    };
    const gap = stop.isEssential ? 0 : stopSpacing - STOP_DOT_SIZE;
    if (overlapsAny(dot, dots, gap)) continue;
    if (overlapsAny(dot, obstacles, 0)) continue;
    placedKeys.add(key);
    if (dots.push(dot) === MAX_STOP_MARKERS) break;
  }
  return dots;
}

/**
 * Gives each stop a dot, and a plate above or else below it, while there is
 * room. A plate overlaps no other plate, dot or obstacle.
 *
 * @param stops - In order of priority. A repeated ID or town label is placed once.
 */
export function placeStops(
  stops: readonly MapStop[],
  options: StopLayoutOptions
): PlacedStop[] {
  const obstacles = (options.obstacles ?? []).map(({ coordinate, size }) => ({
    ...projectCoordinate(coordinate, options.zoom),
    ...size,
  }));
  const dots = placeDots(stops, obstacles, options);
  const plates: Box[] = [];

  return dots.map(({ stop, label, x, y }) => {
    const { width, height } = measurePlate(label, options.fontScale);
    const gap = stop.isEssential ? 0 : options.plateSpacing;

    for (const side of label === '' ? [] : PLATE_SIDES) {
      const plate = { label, side, width, height };
      const box = { x, y: y + getPlateOffset(plate), width, height };
      if (overlapsAny(box, plates, gap)) continue;
      if (overlapsAny(box, dots, 0) || overlapsAny(box, obstacles, 0)) continue;
      plates.push(box);
      return { stop, plate };
    }
    return { stop, plate: null };
  });
}
