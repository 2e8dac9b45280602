package departure_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/departure"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

type trip = timetabletest.Trip

// newQuery covers the 12 hours from start.
func newQuery(t *testing.T, tt *timetable.Timetable, stopID, start string) departure.Query {
	t.Helper()
	from := timetabletest.ParseTime(t, start)
	return departure.Query{Stop: timetabletest.FindStop(t, tt, stopID), From: from, Until: from.Add(12 * time.Hour)}
}

// listRows returns the trip ID and the expected time of each row.
func listRows(tt *timetable.Timetable, overlay *realtime.Overlay, query departure.Query) []string {
	rows := []string{}
	for _, row := range departure.List(tt, overlay, query) {
		rows = append(rows, row.GetRun(tt, overlay).ID+" "+time.Unix(row.Expected, 0).In(tt.Location).Format("15:04"))
	}
	return rows
}

func delayTrip(id string, seconds int32) realtimetest.Trip {
	return realtimetest.Trip{ID: id, Date: "20270111", Stops: []realtimetest.Stop{{Sequence: 1, Delay: seconds}}}
}

func TestTripAfterMidnightIsListedOnNextDay(t *testing.T) {
	tt := timetabletest.NewBuilder().AddService("monday", "20270111").
		AddTrip(trip{ID: "night", Service: "monday", Calls: "A 24:30, B 24:40"}).Build(t)

	assert.Equal(t, []string{"night 00:30"}, listRows(tt, nil, newQuery(t, tt, "A", "2027-01-12 00:10")))
}

func TestServiceDaysAreInterleaved(t *testing.T) {
	tt := timetabletest.NewBuilder().AddService("monday", "20270111").AddService("tuesday", "20270112").
		AddTrip(trip{ID: "monday", Service: "monday", Calls: "A 27:35, B 27:40"}).
		AddTrip(trip{ID: "tuesday", Service: "tuesday", Calls: "A 02:35, B 02:40"}).Build(t)

	assert.Equal(t, []string{"tuesday 02:35", "monday 03:35"}, listRows(tt, nil, newQuery(t, tt, "A", "2027-01-12 02:00")))
}

func TestBoardContinuesIntoNextDay(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(trip{ID: "first", Calls: "A 04:30, B 04:40"}).Build(t)

	assert.Equal(t, []string{"first 04:30"}, listRows(tt, nil, newQuery(t, tt, "A", "2027-01-11 23:55")))
}

func TestDeparturesAndArrivalsFollowBoardingRules(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(trip{
		ID: "t", Calls: "first 08:00, middle 08:05/08:07, exit 08:10 no-pickup, entry 08:15 no-drop-off, last 08:20",
	}).Build(t)
	testCases := map[string]struct{ departures, arrivals []string }{
		"first":  {[]string{"t 08:00"}, []string{}},
		"middle": {[]string{"t 08:07"}, []string{"t 08:05"}},
		"exit":   {[]string{}, []string{"t 08:10"}},
		"entry":  {[]string{"t 08:15"}, []string{}},
		"last":   {[]string{}, []string{"t 08:20"}},
	}
	for stopID, testCase := range testCases {
		t.Run(stopID, func(t *testing.T) {
			query := newQuery(t, tt, stopID, "2027-01-11 07:00")
			assert.Equal(t, testCase.departures, listRows(tt, nil, query))
			query.IsArrivals = true
			assert.Equal(t, testCase.arrivals, listRows(tt, nil, query))
		})
	}
}

func TestMoveBetweenPlatformsOfATerminusIsNotListed(t *testing.T) {
	tt := timetabletest.NewBuilder().
		AddTrip(trip{ID: "t", Calls: "de:14612:1:1:1 08:00, de:14612:1:1:2 08:01, de:14612:2:1:1 08:10, de:14612:2:1:2 08:11"}).Build(t)
	arrivalsAtOrigin := newQuery(t, tt, "de:14612:1", "2027-01-11 07:00")
	arrivalsAtOrigin.IsArrivals = true

	assert.Empty(t, listRows(tt, nil, arrivalsAtOrigin))
	assert.Empty(t, listRows(tt, nil, newQuery(t, tt, "de:14612:2", "2027-01-11 07:00")))
}

func TestLineFilterAppliesBeforeLimit(t *testing.T) {
	tt := timetabletest.NewBuilder().
		AddTrip(trip{ID: "a", Route: "1", Calls: "A 08:00, B 08:05"}).
		AddTrip(trip{ID: "b", Route: "2", Calls: "A 08:10, B 08:15"}).Build(t)
	query := newQuery(t, tt, "A", "2027-01-11 07:00")
	query.Lines, query.Limit = []timetable.LineIndex{tt.PatternOf(timetabletest.FindTrip(t, tt, "b")).Line}, 1

	assert.Equal(t, []string{"b 08:10"}, listRows(tt, nil, query))
}

func TestDelayedTripStaysListedInOrderOfExpectedTime(t *testing.T) {
	tt := timetabletest.NewBuilder().
		AddTrip(trip{ID: "late", Calls: "A 09:20, B 09:30"}).
		AddTrip(trip{ID: "punctual", Route: "2", Calls: "A 09:25, B 09:35"}).Build(t)
	query := newQuery(t, tt, "A", "2027-01-11 09:23")
	overlay := realtimetest.BuildOverlay(t, tt, query.From, delayTrip("late", 420))

	assert.Equal(t, []string{"punctual 09:25", "late 09:27"}, listRows(tt, overlay, query))
}

func TestDeletedTripIsNotListed(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(trip{ID: "t", Calls: "A 08:10, B 08:20"}).Build(t)
	query := newQuery(t, tt, "A", "2027-01-11 08:00")
	overlay := realtimetest.BuildOverlay(t, tt, query.From, realtimetest.Trip{ID: "t", IsHidden: true})

	assert.Empty(t, listRows(tt, overlay, query))
}

func TestAddedTripIsListedBetweenScheduledTrips(t *testing.T) {
	tt := timetabletest.NewBuilder().
		AddTrip(trip{ID: "a", Calls: "A 08:10, B 08:20"}).AddTrip(trip{ID: "b", Calls: "A 08:30, B 08:40"}).Build(t)
	query := newQuery(t, tt, "A", "2027-01-11 08:00")
	overlay := realtimetest.BuildOverlay(t, tt, query.From, realtimetest.Trip{ID: "extra", IsAdded: true, Route: "1", Stops: []realtimetest.Stop{
		{ID: "A", Time: query.From.Add(20 * time.Minute)}, {ID: "B", Time: query.From.Add(30 * time.Minute)},
	}})

	assert.Equal(t, []string{"a 08:10", "extra 08:20", "b 08:30"}, listRows(tt, overlay, query))
}

func TestLimitedBoardEqualsSortedExpectedTimes(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 4))
	formatMinutes := func(minutes int) string { return fmt.Sprintf("%02d:%02d", minutes/60, minutes%60) }
	builder := timetabletest.NewBuilder()
	var updates []realtimetest.Trip
	expectedMinutes := map[bool][]int{}
	for i := range 80 {
		id, arrival, dwell, delay := fmt.Sprint(i), 480+random.IntN(120), random.IntN(15), random.IntN(30)-4
		calls := fmt.Sprintf("A %s, B %s/%s, C 12:00", formatMinutes(arrival-20), formatMinutes(arrival), formatMinutes(arrival+dwell))
		builder.AddTrip(trip{ID: id, Route: id, Calls: calls})
		updates = append(updates, delayTrip(id, int32(delay*60)))
		expectedMinutes[true] = append(expectedMinutes[true], arrival+delay)
		expectedMinutes[false] = append(expectedMinutes[false], arrival+dwell+delay)
	}
	tt := builder.Build(t)
	midnight := timetabletest.ParseTime(t, "2027-01-11 00:00").Unix()
	overlay := realtimetest.BuildOverlay(t, tt, timetabletest.ParseTime(t, "2027-01-11 08:00"), updates...)

	for isArrivals, minutes := range expectedMinutes {
		slices.Sort(minutes)
		for start := 480; start < 570; start++ {
			query := newQuery(t, tt, "B", "2027-01-11 "+formatMinutes(start))
			query.IsArrivals, query.Limit = isArrivals, 5
			var actual []int
			for _, row := range departure.List(tt, overlay, query) {
				actual = append(actual, int(row.Expected-midnight)/60)
			}
			first, _ := slices.BinarySearch(minutes, start)
			require.Equal(t, minutes[first:first+5], actual)
		}
	}
}
