import { useTranslation } from 'react-i18next';

import { formatClockTime } from '@/core/time/berlin-time';
import { getDelayMinutes } from '@/core/transit/countdown';
import { getPlatformKey } from '@/core/transit/modes';
import { useCountdown } from '@/core/transit/use-countdown';
import { useDescribeLine } from '@/core/transit/use-describe-line';

import { type BoardRow, hasPlatformChanged } from '../domain/board-rows';

/** Returns a row for screen readers: "Tram 4 to Laubegast in 7 minutes, 2 minutes late, Platform 2". */
export function useDepartureSentence({
  departure,
  line,
  expectedTime,
}: Omit<BoardRow, 'key'>): string {
  const { t } = useTranslation(['common', 'departures']);
  const describeLine = useDescribeLine();
  const countdown = useCountdown(expectedTime);
  const { origin, headsign, platform, cancelled } = departure;

  function describeTime(): string {
    if (cancelled || countdown.kind === 'clockTime') {
      return t('countdown.spokenTime', { time: formatClockTime(expectedTime) });
    }
    return countdown.kind === 'now'
      ? t('countdown.now')
      : t('countdown.spokenMinutes', { count: countdown.minutes });
  }

  const service = t(
    origin ? 'departures:row.spokenArrival' : 'departures:row.spokenDeparture',
    {
      line: describeLine(line, departure.tripName),
      place: origin ?? headsign,
      time: describeTime(),
    }
  );
  if (cancelled) return `${service}, ${t('transit.cancelled')}`;

  const delayMinutes = getDelayMinutes(departure.delaySec);
  return [
    service,
    delayMinutes && t('transit.late', { count: delayMinutes }),
    platform && t(getPlatformKey(line.mode), { platform }),
    hasPlatformChanged(departure) &&
      t('transit.plannedPlatform', { platform: departure.plannedPlatform }),
  ]
    .filter(Boolean)
    .join(', ');
}
