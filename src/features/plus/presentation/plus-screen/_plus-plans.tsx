import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Pill, Skeleton, Text, Touchable } from '@/core/components';
import { createThemedStyles, radii, sizes, spacing } from '@/core/theme';

import { type Plan, PLAN_IDS, type PlanId } from '../../domain/billing';
import { getYearlySavingPercent } from '../../domain/subscription';

interface Props {
  readonly plans: readonly Plan[];
  readonly selectedId: PlanId | undefined;
  readonly disabled: boolean;
  readonly onSelect: (id: PlanId) => void;
}

export function PlusPlans({
  plans,
  selectedId,
  disabled,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('plus');
  const styles = useStyles();
  const savingPercent = getYearlySavingPercent(plans);
  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.list}>
      {plans.map(({ id, price, trialDays }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(id)}
            style={[styles.plan, isSelected && styles.selected]}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'textMuted'}
            />
            <View style={styles.texts}>
              <View style={styles.title}>
                <Text variant="bodyStrong">{t(`plans.${id}.title`)}</Text>
                {id === 'yearly' && savingPercent > 0 && (
                  <Pill
                    tone="accent"
                    label={t('plans.saving', { percent: savingPercent })}
                  />
                )}
              </View>
              <Text variant="detail" color="textMuted">
                {trialDays
                  ? t('plans.trial', { count: trialDays })
                  : t(`plans.${id}.detail`)}
              </Text>
            </View>
            <View style={styles.price}>
              <Text variant="cardTitle">{price}</Text>
              <Text variant="detail" color="textMuted">
                {t(`plans.${id}.period`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PlusPlansSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.list}
    >
      {PLAN_IDS.map((id) => (
        <View key={id} style={styles.plan}>
          <Skeleton
            width={sizes.icon}
            height={sizes.icon}
            radius={radii.full}
          />
          <View style={[styles.texts, styles.list]}>
            <Skeleton width="40%" />
            <Skeleton width="65%" height={10} />
          </View>
          <Skeleton width={56} height={18} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm },
  plan: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  texts: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: { alignItems: 'flex-end' },
}));
