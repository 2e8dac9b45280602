import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/core/components';

import { PasswordField } from '../../password-field';
import type { SignInForm } from './_use-sign-in-form';

interface Props {
  readonly form: SignInForm;
  readonly action: 'password' | 'signUp';
}

export function SignInFields({ form, action }: Props): ReactElement {
  const { t } = useTranslation('account');
  const passwordInput = useRef<ComponentRef<typeof TextInput>>(null);
  const { values, errors } = form;
  return (
    <>
      <TextField
        label={t('fields.email')}
        value={values.email}
        error={errors.email && t(`fieldErrors.${errors.email}`)}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(email) => form.setValue('email', email)}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        isNew={action === 'signUp'}
        label={t('fields.password')}
        value={values.password}
        error={errors.password && t(`fieldErrors.${errors.password}`)}
        returnKeyType="go"
        onChangeText={(password) => form.setValue('password', password)}
        onSubmitEditing={() => form.submitForm(action)}
      />
    </>
  );
}
