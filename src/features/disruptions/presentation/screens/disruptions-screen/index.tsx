import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, ServerStateView } from '@/core/components';
import { AreaChip, useSetting } from '@/features/settings';

import { useLiveDisruptions } from '../../../data/use-disruptions';
import { useFavouriteScope } from '../../../data/use-favourite-scope';
import { DisruptionSkeleton } from '../../disruption-skeleton';
import { DisruptionsList } from './_disruptions-list';

export function DisruptionsScreen(): ReactElement {
  const { t } = useTranslation();
  const areaId = useSetting('areaId');
  const state = useLiveDisruptions(areaId);
  const favouriteScope = useFavouriteScope(areaId);
  const skeleton = <DisruptionSkeleton cardCount={4} />;

  return (
    <Screen
      onRefresh={state.refetch}
      header={<Header title={t('tabs.disruptions')} actions={<AreaChip />} />}
    >
      <ServerStateView state={state} skeleton={skeleton}>
        {(disruptions) =>
          favouriteScope ? (
            <DisruptionsList
              key={areaId}
              areaId={areaId}
              disruptions={disruptions}
              favouriteScope={favouriteScope}
            />
          ) : (
            skeleton
          )
        }
      </ServerStateView>
    </Screen>
  );
}
