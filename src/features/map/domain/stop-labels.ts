import type { Coordinate } from '@/core/map/projection';

export interface MapStop extends Coordinate {
  readonly id: string;
  /** Empty for a position that is not a stop. */
  readonly name: string;
  readonly town: string;
  /** Needs no free space around it, as an end or a transfer of a journey. */
  readonly isEssential?: boolean;
}

/** `qualified` adds the town to the name of a stop outside the main town. */
export type LabelKind = 'name' | 'qualified' | 'town';

/** Returns the name with the town before it, unless that is `mainTown`. */
export function qualifyStopName(
  { name, town }: Pick<MapStop, 'name' | 'town'>,
  mainTown: string | undefined
): string {
  return town === mainTown || name.includes(town) ? name : `${town} ${name}`;
}

export function getStopLabel(
  stop: MapStop,
  kind: LabelKind,
  mainTown: string | undefined
): string {
  if (kind === 'town') return stop.town || stop.name;
  return kind === 'qualified' ? qualifyStopName(stop, mainTown) : stop.name;
}
