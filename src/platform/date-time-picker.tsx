import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '@/core/device/date-time-picker';
import { useColors, useColorSchemeName } from '@/core/theme';
import { TIME_ZONE } from '@/core/time/berlin-time';

const LOCALES: Readonly<Record<string, string>> = {
  en: 'en-GB',
  de: 'de-DE',
  es: 'es-ES',
};

function ModalPicker({
  isOpen,
  mode,
  value,
  minimum,
  maximum,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <ModalDateTimePicker
      isVisible={isOpen}
      mode={mode}
      date={new Date(value)}
      minimumDate={minimum === undefined ? undefined : new Date(minimum)}
      maximumDate={maximum === undefined ? undefined : new Date(maximum)}
      timeZoneName={TIME_ZONE}
      locale={LOCALES[i18n.language]}
      is24Hour
      isDarkModeEnabled={useColorSchemeName() === 'dark'}
      buttonTextColorIOS={useColors().accent}
      confirmTextIOS={t('actions.done')}
      cancelTextIOS={t('actions.cancel')}
      onConfirm={(date) => onConfirm(date.getTime())}
      onCancel={onCancel}
    />
  );
}

/**
 * Android has one dialog for the date and one for the time. The library's own
 * `datetime` mode joins them in the device's zone, which can give the wrong day.
 */
function DateThenTimePicker(props: DateTimePickerProps): ReactElement {
  const [pickedDay, setPickedDay] = useState<number>();
  return pickedDay === undefined ? (
    <ModalPicker key="date" {...props} mode="date" onConfirm={setPickedDay} />
  ) : (
    <ModalPicker key="time" {...props} mode="time" value={pickedDay} />
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' &&
    props.mode === 'datetime' &&
    props.isOpen ? (
    <DateThenTimePicker {...props} />
  ) : (
    <ModalPicker {...props} />
  );
}
