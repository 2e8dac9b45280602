import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Header, Screen } from '@/core/components';
import { useFavourite, useFavouriteActions } from '@/features/favourites';

interface Props {
  readonly stopId: string;
  readonly name: string | undefined;
}

export function BoardRemovedStop({ stopId, name }: Props): ReactElement {
  const { t } = useTranslation('departures');
  const { removeFavourite } = useFavouriteActions();
  const isFavourite = useFavourite(stopId) !== undefined;
  return (
    <Screen header={<Header navigation="back" title={name} />}>
      <Card testID="removed-stop">
        <EmptyState
          icon={MapPinOff}
          tone="neutral"
          title={t('removedStop.title')}
          message={t('removedStop.hint')}
          action={{
            label: t('removedStop.search'),
            onPress: () => router.dismissTo('/'),
          }}
        />
      </Card>
      {isFavourite && (
        <Button
          label={t('removedStop.remove')}
          variant="danger"
          onPress={() => removeFavourite(stopId)}
        />
      )}
    </Screen>
  );
}
