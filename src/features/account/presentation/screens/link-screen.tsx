import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/core/components';
import { useColors } from '@/core/theme';

import { useDescribeFailure } from '../account-failure-banner';
import { MessageScreen } from '../message-screen';
import { useAccountServices } from '../use-account';
import { useRequest } from '../use-request';

function openAccount(): void {
  router.dismissTo('/account');
}

/** Redeems the link in the route's `token`. */
export function LinkScreen(): ReactElement {
  const { t } = useTranslation('account');
  const colors = useColors();
  const token = String(useLocalSearchParams().token ?? '');
  const { authClient } = useAccountServices();
  const { failure, runRequest } = useRequest<'redeem'>();
  const describeFailure = useDescribeFailure();

  const redeemLink = useCallback(() => {
    runRequest('redeem', () =>
      authClient.redeemLink(token).map(({ resetsPassword }) => {
        openAccount();
        if (resetsPassword) router.push('/new-password');
      })
    );
  }, [authClient, runRequest, token]);
  useEffect(redeemLink, [redeemLink]);

  if (!failure) {
    return (
      <MessageScreen icon={KeyRound} title={t('link.signingIn')}>
        <ActivityIndicator color={colors.accent} />
      </MessageScreen>
    );
  }
  if (failure.code === 'link_expired' || failure.code === 'link_wrong_device') {
    return (
      <MessageScreen
        icon={failure.code === 'link_expired' ? TimerOff : TabletSmartphone}
        tone="warning"
        title={t(`link.${failure.code}.title`)}
        message={t(`link.${failure.code}.message`)}
        footer={<Button label={t('link.openAccount')} onPress={openAccount} />}
      />
    );
  }
  return (
    <MessageScreen
      icon={CloudOff}
      tone="danger"
      title={t('link.failed')}
      message={describeFailure(failure)}
      footer={<Button label={t('retry')} onPress={redeemLink} />}
    />
  );
}
