import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ApiFailure } from '@/core/api/api-failure';
import { useLanguage } from '@/core/i18n/use-language';

import type { LinkRequest } from '../../../data/auth-client';
import {
  type CredentialError,
  type Credentials,
  validateEmail,
  validateNewPassword,
  validatePassword,
} from '../../../domain/credentials';
import { useAccountServices } from '../../use-account';
import { useRequest } from '../../use-request';

/** Signing in with the password, or asking for one of the links. */
export type SignInAction = 'password' | LinkRequest['purpose'];

type FieldErrors = Partial<Record<keyof Credentials, CredentialError>>;

export interface SignInForm {
  readonly values: Credentials;
  readonly errors: FieldErrors;
  readonly failure: ApiFailure | undefined;
  readonly pending: SignInAction | undefined;
  readonly sentRequest: LinkRequest | undefined;
  readonly setValue: (field: keyof Credentials, value: string) => void;
  readonly submitForm: (action: SignInAction) => void;
  /** Returns to the fields, with their values and without errors. */
  readonly resetStatus: () => void;
}

function validateFields(
  { email, password }: Credentials,
  action: SignInAction
): FieldErrors {
  const errors = { email: validateEmail(email) };
  if (action === 'password')
    return { ...errors, password: validatePassword(password) };
  if (action === 'signUp')
    return { ...errors, password: validateNewPassword(password) };
  return errors;
}

export function useSignInForm(): SignInForm {
  const language = useLanguage();
  const { authClient } = useAccountServices();
  const { pending, failure, runRequest, clearFailure } =
    useRequest<SignInAction>();
  const [values, setValues] = useState<Credentials>({
    email: '',
    password: '',
  });
  const [errors, setErrors] = useState<FieldErrors>({});
  const [sentRequest, setSentRequest] = useState<LinkRequest>();

  function submitForm(action: SignInAction): void {
    const fieldErrors = validateFields(values, action);
    setErrors(fieldErrors);
    clearFailure();
    if (fieldErrors.email || fieldErrors.password) return;

    Keyboard.dismiss();
    const credentials = { ...values, email: values.email.trim() };
    if (action === 'password') {
      runRequest(action, () =>
        authClient.signIn(credentials).map(() => router.dismissTo('/account'))
      );
    } else {
      const request = { ...credentials, purpose: action };
      runRequest(action, () =>
        authClient
          .sendLink(request, language)
          .map(() => setSentRequest(request))
      );
    }
  }

  return {
    values,
    errors,
    failure,
    pending,
    sentRequest,
    submitForm,
    setValue: (field, value) => {
      setValues((previous) => ({ ...previous, [field]: value }));
      setErrors((previous) => ({ ...previous, [field]: undefined }));
    },
    resetStatus: () => {
      setErrors({});
      setSentRequest(undefined);
      clearFailure();
    },
  };
}
