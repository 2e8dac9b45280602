import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';

import type { FavouriteStop } from '../data/favourites-store';
import { useFavourite, useFavouriteActions } from './use-favourites';

interface Props {
  readonly stop: FavouriteStop;
  /** The filter that a new favourite starts with. */
  readonly lineFilter?: readonly string[];
  readonly variant?: 'surface' | 'plain';
}

export function StarButton({ stop, lineFilter, variant }: Props): ReactElement {
  const { t } = useTranslation('stops');
  const { playHapticFeedback } = useCoreServices();
  const { addFavourite, removeFavourite } = useFavouriteActions();
  const isFavourite = useFavourite(stop.id) !== undefined;

  function toggleFavourite(): void {
    playHapticFeedback();
    if (isFavourite) {
      removeFavourite(stop.id);
    } else {
      addFavourite(stop, lineFilter);
    }
  }

  return (
    <IconButton
      icon={Star}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add', {
        name: stop.name,
      })}
      variant={variant}
      color={isFavourite ? 'highlightOutline' : 'textMuted'}
      fill={isFavourite ? 'highlight' : undefined}
      onPress={toggleFavourite}
    />
  );
}
