import { type Href, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Banner,
  Button,
  Header,
  IconDisc,
  ListCard,
  ListRow,
  Screen,
  Text,
} from '@/core/components';
import { spacing } from '@/core/theme';
import { useHasPlus } from '@/features/plus';

import { useAccountServices, useCanSignIn } from '../../use-account';

const CLOUD_DIAMETER = 88;
const DEVICE_DIAMETER = 56;

const BENEFITS = [
  { name: 'favourites', icon: Star },
  { name: 'settings', icon: SlidersHorizontal },
  { name: 'privacy', icon: ShieldCheck },
] as const;

interface Props {
  readonly wasDeleted: boolean;
  readonly onLeave: () => void;
}

/** The account screen while nobody is signed in. */
export function AccountIntroduction({
  wasDeleted,
  onLeave,
}: Props): ReactElement {
  const { t } = useTranslation('account');
  const hasPlus = useHasPlus();
  const canSignIn = useCanSignIn();
  const wasSessionEnded = useStore(
    useAccountServices().sessionStore,
    (state) => state.wasSessionEnded
  );

  function openRoute(href: Href): void {
    onLeave();
    router.push(href);
  }

  const footer = hasPlus ? (
    <>
      <Button label={t('signIn.title')} onPress={() => openRoute('/sign-in')} />
      <Button
        variant="plain"
        label={t('signUp.title')}
        onPress={() => openRoute('/sign-in?mode=sign-up')}
      />
    </>
  ) : (
    <>
      <Button
        label={t('introduction.getPlus')}
        onPress={() => openRoute('/plus')}
      />
      {canSignIn && (
        <Button
          variant="plain"
          label={t('introduction.manageAccount')}
          onPress={() => openRoute('/sign-in')}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<Header navigation="back" title={t('title')} />}
      footer={footer}
    >
      {wasDeleted && (
        <Banner
          tone="accent"
          icon={Check}
          title={t('delete.done')}
          message={t('localDataKept')}
        />
      )}
      {wasSessionEnded && (
        <Banner
          tone="warning"
          icon={LogOut}
          title={t('introduction.sessionEnded')}
          message={t('localDataKept')}
        />
      )}
      <View style={styles.illustration}>
        <IconDisc icon={Smartphone} tone="neutral" diameter={DEVICE_DIAMETER} />
        <IconDisc icon={CloudCheck} diameter={CLOUD_DIAMETER} />
        <IconDisc icon={Tablet} tone="neutral" diameter={DEVICE_DIAMETER} />
      </View>
      <Text role="heading" variant="headline" centered style={styles.headline}>
        {t('introduction.headline')}
      </Text>
      <ListCard>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`introduction.${name}.title`)}
            subtitle={t(`introduction.${name}.detail`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xl,
  },
  headline: { marginVertical: spacing.sm },
});
