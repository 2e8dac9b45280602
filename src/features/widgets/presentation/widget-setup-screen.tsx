import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Header, Screen } from '@/core/components';
import { useFavourites } from '@/features/favourites';
import { useHasPlus } from '@/features/plus';

import { useWidgetService } from './use-widgets';
import { WidgetEditor } from './widget-editor';

interface Props {
  readonly widgetId: number;
  /** Called after the widget's stop is stored. */
  readonly onSave: () => Promise<void>;
  readonly onCancel: () => void;
}

/** The screen that Android opens, outside the router, to configure one widget. */
export function WidgetSetupScreen({
  widgetId,
  onSave,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation('widgets');
  const { store } = useWidgetService();
  const hasPlus = useHasPlus();
  const favourites = useFavourites();
  const [stopId, setStopId] = useState(
    store.getState().stopIdsByWidgetId[widgetId]
  );
  const [isSaving, setIsSaving] = useState(false);
  const favourite =
    favourites.find((candidate) => candidate.stopId === stopId) ??
    favourites[0];

  function saveWidget(): void {
    if (favourite) store.getState().setWidgetStop(widgetId, favourite.stopId);
    setIsSaving(true);
    void onSave().finally(() => setIsSaving(false));
  }

  return (
    <Screen
      header={
        <Header
          navigation="close"
          title={t('setupTitle')}
          onNavigate={onCancel}
        />
      }
      footer={
        <Button label={t('save')} loading={isSaving} onPress={saveWidget} />
      }
    >
      {hasPlus && favourite ? (
        <WidgetEditor favourite={favourite} onSelectStop={setStopId} />
      ) : (
        <Card>
          {hasPlus ? (
            <EmptyState
              icon={Star}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <EmptyState
              icon={LockKeyhole}
              title={t('content.plusRequired')}
              message={t('plusHint')}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
