import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Disruption } from '@/core/api/types';
import {
  Card,
  LineBadge,
  ListCard,
  ListRow,
  Section,
  Text,
} from '@/core/components';
import { openStopBoard } from '@/core/navigation/routes';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/core/theme';
import { useNow } from '@/core/time/use-now';
import { useDescribeLine } from '@/core/transit/use-describe-line';
import { useStopCatalog } from '@/features/stops';

import { hasStarted, listRemainingPeriods } from '../../../domain/validity';
import { SeverityPill } from '../../severity';
import { usePeriodFormat } from '../../use-period-format';

export function DisruptionDetails({
  disruption,
}: {
  readonly disruption: Disruption;
}): ReactElement {
  const { t } = useTranslation('disruptions');
  const describeLine = useDescribeLine();
  const now = useNow();
  const { describePeriod } = usePeriodFormat(now);
  const { getStop } = useStopCatalog();
  const { title, body, severity, lines, stopIds } = disruption;
  const periods = listRemainingPeriods(disruption, now);
  const stops = stopIds.flatMap((stopId) => getStop(stopId) ?? []);

  return (
    <>
      <View testID="disruption-details" style={styles.heading}>
        <SeverityPill severity={severity} />
        <Text
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </Text>
      </View>
      {body !== '' && (
        <Card style={styles.body}>
          <Text variant="paragraph" selectable>
            {body}
          </Text>
          <Text variant="detail" color="textMuted">
            {t('detail.originalWording')}
          </Text>
        </Card>
      )}
      {lines.length > 0 && (
        <Section title={t('detail.lines', { count: lines.length })}>
          <Card style={styles.lines}>
            {lines.map((line) => (
              <View key={line.id} accessible aria-label={describeLine(line)}>
                <LineBadge line={line} size="large" />
              </View>
            ))}
          </Card>
        </Section>
      )}
      {periods.length > 0 && (
        <Section title={t('detail.validity')}>
          <ListCard>
            {periods.map((period) => (
              <ListRow
                key={period.validFrom}
                icon={CalendarClock}
                tone="neutral"
                title={describePeriod(period)}
                subtitle={t(
                  hasStarted(period, now) ? 'detail.inForce' : 'groups.upcoming'
                )}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {stops.length > 0 && (
        <Section title={t('detail.stops', { count: stops.length })}>
          <ListCard>
            {stops.map((stop) => (
              <ListRow
                key={stop.id}
                icon={MapPin}
                tone="neutral"
                title={stop.name}
                subtitle={stop.town}
                onPress={() => openStopBoard(stop.id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.sm },
  body: { gap: spacing.md },
  lines: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
