import {
  changePlaybackSpeed,
  getPlaybackPosition,
  pausePlayback,
  type Playback,
  resumePlayback,
  seekPlayback,
} from './playback';

const HOUR_MS = 3_600_000;
const PLAYING: Playback = {
  durationMs: 3 * HOUR_MS,
  speed: 300,
  positionMs: 0,
  resumedAt: 0,
};

test.each([
  [12_000, HOUR_MS],
  [36_000, 3 * HOUR_MS],
  [50_000, 3 * HOUR_MS],
])('at ×300 and %d ms, a 3-hour window is at %d ms', (now, expected) => {
  expect(getPlaybackPosition(PLAYING, now)).toBe(expected);
});

test('holds the position while paused', () => {
  expect(getPlaybackPosition(pausePlayback(PLAYING, 12_000), 30_000)).toBe(
    HOUR_MS
  );
});

test('resumes from the paused position', () => {
  const resumed = resumePlayback(pausePlayback(PLAYING, 12_000), 100_000);

  expect(getPlaybackPosition(resumed, 112_000)).toBe(2 * HOUR_MS);
});

test('restarts when resumed at the end', () => {
  expect(resumePlayback(PLAYING, 40_000).positionMs).toBe(0);
});

test('applies a new speed from the current position', () => {
  const faster = changePlaybackSpeed(PLAYING, 900, 12_000);

  expect(getPlaybackPosition(faster, 16_000)).toBeCloseTo(2 * HOUR_MS);
});

test.each([
  [-0.5, 0],
  [0.5, 1.5 * HOUR_MS],
  [2, 3 * HOUR_MS],
])('seeks to fraction %d at %d ms', (fraction, expected) => {
  expect(getPlaybackPosition(seekPlayback(PLAYING, fraction, 5000), 5000)).toBe(
    expected
  );
});
