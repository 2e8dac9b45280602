import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/core/components';
import type { Tone } from '@/core/theme';

import type { PurchaseOutcome } from '../../data/purchase-store';
import { usePlusServices } from '../plus-services';
import { useHasPlus } from '../use-plus';

const APPEARANCES = {
  purchased: { tone: 'accent', icon: CircleCheck },
  restored: { tone: 'accent', icon: CircleCheck },
  cancelled: { tone: 'neutral', icon: Info },
  nothingToRestore: { tone: 'neutral', icon: Info },
  pending: { tone: 'warning', icon: Hourglass },
  unavailable: { tone: 'warning', icon: CircleAlert },
  failed: { tone: 'danger', icon: CircleAlert },
  restoreFailed: { tone: 'danger', icon: CircleAlert },
} as const satisfies Record<PurchaseOutcome, { tone: Tone; icon: LucideIcon }>;

/** The result of the last purchase or restore, until a later entitlement contradicts it. */
export function PlusOutcome(): ReactElement | null {
  const { t } = useTranslation('plus');
  const operation = useStore(
    usePlusServices().purchaseStore,
    (state) => state.operation
  );
  const hasPlus = useHasPlus();
  if (operation.status !== 'finished') return null;
  const { outcome } = operation;
  const hasSucceeded = outcome === 'purchased' || outcome === 'restored';
  if (hasSucceeded !== hasPlus) return null;
  return (
    <View testID="plus-outcome">
      <Banner
        {...APPEARANCES[outcome]}
        title={t(`outcomes.${outcome}.title`)}
        message={t(`outcomes.${outcome}.message`)}
      />
    </View>
  );
}
