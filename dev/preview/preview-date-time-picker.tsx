import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmDialog, TextField } from '@/core/components';
import type { DateTimePickerProps } from '@/core/device/date-time-picker';
import {
  formatClockTime,
  fromBerlinTime,
  getBerlinDate,
} from '@/core/time/berlin-time';

function parseBerlinTime(date: string, time: string): number | undefined {
  if (
    !z.iso.date().safeParse(date).success ||
    !z.iso.time().safeParse(time).success
  )
    return undefined;
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return fromBerlinTime({ year, month, day, hour, minute });
}

function OpenPicker({
  mode,
  value,
  minimum = -Infinity,
  maximum = Infinity,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(getBerlinDate(value));
  const [time, setTime] = useState(formatClockTime(value));
  const pickedTime = parseBerlinTime(date, time);

  return (
    <ConfirmDialog
      isOpen
      title="Date and time"
      message={
        pickedTime === undefined
          ? 'Use YYYY-MM-DD and HH:MM.'
          : 'A phone shows its own picker here.'
      }
      confirmLabel={t('actions.done')}
      onConfirm={() =>
        pickedTime !== undefined &&
        onConfirm(Math.min(Math.max(pickedTime, minimum), maximum))
      }
      onCancel={onCancel}
    >
      {mode !== 'time' && (
        <TextField label="Date" value={date} onChangeText={setDate} />
      )}
      {mode !== 'date' && (
        <TextField label="Time" value={time} onChangeText={setTime} />
      )}
    </ConfirmDialog>
  );
}

export function PreviewDateTimePicker(
  props: DateTimePickerProps
): ReactElement | null {
  return props.isOpen ? <OpenPicker {...props} /> : null;
}
