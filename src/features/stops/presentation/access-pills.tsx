import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiftStatus, StepFree } from '@/core/api/types';
import { Pill } from '@/core/components';

import { useLiftSummary } from './use-stop-access';

export const LIFT_TONES = {
  active: 'accent',
  inactive: 'warning',
  unknown: 'neutral',
} as const;
export const STEP_FREE_TONES = {
  yes: 'accent',
  no: 'warning',
  unknown: 'neutral',
} as const;

/** Summarises a stop's lifts. Renders nothing for a stop without any. */
export function LiftPill({
  lifts,
}: {
  readonly lifts: readonly LiftStatus[];
}): ReactElement | null {
  const { t } = useTranslation('stops');
  const { state, inactiveCount } = useLiftSummary(lifts);
  if (state === 'none') return null;
  return (
    <Pill
      icon={ArrowUpDown}
      tone={LIFT_TONES[state]}
      label={t(`lifts.summary.${state}`, { count: inactiveCount })}
    />
  );
}

export function StepFreePill({
  stepFree,
}: {
  readonly stepFree: StepFree;
}): ReactElement {
  const { t } = useTranslation('stops');
  return (
    <Pill
      icon={Accessibility}
      tone={STEP_FREE_TONES[stepFree]}
      label={t(`stepFree.${stepFree}`)}
    />
  );
}
