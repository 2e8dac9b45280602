import type { LucideIcon } from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus-front';
import Ship from 'lucide-react-native/icons/ship';
import Star from 'lucide-react-native/icons/star';
import Train from 'lucide-react-native/icons/train-front';
import Tram from 'lucide-react-native/icons/tram-front';
import type { ReactElement } from 'react';

import type { Stop } from '@/core/api/types';
import { Icon, ListRow } from '@/core/components';
import { sizes } from '@/core/theme';
import { useFavourite } from '@/features/favourites';

function getStopIcon({ isRailStation, modes }: Stop): LucideIcon {
  if (isRailStation) return Train;
  if (modes.includes('tram')) return Tram;
  return modes.includes('ferry') ? Ship : Bus;
}

interface Props {
  readonly stop: Stop;
  readonly onPress: () => void;
}

export function StopRow({ stop, onPress }: Props): ReactElement {
  const isFavourite = useFavourite(stop.id) !== undefined;
  return (
    <ListRow
      icon={getStopIcon(stop)}
      tone="neutral"
      title={stop.name}
      subtitle={stop.town}
      trailing={
        isFavourite && (
          <Icon
            icon={Star}
            size={sizes.iconMedium}
            color="highlightOutline"
            fill="highlight"
          />
        )
      }
      showsChevron={false}
      onPress={onPress}
    />
  );
}
