import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '@/core/device/device-status';

const INTERVAL_MS = 15 * millisecondsInMinute;

/**
 * Runs `task` while the app is in the foreground: at once, when `task` or the
 * connectivity changes, and every 15 minutes.
 */
export function usePeriodicTask(task: () => Promise<void>): void {
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isForeground) return undefined;
    void task();
    const timer = setInterval(() => void task(), INTERVAL_MS);
    return () => clearInterval(timer);
  }, [task, isForeground, isOnline]);
}
