import { type ErrorBoundaryProps, router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Screen } from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          label={t('actions.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      <View testID="not-found" style={styles.center}>
        <EmptyState
          icon={Signpost}
          title={t('notFound.title')}
          message={t('notFound.hint')}
        />
      </View>
    </Screen>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useCoreServices();

  function retryRender(): void {
    // A cached response may be what failed to render.
    queryClient.clear();
    void retry();
  }

  function openHome(): void {
    router.dismissTo('/');
    retryRender();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('actions.retry')} onPress={retryRender} />
          <Button
            label={t('actions.goHome')}
            variant="plain"
            onPress={openHome}
          />
        </>
      }
    >
      <View testID="render-error" role="alert" style={styles.center}>
        <EmptyState
          icon={Wrench}
          tone="warning"
          title={t('renderError.title')}
          message={t('renderError.hint')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
});
