import Accessibility from 'lucide-react-native/icons/accessibility';
import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/core/components';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing, useNarrowLayout } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';

import { useJourneyPreferences, usePlanner } from '../../journey-services';
import { useJourneyFormat } from '../../use-journey-format';

const FILTERS = [
  { name: 'ticketCoveredOnly', icon: Ticket },
  { name: 'stepFreeOnly', icon: Accessibility },
] as const;

function useTimeLabel(): string {
  const { t } = useTranslation('journeys');
  const language = useLanguage();
  const { isToday } = useJourneyFormat();
  const { time, arriveBy } = usePlanner().searchTime;
  if (time === null) return t('time.leaveNow');
  const day = isToday(time) ? '' : `${formatDay(time, language)}, `;
  return t(arriveBy ? 'time.arriveAt' : 'time.leaveAt', {
    time: day + formatClockTime(time),
  });
}

export function PlannerOptions({
  onEditTime,
}: {
  readonly onEditTime: () => void;
}): ReactElement {
  const { t } = useTranslation('journeys');
  const { filters, updateFilters } = useJourneyPreferences();
  // In a narrow window, only the shorter filter fits beside the time.
  const orderedFilters = useNarrowLayout() ? [...FILTERS].reverse() : FILTERS;

  // The chips wrap: a scrolling row would hide an active filter.
  return (
    <View style={styles.chips}>
      <Chip
        testID="time-chip"
        icon={Clock}
        label={useTimeLabel()}
        opensMenu
        onPress={onEditTime}
      />
      {orderedFilters.map(({ name, icon }) => (
        <Chip
          key={name}
          testID={`filter-${name}`}
          icon={icon}
          label={t(`filters.${name}`)}
          selected={filters[name]}
          onPress={() => updateFilters({ [name]: !filters[name] })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
