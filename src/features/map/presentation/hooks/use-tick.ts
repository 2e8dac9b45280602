import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MarkerAnimation } from '@/core/map/map-view';
import { useCoreServices } from '@/core/services/core-services';

interface TickOptions {
  readonly intervalMs: number;
  readonly frameIntervalMs: number;
  readonly isActive: boolean;
}

export interface Tick {
  /** The clock's time at the latest tick, in epoch milliseconds. */
  readonly time: number;
  /** Moves the markers until the next tick, unless motion is reduced. */
  readonly animation: MarkerAnimation | undefined;
}

/** Renders every `intervalMs` while active, and at once on becoming active. */
export function useTick({
  intervalMs,
  frameIntervalMs,
  isActive,
}: TickOptions): Tick {
  const { clock } = useCoreServices();
  const isMotionReduced = useReducedMotion();
  const [tick, setTick] = useState(() => ({
    time: clock.now(),
    startMs: performance.now(),
  }));

  useEffect(() => {
    if (!isActive) return;
    const updateTick = (): void =>
      setTick({ time: clock.now(), startMs: performance.now() });
    const timer = setInterval(updateTick, intervalMs);
    updateTick();
    return () => clearInterval(timer);
  }, [clock, intervalMs, isActive]);

  return useMemo(() => {
    const animation = {
      startMs: tick.startMs,
      durationMs: intervalMs,
      frameIntervalMs,
    };
    return {
      time: tick.time,
      animation: isActive && !isMotionReduced ? animation : undefined,
    };
  }, [tick, intervalMs, frameIntervalMs, isActive, isMotionReduced]);
}
