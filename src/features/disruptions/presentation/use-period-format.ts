import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/core/i18n/use-language';
import {
  formatClockTime,
  getBerlinDate,
  toBerlinTime,
} from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';

import { hasStarted, type Period } from '../domain/validity';

interface PeriodFormat {
  /** "Since 07:40", "Until Fri 15 Jan" or "Mon 18 Jan – Sun 31 Jan". */
  readonly summarizePeriod: (period: Period) => string;
  /** Both ends, each with its day and time. */
  readonly describePeriod: (period: Period) => string;
}

export function usePeriodFormat(now: number): PeriodFormat {
  const { t } = useTranslation('disruptions');
  const language = useLanguage();

  function formatDate(time: number): string {
    const isThisYear = toBerlinTime(time).year === toBerlinTime(now).year;
    return formatDay(time, language, isThisYear ? 'day' : 'date');
  }

  function formatDateTime(time: number): string {
    return `${formatDate(time)}, ${formatClockTime(time)}`;
  }

  function formatBound(
    bound: 'since' | 'from' | 'until',
    time: number
  ): string {
    return getBerlinDate(time) === getBerlinDate(now)
      ? t(`validity.${bound}Time`, { time: formatClockTime(time) })
      : t(`validity.${bound}Day`, { day: formatDate(time) });
  }

  function describePeriod(period: Period): string {
    const start = Date.parse(period.validFrom);
    if (period.validTo === null) {
      const bound = hasStarted(period, now) ? 'since' : 'from';
      return t(`validity.${bound}Day`, { day: formatDateTime(start) });
    }
    const end = Date.parse(period.validTo);
    const isSingleDay = getBerlinDate(start) === getBerlinDate(end);
    return isSingleDay
      ? `${formatDateTime(start)} – ${formatClockTime(end)}`
      : `${formatDateTime(start)} –\n${formatDateTime(end)}`;
  }

  function summarizePeriod(period: Period): string {
    const start = Date.parse(period.validFrom);
    const isInForce = hasStarted(period, now);
    if (period.validTo === null) {
      return formatBound(isInForce ? 'since' : 'from', start);
    }
    const end = Date.parse(period.validTo);
    // `validTo` is exclusive: a period that ends at midnight ends on the day before.
    const lastInstant = formatClockTime(end) === '00:00' ? end - 1 : end;
    if (isInForce) return formatBound('until', lastInstant);
    return getBerlinDate(start) === getBerlinDate(end)
      ? describePeriod(period)
      : [...new Set([start, lastInstant].map(formatDate))].join(' – ');
  }

  return { summarizePeriod, describePeriod };
}
