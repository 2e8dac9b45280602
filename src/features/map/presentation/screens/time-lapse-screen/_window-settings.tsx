import Calendar from 'lucide-react-native/icons/calendar';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  Icon,
  LineBadge,
  ListCard,
  RadioRow,
  Sheet,
  Text,
  Touchable,
} from '@/core/components';
import { useLanguage } from '@/core/i18n/use-language';
import { useCoreServices } from '@/core/services/core-services';
import { sizes, spacing } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';

import type { LineWindow } from '../../../data/queries';
import type { NetworkLine } from '../../../domain/line-search';
import { WINDOW_HOURS } from '../../../domain/playback';

interface Props {
  readonly line: NetworkLine;
  readonly lineWindow: LineWindow;
  readonly onChange: (change: Partial<LineWindow>) => void;
  readonly onLinePress: () => void;
}

/** The line, the start and the length of the time-lapse. */
export function WindowSettings({
  line,
  lineWindow: { startTime, hours },
  onChange,
  onLinePress,
}: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const language = useLanguage();
  const { DateTimePicker } = useCoreServices();
  const [openPicker, setOpenPicker] = useState<'start' | 'hours' | null>(null);

  function applyChange(change: Partial<LineWindow>): void {
    setOpenPicker(null);
    onChange(change);
  }

  return (
    <>
      <Touchable
        testID="time-lapse-line"
        aria-label={t('timeLapse.changeLine', {
          mode: t(`common:modes.${line.mode}`),
          line: line.shortName,
        })}
        style={styles.lineRow}
        onPress={onLinePress}
      >
        <LineBadge line={line} />
        <Text variant="cardTitle" numberOfLines={2} style={styles.description}>
          {line.description}
        </Text>
        <Icon icon={ChevronsUpDown} size={sizes.iconMedium} color="textMuted" />
      </Touchable>
      <View style={styles.chips}>
        <Chip
          icon={Calendar}
          label={`${formatDay(startTime, language)}, ${formatClockTime(startTime)}`}
          onPress={() => setOpenPicker('start')}
        />
        <Chip
          label={t('timeLapse.hoursShort', { count: hours })}
          accessibilityLabel={t('timeLapse.hours', { count: hours })}
          onPress={() => setOpenPicker('hours')}
        />
      </View>
      <DateTimePicker
        isOpen={openPicker === 'start'}
        mode="datetime"
        value={startTime}
        onConfirm={(time) => applyChange({ startTime: time })}
        onCancel={() => setOpenPicker(null)}
      />
      <Sheet
        isOpen={openPicker === 'hours'}
        title={t('timeLapse.window')}
        onClose={() => setOpenPicker(null)}
      >
        <ListCard>
          {WINDOW_HOURS.map((count) => (
            <RadioRow
              key={count}
              title={t('timeLapse.hours', { count })}
              selected={count === hours}
              onPress={() => applyChange({ hours: count })}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  lineRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
  },
  description: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
