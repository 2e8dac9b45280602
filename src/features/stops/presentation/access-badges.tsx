import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LiftStatus, Stop } from '@/core/api/types';
import { Sheet, Touchable } from '@/core/components';
import { spacing } from '@/core/theme';

import { AccessDetails } from './access-details';
import { LiftPill, StepFreePill } from './access-pills';

interface Props {
  readonly stop: Pick<Stop, 'id' | 'stepFree' | 'isRailStation'>;
  readonly lifts: readonly LiftStatus[];
}

/** A stop's step-free and lift badges, which open the details. */
export function AccessBadges({ stop, lifts }: Props): ReactElement {
  const { t } = useTranslation('stops');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        testID="access-badges"
        accessibilityHint={t('access.hint')}
        onPress={() => setIsOpen(true)}
        style={styles.badges}
      >
        {(stop.stepFree !== 'unknown' || lifts.length === 0) && (
          <StepFreePill stepFree={stop.stepFree} />
        )}
        <LiftPill lifts={lifts} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={t('access.title')}
        onClose={() => setIsOpen(false)}
      >
        <AccessDetails stopId={stop.id} isRailStation={stop.isRailStation} />
      </Sheet>
    </>
  );
}

// Padding enlarges the touch target; the negative margin keeps the layout compact.
const TOUCH_PADDING = 10;

const styles = StyleSheet.create({
  badges: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs + spacing.xxs,
    paddingVertical: TOUCH_PADDING,
    marginVertical: -TOUCH_PADDING,
  },
});
