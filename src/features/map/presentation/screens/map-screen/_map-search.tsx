import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Stop } from '@/core/api/types';
import { BlurredSurface, IconButton, SearchField } from '@/core/components';
import { useHardwareBack } from '@/core/navigation/use-hardware-back';
import {
  createThemedStyles,
  durations,
  radii,
  shadows,
  sizes,
  spacing,
} from '@/core/theme';
import { StopSearchResults } from '@/features/stops';

import type { MapLayout } from './_use-map-layout';

interface Props {
  readonly layout: MapLayout;
  readonly onSelect: (stop: Stop) => void;
}

/** The floating search field. While in use, its results cover the map or, when wide, its side. */
export function MapSearch({
  layout: { isWide, controlInsets },
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation(['stops', 'common']);
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [isOpen, setIsOpen] = useState(false);

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setQuery('');
    setIsOpen(false);
  }, []);
  useHardwareBack(isOpen ? closeSearch : undefined);

  function selectStop(stop: Stop): void {
    closeSearch();
    onSelect(stop);
  }

  const sides = {
    paddingLeft: controlInsets.left,
    paddingRight: isWide ? spacing.lg : controlInsets.right,
  };
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        isWide && {
          width: sizes.sidePanel + sides.paddingLeft + sides.paddingRight,
        },
      ]}
    >
      {isOpen && (
        <Animated.View
          entering={FadeIn.duration(durations.fast)}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      )}
      <View style={[styles.row, sides, { marginTop: controlInsets.top }]}>
        {isOpen && (
          <IconButton
            icon={ChevronLeft}
            label={t('common:actions.back')}
            onPress={closeSearch}
          />
        )}
        <BlurredSurface
          radius={radii.input}
          style={[styles.surface, isOpen && styles.openSurface]}
        >
          <SearchField
            value={query}
            placeholder={t('search.placeholder')}
            style={styles.field}
            onChangeText={setQuery}
            onFocus={() => setIsOpen(true)}
          />
        </BlurredSurface>
      </View>
      {isOpen && (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.results,
            sides,
            { paddingBottom: controlInsets.bottom },
          ]}
        >
          <StopSearchResults query={query} onSelect={selectStop} />
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.background, boxShadow: shadows.floating },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  surface: { flex: 1 },
  openSurface: { boxShadow: [] },
  field: { minHeight: sizes.control, backgroundColor: 'transparent' },
  results: { gap: spacing.md },
}));
