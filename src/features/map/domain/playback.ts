import type { Vehicle } from './vehicle';

export const PLAYBACK_SPEEDS = [60, 300, 900] as const;
export const WINDOW_HOURS = [1, 2, 3, 4, 5, 6] as const;

export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

/**
 * The time-lapse clock. The position derives from real time instead of being
 * summed over ticks, so late ticks do not slow the playback.
 */
export interface Playback {
  /** The length of the window, in timetable milliseconds. */
  readonly durationMs: number;
  readonly speed: PlaybackSpeed;
  /** The position at `resumedAt`, or the current one while paused. */
  readonly positionMs: number;
  /** The real time at which playing resumed; null while paused. */
  readonly resumedAt: number | null;
}

export function getPlaybackPosition(playback: Playback, now: number): number {
  const elapsedMs = Math.max(now - (playback.resumedAt ?? now), 0);
  return Math.min(
    playback.positionMs + elapsedMs * playback.speed,
    playback.durationMs
  );
}

export function pausePlayback(playback: Playback, now: number): Playback {
  const positionMs = getPlaybackPosition(playback, now);
  return { ...playback, positionMs, resumedAt: null };
}

/** Resumes; at the end of the window, starts again. */
export function resumePlayback(playback: Playback, now: number): Playback {
  const position = getPlaybackPosition(playback, now);
  const positionMs = position < playback.durationMs ? position : 0;
  return { ...playback, positionMs, resumedAt: now };
}

/** Moves to `fraction` of the window, and keeps playing or pausing. */
export function seekPlayback(
  playback: Playback,
  fraction: number,
  now: number
): Playback {
  return {
    ...playback,
    positionMs: Math.min(Math.max(fraction, 0), 1) * playback.durationMs,
    resumedAt: playback.resumedAt === null ? null : now,
  };
}

export function changePlaybackSpeed(
  playback: Playback,
  speed: PlaybackSpeed,
  now: number
): Playback {
  const fraction = getPlaybackPosition(playback, now) / playback.durationMs;
  return { ...seekPlayback(playback, fraction, now), speed };
}

/** Counts the vehicles whose trips run at `time`, in epoch milliseconds. */
export function countRunningVehicles(
  vehicles: readonly Vehicle[],
  time: number
): number {
  return vehicles.filter(
    ({ eventTimes }) =>
      time >= (eventTimes[0] ?? Infinity) &&
      time < (eventTimes[eventTimes.length - 1] ?? -Infinity)
  ).length;
}
