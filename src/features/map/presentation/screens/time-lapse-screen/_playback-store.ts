import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '@/core/time/clock';

import {
  changePlaybackSpeed,
  pausePlayback,
  type Playback,
  type PlaybackSpeed,
  resumePlayback,
  seekPlayback,
} from '../../../domain/playback';

const DEFAULT_SPEED = 300;

interface PlaybackState {
  readonly playback: Playback;
  readonly resume: () => void;
  readonly pause: () => void;
  readonly seek: (fraction: number) => void;
  readonly changeSpeed: (speed: PlaybackSpeed) => void;
  /** Pauses at the start of a window of `hours`. */
  readonly reset: (hours: number) => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

function createPlayback(hours: number, speed: PlaybackSpeed): Playback {
  return {
    durationMs: hours * millisecondsInHour,
    speed,
    positionMs: 0,
    resumedAt: null,
  };
}

export function createPlaybackStore(
  clock: Clock,
  initialHours: number
): PlaybackStore {
  return createStore((set) => {
    const updatePlayback = (update: (playback: Playback) => Playback): void =>
      set(({ playback }) => ({ playback: update(playback) }));
    return {
      playback: createPlayback(initialHours, DEFAULT_SPEED),
      resume: () =>
        updatePlayback((playback) => resumePlayback(playback, clock.now())),
      pause: () =>
        updatePlayback((playback) => pausePlayback(playback, clock.now())),
      seek: (fraction) =>
        updatePlayback((playback) =>
          seekPlayback(playback, fraction, clock.now())
        ),
      changeSpeed: (speed) =>
        updatePlayback((playback) =>
          changePlaybackSpeed(playback, speed, clock.now())
        ),
      reset: (hours) =>
        updatePlayback(({ speed }) => createPlayback(hours, speed)),
    };
  });
}
