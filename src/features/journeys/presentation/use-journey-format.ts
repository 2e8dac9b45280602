import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { Leg } from '@/core/api/types';
import { formatDistance } from '@/core/geo/distance';
import { useLanguage } from '@/core/i18n/use-language';
import {
  fromBerlinTime,
  getBerlinDate,
  toBerlinTime,
} from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';
import { useNowSelector } from '@/core/time/use-now';
import { isRailMode } from '@/core/transit/modes';
import { qualifyStopName } from '@/features/map/domain/stop-labels';

import {
  getLegMinutes,
  getRideLabel,
  type LegEndpoint,
  type Ride,
} from '../domain/journey';

interface JourneyFormat {
  readonly isToday: (time: number | string) => boolean;
  /** "Today", "Tomorrow, Thu 14 Jan" or "Fri 15 Jan". */
  readonly formatRelativeDay: (time: number | string) => string;
  /** "14 min" or "1 h 05". */
  readonly formatDuration: (minutes: number) => string;
  /** "Tram 11" or "RE50". */
  readonly formatRide: (ride: Ride) => string;
  /** "Walk about 4 min · 280 m". */
  readonly formatWalk: (leg: Leg) => string;
  /** A stop's name, with its town unless that is `mainTown`. */
  readonly formatEndpoint: (endpoint: LegEndpoint, mainTown?: string) => string;
}

export function useJourneyFormat(): JourneyFormat {
  const { t } = useTranslation(['journeys', 'common']);
  const language = useLanguage();
  const today = useNowSelector(getBerlinDate);
  const tomorrow = useNowSelector((now) => {
    const time = toBerlinTime(now);
    return getBerlinDate(fromBerlinTime({ ...time, day: time.day + 1 }));
  });

  function formatDuration(minutes: number): string {
    if (minutes < minutesInHour) return t('duration.minutes', { minutes });
    return t('duration.hours', {
      hours: Math.floor(minutes / minutesInHour),
      minutes: String(minutes % minutesInHour).padStart(2, '0'),
    });
  }

  return {
    formatDuration,
    isToday: (time) => getBerlinDate(time) === today,
    formatRelativeDay: (time) => {
      const date = getBerlinDate(time);
      if (date === today) return t('day.today');
      const day = formatDay(time, language);
      return date === tomorrow ? t('day.tomorrow', { day }) : day;
    },
    formatRide: (ride) =>
      isRailMode(ride.line.mode)
        ? getRideLabel(ride)
        : `${t(`common:modes.${ride.line.mode}`)} ${getRideLabel(ride)}`,
    formatWalk: (leg) =>
      t('walk.estimate', {
        duration: formatDuration(getLegMinutes(leg)),
        distance: formatDistance(leg.distanceM, language),
      }),
    formatEndpoint: (endpoint, mainTown) =>
      endpoint.stopId === null
        ? t('endpoints.location')
        : qualifyStopName(endpoint, mainTown),
  };
}
