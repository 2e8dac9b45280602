import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '@/core/location/use-location';
import { palettes, radii } from '@/core/theme';

import { useIsVisible } from '../hooks/use-is-visible';
import {
  type CanvasMarker,
  CENTER_ANCHOR,
  MARKER_SHADOW,
  MARKER_Z_INDEXES,
} from './canvas-marker';

const REFRESH_INTERVAL_MS = 10_000;
/** The blue that both platforms use for the user's position. */
const LOCATION_COLOR = '#1A73E8';

/** Returns the marker of the user's position, or none without permission. */
export function useLocationMarkers(): CanvasMarker[] {
  const { t } = useTranslation('map');
  const { position, refreshLocation } = useLocation();
  const isTracking = useIsVisible() && position !== null;

  useEffect(() => {
    if (!isTracking) return;
    const timer = setInterval(refreshLocation, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTracking, refreshLocation]);

  return useMemo(() => {
    if (!position) return [];
    const marker = {
      id: 'location',
      coordinate: position,
      size: { width: 34, height: 34 },
      anchor: CENTER_ANCHOR,
      zIndex: MARKER_Z_INDEXES.location,
      content: (
        <View style={styles.halo}>
          <View style={styles.dot} />
        </View>
      ),
      contentKey: 'location',
      accessibilityLabel: t('markers.location'),
    };
    return [marker];
  }, [position, t]);
}

const styles = StyleSheet.create({
  halo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: `${LOCATION_COLOR}33`,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: palettes.light.surface,
    backgroundColor: LOCATION_COLOR,
    boxShadow: MARKER_SHADOW,
  },
});
