import { useEffect, useEffectEvent } from 'react';

import { useIsForeground, useIsOnline } from '@/core/device/device-status';
import { useIsScreenFocused } from '@/core/navigation/screen-focus';
import { createServiceContext } from '@/core/services/create-service-context';

import type {
  LiveClient,
  LiveSubscriber,
  LiveSubscription,
} from './live-client';

export const [LiveClientContext, useLiveClient] =
  createServiceContext<LiveClient>('LiveClient');

/**
 * Receives pushes while the screen is focused, the app is in the foreground
 * and the device is online. `subscription` is compared by value.
 */
export function useLiveSubscription(
  subscription: LiveSubscription | null,
  callbacks: Omit<LiveSubscriber, 'subscription'>
): void {
  const client = useLiveClient();
  const conditions = [useIsScreenFocused(), useIsForeground(), useIsOnline()];
  const key =
    subscription && conditions.every(Boolean)
      ? JSON.stringify(subscription)
      : null;
  const onMessage = useEffectEvent(callbacks.onMessage);
  const onDisconnect = useEffectEvent(() => callbacks.onDisconnect?.());

  useEffect(() => {
    if (key === null) return;
    return client.subscribe({
      subscription: JSON.parse(key),
      onMessage: (message) => onMessage(message),
      onDisconnect: () => onDisconnect(),
    });
  }, [client, key]);
}
