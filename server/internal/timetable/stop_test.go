package timetable_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func TestPlatformsAreGroupedIntoOneStop(t *testing.T) {
	testCases := map[string]struct {
		first, second stop
		expectedID    string
	}{
		"by national ID": {stop{ID: "de:14612:37:1:1"}, stop{ID: "de:14612:37:2:3"}, "de:14612:37"},
		"by parent":      {stop{ID: "1", Parent: "station"}, stop{ID: "2", Parent: "station"}, "station"},
		"by duplicate parents": {
			stop{ID: "1", Parent: "de:14713:8010205"}, stop{ID: "2", Parent: "de:14713:8010205_G"}, "de:14713:8010205",
		},
		"by a sibling's parent": {stop{ID: "de:14612:16:1:1", Parent: "station"}, stop{ID: "de:14612:16:1:2"}, "station"},
		"by name and distance": {
			stop{ID: "b", Name: "Dresden Hbf", Lat: 51.040, Lon: 13.73},
			stop{ID: "a", Name: "Dresden, Hauptbahnhof", Lat: 51.041, Lon: 13.73}, "a",
		},
		"by name next to a national ID": {
			stop{ID: "000008010085", Name: "Dresden Hbf", Lat: 51.040, Lon: 13.73},
			stop{ID: "de:14612:28:1:1", Name: "Dresden Hbf", Lat: 51.041, Lon: 13.73}, "de:14612:28",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			tt := newStopBuilder(testCase.first, testCase.second).Build(t)

			assert.Equal(t, testCase.expectedID, findStop(t, tt, testCase.first.ID).ID)
			assert.Equal(t, testCase.expectedID, findStop(t, tt, testCase.second.ID).ID)
			assert.Len(t, findStop(t, tt, testCase.expectedID).Platforms, 2)
		})
	}
}

func TestDistantPlatformsOfOneNameAreSeparateStops(t *testing.T) {
	tt := newStopBuilder(stop{ID: "a", Name: "Schule"}, stop{ID: "b", Name: "Schule"}).Build(t)

	assert.NotEqual(t, findStop(t, tt, "a").ID, findStop(t, tt, "b").ID)
}

func TestDuplicateIDsAreOnePlatform(t *testing.T) {
	tt := newStopBuilder(stop{ID: "de:14625:7501:0:7"}, stop{ID: "de:14625:7501:0:7_G_G"}).Build(t)

	assert.Equal(t, timetabletest.FindPlatform(t, tt, "de:14625:7501:0:7"), timetabletest.FindPlatform(t, tt, "de:14625:7501:0:7_G_G"))
}

func TestUnservedPlatformBelongsToItsStop(t *testing.T) {
	tt := newStopBuilder(stop{ID: "de:14612:28:1:3"}).AddStop(stop{ID: "de:14612:28:1:5"}).Build(t)

	assert.Equal(t, "de:14612:28", findStop(t, tt, "de:14612:28:1:5").ID)
}

func TestPlatformInheritsWheelchairBoarding(t *testing.T) {
	tt := newStopBuilder(stop{ID: "1", Parent: "station"}, stop{ID: "2", Parent: "station", Wheelchair: 2}).
		AddStop(stop{ID: "station", Wheelchair: 1}).Build(t)

	assert.Equal(t, timetable.WheelchairYes, tt.Platforms[timetabletest.FindPlatform(t, tt, "1")].Wheelchair)
	assert.Equal(t, timetable.WheelchairNo, tt.Platforms[timetabletest.FindPlatform(t, tt, "2")].Wheelchair)
}

func TestPlatformCodeLosesItsPrefix(t *testing.T) {
	for code, expected := range map[string]string{"Gl.13": "13", "Gl. 3": "3", "3": "3", "Gleis 2a": "2a", "G": "G"} {
		tt := newStopBuilder(stop{ID: "A", Code: code}).Build(t)

		assert.Equal(t, expected, tt.Platforms[timetabletest.FindPlatform(t, tt, "A")].Code)
	}
}

func TestNameIsSplitFromTown(t *testing.T) {
	testCases := []struct{ fullName, neighbor, town, name string }{
		{"Leipzig, Bergstr.", "Markt", "Leipzig", "Bergstr."},
		{"Dresden Postplatz", "Dresden Albertplatz", "Dresden", "Postplatz"},
		{"Dresden Hbf", "Dresden Albertplatz", "Dresden", "Hauptbahnhof"},
		{"Halle(Saale)Hbf", "Halle(Saale), Markt", "Halle(Saale)", "Hauptbahnhof"},
		{"Bad Schandau Elbkai", "Bad Schandau Markt", "Bad Schandau", "Elbkai"},
		{"Arnsdorf (b Dresden) Markt", "Arnsdorf (b Dresden) Schule", "Arnsdorf (b Dresden)", "Markt"},
		{"Cotta b Pirna Gasthof", "Cotta b Pirna Schule", "Cotta b Pirna", "Gasthof"},
		{"Dresden Straße des 17. Juni", "Dresden Albertplatz", "Dresden", "Straße des 17. Juni"},
		{"Blankenstein/Kr PIR Oberdorf", "Blankenstein/Kr PIR Markt", "Blankenstein/Kr PIR", "Oberdorf"},
		{"Pirna ZOB / Bahnhof", "Pirna Markt", "Pirna", "ZOB / Bahnhof"},
		{"DD Sankt-Pauli-Friedhof", "Dresden Albertplatz", "Dresden", "Sankt-Pauli-Friedhof"},
		{"Elsterberg - Kunstseidenwerk", "Elsterberg Markt", "Elsterberg", "Kunstseidenwerk"},
		{"Hettingen , Schule", "Markt", "Hettingen", "Schule"},
		{"Abzweig Rostig", "Abzweig Welka", "", "Abzweig Rostig"},
		{"Dresden-Neustadt", "Dresden Albertplatz", "", "Dresden-Neustadt"},
		{"Radeberg", "Radeberg Markt", "", "Radeberg"},
		{"Weißes Roß", "Markt", "", "Weißes Roß"},
		{"Prager Straße", "Prager Platz", "", "Prager Straße"},
		{"Alte Mühle", "Alte Schule", "", "Alte Mühle"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.fullName, func(t *testing.T) {
			tt := newStopBuilder(stop{ID: "A", Name: testCase.fullName}, stop{ID: "B", Name: testCase.neighbor}).Build(t)

			actual := findStop(t, tt, "A")
			assert.Equal(t, []string{testCase.town, testCase.name}, []string{actual.Town, actual.Name})
		})
	}
}

func TestAreaOfStop(t *testing.T) {
	testCases := map[string]struct {
		stop     stop
		expected []timetable.Area
	}{
		"district key outranks position": {stop{ID: "de:14523:1", Lat: 51.05, Lon: 13.74}, []timetable.Area{timetable.AreaVogtland}},
		"west of Bautzen district":       {stop{ID: "de:14625:1", Lat: 51.27, Lon: 14.09}, []timetable.Area{timetable.AreaDresden}},
		"east of Bautzen district":       {stop{ID: "de:14625:2", Lat: 51.17, Lon: 14.43}, []timetable.Area{timetable.AreaUpperLusatia}},
		"district outside the areas":     {stop{ID: "de:12062:1", Lat: 51.46, Lon: 13.52}, []timetable.Area{}},
		"position without a national ID": {stop{ID: "1", Lat: 50.72, Lon: 12.48}, []timetable.Area{timetable.AreaChemnitz}},
		"position outside the areas":     {stop{ID: "2", Lat: 52.52, Lon: 13.37}, []timetable.Area{}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			tt := newStopBuilder(testCase.stop).Build(t)

			assert.Equal(t, testCase.expected, findStop(t, tt, testCase.stop.ID).Areas.List())
		})
	}
}
