import { type ReactElement, useEffect, useState } from 'react';

import { ServerStateView } from '@/core/components';
import { useLocation } from '@/core/location/use-location';

import { useJourneys } from '../../../data/use-journeys';
import {
  CURRENT_LOCATION,
  type EndpointName,
  type Endpoints,
  type JourneySearch,
  NO_FILTERS,
  type SearchTime,
  usesLocation,
} from '../../../domain/search';
import { JourneySkeleton } from '../../components/journey-skeleton';
import { useJourneyPreferences, usePlanner } from '../../journey-services';
import { PlannerProblem } from './_planner-problem';
import { PlannerResults } from './_planner-results';

interface Callbacks {
  readonly onEditEndpoint: (name: EndpointName) => void;
  readonly onEditTime: () => void;
  readonly onPageChange: () => void;
}

function SearchOutcome({
  search,
  onEditEndpoint,
  onEditTime,
  onPageChange,
}: Callbacks & { readonly search: JourneySearch }): ReactElement {
  const { from, to } = search;
  const { resetSearch } = usePlanner();
  const { addRecentJourney, updateFilters } = useJourneyPreferences();
  const [page, setPage] = useState<SearchTime>();
  const state = useJourneys({ ...search, ...page }, useLocation().position);
  // For an arrival time, each page starts with the option closest to that time.
  const isLatestFirst = search.arriveBy && (page?.arriveBy ?? true);
  const isAnswered = state.status === 'ready';

  useEffect(() => {
    if (isAnswered) addRecentJourney({ from, to });
  }, [isAnswered, from, to, addRecentJourney]);

  function showPage(nextPage: SearchTime | undefined): void {
    setPage(nextPage);
    onPageChange();
  }

  function renderEmptyResult(): ReactElement {
    if (page) {
      return (
        <PlannerProblem
          kind="noFurtherJourney"
          onAction={() => showPage(undefined)}
        />
      );
    }
    return search.stepFreeOnly || search.ticketCoveredOnly ? (
      <PlannerProblem
        kind="noFilteredJourney"
        onAction={() => updateFilters(NO_FILTERS)}
      />
    ) : (
      <PlannerProblem kind="noJourney" onAction={onEditTime} />
    );
  }

  switch (state.failure?.code) {
    case 'same_stop':
      return (
        <PlannerProblem kind="sameStop" onAction={() => onEditEndpoint('to')} />
      );
    case 'stop_not_found':
      return <PlannerProblem kind="unknownStop" onAction={resetSearch} />;
    case 'date_outside_timetable':
      return <PlannerProblem kind="outsideTimetable" onAction={onEditTime} />;
    case 'no_stop_nearby':
      return (
        <PlannerProblem
          kind="noStopNearby"
          onAction={() =>
            onEditEndpoint(from === CURRENT_LOCATION ? 'from' : 'to')
          }
        />
      );
  }

  return (
    <ServerStateView state={state} skeleton={<JourneySkeleton />}>
      {(journeys) =>
        journeys.length === 0 ? (
          renderEmptyResult()
        ) : (
          <PlannerResults
            journeys={isLatestFirst ? [...journeys].reverse() : journeys}
            state={state}
            isFirstPage={!page}
            onPageSelect={showPage}
          />
        )
      }
    </ServerStateView>
  );
}

/** Shows the options between two endpoints, or why there are none. */
export function PlannerOutcome({
  endpoints,
  ...callbacks
}: Callbacks & { readonly endpoints: Endpoints }): ReactElement {
  const { searchTime } = usePlanner();
  const { filters } = useJourneyPreferences();
  const { status, requestLocation } = useLocation();

  if (endpoints.from === endpoints.to) {
    return (
      <PlannerProblem
        kind="sameStop"
        onAction={() => callbacks.onEditEndpoint('to')}
      />
    );
  }
  if (usesLocation(endpoints) && status !== 'available') {
    return status === 'locating' ? (
      <JourneySkeleton />
    ) : (
      <PlannerProblem kind={status} onAction={() => void requestLocation()} />
    );
  }

  // The key starts each search on its first page, without the previous search's options.
  const search = { ...endpoints, ...searchTime, ...filters };
  return (
    <SearchOutcome
      key={JSON.stringify(search)}
      search={search}
      {...callbacks}
    />
  );
}
