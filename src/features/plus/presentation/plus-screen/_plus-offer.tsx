import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Banner,
  Button,
  Card,
  EmptyState,
  Screen,
  Text,
} from '@/core/components';
import { spacing } from '@/core/theme';

import type { Plan, PlanId } from '../../domain/billing';
import { usePlusServices } from '../plus-services';
import { useSubscriptionStatus } from '../use-plus';
import { PlusBenefits } from './_plus-benefits';
import { PlusHeader } from './_plus-header';
import { PlusOutcome } from './_plus-outcome';
import { PlusPlans, PlusPlansSkeleton } from './_plus-plans';

/** In a lower window, fixed actions would cover the plans, so they follow them instead. */
const FIXED_ACTIONS_MIN_HEIGHT = 740;

function PlusActions({
  plan,
}: {
  readonly plan: Plan | undefined;
}): ReactElement {
  const { t } = useTranslation('plus');
  const { operation, purchasePlan, restorePurchase } = useStore(
    usePlusServices().purchaseStore
  );
  const runningAction =
    operation.status === 'running' ? operation.action : null;
  return (
    <View style={styles.actions}>
      <PlusOutcome />
      {plan && (
        <Text variant="detail" color="textMuted" centered>
          {plan.trialDays
            ? t('terms.trial', { count: plan.trialDays, price: plan.price })
            : t(`terms.${plan.id}`, { price: plan.price })}
        </Text>
      )}
      <View>
        {plan && (
          <Button
            testID="plus-purchase"
            label={
              plan.trialDays
                ? t('actions.startTrial')
                : t(`plans.${plan.id}.action`)
            }
            loading={runningAction === 'purchase'}
            disabled={runningAction !== null}
            onPress={() => void purchasePlan(plan.id)}
          />
        )}
        <Button
          testID="plus-restore"
          variant="plain"
          compact
          label={t('actions.restore')}
          loading={runningAction === 'restore'}
          disabled={runningAction !== null}
          onPress={() => void restorePurchase()}
        />
      </View>
    </View>
  );
}

/** The Plus screen without an active entitlement. */
export function PlusOffer(): ReactElement {
  const { t } = useTranslation(['plus', 'common']);
  const { plans, operation, loadPlans } = useStore(
    usePlusServices().purchaseStore
  );
  const isLapsed = useSubscriptionStatus() === 'lapsed';
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  const offeredPlans = plans.status === 'loaded' ? plans.plans : [];
  const selectedPlan =
    offeredPlans.find((plan) => plan.id === selectedId) ?? offeredPlans[0];
  const { height, fontScale } = useWindowDimensions();
  const areActionsFixed = height / fontScale >= FIXED_ACTIONS_MIN_HEIGHT;
  const actions = <PlusActions plan={selectedPlan} />;

  useEffect(() => void loadPlans(), [loadPlans]);

  return (
    <Screen header={<PlusHeader />} footer={areActionsFixed && actions}>
      {isLapsed ? (
        <Banner
          tone="warning"
          icon={CalendarX}
          title={t('lapsed.title')}
          message={t('lapsed.message')}
        />
      ) : (
        <Text variant="paragraph" color="textMuted">
          {t('promise')}
        </Text>
      )}
      <PlusBenefits />
      {plans.status === 'loading' && <PlusPlansSkeleton />}
      {plans.status === 'loaded' && (
        <PlusPlans
          plans={plans.plans}
          selectedId={selectedPlan?.id}
          disabled={operation.status === 'running'}
          onSelect={setSelectedId}
        />
      )}
      {plans.status === 'unavailable' && (
        <Card testID="plus-unavailable" style={styles.emptyCard}>
          <EmptyState
            icon={Store}
            tone="neutral"
            title={t('storeUnavailable.title')}
            message={t('storeUnavailable.message')}
            action={{
              label: t('common:actions.retry'),
              onPress: () => void loadPlans(),
            }}
          />
        </Card>
      )}
      {!areActionsFixed && actions}
      {isLapsed && (
        <Button
          variant="neutral"
          compact
          icon={UserRound}
          label={t('links.account.title')}
          onPress={() => router.push('/account')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginBottom: -spacing.sm },
  emptyCard: { padding: 0 },
});
