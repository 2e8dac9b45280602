import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapIcon from 'lucide-react-native/icons/map';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  Button,
  Card,
  EmptyState,
  Header,
  IconButton,
  Screen,
  ServerStateView,
} from '@/core/components';
import { createThemedStyles, sizes, useWideLayout } from '@/core/theme';
import { useJourney } from '@/core/transit/use-journey';
import { JourneyMap, openJourneyMap } from '@/features/map';

import { JourneyHeading } from './_journey-heading';
import { JourneyTimeline } from './_journey-timeline';
import { useShareJourney } from './_use-share-journey';

function ExpiredJourney(): ReactElement {
  const { t } = useTranslation('journeys');
  return (
    <Screen header={<Header navigation="back" />}>
      <Card testID="expired-journey">
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title={t('detail.expired')}
          action={{
            label: t('detail.planAgain'),
            onPress: () => router.dismissTo('/journeys'),
          }}
        />
      </Card>
    </Screen>
  );
}

export function JourneyScreen(): ReactElement {
  const { t } = useTranslation('journeys');
  const styles = useStyles();
  const { top, bottom, right } = useSafeAreaInsets();
  const isWide = useWideLayout();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const state = useJourney(id);
  const journey = state.data;
  const { shareJourney, hasShareFailed } = useShareJourney();

  if (state.failure?.status === 400 || state.failure?.status === 404) {
    return <ExpiredJourney />;
  }

  const shareButton = journey && (
    <IconButton
      icon={ShareIcon}
      label={t('share.action')}
      onPress={() => void shareJourney(journey)}
    />
  );
  const mapButton = journey && !isWide && (
    <Button
      label={t('detail.showOnMap')}
      icon={MapIcon}
      onPress={() => openJourneyMap(journey)}
    />
  );
  return (
    <View style={styles.columns}>
      <View style={isWide ? styles.panel : styles.fill}>
        <Screen
          onRefresh={state.refetch}
          header={<Header navigation="back" actions={shareButton} />}
          footer={mapButton}
        >
          {journey && (
            <JourneyHeading journey={journey} isStale={state.isStale} />
          )}
          {hasShareFailed && (
            <Banner icon={CircleAlert} title={t('share.failed')} />
          )}
          <ServerStateView state={state}>
            {(data) => <JourneyTimeline journey={data} />}
          </ServerStateView>
        </Screen>
      </View>
      {isWide && (
        <View style={[styles.fill, styles.map]}>
          {journey && (
            <JourneyMap journey={journey} padding={{ top, bottom, right }} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  panel: { width: sizes.sidePanel },
  map: { overflow: 'hidden', backgroundColor: colors.inputBackground },
}));
