import { err, ok } from 'neverthrow';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Header, Screen, Text } from '@/core/components';
import { useLanguage } from '@/core/i18n/use-language';
import { sizes, spacing } from '@/core/theme';

import {
  type CredentialError,
  validateNewPassword,
  validatePassword,
} from '../../../domain/credentials';
import { AccountFailureBanner } from '../../account-failure-banner';
import { PasswordField } from '../../password-field';
import { useAccountServices } from '../../use-account';
import { useRequest } from '../../use-request';

export type PasswordStep = 'form' | 'linkSent' | 'saved';

interface FieldErrors {
  readonly current?: CredentialError | 'passwordWrong';
  readonly next?: CredentialError;
}

/** The refusals that belong beside the field for the current password. */
const CURRENT_PASSWORD_ERRORS = new Map<
  string | undefined,
  FieldErrors['current']
>([
  ['current_password_required', 'passwordMissing'],
  ['invalid_credentials', 'passwordWrong'],
]);

interface Props {
  readonly email: string;
  readonly onStepChange: (step: PasswordStep) => void;
}

export function PasswordForm({ email, onStepChange }: Props): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { authClient } = useAccountServices();
  const { pending, failure, runRequest } = useRequest<'save' | 'sendLink'>();
  const [needsCurrent, setNeedsCurrent] = useState(
    () => !authClient.isSignInRecent()
  );
  const [currentPassword, setCurrentPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const [errors, setErrors] = useState<FieldErrors>({});

  function savePassword(): void {
    const fieldErrors = {
      current: needsCurrent ? validatePassword(currentPassword) : undefined,
      next: validateNewPassword(newPassword),
    };
    setErrors(fieldErrors);
    if (fieldErrors.current || fieldErrors.next) return;

    runRequest('save', () =>
      authClient
        .setPassword({ currentPassword, newPassword })
        .map(() => onStepChange('saved'))
        .orElse((refusal) => {
          const error = CURRENT_PASSWORD_ERRORS.get(refusal.code);
          if (!error) return err(refusal);
          setNeedsCurrent(true);
          setErrors({ current: error });
          return ok();
        })
    );
  }

  function sendLink(): void {
    runRequest('sendLink', () =>
      authClient
        .sendLink({ purpose: 'resetPassword', email }, language)
        .map(() => onStepChange('linkSent'))
    );
  }

  return (
    <Screen maxWidth={sizes.sidePanel}>
      <Header navigation="back" title={t('password.title')} />
      <Text variant="paragraph" color="textMuted">
        {t('password.subtitle', { email })}
      </Text>
      <View style={styles.form}>
        {needsCurrent && (
          <PasswordField
            label={t('fields.currentPassword')}
            value={currentPassword}
            error={errors.current && t(`fieldErrors.${errors.current}`)}
            onChangeText={(value) => {
              setCurrentPassword(value);
              setErrors({ next: errors.next });
            }}
          />
        )}
        <PasswordField
          isNew
          label={t('fields.newPassword')}
          value={newPassword}
          error={errors.next && t(`fieldErrors.${errors.next}`)}
          returnKeyType="done"
          onChangeText={(value) => {
            setNewPassword(value);
            setErrors({ current: errors.current });
          }}
          onSubmitEditing={savePassword}
        />
        <AccountFailureBanner failure={failure} />
        <Button
          label={t('password.save')}
          loading={pending === 'save'}
          onPress={savePassword}
        />
      </View>
      {needsCurrent && (
        <Button
          variant="plain"
          compact
          label={t('password.sendLink')}
          loading={pending === 'sendLink'}
          onPress={sendLink}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, marginTop: spacing.sm },
});
