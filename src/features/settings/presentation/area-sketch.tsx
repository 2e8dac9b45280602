import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { AreaId } from '@/core/api/types';
import { useColors } from '@/core/theme';

import { AREA_IDS } from '../domain/areas';

/** A sketch of each area within Saxony, in a 64 by 48 box. */
const AREA_OUTLINES: Readonly<Record<AreaId, string>> = {
  leipzig: '3,7 9,4 20,2 27,5 28,12 25,17 19,20 13,22 8,19 7,12',
  dresden:
    '28,12 34,11 41,12 44,7 49,7 48,16 47,22 52,26 44,30 37,32 33,24 25,17',
  'upper-lusatia': '49,7 55,6 60,9 62,17 60,24 58,28 55,27 53,22 47,22 48,16',
  chemnitz:
    '13,22 19,20 25,17 33,24 37,32 31,34 22,40 15,40 13,35 9,32 9,28 15,25',
  vogtland: '9,32 13,35 15,40 11,43 10,47 7,43 3,41 2,36',
};

interface Props {
  readonly areaId: AreaId;
  readonly selected?: boolean;
}

/** A small map of Saxony that marks one area. */
export function AreaSketch({ areaId, selected }: Props): ReactElement {
  const colors = useColors();
  const markColor = selected ? colors.accent : colors.textMuted;
  return (
    <View aria-hidden>
      <Svg width={60} height={45} viewBox="0 0 64 48">
        {AREA_IDS.map((id) => (
          <Polygon
            key={id}
            points={AREA_OUTLINES[id]}
            fill={id === areaId ? markColor : colors.outline}
            fillOpacity={id === areaId ? 1 : 0.5}
            stroke={colors.surface}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
