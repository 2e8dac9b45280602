import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { isInsideBounds } from '@/core/geo/distance';
import { openStopBoard } from '@/core/navigation/routes';
import { COMPACT_FONT_SCALE_LIMIT, palettes } from '@/core/theme';

import { getDetailLevel } from '../../domain/detail-level';
import { type MapStop, placeStops } from '../../domain/stop-layout';
import { useMapAppearance } from '../hooks/use-map-appearance';
import type { Viewport } from '../hooks/use-viewport';
import { type CanvasMarker, MARKER_Z_INDEXES } from './canvas-marker';
import { getStopFrame, StopGlyph } from './stop-glyph';

/**
 * Returns markers for those `stops` that have room, each opening its board.
 *
 * @param stops - In order of priority.
 * @param emphasizedCount - How many of the first `stops` stand out.
 */
export function useStopMarkers(
  stops: readonly MapStop[],
  { camera: { zoom }, bounds }: Viewport,
  emphasizedCount = 0
): CanvasMarker[] {
  const { t } = useTranslation('map');
  const scheme = useMapAppearance().basemap.isDark ? 'dark' : 'light';
  const fontScale = Math.min(
    Math.max(useWindowDimensions().fontScale, 1),
    COMPACT_FONT_SCALE_LIMIT
  );

  return useMemo(() => {
    const emphasizedStops = stops.slice(0, emphasizedCount);
    const placedStops = placeStops(
      stops.filter((stop) => isInsideBounds(stop, bounds)),
      { ...getDetailLevel(zoom), zoom, fontScale }
    );

    return placedStops.map(({ stop, plate }) => {
      const { dot, width, height } = getStopFrame(plate);
      const isEmphasized = emphasizedStops.includes(stop);
      const isStop = stop.name !== '';
      return {
        id: `stop:${stop.id}`,
        coordinate: stop,
        size: { width, height },
        anchor: { x: dot.x / width, y: dot.y / height },
        zIndex: MARKER_Z_INDEXES[plate ? 'stopPlate' : 'stopDot'],
        content: (
          <StopGlyph
            name={stop.name}
            plate={plate}
            fontScale={fontScale}
            isEmphasized={isEmphasized}
            colors={palettes[scheme]}
          />
        ),
        contentKey: [
          stop.name,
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
  }, [stops, emphasizedCount, bounds, zoom, fontScale, scheme, t]);
}
