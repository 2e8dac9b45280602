import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  Button,
  FailureBanner,
  Header,
  Screen,
  SearchField,
} from '@/core/components';
import { useLocation } from '@/core/location/use-location';
import { openStopBoard } from '@/core/navigation/routes';
import { useHardwareBack } from '@/core/navigation/use-hardware-back';
import { sizes, spacing, useWideLayout } from '@/core/theme';
import { useFavourites } from '@/features/favourites';
import { AreaOfferCard, useAreaOffer } from '@/features/onboarding';
import { AreaChip } from '@/features/settings';
import { StopSearchResults } from '@/features/stops';

import { useBoardPreviews } from '../../use-board-previews';
import { HomeFavourites } from './_home-favourites';
import { HomeNearby } from './_home-nearby';
import { useNearbyStops } from './_use-nearby-stops';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['common', 'stops']);
  const isWide = useWideLayout();
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  const { refreshLocation } = useLocation();
  const areaOffer = useAreaOffer();
  const favourites = useFavourites();
  const nearbyStops = useNearbyStops();
  const boardQueries = [
    ...favourites.map(({ stopId, lineFilter }) => ({
      stopId,
      lineIds: lineFilter,
    })),
    ...nearbyStops.map(({ stop }) => ({ stopId: stop.id })),
  ];
  const previews = useBoardPreviews(boardQueries);

  function endSearch(): void {
    Keyboard.dismiss();
    setQuery(null);
  }
  useHardwareBack(isSearching ? endSearch : undefined);

  return (
    <Screen
      maxWidth={isWide ? sizes.wideContentMaxWidth : undefined}
      onRefresh={() => {
        void refreshLocation();
        return previews.refetch();
      }}
      header={
        <>
          <Header title={t('tabs.departures')} actions={<AreaChip />} />
          <View style={styles.searchBar}>
            <SearchField
              testID="stop-search"
              value={query ?? ''}
              onChangeText={setQuery}
              onFocus={() => setQuery(query ?? '')}
              placeholder={t('stops:search.placeholder')}
              style={styles.fill}
            />
            {isSearching && (
              <Button
                label={t('actions.cancel')}
                variant="plain"
                compact
                onPress={endSearch}
                style={styles.cancel}
              />
            )}
          </View>
        </>
      }
    >
      {isSearching ? (
        <StopSearchResults
          query={query}
          onSelect={(stop) => {
            endSearch();
            openStopBoard(stop.id);
          }}
        />
      ) : (
        <>
          {boardQueries.length > 0 && <FailureBanner state={previews} />}
          {areaOffer && <AreaOfferCard offer={areaOffer} />}
          <View style={[styles.sections, isWide && styles.columns]}>
            <View style={isWide && styles.fill}>
              <HomeFavourites favourites={favourites} previews={previews} />
            </View>
            <View style={isWide && styles.fill}>
              <HomeNearby nearbyStops={nearbyStops} previews={previews} />
            </View>
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cancel: { paddingHorizontal: spacing.xs },
  fill: { flex: 1 },
  sections: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
});
