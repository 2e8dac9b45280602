import { z } from 'zod';

export const favouriteSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  name: z.string(),
  town: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** Line IDs; empty for all lines. */
  lineFilter: z.array(z.string()),
  sortIndex: z.number(),
  createdAt: z.string(),
  deleted: z.boolean(),
  /** When any field but `sortIndex` last changed. */
  updatedAt: z.string(),
  /** When `sortIndex` last changed. Separate, so that a reorder cannot undo a deletion in sync. */
  sortedAt: z.string(),
});

export type Favourite = Readonly<z.infer<typeof favouriteSchema>>;

/** Returns the records that are not deleted, in display order. */
export function listFavourites(records: readonly Favourite[]): Favourite[] {
  return records
    .filter((record) => !record.deleted)
    .sort(
      (a, b) => a.sortIndex - b.sortIndex || (a.stopId < b.stopId ? -1 : 1)
    );
}

/** Moves a favourite to `targetIndex` of the display order and renumbers the rest. */
export function moveFavourite(
  records: readonly Favourite[],
  move: {
    readonly stopId: string;
    readonly targetIndex: number;
    readonly sortedAt: string;
  }
): Favourite[] {
  const stopIds = listFavourites(records)
    .map((favourite) => favourite.stopId)
    .filter((stopId) => stopId !== move.stopId);
  stopIds.splice(move.targetIndex, 0, move.stopId);

  return records.map((record) => {
    const sortIndex = stopIds.indexOf(record.stopId);
    return record.deleted || sortIndex === record.sortIndex
      ? record
      : { ...record, sortIndex, sortedAt: move.sortedAt };
  });
}
