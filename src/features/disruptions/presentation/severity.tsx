import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Disruption } from '@/core/api/types';
import { Pill } from '@/core/components';
import type { Tone } from '@/core/theme';

export const SEVERITY_STYLES = {
  severe: { icon: CircleAlert, tone: 'danger' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  info: { icon: Info, tone: 'neutral' },
} as const satisfies Record<
  Disruption['severity'],
  { icon: LucideIcon; tone: Tone }
>;

export function SeverityPill({
  severity,
}: Pick<Disruption, 'severity'>): ReactElement {
  const { t } = useTranslation('disruptions');
  return (
    <Pill {...SEVERITY_STYLES[severity]} label={t(`severity.${severity}`)} />
  );
}
