import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServerState } from '@/core/api/use-server-query';
import { Card, EmptyState, Section, SectionAction } from '@/core/components';
import { estimateWalkMinutes, getDistanceMeters } from '@/core/geo/distance';
import { useLocation } from '@/core/location/use-location';
import { type Favourite, FavouriteOrderList } from '@/features/favourites';

import { StopCard } from '../../components/stop-card';
import type { BoardPreviews } from '../../use-board-previews';

const MAX_WALK_MINUTES = 30;

interface Props {
  readonly favourites: readonly Favourite[];
  readonly previews: ServerState<BoardPreviews>;
}

export function HomeFavourites({ favourites, previews }: Props): ReactElement {
  const { t } = useTranslation(['common', 'stops']);
  const { position } = useLocation();
  const [isSorting, setIsSorting] = useState(false);
  const canSort = favourites.length > 1;

  function describeWalk(favourite: Favourite): string {
    const minutes = position
      ? estimateWalkMinutes(getDistanceMeters(position, favourite))
      : Infinity;
    return minutes <= MAX_WALK_MINUTES
      ? t('transit.walkMinutes', { count: minutes })
      : '';
  }

  return (
    <Section
      title={t('stops:favourites.title')}
      action={
        canSort && (
          <SectionAction
            testID="sort-favourites"
            label={t(isSorting ? 'actions.done' : 'stops:favourites.sort')}
            onPress={() => setIsSorting(!isSorting)}
          />
        )
      }
    >
      {favourites.length === 0 && (
        <Card>
          <EmptyState
            icon={Star}
            tone="warning"
            title={t('stops:favourites.empty')}
          />
        </Card>
      )}
      {canSort && isSorting ? (
        <FavouriteOrderList />
      ) : (
        favourites.map((favourite) => (
          <StopCard
            key={favourite.stopId}
            stop={{ ...favourite, id: favourite.stopId }}
            details={[favourite.town, describeWalk(favourite)]}
            lineFilter={favourite.lineFilter}
            previews={previews}
          />
        ))
      )}
    </Section>
  );
}
