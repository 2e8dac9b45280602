import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode, Schemas } from '@/core/api/types';
import type { MarkerAnimation } from '@/core/map/map-view';

import { getDetailLevel, isCompactMode } from '../../../domain/detail-level';
import { buildVehicles } from '../../../domain/vehicle';
import {
  findVisibleVehicles,
  type VisibleVehicle,
} from '../../../domain/visible-vehicles';
import { useIsVisible } from '../../hooks/use-is-visible';
import { useMapAppearance } from '../../hooks/use-map-appearance';
import { useTick } from '../../hooks/use-tick';
import type { Viewport } from '../../hooks/use-viewport';
import type { CanvasMarker } from '../../markers/canvas-marker';
import { buildVehicleMarker } from '../../markers/vehicle-marker';

const TICK_INTERVAL_MS = 5000;

interface Options {
  readonly trackSet: Schemas['TrackSet'] | undefined;
  readonly viewport: Viewport;
  readonly modes: readonly Mode[];
  readonly selectedId: string | undefined;
  readonly onSelect: (vehicle: VisibleVehicle) => void;
}

interface VehicleLayer {
  readonly markers: readonly CanvasMarker[];
  readonly animation: MarkerAnimation | undefined;
}

/** Estimates positions every five seconds while the map is visible. */
export function useVehicleLayer({
  trackSet,
  viewport: { bounds, camera },
  modes,
  selectedId,
  onSelect,
}: Options): VehicleLayer {
  const { t } = useTranslation(['map', 'common']);
  const appearance = useMapAppearance();
  const detail = getDetailLevel(camera.zoom);
  const vehicles = useMemo(
    () => (trackSet ? buildVehicles(trackSet) : []),
    [trackSet]
  );
  const { time, animation } = useTick({
    intervalMs: TICK_INTERVAL_MS,
    frameIntervalMs: detail.frameIntervalMs,
    isActive: useIsVisible(),
  });

  const markers = useMemo(() => {
    const query = {
      time,
      nextTime: time + TICK_INTERVAL_MS,
      bounds,
      modes,
      selectedId,
    };
    return findVisibleVehicles(vehicles, query).map((visible) => {
      const { id, line } = visible.vehicle;
      const isSelected = id === selectedId;
      const isCompact =
        selectedId === undefined
          ? isCompactMode(line.mode, detail)
          : !isSelected;
      return buildVehicleMarker(visible, {
        appearance,
        t,
        isSelected,
        isCompact,
        onPress: () => onSelect(visible),
      });
    });
  }, [
    vehicles,
    time,
    bounds,
    modes,
    selectedId,
    detail,
    appearance,
    t,
    onSelect,
  ]);

  return { markers, animation };
}
