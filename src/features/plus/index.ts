export type { EntitlementStore } from './data/entitlement-store';
export { AdRow } from './presentation/ad-row';
export { PlusGate, requirePlus } from './presentation/plus-gate';
export { PlusMark } from './presentation/plus-mark';
export { usePeriodicTask } from './presentation/use-periodic-task';
export { useHasPlus, usePlusAction } from './presentation/use-plus';
