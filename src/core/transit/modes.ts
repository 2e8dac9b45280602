import type { Mode } from '@/core/api/types';

export function isRailMode(mode: Mode): boolean {
  return (
    mode === 'regional_rail' ||
    mode === 'long_distance_rail' ||
    mode === 'suburban_rail'
  );
}
