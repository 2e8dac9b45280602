import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StopAccess } from '@/core/api/types';
import {
  Card,
  EmptyState,
  ListCard,
  ListRow,
  Section,
  ServerStateView,
  SkeletonList,
  Text,
} from '@/core/components';
import { useLanguage } from '@/core/i18n/use-language';
import { formatClockTime, getBerlinDate } from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';
import { useNow } from '@/core/time/use-now';

import { getLiftState } from '../domain/lifts';
import { LIFT_TONES, STEP_FREE_TONES } from './access-pills';
import { useStopAccess } from './use-stop-access';

interface SectionsProps {
  readonly access: StopAccess;
  readonly isRailStation: boolean;
}

function AccessSections({
  access: { lifts, platforms, platformsCheckedAt },
  isRailStation,
}: SectionsProps): ReactElement {
  const { t } = useTranslation(['stops', 'common']);
  const language = useLanguage();
  const now = useNow();

  function describeCheck(checkedAt: string): string {
    const day =
      getBerlinDate(checkedAt) === getBerlinDate(now)
        ? ''
        : `${formatDay(checkedAt, language)}, `;
    return t('access.checkedAt', { time: day + formatClockTime(checkedAt) });
  }

  function describePlatform(platform: string | null): string {
    if (platform === null) return t('access.unnamedPlatform');
    return t(
      isRailStation ? 'access.stationPlatform' : 'common:transit.platform',
      { platform }
    );
  }

  if (lifts.length + platforms.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Accessibility}
          tone="neutral"
          title={t('access.noData')}
        />
      </Card>
    );
  }
  return (
    <>
      {lifts.length > 0 && (
        <Section title={t('lifts.title')}>
          <ListCard>
            {lifts.map((lift) => {
              const state = getLiftState(lift, now);
              return (
                <ListRow
                  key={lift.liftId}
                  icon={ArrowUpDown}
                  tone={LIFT_TONES[state]}
                  title={t(`lifts.state.${state}`)}
                  subtitle={[lift.description, describeCheck(lift.checkedAt)]
                    .filter(Boolean)
                    .join(' · ')}
                />
              );
            })}
          </ListCard>
        </Section>
      )}
      {platforms.length > 0 && (
        <Section title={t('access.boarding')}>
          <ListCard>
            {platforms.map(({ platform, stepFree }, index) => (
              <ListRow
                key={index}
                icon={Accessibility}
                tone={STEP_FREE_TONES[stepFree]}
                title={describePlatform(platform)}
                subtitle={t(`stepFree.platform.${stepFree}`)}
              />
            ))}
          </ListCard>
          {platformsCheckedAt && (
            <Text variant="detail" color="textMuted" centered>
              {describeCheck(platformsCheckedAt)}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}

interface Props {
  readonly stopId: string;
  readonly isRailStation: boolean;
}

/** Each lift and platform of a stop, with the time of the last check. */
export function AccessDetails({ stopId, isRailStation }: Props): ReactElement {
  return (
    <ServerStateView
      state={useStopAccess(stopId)}
      skeleton={<SkeletonList rowCount={3} />}
    >
      {(access) => (
        <AccessSections access={access} isRailStation={isRailStation} />
      )}
    </ServerStateView>
  );
}
