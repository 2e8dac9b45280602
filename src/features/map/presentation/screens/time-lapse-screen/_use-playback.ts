import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { MarkerAnimation } from '@/core/map/map-view';

import { getPlaybackPosition, type Playback } from '../../../domain/playback';
import { useIsVisible } from '../../hooks/use-is-visible';
import { useTick } from '../../hooks/use-tick';
import type { PlaybackStore } from './_playback-store';

/** Short enough for a marker's straight movement to stay near its line at ×900. */
export const PLAYBACK_TICK_MS = 100;
const FRAME_INTERVAL_MS = 33;

interface PlaybackTick {
  readonly playback: Playback;
  readonly isPlaying: boolean;
  readonly positionMs: number;
  readonly nextPositionMs: number;
  readonly animation: MarkerAnimation | undefined;
}

/** Renders on each tick while playing. Pauses at the end and when hidden. */
export function usePlayback(store: PlaybackStore): PlaybackTick {
  const { playback, pause } = useStore(store);
  const isVisible = useIsVisible();
  const isPlaying = playback.resumedAt !== null;
  const { time, animation } = useTick({
    intervalMs: PLAYBACK_TICK_MS,
    frameIntervalMs: FRAME_INTERVAL_MS,
    isActive: isPlaying,
  });
  const positionMs = getPlaybackPosition(playback, time);
  const mustPause =
    isPlaying && (!isVisible || positionMs >= playback.durationMs);

  useEffect(() => {
    if (mustPause) pause();
  }, [mustPause, pause]);

  return {
    playback,
    isPlaying,
    positionMs,
    nextPositionMs: getPlaybackPosition(playback, time + PLAYBACK_TICK_MS),
    animation,
  };
}
