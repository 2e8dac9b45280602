import { useEffect } from 'react';

import { useIsForeground } from '@/core/device/device-status';
import { createServiceContext } from '@/core/services/create-service-context';
import { useHasPlus } from '@/features/plus';
import { useSetting } from '@/features/settings';

import {
  type AppIconId,
  type AppIconSwitcher,
  selectAppIcon,
} from '../domain/app-icon';

export const [AppIconContext, useAppIconSwitcher] =
  createServiceContext<AppIconSwitcher>('AppIcon');

export function useAppIcon(): AppIconId {
  return selectAppIcon(useSetting('appIcon'), { hasPlus: useHasPlus() });
}

/** Applies an icon that a lapse, a renewal or sync has changed. */
export function useAppIconUpdates(): void {
  const switcher = useAppIconSwitcher();
  const iconId = useAppIcon();
  const isForeground = useIsForeground();
  useEffect(() => {
    // A refusal needs no message here: the next return to the foreground tries again.
    if (isForeground) switcher.setIcon(iconId).catch(() => undefined);
  }, [switcher, iconId, isForeground]);
}
