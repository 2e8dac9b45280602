import { useTranslation } from 'react-i18next';

import type { Line } from '@/core/api/types';

/** Returns a function that names a line for screen readers: "Tram 4". `label` replaces the number. */
export function useDescribeLine(): (line: Line, label?: string) => string {
  const { t } = useTranslation();
  return (line, label = line.shortName) =>
    `${t(`modes.${line.mode}`)} ${label}`;
}
