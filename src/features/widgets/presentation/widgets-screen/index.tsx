import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, Header, Screen } from '@/core/components';
import { useFavourites } from '@/features/favourites';

import { WidgetEditor } from '../widget-editor';
import { WidgetSteps } from './_widget-steps';

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation('widgets');
  const favourites = useFavourites();
  const [stopId, setStopId] = useState<string>();
  const favourite =
    favourites.find((candidate) => candidate.stopId === stopId) ??
    favourites[0];

  return (
    <Screen header={<Header navigation="back" title={t('title')} />}>
      {favourite ? (
        <WidgetEditor favourite={favourite} onSelectStop={setStopId} />
      ) : (
        <Card testID="widgets-empty">
          <EmptyState
            icon={Star}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => router.dismissTo('/'),
            }}
          />
        </Card>
      )}
      <WidgetSteps />
    </Screen>
  );
}
