import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Journey } from '@/core/api/types';
import type { CachedResponse, ServerState } from '@/core/api/use-server-query';
import { Button, Section } from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';
import { opacities, spacing } from '@/core/theme';
import { getJourneyQueryKey } from '@/core/transit/use-journey';
import { AdRow } from '@/features/plus';

import { groupJourneysByDate } from '../../../domain/journey';
import { getAdjacentPages } from '../../../domain/paging';
import type { SearchTime } from '../../../domain/search';
import { JourneyCard } from '../../components/journey-card';
import { useJourneyFormat } from '../../use-journey-format';

interface Props {
  readonly journeys: readonly Journey[];
  readonly state: Pick<
    ServerState<unknown>,
    'updatedAt' | 'isStale' | 'isPlaceholder'
  >;
  readonly isFirstPage: boolean;
  /** Receives undefined for the first page. */
  readonly onPageSelect: (page: SearchTime | undefined) => void;
}

export function PlannerResults({
  journeys,
  state: { updatedAt = 0, isStale, isPlaceholder },
  isFirstPage,
  onPageSelect,
}: Props): ReactElement {
  const { t } = useTranslation('journeys');
  const { queryClient } = useCoreServices();
  const { isToday, formatRelativeDay } = useJourneyFormat();
  const pages = getAdjacentPages(journeys);
  const showsDays = journeys.some(({ departTime }) => !isToday(departTime));

  // The cached option lets the detail open at once, also offline.
  function openJourney(journey: Journey): void {
    queryClient.setQueryData<CachedResponse<Journey>>(
      getJourneyQueryKey(journey.id),
      (cached) =>
        cached && cached.fetchedAt > updatedAt
          ? cached
          : { body: journey, fetchedAt: updatedAt }
    );
    router.push({ pathname: '/journey', params: { id: journey.id } });
  }

  function renderCard(journey: Journey): ReactElement {
    return (
      <JourneyCard
        key={journey.id}
        journey={journey}
        isStale={isStale}
        onPress={() => openJourney(journey)}
      />
    );
  }

  return (
    <>
      <View
        aria-busy={isPlaceholder}
        style={[styles.list, isPlaceholder && styles.loading]}
      >
        {showsDays
          ? [...groupJourneysByDate(journeys)].map(([date, group]) => (
              <Section key={date} title={formatRelativeDay(date)}>
                {group.map(renderCard)}
              </Section>
            ))
          : journeys.map(renderCard)}
      </View>
      {pages && (
        <View style={styles.paging}>
          <Button
            label={t('paging.earlier')}
            icon={ChevronUp}
            variant="secondary"
            disabled={isPlaceholder}
            onPress={() => onPageSelect(pages.earlier)}
            style={styles.pagingButton}
          />
          <Button
            testID="later-journeys"
            label={t('paging.later')}
            icon={ChevronDown}
            variant="secondary"
            disabled={isPlaceholder}
            onPress={() => onPageSelect(pages.later)}
            style={styles.pagingButton}
          />
        </View>
      )}
      {!isFirstPage && (
        <Button
          label={t('paging.first')}
          variant="plain"
          compact
          onPress={() => onPageSelect(undefined)}
        />
      )}
      <AdRow />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  loading: { opacity: opacities.disabled },
  paging: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  pagingButton: { flexGrow: 1 },
});
