import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Header, Screen, Text } from '@/core/components';
import { sizes, spacing } from '@/core/theme';
import { PlusGate } from '@/features/plus';

import { AccountFailureBanner } from '../../account-failure-banner';
import { LinkSentScreen } from '../../link-sent-screen';
import { useCanSignIn } from '../../use-account';
import { SignInFields } from './_sign-in-fields';
import { type SignInAction, useSignInForm } from './_use-sign-in-form';

/** Signs in, or creates an account when the route's `mode` is `sign-up`. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const isSignUp = useLocalSearchParams().mode === 'sign-up';
  const form = useSignInForm();
  const canSignIn = useCanSignIn();

  if (!canSignIn) return <PlusGate>{null}</PlusGate>;
  if (form.sentRequest)
    return (
      <LinkSentScreen request={form.sentRequest} onBack={form.resetStatus} />
    );

  const mode = isSignUp ? 'signUp' : 'signIn';
  const mainAction = isSignUp ? 'signUp' : 'password';

  function getButtonProps(action: SignInAction) {
    return {
      loading: form.pending === action,
      onPress: () => form.submitForm(action),
    };
  }

  function switchMode(): void {
    form.resetStatus();
    router.setParams({ mode: isSignUp ? 'sign-in' : 'sign-up' });
  }

  // The title scrolls with the form, which leaves the fields more room above a keyboard.
  return (
    <Screen maxWidth={sizes.sidePanel}>
      <Header navigation="back" title={t(`${mode}.title`)} />
      <Text variant="paragraph" color="textMuted">
        {t(`${mode}.subtitle`)}
      </Text>
      <View style={styles.form}>
        <SignInFields form={form} action={mainAction} />
        <AccountFailureBanner failure={form.failure} />
        <Button label={t(`${mode}.title`)} {...getButtonProps(mainAction)} />
      </View>
      {isSignUp ? (
        <Text variant="detail" color="textMuted" centered>
          {t('privacy')}
        </Text>
      ) : (
        <>
          <Button
            variant="secondary"
            icon={Mail}
            label={t('signIn.sendLink')}
            {...getButtonProps('signIn')}
          />
          <Button
            variant="plain"
            compact
            label={t('signIn.forgotPassword')}
            {...getButtonProps('resetPassword')}
          />
        </>
      )}
      <View style={styles.alternative}>
        <Text variant="detail" color="textMuted" centered>
          {t(`${mode}.alternative`)}
        </Text>
        <Button
          variant="plain"
          compact
          label={t(isSignUp ? 'signIn.title' : 'signUp.title')}
          onPress={switchMode}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, marginTop: spacing.sm },
  alternative: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
  },
});
