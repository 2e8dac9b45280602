import { useLocalSearchParams } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ServerStateView, SkeletonList } from '@/core/components';
import { PlusGate } from '@/features/plus';
import { useSetting } from '@/features/settings';

import { useNetwork } from '../../../data/queries';
import { sortLines } from '../../../domain/line-search';
import { AreaMap } from '../../area-map';
import { MapPage } from '../../map-page';
import { TimeLapse } from './_time-lapse';

function TimeLapseLoader(): ReactElement {
  const { t } = useTranslation('map');
  const { lineId } = useLocalSearchParams<{ lineId?: string }>();
  const network = useNetwork(useSetting('areaId'));
  const lines = useMemo(
    () => sortLines(network.data?.lines ?? []),
    [network.data]
  );
  const initialLine = lines.find(({ id }) => id === lineId) ?? lines[0];

  if (initialLine) return <TimeLapse lines={lines} initialLine={initialLine} />;
  return (
    <MapPage
      title={t('timeLapse.title')}
      renderMap={(padding) => <AreaMap padding={padding} />}
    >
      <ServerStateView state={network} skeleton={<SkeletonList rowCount={3} />}>
        {() => (
          <EmptyState
            icon={Route}
            tone="neutral"
            title={t('timeLapse.noLines')}
            message={t('timeLapse.noLinesHint')}
          />
        )}
      </ServerStateView>
    </MapPage>
  );
}

/** Replays one line from the timetable. The route's `lineId` preselects it. */
export function TimeLapseScreen(): ReactElement {
  return (
    <PlusGate>
      <TimeLapseLoader />
    </PlusGate>
  );
}
