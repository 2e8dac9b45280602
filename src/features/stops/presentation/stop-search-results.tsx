import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { Stop } from '@/core/api/types';
import {
  Card,
  EmptyState,
  ListCard,
  Section,
  SectionAction,
} from '@/core/components';
import { useFavourites } from '@/features/favourites';
import { useSetting } from '@/features/settings';

import { MIN_QUERY_LENGTH } from '../domain/stop-search';
import { StopCatalogPlaceholder } from './stop-catalog-placeholder';
import { StopRow } from './stop-row';
import { useStopCatalog, useStopServices } from './use-stops';

interface StopListProps {
  readonly stops: readonly Stop[];
  readonly onSelect: (stop: Stop) => void;
}

function StopList({ stops, onSelect }: StopListProps): ReactElement {
  return (
    <ListCard>
      {stops.map((stop) => (
        <StopRow key={stop.id} stop={stop} onPress={() => onSelect(stop)} />
      ))}
    </ListCard>
  );
}

function Suggestions({
  onSelect,
}: Pick<StopListProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation('stops');
  const catalog = useStopCatalog();
  const { stopIds, clearRecentStops } = useStore(
    useStopServices().recentStopsStore
  );
  const recentStops = stopIds.flatMap(
    (stopId) => catalog.getStop(stopId) ?? []
  );
  const favouriteStops = useFavourites()
    .filter(({ stopId }) => !stopIds.includes(stopId))
    .flatMap(({ stopId }) => catalog.getStop(stopId) ?? []);

  if (recentStops.length + favouriteStops.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Search}
          title={t('search.hintTitle')}
          message={t('search.hint')}
        />
      </Card>
    );
  }
  return (
    <>
      {recentStops.length > 0 && (
        <Section
          title={t('search.recent')}
          action={
            <SectionAction
              label={t('search.clearRecent')}
              onPress={clearRecentStops}
            />
          }
        >
          <StopList stops={recentStops} onSelect={onSelect} />
        </Section>
      )}
      {favouriteStops.length > 0 && (
        <Section title={t('favourites.title')}>
          <StopList stops={favouriteStops} onSelect={onSelect} />
        </Section>
      )}
    </>
  );
}

interface Props {
  readonly query: string;
  readonly onSelect: (stop: Stop) => void;
}

/** The stops that match `query`, or recent and favourite ones before the user types. Place it in a scroll view. */
export function StopSearchResults({ query, onSelect }: Props): ReactElement {
  const { t } = useTranslation('stops');
  const { recentStopsStore } = useStopServices();
  const catalog = useStopCatalog();
  const areaId = useSetting('areaId');
  const deferredQuery = useDeferredValue(query).trim();
  const hasQuery = deferredQuery.length >= MIN_QUERY_LENGTH;
  const stops = useMemo(
    () => (hasQuery ? catalog.searchStops(deferredQuery, areaId) : []),
    [catalog, hasQuery, deferredQuery, areaId]
  );

  function selectStop(stop: Stop): void {
    Keyboard.dismiss();
    recentStopsStore.getState().addRecentStop(stop.id);
    onSelect(stop);
  }

  if (catalog.stops.length === 0) return <StopCatalogPlaceholder />;
  if (!hasQuery) return <Suggestions onSelect={selectStop} />;
  if (stops.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('search.noResults', { query: deferredQuery })}
          message={t('search.noResultsHint')}
        />
      </Card>
    );
  }
  return <StopList stops={stops} onSelect={selectStop} />;
}
