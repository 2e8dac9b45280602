import { useOfflinePackUpdates } from '@/features/offline/presentation/use-offline';
import { useEntitlementUpdates } from '@/features/plus/presentation/use-plus';

/** Keeps the entitlement, and what depends on it, current on every screen. */
export function PlusTasks(): null {
  useEntitlementUpdates();
  useOfflinePackUpdates();
  return null;
}
