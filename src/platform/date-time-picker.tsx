import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '@/core/device/date-time-picker';
import { useColors, useColorSchemeName } from '@/core/theme';
import { TIME_ZONE } from '@/core/time/berlin-time';

const LOCALES: Readonly<Record<string, string>> = {
  en: 'en-GB',
  de: 'de-DE',
  es: 'es-ES',
};

export function DateTimePicker({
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
