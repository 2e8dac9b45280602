package timetable_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

const dresdenCalls = "de:14612:1 08:00, de:14612:2 08:05"

func buildLine(t *testing.T, declared route) *timetable.Line {
	t.Helper()
	tt := timetabletest.NewBuilder().AddRoute(declared).AddTrip(trip{ID: "t", Route: declared.ID, Calls: dresdenCalls}).Build(t)
	return findLine(t, tt, "t")
}

func TestModeAndBadge(t *testing.T) {
	testCases := []struct {
		name      string
		routeType int
		agency    string
		mode      timetable.Mode
		badge     string
	}{
		{"11", 0, "", timetable.ModeTram, "11"},
		{"66", 700, "", timetable.ModeBus, "66"},
		{"alita 63", 1501, "", timetable.ModeBus, "alita 63"},
		{"X", 9999, "", timetable.ModeBus, "X"},
		{"SEV RB30", 106, "", timetable.ModeBus, "SEV RB30"},
		{"RE50", 3, "Nahreisezug", timetable.ModeBus, "RE50"},
		{"EN", 3, "", timetable.ModeBus, "EN"},
		{"ICE 50", 3, "Nahreisezug", timetable.ModeCoach, "ICE 50"},
		{"SEV IC17", 3, "Nahreisezug", timetable.ModeCoach, "SEV IC17"},
		{"SEV", 102, "DB Fernverkehr AG", timetable.ModeCoach, "SEV"},
		{"RegioJet", 3, "RegioJet", timetable.ModeCoach, "RegioJet"},
		{"N44", 3, "FlixBus-de", timetable.ModeCoach, "N44"},
		{"C14", 101, "Chemnitzer Modell1", timetable.ModeRegionalRail, "C14"},
		{"RE25", 101, "", timetable.ModeRegionalRail, "RE25"},
		{"U28", 106, "", timetable.ModeRegionalRail, "U28"},
		{"S1", 2, "", timetable.ModeSuburbanRail, "S1"},
		{"U2", 1, "", timetable.ModeSuburbanRail, "U2"},
		{"IC17", 106, "", timetable.ModeLongDistanceRail, "IC 17"},
		{"50", 101, "DB Fernverkehr AG", timetable.ModeLongDistanceRail, "ICE 50"},
		{"50", 101, "", timetable.ModeLongDistanceRail, "ICE 50"},
		{"55", 102, "DB Fernverkehr AG", timetable.ModeLongDistanceRail, "IC 55"},
		{"27", 101, "Ceske Drahy", timetable.ModeLongDistanceRail, "EC 27"},
		{"27N", 102, "", timetable.ModeLongDistanceRail, "EN 27N"},
		{"FLX10", 2, "", timetable.ModeLongDistanceRail, "FLX 10"},
		{"ICE Sprinter", 2, "", timetable.ModeLongDistanceRail, "ICE Sprinter"},
		{"IC/EC 27", 2, "", timetable.ModeLongDistanceRail, "IC/EC 27"},
		{"Nightjet", 2, "", timetable.ModeLongDistanceRail, "Nightjet"},
		{"ENO", 2, "", timetable.ModeRegionalRail, "ENO"},
		{"DRF", 106, "European Sleeper", timetable.ModeLongDistanceRail, "DRF"},
		{"F 14", 4, "", timetable.ModeFerry, "F 14"},
		{"Standseilbahn", 3, "", timetable.ModeCableway, "Standseilbahn"},
		{"SB", 7, "", timetable.ModeCableway, "SB"},
	}
	for _, testCase := range testCases {
		t.Run(fmt.Sprintf("%s with type %d", testCase.name, testCase.routeType), func(t *testing.T) {
			line := buildLine(t, route{ID: "r", Name: testCase.name, Type: testCase.routeType, Agency: testCase.agency})

			assert.Equal(t, testCase.mode, line.Mode)
			assert.Equal(t, testCase.badge, line.ShortName)
		})
	}
}

func TestColorComesFromFeedThenTableThenMode(t *testing.T) {
	assert.Equal(t, "#FFD700", buildLine(t, route{ID: "11", Color: "ffd700"}).Color)
	assert.Equal(t, "#C2DDAF", buildLine(t, route{ID: "11"}).Color)
	assert.Equal(t, "#C8102E", buildLine(t, route{ID: "47"}).Color)
}

func TestLineIDSurvivesNewRouteAndAgencyIDs(t *testing.T) {
	assert.Equal(t, "tram-dresden-11", buildLine(t, route{ID: "de:vvo:11-11_0", Name: "11", Agency: "DVB"}).ID)
	assert.Equal(t, "tram-dresden-11", buildLine(t, route{ID: "4711_900", Name: "11", Type: 900, Agency: "DVB 1"}).ID)
}

func TestSameNumberInTwoCitiesIsTwoLines(t *testing.T) {
	tt := timetabletest.NewBuilder().
		AddRoute(route{ID: "leipzig", Name: "1"}).AddTrip(trip{ID: "a", Route: "leipzig", Calls: "de:14713:1 08:00, de:14713:2 08:05"}).
		AddRoute(route{ID: "halle", Name: "1"}).AddTrip(trip{ID: "b", Route: "halle", Calls: "de:15002:1 08:00, de:15002:2 08:05"}).
		Build(t)

	assert.Equal(t, "tram-leipzig-1", findLine(t, tt, "a").ID)
	assert.Equal(t, "tram-halle-1", findLine(t, tt, "b").ID)
}

func TestRoutesWithOneNameAndSharedStopAreOneLine(t *testing.T) {
	tt := timetabletest.NewBuilder().
		AddRoute(route{ID: "a", Name: "400", Type: 3}).AddTrip(trip{ID: "a", Route: "a", Calls: dresdenCalls}).
		AddRoute(route{ID: "b", Name: "400", Type: 700}).
		AddTrip(trip{ID: "b", Route: "b", Calls: "de:14612:2 09:00, de:14627:1 09:10, de:14627:2 09:20"}).
		Build(t)

	assert.Len(t, tt.Lines, 1)
}

func TestLinesAreOrderedByModeThenNumber(t *testing.T) {
	builder := timetabletest.NewBuilder().AddRoute(route{ID: "1", Type: 3})
	for _, name := range []string{"1", "11", "2"} {
		builder.AddTrip(trip{ID: name, Route: name, Calls: dresdenCalls})
	}

	var names []string
	for _, line := range builder.Build(t).Lines {
		names = append(names, line.ShortName)
	}
	assert.Equal(t, []string{"2", "11", "1"}, names)
}

func TestOnlyTrainsAreShownInOtherAreas(t *testing.T) {
	assert.True(t, buildLine(t, route{ID: "RE1", Type: 106}).IsShownIn(timetable.AreaVogtland))
	assert.False(t, buildLine(t, route{ID: "11"}).IsShownIn(timetable.AreaVogtland))
}
