import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  ListCard,
  ListRow,
  SegmentedControl,
  Sheet,
} from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';
import { spacing } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { useNowSelector } from '@/core/time/use-now';

import { DEPART_NOW } from '../../../domain/search';
import { usePlanner } from '../../journey-services';
import { useJourneyFormat } from '../../use-journey-format';

const DIRECTIONS = ['leave', 'arrive'] as const;
const SHORTCUT_MINUTES = [15, 60];

function TimeForm(): ReactElement {
  const { t } = useTranslation('journeys');
  const { DateTimePicker } = useCoreServices();
  const { formatRelativeDay } = useJourneyFormat();
  const { searchTime, setSearchTime } = usePlanner();
  const [pickerMode, setPickerMode] = useState<'date' | 'time'>('time');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentMinute = useNowSelector(
    (now) => now - (now % millisecondsInMinute)
  );
  const time = searchTime.time ?? currentMinute;

  function openPicker(mode: 'date' | 'time'): void {
    setPickerMode(mode);
    setIsPickerOpen(true);
  }

  function changeDirection(direction: (typeof DIRECTIONS)[number]): void {
    const arriveBy = direction === 'arrive';
    // Arriving by now would find only journeys that have left.
    const defaultTime = arriveBy ? currentMinute + millisecondsInHour : null;
    setSearchTime({ arriveBy, time: searchTime.time ?? defaultTime });
  }

  return (
    <>
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`time.${value}`),
        }))}
        value={searchTime.arriveBy ? 'arrive' : 'leave'}
        onChange={changeDirection}
      />
      <ListCard>
        <ListRow
          icon={Calendar}
          title={t('time.date')}
          value={formatRelativeDay(time)}
          onPress={() => openPicker('date')}
        />
        <ListRow
          icon={Clock}
          title={t('time.time')}
          value={formatClockTime(time)}
          onPress={() => openPicker('time')}
        />
      </ListCard>
      <View style={styles.shortcuts}>
        <Chip
          label={t('time.now')}
          selected={searchTime.time === null}
          onPress={() => setSearchTime(DEPART_NOW)}
        />
        {SHORTCUT_MINUTES.map((minutes) => {
          const shortcutTime = currentMinute + minutes * millisecondsInMinute;
          return (
            <Chip
              key={minutes}
              label={t('time.inMinutes', { minutes })}
              selected={searchTime.time === shortcutTime}
              onPress={() =>
                setSearchTime({ ...searchTime, time: shortcutTime })
              }
            />
          );
        })}
      </View>
      <DateTimePicker
        isOpen={isPickerOpen}
        mode={pickerMode}
        value={time}
        onCancel={() => setIsPickerOpen(false)}
        onConfirm={(pickedTime) => {
          setIsPickerOpen(false);
          setSearchTime({ ...searchTime, time: pickedTime });
        }}
      />
    </>
  );
}

interface Props {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Changes apply at once, so that dismissing the sheet loses nothing. */
export function PlannerTimeSheet({ isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation(['journeys', 'common']);
  return (
    <Sheet isOpen={isOpen} title={t('time.title')} onClose={onClose}>
      <TimeForm />
      <Button label={t('common:actions.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
