import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import type { Language } from '@/core/i18n/languages';

import { toBerlinTime } from './berlin-time';

const DATE_FORMATS = {
  en: { locale: enGB, day: 'EEE d MMM', date: 'd MMMM yyyy', weekday: 'EEE' },
  de: { locale: de, day: 'EEE, d. MMM', date: 'd. MMMM yyyy', weekday: 'EEE' },
  es: {
    locale: es,
    day: 'EEE d MMM',
    date: "d 'de' MMMM 'de' yyyy",
    weekday: 'EEE',
  },
} as const;

/** Formats the Berlin date: `day` "Fri 15 Jan", `date` "15 January 2027", `weekday` "Fri". */
export function formatDay(
  time: number | string,
  language: Language,
  style: 'day' | 'date' | 'weekday' = 'day'
): string {
  const { year, month, day } = toBerlinTime(time);
  const formats = DATE_FORMATS[language];
  return format(new Date(year, month - 1, day, 12), formats[style], {
    locale: formats.locale,
  });
}
