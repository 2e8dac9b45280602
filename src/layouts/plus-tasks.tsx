import { useAppIconUpdates } from '@/features/app-icon/presentation/app-icon-services';
import { useOfflinePackUpdates } from '@/features/offline/presentation/use-offline';
import { useEntitlementUpdates } from '@/features/plus/presentation/use-plus';
import { useWidgetUpdates } from '@/features/widgets/presentation/use-widgets';

/** Keeps the entitlement, and what depends on it, current on every screen. */
export function PlusTasks(): null {
  useEntitlementUpdates();
  useOfflinePackUpdates();
  useWidgetUpdates();
  useAppIconUpdates();
  return null;
}
