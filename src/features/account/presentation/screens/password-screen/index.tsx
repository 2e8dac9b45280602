import { Redirect, router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components';

import { LinkSentScreen } from '../../link-sent-screen';
import { MessageScreen } from '../../message-screen';
import { useAccountEmail } from '../../use-account';
import { PasswordForm, type PasswordStep } from './_password-form';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const email = useAccountEmail();
  const [step, setStep] = useState<PasswordStep>('form');

  if (email === undefined) return <Redirect href="/account" />;
  if (step === 'linkSent')
    return (
      <LinkSentScreen
        request={{ purpose: 'resetPassword', email }}
        onBack={() => setStep('form')}
      />
    );
  if (step === 'form')
    return <PasswordForm email={email} onStepChange={setStep} />;
  return (
    <MessageScreen
      icon={ShieldCheck}
      title={t('password.saved')}
      message={t('password.savedMessage')}
      footer={
        <Button
          label={t('password.done')}
          onPress={() => router.dismissTo('/account')}
        />
      }
    />
  );
}
