package timetable_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

// newInterchangeBuilder has the platforms 1, 2 and rail in one station, a stop 300 m away and one 500 m away.
func newInterchangeBuilder() *timetabletest.Builder {
	return newStopBuilder(
		stop{ID: "1", Parent: "station", Lat: 51, Lon: 13},
		stop{ID: "2", Parent: "station", Lat: 51.0001, Lon: 13},
		stop{ID: "near", Lat: 51.0027, Lon: 13},
		stop{ID: "far", Lat: 51.0045, Lon: 13},
	).
		AddStop(stop{ID: "rail", Parent: "station", Lat: 51.0002, Lon: 13}).
		AddRoute(route{ID: "RE1", Type: 106}).
		AddTrip(trip{ID: "from-rail", Route: "RE1", Calls: "rail 08:00, remote 09:00"})
}

func findMinTransfer(t *testing.T, tt *timetable.Timetable, from, to string) int32 {
	t.Helper()
	findEnd := func(platformID string) timetable.TransferEnd {
		trip := timetabletest.FindTrip(t, tt, "from-"+platformID)
		return timetable.TransferEnd{Platform: timetabletest.FindPlatform(t, tt, platformID), Trip: trip, Line: tt.PatternOf(trip).Line}
	}
	seconds, _ := tt.FindMinTransferBetween(findEnd(from), findEnd(to))
	return seconds
}

func TestDefaultMinTransfer(t *testing.T) {
	tt := newInterchangeBuilder().Build(t)

	for to, expected := range map[string]int32{"1": 60, "2": 120, "rail": 240, "near": 312, "far": timetable.TransferForbidden} {
		assert.Equal(t, expected, findMinTransfer(t, tt, "1", to), "to %s", to)
	}
}

func TestTransferRuleSetsMinTransfer(t *testing.T) {
	stationRule := transfer{From: "station", To: "station", Type: 2, Seconds: 300}
	testCases := map[string]struct {
		rules    []transfer
		to       string
		expected int32
	}{
		"minimum time":            {[]transfer{{From: "1", To: "2", Type: 2, Seconds: 30}}, "2", 30},
		"opposite direction":      {[]transfer{{From: "2", To: "1", Type: 2, Seconds: 30}}, "2", 120},
		"impossible":              {[]transfer{{From: "1", To: "2", Type: 3}}, "2", timetable.TransferForbidden},
		"timed":                   {[]transfer{{From: "1", To: "2", Type: 1}}, "2", 0},
		"beyond walking distance": {[]transfer{{From: "1", To: "far", Type: 2, Seconds: 400}}, "far", 400},
		"station covers children": {[]transfer{stationRule}, "2", 300},
		"platform over station":   {[]transfer{stationRule, {From: "1", To: "2", Type: 2, Seconds: 90}}, "2", 90},
		"route over platform": {[]transfer{
			{From: "1", To: "rail", Type: 2, Seconds: 90},
			{From: "station", To: "station", ToRoute: "RE1", Type: 2, Seconds: 45},
		}, "rail", 45},
		"trip over both routes": {[]transfer{
			{From: "1", To: "rail", FromRoute: "1", ToRoute: "RE1", Type: 2, Seconds: 45},
			{From: "1", To: "rail", FromTrip: "from-1", Type: 2, Seconds: 15},
		}, "rail", 15},
		"rule for another trip": {[]transfer{{From: "1", To: "2", FromTrip: "from-far", Type: 3}}, "2", 120},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			builder := newInterchangeBuilder()
			for _, rule := range testCase.rules {
				builder.AddTransfer(rule)
			}

			assert.Equal(t, testCase.expected, findMinTransfer(t, builder.Build(t), "1", testCase.to))
		})
	}
}

func TestIncomingFootpathMirrorsOutgoing(t *testing.T) {
	tt := newInterchangeBuilder().AddTransfer(transfer{From: "1", To: "far", Type: 2, Seconds: 400}).Build(t)

	assert.Contains(t, tt.Platforms[timetabletest.FindPlatform(t, tt, "far")].IncomingFootpaths,
		timetable.Footpath{Platform: timetabletest.FindPlatform(t, tt, "1"), MinTransfer: 400, Meters: 650})
}

func TestStaySeatedLink(t *testing.T) {
	testCases := map[string]struct {
		block, calls string
		transferType int
		isLinked     bool
	}{
		"transfer type 4":           {"", "B 08:06, C 08:10", 4, true},
		"same block":                {"block", "B 08:06, C 08:10", 0, true},
		"other block":               {"other", "B 08:06, C 08:10", 0, false},
		"transfer type 5 in block":  {"block", "B 08:06, C 08:10", 5, false},
		"block turns back":          {"block", "B 08:06, A 08:10", 0, false},
		"block with a long layover": {"block", "B 08:30, C 08:40", 0, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			tt := timetabletest.NewBuilder().
				AddTrip(trip{ID: "first", Block: "block", Calls: "A 08:00, B 08:05"}).
				AddTrip(trip{ID: "second", Route: "2", Block: testCase.block, Calls: testCase.calls}).
				AddTransfer(transfer{From: "B", To: "B", FromTrip: "first", ToTrip: "second", Type: testCase.transferType}).
				Build(t)

			assert.Equal(t, testCase.isLinked, len(tt.NextTrips(timetabletest.FindTrip(t, tt, "first"))) == 1)
			assert.Equal(t, testCase.isLinked, len(tt.PreviousTrips(timetabletest.FindTrip(t, tt, "second"))) == 1)
		})
	}
}
