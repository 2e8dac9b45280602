package realtime_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

func TestDelayPropagation(t *testing.T) {
	tt := newBuilder().Build(t)
	tests := []struct {
		name     string
		stops    []stop
		expected string
	}{
		{"no stop update means unknown", nil, "? ? ? ? ?"},
		{"a delay of zero means on time", []stop{{Sequence: 1}}, "0 0 0 0 0"},
		{"a delay propagates forward only", []stop{{Sequence: 3, Delay: 300}}, "? ? 300 300 300"},
		{"a delay holds until the next update", []stop{{Sequence: 2, Delay: 300}, {Sequence: 4, Delay: 60}}, "? 300 300 60 60"},
		{"NO_DATA ends the propagation", []stop{{Sequence: 1, Delay: 60}, {Sequence: 3, HasNoData: true}}, "60 60 ? ? ?"},
		{"a prediction follows NO_DATA", []stop{{Sequence: 2, HasNoData: true}, {Sequence: 4, Delay: 60}}, "? ? ? 60 60"},
		{"a delay carries past a skipped stop", []stop{{Sequence: 1, Delay: 60}, {Sequence: 2, IsSkipped: true}}, "60 skipped 60 60 60"},
		{"an absolute time gives the delay", []stop{{Sequence: 4, Time: parseClock(t, "08:32")}}, "? ? ? 120 120"},
		{"an absolute time wins over the delay", []stop{{Sequence: 4, Time: parseClock(t, "08:32"), Delay: 600}}, "? ? ? 120 120"},
		{"a vehicle can be early", []stop{{Sequence: 4, Delay: -90}}, "? ? ? -90 -90"},
		{"over 30 minutes early is no data", []stop{{Sequence: 1, Delay: 60}, {Sequence: 3, Delay: -52 * 60}}, "60 60 ? ? ?"},
		{"a day late is no data", []stop{{Sequence: 1, Delay: 24 * 3600}}, "? ? ? ? ?"},
		{"a stop_id alone selects the stop", []stop{{ID: "C", Delay: 60}}, "? ? 60 60 60"},
		{"updates may be out of order", []stop{{Sequence: 4, Delay: 60}, {Sequence: 2, Delay: 120}}, "? 120 120 60 60"},
		{"a stop_id wins over a wrong stop_sequence", []stop{{Sequence: 2, ID: "C", Delay: 60}}, "? ? 60 60 60"},
		{"a propagated delay yields to a stated one", []stop{{Sequence: 1, Delay: 1200}, {Sequence: 4}}, "1200 1200 600 0 0"},
		{"a stated time never precedes the previous one", []stop{{Sequence: 1, Delay: 900}, {Sequence: 2}}, "900 300 0 0 0"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			run := findRun(t, tt, realtimetest.BuildOverlay(t, tt, now, trip{ID: "t1", Stops: test.stops}), "t1")

			assert.Equal(t, strings.Fields(test.expected), formatStops(run))
			requireIncreasingTimes(t, run)
		})
	}
}

func TestTripDelayHoldsUntilTheFirstStopUpdate(t *testing.T) {
	tt := newBuilder().Build(t)
	update := trip{ID: "t1", Stops: []stop{{Sequence: 4, Delay: 60}}}.ToProto()
	update.Delay = new(int32(180))

	overlay, _ := applyUpdates(t, tt, update)

	assert.Equal(t, []string{"180", "180", "180", "60", "60"}, formatStops(findRun(t, tt, overlay, "t1")))
}

func TestArrivalDelayCarriesToAMissingDeparture(t *testing.T) {
	tt := newBuilder().Build(t)
	update := trip{ID: "t1", Stops: []stop{{Sequence: 4, Delay: 60}}}.ToProto()
	update.StopTimeUpdate[0].Departure = nil

	overlay, _ := applyUpdates(t, tt, update)

	assert.Equal(t, []string{"?", "?", "?", "60", "60"}, formatStops(findRun(t, tt, overlay, "t1")))
}

func TestMissingArrivalKeepsTheEarlierDelay(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(timetabletest.Trip{ID: "t1", Calls: "A 08:00, B 08:10/08:20, C 08:30"}).Build(t)
	update := trip{ID: "t1", Stops: []stop{{Sequence: 1, Delay: 300}, {Sequence: 2}}}.ToProto()
	update.StopTimeUpdate[1].Arrival = nil

	overlay, _ := applyUpdates(t, tt, update)

	assert.Equal(t, []string{"300", "300/0", "0"}, formatStops(findRun(t, tt, overlay, "t1")))
}

func TestLoopVisits(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(timetabletest.Trip{ID: "loop", Calls: "A 08:00, B 08:10, A 08:20"}).Build(t)
	tests := []struct {
		name     string
		stops    []stop
		expected string
	}{
		{"stop_sequence selects the second visit", []stop{{Sequence: 3, ID: "A", Delay: 600}}, "? ? 600"},
		{"the order of updates selects the second visit", []stop{{ID: "B"}, {ID: "A", Delay: 600}}, "? 0 600"},
		{"an absolute time selects the nearest visit", []stop{{ID: "A", Time: parseClock(t, "08:21")}}, "? ? 60"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			overlay := realtimetest.BuildOverlay(t, tt, now, trip{ID: "loop", Stops: test.stops})

			assert.Equal(t, strings.Fields(test.expected), formatStops(findRun(t, tt, overlay, "loop")))
		})
	}
}

func TestPlatformChange(t *testing.T) {
	const planned, other = "de:14612:28:1:3", "de:14612:28:2:5"
	tt := timetabletest.NewBuilder().
		AddStop(timetabletest.Stop{ID: planned, Lat: 51.04, Lon: 13.73}).
		AddStop(timetabletest.Stop{ID: other, Lat: 51.04, Lon: 13.7301}).
		AddTrip(timetabletest.Trip{ID: "t1", Calls: planned + " 08:00, B 08:10"}).Build(t)
	tests := []struct {
		name     string
		stops    []stop
		expected string
	}{
		{"assigned_stop_id", []stop{{Sequence: 1, NewPlatform: other}}, other},
		{"another stop_id of the same stop", []stop{{Sequence: 1, ID: other}}, other},
		{"SKIPPED, then SCHEDULED", []stop{{Sequence: 1, ID: planned, IsSkipped: true}, {Sequence: 1, ID: other}}, other},
		{"SCHEDULED, then SKIPPED", []stop{{Sequence: 1, ID: other}, {Sequence: 1, ID: planned, IsSkipped: true}}, other},
		{"a platform of another stop is ignored", []stop{{Sequence: 1, NewPlatform: "B"}}, planned},
		{"a platform that the timetable lacks is ignored", []stop{{Sequence: 1, ID: "de:14612:28:9:9"}}, planned},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			run := findRun(t, tt, realtimetest.BuildOverlay(t, tt, now, trip{ID: "t1", Stops: test.stops}), "t1")

			assert.Equal(t, test.expected, tt.Platforms[run.StopAt(0).PlatformOr(run.Platforms[0])].ID)
			assert.Equal(t, []string{"0", "0"}, formatStops(run))
		})
	}
}
