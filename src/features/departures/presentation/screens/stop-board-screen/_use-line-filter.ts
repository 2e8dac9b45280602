import { useState } from 'react';

import { useFavourite, useFavouriteActions } from '@/features/favourites';

type LineFilter = readonly string[];

/** Returns the selected line IDs and their setter. A favourite remembers them. */
export function useLineFilter(
  stopId: string
): readonly [LineFilter, (lineFilter: LineFilter) => void] {
  const favourite = useFavourite(stopId);
  const actions = useFavouriteActions();
  const [localFilter, setLocalFilter] = useState<LineFilter>(
    favourite?.lineFilter ?? []
  );

  function setLineFilter(lineFilter: LineFilter): void {
    setLocalFilter(lineFilter);
    if (favourite) actions.setLineFilter(stopId, lineFilter);
  }

  return [favourite?.lineFilter ?? localFilter, setLineFilter];
}
