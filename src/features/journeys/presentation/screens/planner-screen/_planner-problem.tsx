import CalendarX from 'lucide-react-native/icons/calendar-x';
import Funnel from 'lucide-react-native/icons/funnel';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '@/core/components';

const PROBLEM_ICONS = {
  sameStop: MapPinned,
  unknownStop: MapPinOff,
  noStopNearby: MapPinOff,
  outsideTimetable: CalendarX,
  noJourney: RouteOff,
  noFilteredJourney: Funnel,
  noFurtherJourney: RouteOff,
  denied: LocateOff,
  blocked: LocateOff,
  unavailable: LocateOff,
};

interface Props {
  readonly kind: keyof typeof PROBLEM_ICONS;
  readonly onAction: () => void;
}

/** Says why there are no options, and offers the next action. */
export function PlannerProblem({ kind, onAction }: Props): ReactElement {
  const { t } = useTranslation('journeys');
  return (
    <Card testID={`planner-problem-${kind}`}>
      <EmptyState
        icon={PROBLEM_ICONS[kind]}
        tone="neutral"
        title={t(`problems.${kind}.title`)}
        message={t(`problems.${kind}.hint`)}
        action={{ label: t(`problems.${kind}.action`), onPress: onAction }}
      />
    </Card>
  );
}
