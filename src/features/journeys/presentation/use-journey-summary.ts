import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CircleX from 'lucide-react-native/icons/circle-x';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TicketX from 'lucide-react-native/icons/ticket-x';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import type { Journey } from '@/core/api/types';
import { useLanguage } from '@/core/i18n/use-language';
import type { Tone } from '@/core/theme';
import { formatClockTime, getBerlinDate } from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';
import { useNowSelector } from '@/core/time/use-now';
import { getCountdown, hasDeparted } from '@/core/transit/countdown';
import { useSetting } from '@/features/settings';

import {
  countUnknownAccessStops,
  getJourneyMinutes,
  listRideLegs,
} from '../domain/journey';
import { useJourneyPreferences } from './journey-services';
import { useJourneyFormat } from './use-journey-format';

export interface JourneyBadge {
  readonly id: string;
  readonly label: string;
  readonly icon: LucideIcon;
  readonly tone: Tone;
}

export interface JourneySummary {
  /** The expected times: "08:06 – 09:51". */
  readonly times: string;
  readonly duration: string;
  /** Such as "Leave in 4 min" and "1 transfer". */
  readonly facts: readonly string[];
  readonly badges: readonly JourneyBadge[];
}

/** Returns "Leave in 4 min" and the like; undefined an hour or more ahead. */
function useDepartureText({ departTime }: Journey): string | undefined {
  const { t } = useTranslation('journeys');
  const time = Date.parse(departTime);
  return useNowSelector((now) => {
    if (hasDeparted(time, now)) return t('summary.departed');
    const countdown = getCountdown(time, now);
    if (countdown.kind === 'clockTime') return undefined;
    return countdown.kind === 'now'
      ? t('summary.leaveNow')
      : t('summary.leaveIn', { minutes: countdown.minutes });
  });
}

function useBadges(journey: Journey): JourneyBadge[] {
  const { t } = useTranslation('journeys');
  const ticketOwned = useSetting('ticketOwned');
  const { stepFreeOnly } = useJourneyPreferences().filters;
  const legs = listRideLegs(journey);
  const unknownStopCount = countUnknownAccessStops(journey);
  const badges: JourneyBadge[] = [];

  function addBadge(
    id: 'covered' | 'notCovered' | 'cancelled' | 'broken' | 'tight',
    icon: LucideIcon,
    tone: Tone
  ): void {
    badges.push({ id, icon, tone, label: t(`badges.${id}`) });
  }

  if (ticketOwned && journey.ticketCovered === true) {
    addBadge('covered', TicketCheck, 'accent');
  } else if (ticketOwned && journey.ticketCovered === false) {
    addBadge('notCovered', TicketX, 'neutral');
  }

  if (legs.some(({ ride }) => ride.cancelled)) {
    addBadge('cancelled', CircleX, 'danger');
  } else if (legs.some(({ broken }) => broken)) {
    addBadge('broken', CircleX, 'danger');
  } else if (legs.some(({ tight }) => tight)) {
    addBadge('tight', Timer, 'warning');
  }

  if (stepFreeOnly && unknownStopCount > 0) {
    badges.push({
      id: 'unknownAccess',
      icon: Accessibility,
      tone: 'neutral',
      label: t('badges.unknownAccess', { count: unknownStopCount }),
    });
  }
  return badges;
}

/** Returns the texts that head a journey, in the list and in its detail. */
export function useJourneySummary(journey: Journey): JourneySummary {
  const { t } = useTranslation('journeys');
  const language = useLanguage();
  const { formatDuration } = useJourneyFormat();
  const { departTime, arriveTime, transfers } = journey;
  const departureText = useDepartureText(journey);
  const isWalk = listRideLegs(journey).length === 0;
  const transferText =
    transfers === 0
      ? t('summary.direct')
      : t('summary.transfers', { count: transfers });

  const facts = isWalk
    ? [t('summary.walk')]
    : [departureText, transferText].filter((fact) => fact !== undefined);
  if (getBerlinDate(arriveTime) !== getBerlinDate(departTime)) {
    facts.push(t('summary.arrives', { day: formatDay(arriveTime, language) }));
  }

  return {
    times: `${formatClockTime(departTime)} – ${formatClockTime(arriveTime)}`,
    duration: formatDuration(getJourneyMinutes(journey)),
    facts,
    badges: useBadges(journey),
  };
}
