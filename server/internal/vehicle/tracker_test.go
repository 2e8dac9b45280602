package vehicle

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func buildTimetable(t *testing.T, trips ...timetabletest.Trip) *timetable.Timetable {
	t.Helper()
	builder := timetabletest.NewBuilder()
	builder.AddRoute(timetabletest.Route{ID: "re", Name: "RE1", Type: 106})
	builder.AddStop(timetabletest.Stop{ID: "de:14713:1", Name: "Leipzig Markt", Lat: 51.34, Lon: 12.37})
	builder.AddStop(timetabletest.Stop{ID: "de:14713:2", Name: "Leipzig Zoo", Lat: 51.35, Lon: 12.37})
	for _, trip := range trips {
		builder.AddTrip(trip)
	}
	return builder.Build(t)
}

func listTripIDs(tracks []*Track) []string {
	var ids []string
	for _, track := range tracks {
		ids = append(ids, track.TripID)
	}
	return ids
}

func TestGetRunningTracks(t *testing.T) {
	tt := buildTimetable(t,
		timetabletest.Trip{ID: "day", Route: "1", Calls: "A 08:00, B 08:10, C 08:20, D 08:30"},
		timetabletest.Trip{ID: "night", Route: "1", Calls: "A 23:50, B 24:30"},
	)
	tests := map[string]struct {
		now      string
		updates  []realtimetest.Trip
		expected []string
	}{
		"includes a trip under way":                    {now: "08:15", expected: []string{"day"}},
		"includes a trip about to start":               {now: "07:58", expected: []string{"day"}},
		"omits a later trip":                           {now: "07:50"},
		"omits an ended trip":                          {now: "08:31"},
		"includes a trip of the previous service date": {now: "00:10", expected: []string{"night"}},
		"includes a late trip after its planned end": {
			now: "08:35", expected: []string{"day"},
			updates: []realtimetest.Trip{{ID: "day", Stops: []realtimetest.Stop{{Sequence: 2, Delay: 600}}}},
		},
		"omits a cancelled trip": {now: "08:15", updates: []realtimetest.Trip{{ID: "day", IsCancelled: true}}},
		"omits a trip that ends early": {
			now:     "08:25",
			updates: []realtimetest.Trip{{ID: "day", Stops: []realtimetest.Stop{{Sequence: 4, IsSkipped: true}}}},
		},
		"includes an added trip": {
			now: "09:05", expected: []string{"extra"},
			updates: []realtimetest.Trip{{ID: "extra", IsAdded: true, Route: "1", Stops: []realtimetest.Stop{
				{ID: "A", Time: timetabletest.ParseTime(t, "2027-01-12 09:00")},
				{ID: "B", Time: timetabletest.ParseTime(t, "2027-01-12 09:10")},
			}}},
		},
	}
	var tracker Tracker
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			now := timetabletest.ParseTime(t, "2027-01-12 "+test.now)
			overlay := realtimetest.BuildOverlay(t, tt, now, test.updates...)

			assert.Equal(t, test.expected, listTripIDs(tracker.GetRunningTracks(tt, overlay, now)))
		})
	}
}

func TestRunningTrackHasOnlyTheStopsAroundNow(t *testing.T) {
	tt := buildTimetable(t, timetabletest.Trip{ID: "t", Route: "1", Calls: "A 08:00, B 08:10, C 08:20, D 08:30"})

	tracks := new(Tracker).GetRunningTracks(tt, nil, timetabletest.ParseTime(t, "2027-01-12 08:12"))

	require.Len(t, tracks, 1)
	require.Len(t, tracks[0].Calls, 2)
	assert.Equal(t, timetabletest.ParseTime(t, "2027-01-12 08:10").Unix(), tracks[0].Calls[0].PlannedDeparture)
}

func TestTrackerDiscardsThePathsOfAReplacedTimetable(t *testing.T) {
	now := timetabletest.ParseTime(t, "2027-01-12 08:00")
	replacement := buildTimetable(t, timetabletest.Trip{ID: "t", Route: "1", Calls: "de:14713:1 08:00, de:14713:2 08:10"})
	var tracker Tracker
	tracker.GetRunningTracks(buildTimetable(t, timetabletest.Trip{ID: "t", Route: "1", Calls: "A 08:00, B 08:10"}), nil, now)

	assert.Equal(t, new(Tracker).GetRunningTracks(replacement, nil, now), tracker.GetRunningTracks(replacement, nil, now))
}

func TestFindLineTracksReturnsTheLinesTripsInTheWindow(t *testing.T) {
	tt := buildTimetable(t,
		timetabletest.Trip{ID: "before", Route: "1", Calls: "A 22:00, B 22:50"},
		timetabletest.Trip{ID: "evening", Route: "1", Calls: "A 22:40, B 23:30"},
		timetabletest.Trip{ID: "next-day", Route: "1", Calls: "A 00:30, B 01:20"},
		timetabletest.Trip{ID: "other-line", Route: "2", Calls: "C 23:10, D 23:20"},
	)
	line, _ := tt.FindLineByRoute("1")

	tracks := new(Tracker).FindLineTracks(tt, line, timetabletest.ParseTime(t, "2027-01-12 23:00"), timetabletest.ParseTime(t, "2027-01-13 01:00"))

	assert.Equal(t, []string{"evening", "next-day"}, listTripIDs(tracks))
}

func TestSelectTracks(t *testing.T) {
	tt := buildTimetable(t,
		timetabletest.Trip{ID: "dresden-tram", Route: "1", Calls: "A 08:00, B 08:10"},
		timetabletest.Trip{ID: "leipzig-tram", Route: "2", Calls: "de:14713:1 08:00, de:14713:2 08:10"},
		timetabletest.Trip{ID: "leipzig-train", Route: "re", Calls: "de:14713:1 08:01, de:14713:2 08:06"},
	)
	tracks := new(Tracker).GetRunningTracks(tt, nil, timetabletest.ParseTime(t, "2027-01-12 08:05"))
	tests := map[string]struct {
		viewport Viewport
		expected []string
	}{
		"keeps the area's lines and all trains": {
			Viewport{Area: timetable.AreaDresden, Bounds: geo.World}, []string{"dresden-tram", "leipzig-train"},
		},
		"keeps what crosses the bounds": {
			Viewport{Area: timetable.AreaDresden, Bounds: geo.Bounds{West: 12.3, South: 51.344, East: 12.4, North: 51.346}}, []string{"leipzig-train"},
		},
		"keeps the chosen modes": {
			Viewport{Area: timetable.AreaLeipzig, Bounds: geo.World, Modes: []timetable.Mode{timetable.ModeTram}}, []string{"leipzig-tram"},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			selected, _ := test.viewport.SelectTracks(tt, tracks)

			assert.ElementsMatch(t, test.expected, listTripIDs(selected))
		})
	}
}

func TestSelectTracksDropsTheFurthestBeyondTheLimit(t *testing.T) {
	tt := buildTimetable(t, timetabletest.Trip{ID: "t", Route: "re", Calls: "A 08:00, B 08:10"})
	tracks := []*Track{{TripID: "furthest", bounds: geo.Bounds{West: 9, South: 9, East: 9, North: 9}}}
	for i := range MaxViewportTracks {
		tracks = append(tracks, &Track{TripID: fmt.Sprint(i)})
	}

	selected, isTruncated := Viewport{Area: timetable.AreaDresden, Bounds: geo.World}.SelectTracks(tt, tracks)

	assert.True(t, isTruncated)
	assert.Len(t, selected, MaxViewportTracks)
	assert.NotContains(t, listTripIDs(selected), "furthest")
}
