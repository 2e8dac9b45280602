import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DelayText, Text } from '@/core/components';
import { formatClockTime } from '@/core/time/berlin-time';
import { getDelayMinutes } from '@/core/transit/countdown';
import { getPlatformKey } from '@/core/transit/modes';

import { type BoardRow, hasPlatformChanged } from '../../../domain/board-rows';

/** The muted line of a row: planned time, delay and platform. */
export function DepartureDetail({
  departure,
  line,
}: Pick<BoardRow, 'departure' | 'line'>): ReactElement {
  const { t } = useTranslation();
  const { cancelled, delaySec, platform, plannedPlatform } = departure;
  const platformLabel = platform && t(getPlatformKey(line.mode), { platform });

  return (
    <Text variant="detail" color="textMuted" strikethrough={cancelled}>
      {formatClockTime(departure.plannedTime)}
      {!cancelled && getDelayMinutes(delaySec) !== null && (
        <>
          {' '}
          <DelayText delaySec={delaySec} />
        </>
      )}
      {platformLabel && ' · '}
      {!cancelled && hasPlatformChanged(departure) ? (
        <>
          <Text variant="detail" weight="bold" color="warning">
            {platformLabel}
          </Text>
          {'\u00a0'}
          <Text variant="detail" color="textMuted" strikethrough>
            {plannedPlatform}
          </Text>
        </>
      ) : (
        platformLabel
      )}
    </Text>
  );
}
