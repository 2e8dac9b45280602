import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Stop } from '@/core/api/types';
import { Banner, Sheet } from '@/core/components';
import { useNow } from '@/core/time/use-now';
import { useSetting } from '@/features/settings';

import { useDisruptions } from '../data/use-disruptions';
import { affectsScope } from '../domain/relevance';
import { isValidDuring, type TimeRange } from '../domain/validity';
import { DisruptionCard } from './disruption-card';
import { openDisruption } from './open-disruption';
import { SEVERITY_STYLES } from './severity';

interface Props {
  readonly stop: Pick<Stop, 'id' | 'areaIds'>;
  /** The selected lines, or all the stop's lines when none is selected. */
  readonly lineIds: readonly string[];
  /** When the rider travels; by default, now. */
  readonly timeRange?: TimeRange;
  readonly style?: StyleProp<ViewStyle>;
}

/** Shows the leading notice for a stop and its lines. Renders nothing without one. */
export function DisruptionBanner({
  stop,
  lineIds,
  timeRange,
  style,
}: Props): ReactElement | null {
  const { t } = useTranslation(['disruptions', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const now = useNow();
  const selectedAreaId = useSetting('areaId');
  const { data = [] } = useDisruptions(stop.areaIds[0] ?? selectedAreaId);
  const disruptions = data.filter(
    (disruption) =>
      affectsScope(disruption, { stopIds: [stop.id], lineIds }) &&
      isValidDuring(disruption, timeRange ?? { start: now, end: now })
  );
  const [leading, ...others] = disruptions;
  if (!leading) return null;

  const hasOthers = others.length > 0;
  return (
    <View testID="disruption-banner" style={style}>
      <Banner
        {...SEVERITY_STYLES[leading.severity]}
        title={leading.title}
        message={
          hasOthers ? t('banner.others', { count: others.length }) : undefined
        }
        onPress={() =>
          hasOthers ? setIsSheetOpen(true) : openDisruption(leading)
        }
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('common:tabs.disruptions')}
        onClose={() => setIsSheetOpen(false)}
      >
        {disruptions.map((disruption) => (
          <DisruptionCard
            key={disruption.id}
            disruption={disruption}
            onPress={() => {
              setIsSheetOpen(false);
              openDisruption(disruption);
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}
