package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

var oneMinuteLate = []stop{{Sequence: 1, Delay: 60}}

func TestCancellationOverridesStopUpdates(t *testing.T) {
	tt := newBuilder().Build(t)

	run := findRun(t, tt, realtimetest.BuildOverlay(t, tt, now, trip{ID: "t1", IsCancelled: true, Stops: oneMinuteLate}), "t1")

	assert.True(t, run.IsCancelled)
	assert.False(t, run.IsHidden)
	assert.Equal(t, []string{"skipped", "skipped", "skipped", "skipped", "skipped"}, formatStops(run))
}

func TestDeletedTripIsHidden(t *testing.T) {
	tt := newBuilder().Build(t)

	run := findRun(t, tt, realtimetest.BuildOverlay(t, tt, now, trip{ID: "t1", IsHidden: true}), "t1")

	assert.True(t, run.IsHidden)
}

func TestStartDateSelectsTheRun(t *testing.T) {
	tt := newBuilder().Build(t)
	index := timetabletest.FindTrip(t, tt, "t1")

	overlay := realtimetest.BuildOverlay(t, tt, now, trip{ID: "t1", Date: "20270114", IsCancelled: true})

	assert.Nil(t, overlay.FindUpdate(index, today))
	assert.True(t, overlay.FindUpdate(index, today+1).IsCancelled)
}

func TestUpdateWithoutStartDateChangesOnlyTheCurrentRun(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(timetabletest.Trip{ID: "night", Calls: "A 25:10, B 25:20"}).Build(t)

	overlay := realtimetest.BuildOverlay(t, tt, parseClock(t, "01:05"), trip{ID: "night", Stops: oneMinuteLate})

	if assert.Len(t, overlay.Updates(), 1) {
		assert.Equal(t, today-1, overlay.Updates()[0].Date)
	}
}

func TestStartTimeSelectsAFrequencyRun(t *testing.T) {
	tt := newBuilder().AddFrequency("t1", "08:00", "09:00", 1200).Build(t)

	overlay := realtimetest.BuildOverlay(t, tt, now, trip{ID: "t1", StartTime: "08:20:00", IsCancelled: true})

	assert.False(t, findRun(t, tt, overlay, "t1@08:00:00").IsCancelled)
	assert.True(t, findRun(t, tt, overlay, "t1@08:20:00").IsCancelled)
}

func TestRouteAndStartTimeIdentifyATrip(t *testing.T) {
	tt := newBuilder().Build(t)
	tests := map[string]trip{
		"without a trip_id":                   {Route: "11", StartTime: "08:00:00", Stops: oneMinuteLate},
		"with the trip_id of another release": {ID: "old", Route: "11", StartTime: "08:00:00", Stops: []stop{{ID: "A", Delay: 60}}},
	}
	for name, update := range tests {
		t.Run(name, func(t *testing.T) {
			overlay := realtimetest.BuildOverlay(t, tt, now, update)

			assert.Equal(t, "60", formatStops(findRun(t, tt, overlay, "t1"))[0])
		})
	}
}

func TestUpdateByTripIDWinsOverOneByRoute(t *testing.T) {
	tt := newBuilder().Build(t)

	overlay := realtimetest.BuildOverlay(t, tt, now,
		trip{ID: "t1", Stops: oneMinuteLate},
		trip{Route: "11", StartTime: "08:00:00", IsCancelled: true})

	assert.False(t, findRun(t, tt, overlay, "t1").IsCancelled)
}

func TestUpdateOfEitherDuplicateApplies(t *testing.T) {
	tt := newBuilder().AddTrip(timetabletest.Trip{ID: "duplicate", Route: "11", Calls: "A 08:00, B 08:10, C 08:20, D 08:30, E 08:40"}).Build(t)

	overlay := realtimetest.BuildOverlay(t, tt, now, trip{ID: "duplicate", Stops: oneMinuteLate}, trip{ID: "t1"})

	assert.Equal(t, "60", formatStops(findRun(t, tt, overlay, "t1"))[0])
}

func TestUpdateThatFitsNoSingleRunIsDropped(t *testing.T) {
	tt := newBuilder().
		AddTrip(timetabletest.Trip{ID: "frequent", Route: "3", Calls: "F 08:00, G 08:10"}).AddFrequency("frequent", "08:00", "09:00", 600).
		AddTrip(timetabletest.Trip{ID: "short", Route: "11", Calls: "A 09:00, B 09:10"}).
		AddTrip(timetabletest.Trip{ID: "long", Route: "11", Calls: "A 09:00, B 09:10, C 09:20"}).Build(t)
	tests := map[string]trip{
		"date without service":                  {ID: "t1", Date: "20280101", IsCancelled: true},
		"invalid date":                          {ID: "t1", Date: "2027-01-13", IsCancelled: true},
		"stops of another trip":                 {ID: "t1", Stops: []stop{{Sequence: 1, ID: "F"}, {Sequence: 2, ID: "G"}}},
		"stops outside the region":              {ID: "t1", Stops: []stop{{Sequence: 1, ID: "de:09162:100"}}},
		"route of another trip":                 {ID: "t1", Route: "3", IsCancelled: true},
		"frequency trip without start_time":     {ID: "frequent", IsCancelled: true},
		"route and start time of two trips":     {Route: "11", StartTime: "09:00:00", IsCancelled: true},
		"unknown trip_id that no stop confirms": {ID: "old", Route: "11", StartTime: "08:00:00", IsCancelled: true},
	}
	for name, update := range tests {
		t.Run(name, func(t *testing.T) {
			overlay, report := applyUpdates(t, tt, update.ToProto())

			assert.Empty(t, overlay.Updates())
			assert.Equal(t, realtime.MatchCount{Matched: 0, Total: 1}, report.MatchCount)
		})
	}
}

func TestReportCountsOnlyUpdatesOfTheRegion(t *testing.T) {
	tt := newBuilder().Build(t)

	_, report := applyUpdates(t, tt, trip{ID: "t1"}.ToProto(), trip{ID: "old", Route: "11"}.ToProto(), trip{ID: "munich", Route: "U3"}.ToProto())

	assert.Equal(t, realtime.MatchCount{Matched: 1, Total: 2}, report.MatchCount)
	assert.Equal(t, map[timetable.Area]realtime.MatchCount{timetable.AreaDresden: {Matched: 1, Total: 2}}, report.Areas)
}

func TestDelayRangesBoundTheDelays(t *testing.T) {
	tt := newBuilder().AddTrip(timetabletest.Trip{ID: "other", Route: "3", Calls: "F 08:00, G 08:10"}).Build(t)
	getPattern := func(id string) timetable.PatternIndex { return tt.Trips[timetabletest.FindTrip(t, tt, id)].Pattern }

	overlay := realtimetest.BuildOverlay(t, tt, now, trip{ID: "t1", Stops: []stop{{Sequence: 2, Delay: -60}, {Sequence: 4, Delay: 300}}})

	assert.Equal(t, realtime.DelayRange{Min: -60, Max: 300}, overlay.Delays())
	assert.Equal(t, realtime.DelayRange{Min: -60, Max: 300}, overlay.PatternDelays(getPattern("t1")))
	assert.Equal(t, realtime.DelayRange{}, overlay.PatternDelays(getPattern("other")))
	assert.Equal(t, realtime.DelayRange{Max: 300}, overlay.StopDelays(timetabletest.FindStop(t, tt, "E")))
}

func TestNilOverlayGivesTheScheduledRun(t *testing.T) {
	tt := newBuilder().Build(t)

	assert.Equal(t, []string{"?", "?", "?", "?", "?"}, formatStops(findRun(t, tt, nil, "t1")))
}
