import Check from 'lucide-react-native/icons/check';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Text } from '@/core/components';
import { useLanguage } from '@/core/i18n/use-language';
import { useHardwareBack } from '@/core/navigation/use-hardware-back';

import type { LinkRequest } from '../data/auth-client';
import { AccountFailureBanner } from './account-failure-banner';
import { MessageScreen } from './message-screen';
import { useAccountServices } from './use-account';
import { useRequest } from './use-request';

interface Props {
  readonly request: LinkRequest;
  readonly onBack: () => void;
}

export function LinkSentScreen({ request, onBack }: Props): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { authClient } = useAccountServices();
  const { pending, failure, runRequest } = useRequest<'resend'>();
  const [wasResent, setWasResent] = useState(false);
  useHardwareBack(onBack);

  function resendLink(): void {
    setWasResent(false);
    runRequest('resend', () =>
      authClient.sendLink(request, language).map(() => setWasResent(true))
    );
  }

  return (
    <MessageScreen
      icon={MailCheck}
      title={t('linkSent.title')}
      message={t(`linkSent.${request.purpose}`)}
      onBack={onBack}
      footer={
        <>
          <AccountFailureBanner failure={failure} />
          {wasResent && (
            <Banner tone="accent" icon={Check} title={t('linkSent.resent')} />
          )}
          <Button
            variant="plain"
            label={t('linkSent.resend')}
            loading={pending !== undefined}
            onPress={resendLink}
          />
        </>
      }
    >
      <Text variant="cardTitle" centered>
        {request.email}
      </Text>
      <Text variant="detail" color="textMuted" centered>
        {t('linkSent.hint')}
      </Text>
    </MessageScreen>
  );
}
