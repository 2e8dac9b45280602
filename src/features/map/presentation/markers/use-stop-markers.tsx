import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isInsideBounds } from '@/core/geo/distance';
import { openStopBoard } from '@/core/navigation/routes';
import { palettes, useFontScale } from '@/core/theme';

import { getDetailLevel } from '../../domain/detail-level';
import type { LabelKind, MapStop } from '../../domain/stop-labels';
import { type Obstacle, placeStops } from '../../domain/stop-layout';
import { useMapAppearance } from '../hooks/use-map-appearance';
import type { Viewport } from '../hooks/use-viewport';
import { type CanvasMarker, MARKER_Z_INDEXES } from './canvas-marker';
import { getStopFrame, StopGlyph } from './stop-glyph';

interface Options {
  /** How many of the first stops stand out. */
  readonly emphasizedCount?: number;
  /** Replaces the kind of label that the zoom implies. */
  readonly labelKind?: LabelKind;
  readonly obstacles?: readonly Obstacle[];
}

/**
 * Returns markers for those `stops` that have room, each opening its board.
 *
 * @param stops - In order of priority.
 */
export function useStopMarkers(
  stops: readonly MapStop[],
  { camera: { zoom }, bounds }: Viewport,
  { emphasizedCount = 0, labelKind, obstacles }: Options = {}
): CanvasMarker[] {
  const { t } = useTranslation('map');
  const scheme = useMapAppearance().basemap.isDark ? 'dark' : 'light';
  const fontScale = useFontScale();

  return useMemo(() => {
    const detail = getDetailLevel(zoom);
    const emphasizedStops = stops.slice(0, emphasizedCount);
    const placedStops = placeStops(
      stops.filter((stop) => isInsideBounds(stop, bounds)),
      {
        ...detail,
        labelKind: labelKind ?? detail.labelKind,
        zoom,
        fontScale,
        obstacles,
      }
    );

    return placedStops.map(({ stop, plate }) => {
      const isEmphasized = emphasizedStops.includes(stop);
      const isStop = stop.name !== '';
      return {
        id: `stop:${stop.id}`,
        coordinate: stop,
        ...getStopFrame(plate),
        zIndex: MARKER_Z_INDEXES[plate ? 'stopPlate' : 'stopDot'],
        content: (
          <StopGlyph
            plate={plate}
            fontScale={fontScale}
            isEmphasized={isEmphasized}
            colors={palettes[scheme]}
          />
        ),
        contentKey: [
          plate?.label,
          plate?.side,
          fontScale,
          isEmphasized,
          scheme,
        ].join(),
        accessibilityLabel: isStop
          ? t('markers.stop', { name: stop.name })
          : t('markers.location'),
        onPress: isStop ? () => openStopBoard(stop.id) : undefined,
      };
    });
  }, [
    stops,
    emphasizedCount,
    labelKind,
    obstacles,
    bounds,
    zoom,
    fontScale,
    scheme,
    t,
  ]);
}
