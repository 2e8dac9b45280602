import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/core/components';
import { useColors } from '@/core/theme';

/** Replaces the map in a build without a Google Maps key. */
export function MapUnavailable({
  bottomInset = 0,
}: {
  readonly bottomInset?: number;
}): ReactElement {
  const { t } = useTranslation('map');
  const backgroundColor = useColors().background;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        {
          justifyContent: 'center',
          paddingBottom: bottomInset,
          backgroundColor,
        },
      ]}
    >
      <EmptyState
        icon={MapIcon}
        tone="neutral"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    </View>
  );
}
