import { useMemo } from 'react';

import type { Basemap } from '@/core/map/map-view';
import { useColorSchemeName } from '@/core/theme';
import { useHasPlus } from '@/features/plus';
import { useSetting } from '@/features/settings';

import {
  getBasemap,
  type MapAppearance,
  resolveAppearance,
} from '../../domain/appearance';

export interface ResolvedAppearance extends MapAppearance {
  readonly basemap: Basemap;
}

export function useMapAppearance(): ResolvedAppearance {
  const mapStyle = useSetting('mapStyle');
  const mapColors = useSetting('mapColors');
  const vehicleStyle = useSetting('vehicleStyle');
  const hasPlus = useHasPlus();
  const scheme = useColorSchemeName();

  return useMemo(() => {
    const appearance = resolveAppearance(
      { mapStyle, mapColors, vehicleStyle },
      hasPlus
    );
    return { ...appearance, basemap: getBasemap(appearance.mapStyle, scheme) };
  }, [mapStyle, mapColors, vehicleStyle, hasPlus, scheme]);
}
