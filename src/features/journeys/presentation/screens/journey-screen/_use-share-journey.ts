import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { Journey, Leg } from '@/core/api/types';
import { useLanguage } from '@/core/i18n/use-language';
import { formatClockTime } from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';
import { getDelayMinutes } from '@/core/transit/countdown';
import { getPlatformKey } from '@/core/transit/modes';

import {
  getJourneyMinutes,
  isRideLeg,
  type RideLeg,
} from '../../../domain/journey';
import type { EndpointName } from '../../../domain/search';
import { useJourneyFormat } from '../../use-journey-format';

interface JourneySharing {
  /** Opens the system's share sheet with the journey as plain text, without coordinates. */
  readonly shareJourney: (journey: Journey) => Promise<void>;
  readonly hasShareFailed: boolean;
}

export function useShareJourney(): JourneySharing {
  const { t } = useTranslation(['journeys', 'common']);
  const language = useLanguage();
  const { formatDuration, formatEndpoint, formatRide, formatWalk } =
    useJourneyFormat();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function describeStop(leg: RideLeg, end: EndpointName): string {
    const { platform } = leg[end];
    const isBoarding = end === 'from';
    const delay = getDelayMinutes(
      isBoarding ? leg.delaySec : leg.arrivalDelaySec
    );
    const parts = [
      formatClockTime(isBoarding ? leg.depart : leg.arrive),
      delay && `(+${delay})`,
      formatEndpoint(leg[end]),
      platform &&
        `· ${t(`common:${getPlatformKey(leg.ride.line.mode)}`, { platform })}`,
    ];
    return parts.filter(Boolean).join(' ');
  }

  function describeLeg(leg: Leg): string {
    if (!isRideLeg(leg)) return formatWalk(leg);
    const { ride } = leg;
    const lines = [
      t('ride.direction', { ride: formatRide(ride), headsign: ride.headsign }),
      ride.cancelled && t('common:transit.cancelled'),
      leg.broken && t('transfer.broken'),
      describeStop(leg, 'from'),
      describeStop(leg, 'to'),
    ];
    return lines.filter(Boolean).join('\n');
  }

  function describeJourney(journey: Journey): string {
    const { legs, departTime, arriveTime } = journey;
    const route = [legs[0]?.from, legs.at(-1)?.to]
      .map((endpoint) => endpoint && formatEndpoint(endpoint))
      .join(' → ');
    const times = t('share.times', {
      day: formatDay(departTime, language),
      departure: formatClockTime(departTime),
      arrival: formatClockTime(arriveTime),
      duration: formatDuration(getJourneyMinutes(journey)),
    });
    return [`${route}\n${times}`, ...legs.map(describeLeg)].join('\n\n');
  }

  async function shareJourney(journey: Journey): Promise<void> {
    try {
      await Share.share({ message: describeJourney(journey) });
      setHasShareFailed(false);
    } catch {
      setHasShareFailed(true);
    }
  }

  return { shareJourney, hasShareFailed };
}
