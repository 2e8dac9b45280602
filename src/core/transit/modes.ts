import type { Mode } from '@/core/api/types';

export function isRailMode(mode: Mode): boolean {
  return (
    mode === 'regional_rail' ||
    mode === 'long_distance_rail' ||
    mode === 'suburban_rail'
  );
}

/** Returns the translation key for a platform; German and Spanish have their own word at railways. */
export function getPlatformKey(
  mode: Mode
): 'transit.railPlatform' | 'transit.platform' {
  return isRailMode(mode) ? 'transit.railPlatform' : 'transit.platform';
}
