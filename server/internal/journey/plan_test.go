package journey

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/timetable/timetabletest"
)

func formatDepartures(journeys []Journey) []string {
	var departures []string
	for _, journey := range journeys {
		departures = append(departures, journey.Departure().Format("Mon 15:04"))
	}
	return departures
}

func newFrequentFeed() *timetabletest.Builder {
	return newFeed("tram: A 06:00, B 06:20").AddFrequency("tram", "06:00", "20:00", 600)
}

func TestDepartAtReturnsTheNextSixJourneys(t *testing.T) {
	journeys := newFixture(t, newFrequentFeed()).planAllDays("A", "B", "08:00")

	assert.Equal(t, []string{"Mon 08:00", "Mon 08:10", "Mon 08:20", "Mon 08:30", "Mon 08:40", "Mon 08:50"}, formatDepartures(journeys))
}

func TestArriveByReturnsTheLastSixJourneys(t *testing.T) {
	f := newFixture(t, newFrequentFeed())
	f.arriveBy = true

	journeys := f.planAllDays("A", "B", "09:00")

	assert.Equal(t, []string{"Mon 07:50", "Mon 08:00", "Mon 08:10", "Mon 08:20", "Mon 08:30", "Mon 08:40"}, formatDepartures(journeys))
}

func TestWindowWidensOverSparseService(t *testing.T) {
	f := newFixture(t, newFeed("bus1: A 06:00, B 06:30", "bus2: A 12:00, B 12:30", "bus3: A 18:00, B 18:30"))

	assert.Equal(t, []string{"Mon 12:00", "Mon 18:00", "Tue 06:00", "Tue 12:00", "Tue 18:00"}, formatDepartures(f.planAllDays("A", "B", "08:00")))
}

func TestAfterTheLastServiceTheNextMorningIsOffered(t *testing.T) {
	journeys := newFixture(t, newFrequentFeed()).planAllDays("A", "B", "23:00")

	assert.Equal(t, []string{"Tue 06:00", "Tue 06:10", "Tue 06:20", "Tue 06:30", "Tue 06:40", "Tue 06:50"}, formatDepartures(journeys))
}

func TestTripsOfThePreviousServiceDateAreOrderedByTheirRealTime(t *testing.T) {
	builder := timetabletest.NewBuilder().AddService("monday", "20270111").AddService("tuesday", "20270112").
		AddTrip(timetabletest.Trip{ID: "early", Service: "monday", Calls: "A 24:30, B 24:40"}).
		AddTrip(timetabletest.Trip{ID: "late", Service: "monday", Calls: "A 27:35, B 27:45"}).
		AddTrip(timetabletest.Trip{ID: "between", Service: "tuesday", Calls: "A 02:35, B 02:45"})

	journeys := newFixture(t, builder).planAllDays("A", "B", "2027-01-12 00:10")

	assert.Equal(t, []string{"Tue 00:30", "Tue 02:35", "Tue 03:35"}, formatDepartures(journeys))
}

func TestTimesHoldAcrossClockChanges(t *testing.T) {
	f := newFixture(t, newFeed("tram: A 06:30, B 06:40"))

	assert.Equal(t, "2027-03-28T06:30:00+02:00", f.planAllDays("A", "B", "2027-03-27 23:00")[0].Departure().Format(time.RFC3339))
	assert.Equal(t, "2027-10-31T06:30:00+01:00", f.planAllDays("A", "B", "2027-10-30 23:00")[0].Departure().Format(time.RFC3339))
}

func TestDirectTripDominatesATransferWithTheSameTimes(t *testing.T) {
	f := newFixture(t, newFeed("direct: A 08:00, C 08:30", "first: A 08:00, B 08:10", "second: B 08:20, C 08:30"))

	assert.Equal(t, []string{"A direct C"}, f.describeJourneys("A", "C", "08:00"))
}

func TestSlowerDirectTripIsOfferedUpToTheSlowdownLimit(t *testing.T) {
	for arrival, expected := range map[string][]string{
		"09:00": {"A first B second C", "A direct C"},
		"09:01": {"A first B second C"},
	} {
		f := newFixture(t, newFeed("direct: A 08:00, C "+arrival, "first: A 08:00, B 08:10", "second: B 08:20, C 08:30"))

		assert.Equal(t, expected, f.describeJourneys("A", "C", "08:00"), arrival)
	}
}

func TestLaterTripThatOvertakesOnTheSameLineIsFound(t *testing.T) {
	f := newFixture(t, newFeed("bus1: A 08:00, B 08:20, C 08:40", "bus2: A 08:05, B 08:15, C 08:25"))

	assert.Equal(t, []string{"A bus2 C"}, f.describeJourneys("A", "C", "08:00"))
}

func TestBoardingAndAlightingRulesHold(t *testing.T) {
	f := newFixture(t, newFeed("bus: A 08:00, B 08:10 no-pickup, C 08:20 no-drop-off, D 08:30"))

	assert.Empty(t, f.planJourneys("B", "D", "08:00"))
	assert.Empty(t, f.planJourneys("A", "C", "08:00"))
}

func TestNearbyDestinationIsAWalk(t *testing.T) {
	f := newFixture(t, newFeed("bus: A 08:05, X 08:10, B 08:20").
		AddStop(timetabletest.Stop{ID: "A", Lat: 51.2, Lon: 13.7}).AddStop(timetabletest.Stop{ID: "B", Lat: 51.2027, Lon: 13.7}))

	journey := f.planSingleJourney("A", "B", "08:00")

	require.Len(t, journey.Legs, 1)
	assert.Nil(t, journey.Legs[0].Ride)
	assert.EqualValues(t, 390, journey.Legs[0].Meters)
	assert.Equal(t, f.parseTime("08:05:12"), journey.Arrival())
}

func TestArriveByWalkEndsAtTheRequestedTime(t *testing.T) {
	f := newFixture(t, addNearbyStops(newFeed("bus: B 08:00, A 08:10"), "A", "B"))
	f.arriveBy = true

	assert.Equal(t, f.parseTime("09:00"), new(f.planSingleJourney("A", "B", "09:00")).Arrival())
}

func TestLongWalkIsOfferedOnlyIfNoRideComesFirst(t *testing.T) {
	f := newFixture(t, newFeed("bus: A 08:00, B 08:05").
		AddStop(timetabletest.Stop{ID: "A", Lat: 51.2, Lon: 13.7}).AddStop(timetabletest.Stop{ID: "B", Lat: 51.2135, Lon: 13.7}))

	assert.Equal(t, []string{"A bus B"}, f.describeJourneys("A", "B", "07:55"))
	assert.Equal(t, []string{"A walk B", "A bus B"}, f.describeJourneys("A", "B", "07:00"))
}

func TestJourneyBetweenPositionsWalksToAndFromTheStops(t *testing.T) {
	f := newFixture(t, newFeed("bus: A 08:10, B 08:30").
		AddStop(timetabletest.Stop{ID: "A", Lat: 51.2, Lon: 13.7}).AddStop(timetabletest.Stop{ID: "B", Lat: 51.3, Lon: 13.7}))

	journey := f.planSingleJourney("51.1955,13.7", "51.3045,13.7", "08:00")

	assert.Len(t, journey.Legs, 3)
	assert.Equal(t, f.parseTime("08:01:20"), journey.Departure())
	assert.Equal(t, f.parseTime("08:38:40"), journey.Arrival())
}

func TestRemotePositionWalksToTheNearestStop(t *testing.T) {
	f := newFixture(t, addNearbyStops(newFeed("bus: A 09:00, B 09:30"), "A"))

	assert.Equal(t, []string{"51.225,13.7 walk A bus B"}, f.describeJourneys("51.225,13.7", "B", "08:00"))
}

func TestJourneyFromAStopCanStartAtItsNeighbour(t *testing.T) {
	f := newFixture(t, addNearbyStops(newFeed("bus: A 08:00, X 08:30", "tram: B 08:10, C 08:30"), "A", "B"))

	assert.Equal(t, []string{"A walk B tram C"}, f.describeJourneys("A", "C", "08:00"))
}

func TestPlanRefusesImpossibleQueries(t *testing.T) {
	f := newFixture(t, newFrequentFeed())

	for expected, query := range map[error]Query{
		ErrSameLocation:          f.buildQuery("A", "A", "08:00"),
		ErrDateOutsideTimetable:  f.buildQuery("A", "B", "2028-01-01 08:00"),
		ErrNoStopNearOrigin:      f.buildQuery("48.1,11.5", "B", "08:00"),
		ErrNoStopNearDestination: f.buildQuery("A", "48.1,11.5", "08:00"),
	} {
		_, err := f.planner.Plan(t.Context(), f.snapshot, query, f.now)

		assert.ErrorIs(t, err, expected)
	}
}

// expiringContext passes its deadline after a number of checks.
type expiringContext struct {
	context.Context
	remainingChecks int
}

func (c *expiringContext) Err() error {
	if c.remainingChecks--; c.remainingChecks < 0 {
		return context.DeadlineExceeded
	}
	return nil
}

func TestSearchStopsAtItsDeadlineAndLeavesTheWorkerUsable(t *testing.T) {
	f := newFixture(t, newFrequentFeed())
	query, worker := f.buildQuery("A", "B", "08:00"), &worker{}
	network := f.planner.loadNetwork(f.snapshot, query.Time, f.now)

	_, err := worker.findJourneys(&expiringContext{t.Context(), 3}, f.snapshot, network, query, f.now)
	require.ErrorIs(t, err, context.DeadlineExceeded)

	journeys, err := worker.findJourneys(t.Context(), f.snapshot, network, query, f.now)
	require.NoError(t, err)
	assert.Equal(t, f.planAllDays("A", "B", "08:00"), journeys)
}

func TestPlanIsRefusedWhileEveryWorkerIsBusy(t *testing.T) {
	f := newFixture(t, newFrequentFeed())
	<-f.planner.workers

	_, err := f.planner.Plan(t.Context(), f.snapshot, f.buildQuery("A", "B", "08:00"), f.now)

	assert.ErrorIs(t, err, ErrOverloaded)
}

func TestPlanIsRefusedWithoutWaitingWhileTheQueueIsFull(t *testing.T) {
	f := newFixture(t, newFrequentFeed())
	f.planner.searchCount.Store(maxSearchesPerWorker)

	_, err := f.planner.Plan(t.Context(), f.snapshot, f.buildQuery("A", "B", "08:00"), f.now)

	assert.ErrorIs(t, err, ErrOverloaded)
	assert.EqualValues(t, maxSearchesPerWorker, f.planner.searchCount.Load())
}
