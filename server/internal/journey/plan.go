package journey

import (
	"cmp"
	"context"
	"slices"
	"time"

	"bimmel/server/internal/feed"
	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable"
)

// MaxJourneys is the highest number of journeys in a result.
const MaxJourneys = 6

// maxDirectWalkMeters is the straight-line distance up to which a journey may be one walk.
const maxDirectWalkMeters = 2 * geo.MaxAccessMeters

// Query asks for journeys.
type Query struct {
	From, To Location
	// Time is the earliest departure, or the latest arrival if ArriveBy is true.
	Time     time.Time
	ArriveBy bool
	Filters  Filters
}

// Plan returns up to MaxJourneys journeys, ordered by departure. None is dominated in departure, arrival and
// transfers. now decides whether the snapshot's real-time and lift data is current.
func (p *Planner) Plan(ctx context.Context, snapshot *feed.Snapshot, query Query, now time.Time) ([]Journey, error) {
	tt := snapshot.Timetable
	if query.From == query.To {
		return nil, ErrSameLocation
	}
	if !isInTimetable(tt, query.Time) {
		return nil, ErrDateOutsideTimetable
	}
	var journeys []Journey
	err := p.runOnWorker(ctx, func(ctx context.Context, worker *worker) (err error) {
		journeys, err = worker.findJourneys(ctx, snapshot, p.loadNetwork(snapshot, query.Time, now), query, now)
		return err
	})
	if err != nil {
		return nil, err
	}
	journeys = mergeDirectWalk(tt, query, journeys)
	slices.SortFunc(journeys, func(a, b Journey) int {
		return cmp.Or(a.Departure().Compare(b.Departure()), a.Arrival().Compare(b.Arrival()))
	})
	return journeys, nil
}

// isInTimetable includes the night after the last date, for as long as its trips run.
func isInTimetable(tt *timetable.Timetable, instant time.Time) bool {
	end := max(tt.DayStart(tt.LastDate+1), tt.DayStart(tt.LastDate)+int64(tt.MaxTime))
	return instant.Unix() >= tt.DayStart(tt.FirstDate) && instant.Unix() < end
}

// findJourneys returns the journeys with at least one ride, the one nearest to the query's time first.
func (w *worker) findJourneys(ctx context.Context, snapshot *feed.Snapshot, network *network, query Query, now time.Time) ([]Journey, error) {
	access, egress := query.From.findAccess(network.graph), query.To.findAccess(network.graph)
	if len(access) == 0 {
		return nil, ErrNoStopNearOrigin
	}
	if len(egress) == 0 {
		return nil, ErrNoStopNearDestination
	}
	direction, sources, targets := forward, access, egress
	if query.ArriveBy {
		direction, sources, targets = backward, egress, access
	}
	request := w.buildRequest(snapshot, network, direction, query.Filters, query.Time, now)
	request.sources, request.targets = sources, targets
	options, err := w.search.findOptions(ctx, request, MaxJourneys)
	if err != nil {
		return nil, err
	}
	journeys := make([]Journey, len(options))
	for index, option := range options {
		refineRides(&request, option.rides)
		legs := buildLegs(snapshot.Timetable, query.From, query.To, convertRides(network, option.rides))
		journeys[index] = Journey{From: query.From, To: query.To, Filters: query.Filters, Legs: legs}
	}
	return journeys, nil
}

// mergeDirectWalk adds the walk from the origin to the destination if it is short, or if it beats waiting for the
// first of journeys. A walk can start at any time, so it replaces the journeys that are no faster.
func mergeDirectWalk(tt *timetable.Timetable, query Query, journeys []Journey) []Journey {
	meters := geo.Distance(query.From.Position, query.To.Position)
	if meters > maxDirectWalkMeters {
		return journeys
	}
	duration := time.Duration(geo.EstimateWalk(meters).Seconds) * time.Second
	departure := time.Unix(query.Time.Unix(), 0).In(tt.Location)
	if query.ArriveBy {
		departure = departure.Add(-duration)
	}
	journeys = slices.DeleteFunc(journeys, func(journey Journey) bool { return journey.Arrival().Sub(journey.Departure()) >= duration })

	// A ride within the time of the walk makes a long walk pointless, and dominates it unless it has a transfer.
	hasFasterRide := slices.ContainsFunc(journeys, func(journey Journey) bool {
		return !journey.Departure().Before(departure) && !journey.Arrival().After(departure.Add(duration))
	})
	if hasFasterRide && meters > geo.MaxAccessMeters {
		return journeys
	}
	walk := Journey{From: query.From, To: query.To, Filters: query.Filters, Legs: []Leg{buildDirectWalk(query.From, query.To, departure)}}
	return append(journeys[:min(len(journeys), MaxJourneys-1)], walk)
}
