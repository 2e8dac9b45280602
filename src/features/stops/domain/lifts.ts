import { millisecondsInMinute } from 'date-fns/constants';

import type { LiftStatus } from '@/core/api/types';

const LIFT_STATE_LIFETIME_MS = 15 * millisecondsInMinute;

export interface LiftSummary {
  /** The worst state of the lifts, or `none` for a stop without any. */
  readonly state: LiftStatus['state'] | 'none';
  readonly inactiveCount: number;
}

/** Returns the reported state, or `unknown` once the report is over 15 minutes old. */
export function getLiftState(
  lift: LiftStatus,
  now: number
): LiftStatus['state'] {
  return now - Date.parse(lift.checkedAt) > LIFT_STATE_LIFETIME_MS
    ? 'unknown'
    : lift.state;
}

export function summarizeLifts(
  lifts: readonly LiftStatus[],
  now: number
): LiftSummary {
  const states = lifts.map((lift) => getLiftState(lift, now));
  const worstState = (['inactive', 'unknown', 'active'] as const).find(
    (state) => states.includes(state)
  );
  return {
    state: worstState ?? 'none',
    inactiveCount: states.filter((state) => state === 'inactive').length,
  };
}
