import { router } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Monitor from 'lucide-react-native/icons/monitor';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  Card,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/core/components';
import { useLanguage } from '@/core/i18n/use-language';
import { useCoreServices } from '@/core/services/core-services';
import { radii, spacing } from '@/core/theme';
import { formatDay } from '@/core/time/format-day';

import { usePlusServices } from '../plus-services';
import { useSubscriptionStatus } from '../use-plus';
import { PlusHeader } from './_plus-header';
import { PlusOutcome } from './_plus-outcome';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

const SCREEN_LINKS = [
  { id: 'widgets', icon: LayoutGrid, href: '/widgets' },
  { id: 'offline', icon: CloudDownload, href: '/offline' },
  { id: 'account', icon: RefreshCw, href: '/account' },
  { id: 'appIcon', icon: AppWindow, href: '/app-icon' },
] as const;

const TAB_LINKS = [
  { id: 'board', icon: Monitor, href: '/' },
  { id: 'map', icon: Palette, href: '/map' },
] as const;

function PlusStatusCard(): ReactElement {
  const { t } = useTranslation('plus');
  const language = useLanguage();
  const { openUrl } = useCoreServices();
  const { plan, trialEnds, expiresAt } = useStore(
    usePlusServices().entitlementStore,
    (state) => state.entitlement
  );
  const isInTrial = useSubscriptionStatus() === 'trial';
  const periodEnd = isInTrial ? trialEnds : expiresAt;
  return (
    <Card testID="plus-status" style={styles.card}>
      <View accessible style={styles.status}>
        <Image
          source={require('@/assets/icons/default-thumbnail.png')}
          style={styles.icon}
        />
        <View style={styles.texts}>
          <Text variant="cardTitle">
            {t(isInTrial ? 'status.trial' : 'status.active')}
          </Text>
          {plan && (
            <Text variant="paragraph" color="textMuted">
              {t(`status.plans.${plan}`)}
            </Text>
          )}
        </View>
      </View>
      {periodEnd && (
        <Text variant="detail" color="textMuted">
          {t(isInTrial ? 'status.trialEnds' : 'status.periodEnds', {
            date: formatDay(periodEnd, language, 'date'),
          })}
        </Text>
      )}
      {plan !== 'lifetime' && (
        <Button
          variant="neutral"
          compact
          label={t('actions.manage')}
          onPress={() => void openUrl(SUBSCRIPTIONS_URL)}
        />
      )}
    </Card>
  );
}

/** The Plus screen with an active entitlement. */
export function PlusMembership(): ReactElement {
  const { t } = useTranslation('plus');
  return (
    <Screen header={<PlusHeader />}>
      <PlusOutcome />
      <PlusStatusCard />
      <Section title={t('links.title')}>
        <ListCard>
          {SCREEN_LINKS.map(({ id, icon, href }) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`links.${id}.title`)}
              subtitle={t(`links.${id}.detail`)}
              onPress={() => router.push(href)}
            />
          ))}
          {TAB_LINKS.map(({ id, icon, href }) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`links.${id}.title`)}
              subtitle={t(`links.${id}.detail`)}
              onPress={() => router.dismissTo(href)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: 56, height: 56, borderRadius: radii.input },
  texts: { flex: 1 },
});
