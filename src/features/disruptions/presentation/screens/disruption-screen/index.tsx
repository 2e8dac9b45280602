import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  Header,
  Screen,
  ServerStateView,
} from '@/core/components';
import { AREA_IDS, useSetting } from '@/features/settings';

import { useLiveDisruptions } from '../../../data/use-disruptions';
import { DisruptionSkeleton } from '../../disruption-skeleton';
import { DisruptionDetails } from './_disruption-details';

export function DisruptionScreen(): ReactElement {
  const { t } = useTranslation('disruptions');
  const params = useLocalSearchParams<{ id: string; areaId?: string }>();
  const selectedAreaId = useSetting('areaId');
  const state = useLiveDisruptions(
    AREA_IDS.find((areaId) => areaId === params.areaId) ?? selectedAreaId
  );

  return (
    <Screen header={<Header navigation="back" />} onRefresh={state.refetch}>
      <ServerStateView
        state={state}
        skeleton={<DisruptionSkeleton cardCount={1} />}
      >
        {(disruptions) => {
          const disruption = disruptions.find(({ id }) => id === params.id);
          return disruption ? (
            <DisruptionDetails disruption={disruption} />
          ) : (
            <Card testID="withdrawn-disruption">
              <EmptyState
                icon={CircleCheck}
                title={t('detail.withdrawn')}
                message={t('detail.withdrawnHint')}
                action={{
                  label: t('detail.showAll'),
                  onPress: () => router.dismissTo('/disruptions'),
                }}
              />
            </Card>
          );
        }}
      </ServerStateView>
    </Screen>
  );
}
