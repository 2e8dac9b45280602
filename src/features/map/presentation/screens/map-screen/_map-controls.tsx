import { router } from 'expo-router';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasFailed, type ServerState } from '@/core/api/use-server-query';
import { Banner, FailureBanner, IconButton } from '@/core/components';
import type { Position } from '@/core/geo/distance';
import { useLocation } from '@/core/location/use-location';
import { useCoreServices } from '@/core/services/core-services';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '@/core/theme';
import { PlusMark, usePlusAction } from '@/features/plus';

import type { ModeGroup } from '../../../domain/mode-groups';
import { MapOptions } from './_map-options';
import type { MapLayout } from './_use-map-layout';

const LOCATION_NOTICE_MS = 6000;

interface Props {
  readonly layout: MapLayout;
  /** The banner reports the first failure among these, and retries them all. */
  readonly requests: readonly ServerState<unknown>[];
  readonly modeFilter: readonly ModeGroup[];
  readonly selectedLineId: string | undefined;
  readonly onModeFilterChange: (modeFilter: readonly ModeGroup[]) => void;
  readonly onLocate: (position: Position) => void;
}

/** The banners and the round buttons below the search field. */
export function MapControls({
  layout: { isWide, controlInsets },
  requests,
  modeFilter,
  selectedLineId,
  onModeFilterChange,
  onLocate,
}: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const runPlusAction = usePlusAction();
  const { locationStore } = useCoreServices();
  const location = useLocation();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [hasLocationNotice, setHasLocationNotice] = useState(false);
  const failedRequest = requests.find(hasFailed);
  const isFiltered = modeFilter.length > 0;

  useEffect(() => {
    if (!hasLocationNotice) return;
    const timer = setTimeout(
      () => setHasLocationNotice(false),
      LOCATION_NOTICE_MS
    );
    return () => clearTimeout(timer);
  }, [hasLocationNotice]);

  async function locateUser(): Promise<void> {
    // A blocked request leaves for the system settings, so the banner asks first.
    if (!location.position && location.status !== 'blocked')
      await location.requestLocation();
    const { position } = locationStore.getState().location;
    setHasLocationNotice(!position);
    if (position) onLocate(position);
  }

  const top = controlInsets.top + (isWide ? 0 : sizes.control + spacing.sm);
  return (
    <View
      style={[
        styles.container,
        { top, right: controlInsets.right },
        isWide ? styles.wideContainer : { left: controlInsets.left },
      ]}
    >
      {failedRequest && (
        <View testID="map-failure" style={styles.banner}>
          <FailureBanner
            state={{
              ...failedRequest,
              refetch: () =>
                Promise.all(requests.map(({ refetch }) => refetch())),
            }}
          />
        </View>
      )}
      <View testID="map-buttons" style={styles.buttons}>
        <IconButton
          icon={Layers}
          label={t(isFiltered ? 'options.filteredTitle' : 'options.title')}
          variant="floating"
          color={isFiltered ? 'onAccent' : 'text'}
          style={isFiltered && styles.activeButton}
          onPress={() => setAreOptionsOpen(true)}
        />
        <IconButton
          icon={LocateFixed}
          label={t('location.show')}
          variant="floating"
          onPress={() => void locateUser()}
        />
        <IconButton
          icon={FastForward}
          label={t('timeLapse.title')}
          variant="floating"
          badge={<PlusMark size="small" />}
          onPress={() =>
            runPlusAction(() =>
              router.push({
                pathname: '/time-lapse',
                params: { lineId: selectedLineId },
              })
            )
          }
        />
      </View>
      {hasLocationNotice && !location.position && (
        <View style={styles.banner}>
          <Banner
            icon={LocateOff}
            title={t(
              location.status === 'unavailable'
                ? 'location.unavailable'
                : 'location.off'
            )}
            action={
              location.status === 'blocked'
                ? {
                    label: t('location.settings'),
                    onPress: () => void location.requestLocation(),
                  }
                : {
                    label: t(
                      location.status === 'denied'
                        ? 'location.allow'
                        : 'common:actions.retry'
                    ),
                    onPress: () => void locateUser(),
                  }
            }
          />
        </View>
      )}
      <MapOptions
        isOpen={areOptionsOpen}
        modeFilter={modeFilter}
        onModeFilterChange={onModeFilterChange}
        onClose={() => setAreOptionsOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  wideContainer: { width: sizes.sidePanel },
  banner: { borderRadius: radii.input, boxShadow: shadows.floating },
  buttons: {
    alignSelf: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  activeButton: { backgroundColor: colors.accent },
}));
