import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '@/core/components';
import { useHardwareBack } from '@/core/navigation/use-hardware-back';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useColors,
} from '@/core/theme';

import type { Vehicle } from '../../../domain/vehicle';
import { TripHeader } from './_trip-header';
import { TripStops } from './_trip-stops';
import type { MapLayout } from './_use-map-layout';

/** Hides the stops that would show below the floating tab bar. */
function TabBarBackdrop(props: BottomSheetFooterProps): ReactElement {
  const height = useBottomInset() - sizes.tabBar / 2;
  const backgroundColor = useColors().surface;
  return (
    <BottomSheetFooter {...props}>
      <View style={{ height, backgroundColor }} />
    </BottomSheetFooter>
  );
}

interface Props {
  readonly vehicle: Vehicle;
  readonly layout: MapLayout;
  readonly onClose: () => void;
}

/** The selected vehicle's trip: a draggable sheet, or a side panel when wide. */
export function TripPanel({
  vehicle,
  layout: { isWide, controlInsets, sheetHeight },
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const top = controlInsets.top + sizes.control + spacing.sm;
  const header = <TripHeader vehicle={vehicle} onClose={onClose} />;
  const stops = <TripStops vehicle={vehicle} />;
  useHardwareBack(onClose);

  if (isWide) {
    return (
      <View
        style={[
          styles.sideArea,
          { top, left: controlInsets.left, bottom: controlInsets.bottom },
        ]}
      >
        <View style={[styles.surface, styles.sidePanel]}>
          {header}
          <ScrollView key={vehicle.id} contentContainerStyle={styles.stops}>
            {stops}
          </ScrollView>
        </View>
      </View>
    );
  }
  return (
    <BottomSheet
      accessible={false}
      snapPoints={[sheetHeight, '100%']}
      topInset={top}
      enableDynamicSizing={false}
      enablePanDownToClose
      footerComponent={TabBarBackdrop}
      backgroundStyle={[styles.surface, styles.sheet]}
      handleStyle={styles.handleArea}
      handleIndicatorStyle={styles.handle}
      onClose={onClose}
    >
      {header}
      <BottomSheetScrollView key={vehicle.id}>
        <View style={[styles.stops, { paddingBottom: controlInsets.bottom }]}>
          {stops}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handleArea: { paddingTop: spacing.sm, paddingBottom: 0 },
  handle: { width: 40, backgroundColor: colors.outline },
  sideArea: {
    position: 'absolute',
    width: sizes.sidePanel,
    pointerEvents: 'box-none',
  },
  sidePanel: {
    flexShrink: 1,
    paddingTop: spacing.sm,
    borderRadius: radii.card,
  },
  stops: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
