import { useAppIconUpdates } from '@/features/app-icon/presentation/app-icon-services';
import { useDefaultOrientation } from '@/features/board/presentation/use-kiosk-mode';
import { useOfflinePackUpdates } from '@/features/offline/presentation/use-offline';
import { useEntitlementUpdates } from '@/features/plus/presentation/use-plus';
import { useWidgetUpdates } from '@/features/widgets/presentation/use-widgets';

/** Runs the paid features' effects that apply on every screen. */
export function PlusTasks(): null {
  useEntitlementUpdates();
  useOfflinePackUpdates();
  useWidgetUpdates();
  useAppIconUpdates();
  useDefaultOrientation();
  return null;
}
