import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServerState } from '@/core/api/use-server-query';
import { Card, EmptyState, Section, SkeletonList } from '@/core/components';
import { estimateWalkMinutes, formatDistance } from '@/core/geo/distance';
import { useLanguage } from '@/core/i18n/use-language';
import { useLocation } from '@/core/location/use-location';
import {
  type NearbyStop,
  StopCatalogPlaceholder,
  useStopCatalog,
} from '@/features/stops';

import { StopCard } from '../../components/stop-card';
import type { BoardPreviews } from '../../use-board-previews';
import { NEARBY_RADIUS_METERS } from './_use-nearby-stops';

interface Props {
  readonly nearbyStops: readonly NearbyStop[];
  readonly previews: ServerState<BoardPreviews>;
}

function NearbyStops({
  nearbyStops,
  previews,
}: Props): ReactElement | ReactElement[] {
  const { t } = useTranslation(['departures', 'common']);
  const language = useLanguage();
  if (useStopCatalog().stops.length === 0) return <StopCatalogPlaceholder />;

  if (nearbyStops.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={MapPinOff}
          tone="neutral"
          title={t('nearby.empty', {
            distance: formatDistance(NEARBY_RADIUS_METERS, language),
          })}
          message={t('nearby.emptyHint')}
        />
      </Card>
    );
  }
  return nearbyStops.map(({ stop, distanceMeters }) => (
    <StopCard
      key={stop.id}
      stop={stop}
      details={[
        formatDistance(distanceMeters, language),
        t('common:transit.walkMinutes', {
          count: estimateWalkMinutes(distanceMeters),
        }),
      ]}
      previews={previews}
    />
  ));
}

export function HomeNearby(props: Props): ReactElement {
  const { t } = useTranslation('departures');
  const { status, requestLocation } = useLocation();

  return (
    <Section title={t('nearby.title')}>
      {status === 'available' && <NearbyStops {...props} />}
      {status === 'locating' && <SkeletonList rowCount={3} />}
      {status !== 'available' && status !== 'locating' && (
        <Card testID="location-prompt">
          <EmptyState
            icon={status === 'denied' ? LocateFixed : LocateOff}
            title={t(`nearby.${status}.title`)}
            message={t(`nearby.${status}.hint`)}
            action={{
              label: t(`nearby.${status}.action`),
              onPress: requestLocation,
            }}
          />
        </Card>
      )}
    </Section>
  );
}
