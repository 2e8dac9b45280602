import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BlurredSurface, IconButton, Text } from '@/core/components';
import type { Insets } from '@/core/map/projection';
import { navigateBack } from '@/core/navigation/navigate-back';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useWideLayout,
} from '@/core/theme';

import { usePadding } from './hooks/use-viewport';
import { MapStatusBar } from './map-status-bar';

interface Props {
  readonly title?: string;
  /** Renders the map, given the edges that the page covers. */
  readonly renderMap: (padding: Insets) => ReactNode;
  /** The content of the floating panel. */
  readonly children: ReactNode;
}

/** A full-screen map with a back button and a panel, at the side when wide. */
export function MapPage({ title, renderMap, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useWideLayout();
  const [panelHeight, setPanelHeight] = useState(0);
  const top = insets.top + spacing.md;
  const bottom = Math.max(insets.bottom, spacing.md);
  const left = insets.left + spacing.md;
  const padding = usePadding(
    isWide
      ? { top, bottom, left: left + sizes.sidePanel }
      : { top: top + sizes.touchTarget, bottom: bottom + panelHeight }
  );

  return (
    <View style={styles.page}>
      <MapStatusBar />
      {renderMap(padding)}
      <View
        style={[
          styles.overlay,
          { top, bottom, left, right: insets.right + spacing.md },
        ]}
      >
        <View style={styles.header}>
          <IconButton
            icon={ChevronLeft}
            label={t('actions.back')}
            variant="floating"
            onPress={navigateBack}
          />
          {title && (
            <BlurredSurface radius={radii.full} style={styles.title}>
              <Text role="heading" variant="cardTitle" numberOfLines={1}>
                {title}
              </Text>
            </BlurredSurface>
          )}
        </View>
        <View
          style={[styles.panel, isWide && styles.sidePanel]}
          onLayout={({ nativeEvent }) =>
            setPanelHeight(nativeEvent.layout.height)
          }
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.panelContent}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  header: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  title: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  panel: {
    maxHeight: '60%',
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  sidePanel: { width: sizes.sidePanel, maxHeight: '85%' },
  panelContent: { gap: spacing.sm, padding: spacing.lg },
}));
