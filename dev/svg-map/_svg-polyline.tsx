import { memo, type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';

import type { MapPolyline } from '@/core/map/map-view';

import { buildSvgPath } from './svg-path';

interface Props extends Omit<MapPolyline, 'id'> {
  readonly scale: number;
}

export const SvgPolyline = memo(function SvgPolyline({
  coordinates,
  color,
  width,
  isDotted,
  scale,
}: Props): ReactElement {
  const path = useMemo(() => buildSvgPath(coordinates), [coordinates]);
  const strokeWidth = width / scale;

  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDotted ? [0, 1.8 * strokeWidth] : undefined}
    />
  );
});
