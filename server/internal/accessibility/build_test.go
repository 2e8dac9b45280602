package accessibility

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

const (
	dresden, dresdenRail, dresdenTram = "de:14612:28", "de:14612:28:1:1", "de:14612:28:9:9"
	leipzig                           = "de:14713:8010205"
	postplatz, postplatz1, postplatz2 = "de:14612:37", "de:14612:37:1:1", "de:14612:37:1:2"
)

var checkedAt = time.Date(2027, time.January, 13, 7, 0, 0, 0, time.UTC)

func buildTimetable(t testing.TB) *timetable.Timetable {
	return timetabletest.NewBuilder().
		AddStop(timetabletest.Stop{ID: dresdenRail, Name: "Dresden Hauptbahnhof", Lat: 51.04, Lon: 13.73}).
		AddStop(timetabletest.Stop{ID: dresdenTram, Name: "Dresden Hauptbahnhof", Lat: 51.0401, Lon: 13.73}).
		AddStop(timetabletest.Stop{ID: leipzig, Name: "Leipzig Hbf", Lat: 51.345, Lon: 12.38, Wheelchair: 1}).
		AddStop(timetabletest.Stop{ID: postplatz1, Lat: 51.05, Lon: 13.733}).
		AddStop(timetabletest.Stop{ID: postplatz2, Lat: 51.0501, Lon: 13.733}).
		AddStop(timetabletest.Stop{ID: postplatz + ":1:unserved", Lat: 51.0502, Lon: 13.733}).
		AddRoute(timetabletest.Route{ID: "RE50", Type: 106}).
		AddTrip(timetabletest.Trip{ID: "train", Route: "RE50", Calls: dresdenRail + " 08:00, " + leipzig + " 09:30"}).
		AddTrip(timetabletest.Trip{ID: "tram", Calls: postplatz1 + " 08:00, " + dresdenTram + " 08:05, " + postplatz2 + " 08:10"}).
		Build(t)
}

func buildWithLift(tt *timetable.Timetable, station Station, state LiftState) *Index {
	station.Number, station.StepFree = 1, StepFreeUnknown
	index, _ := Build(tt, Sources{
		Stations:            []Station{station},
		Facilities:          []Facility{{Number: 10, StationNumber: 1, State: state}},
		FacilitiesCheckedAt: checkedAt,
	})
	return index
}

func TestLiftsJoinThroughStations(t *testing.T) {
	tt := buildTimetable(t)
	tests := []struct {
		name     string
		station  Station
		expected []string
	}{
		{"by national ID", Station{NationalID: dresden}, []string{dresden}},
		{"by EVA number", Station{NationalID: "de:99999:1", EVANumbers: []int{8010205}}, []string{leipzig}},
		{"by position and name", Station{Name: "Dresden Hbf", Position: geo.Point{Lat: 51.041, Lon: 13.73}}, []string{dresden}},
		{"not with another name", Station{Name: "Coswig", Position: geo.Point{Lat: 51.041, Lon: 13.73}}, nil},
		{"not from 500 m away", Station{Name: "Dresden Hbf", Position: geo.Point{Lat: 51.0355, Lon: 13.73}}, nil},
		{"not to a tram stop", Station{NationalID: postplatz}, nil},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			var stopIDs []string
			for stop := range buildWithLift(tt, test.station, LiftActive).lifts {
				stopIDs = append(stopIDs, tt.Stops[stop].ID)
			}

			assert.Equal(t, test.expected, stopIDs)
		})
	}
}

func TestLiftStateExpiresAfterFifteenMinutes(t *testing.T) {
	tt := buildTimetable(t)
	index, stop := buildWithLift(tt, Station{NationalID: dresden}, LiftActive), timetabletest.FindStop(t, tt, dresden)

	assert.Equal(t, LiftUnknown, index.Lifts(stop, checkedAt.Add(15*time.Minute+time.Second))[0].State)
	assert.Equal(t, LiftActive, index.Lifts(stop, checkedAt.Add(15*time.Minute))[0].State)
}

func TestStopIsStepFreeOnlyIfAllServedPlatformsAre(t *testing.T) {
	tt := buildTimetable(t)
	tests := []struct {
		name     string
		boarding map[string]StepFree
		expected StepFree
	}{
		{"all", map[string]StepFree{postplatz1: StepFreeYes, postplatz2: StepFreeYes}, StepFreeYes},
		{"one without data", map[string]StepFree{postplatz1: StepFreeYes}, StepFreeUnknown},
		{"one is not", map[string]StepFree{postplatz1: StepFreeNo}, StepFreeNo},
		{"no data", nil, StepFreeUnknown},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			index, _ := Build(tt, Sources{Boarding: test.boarding})

			assert.Equal(t, test.expected, index.StopStepFree(timetabletest.FindStop(t, tt, postplatz)))
		})
	}
}

func TestStationAccessAppliesOnlyToRailPlatforms(t *testing.T) {
	tt := buildTimetable(t)

	index, _ := Build(tt, Sources{Stations: []Station{{Number: 1, NationalID: dresden, StepFree: StepFreeYes}}})

	assert.Equal(t, StepFreeYes, index.PlatformStepFree(timetabletest.FindPlatform(t, tt, dresdenRail)))
	assert.Equal(t, StepFreeUnknown, index.PlatformStepFree(timetabletest.FindPlatform(t, tt, dresdenTram)))
}

func TestSourcePrecedence(t *testing.T) {
	tt := buildTimetable(t)
	stations := []Station{{Number: 1, NationalID: leipzig, StepFree: StepFreeNo}}
	tests := []struct {
		name     string
		sources  Sources
		expected StepFree
	}{
		{"GTFS alone", Sources{}, StepFreeYes},
		{"StaDa over GTFS", Sources{Stations: stations}, StepFreeNo},
		{"the layer over StaDa", Sources{Stations: stations, Boarding: map[string]StepFree{leipzig: StepFreeYes}}, StepFreeYes},
		{"a ramp in the layer over a yes in GTFS", Sources{Boarding: map[string]StepFree{leipzig: StepFreeUnknown}}, StepFreeUnknown},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			index, _ := Build(tt, test.sources)

			assert.Equal(t, test.expected, index.PlatformStepFree(timetabletest.FindPlatform(t, tt, leipzig)))
		})
	}
}

func TestStepFreeVersionFollowsOnlyStepFreeValues(t *testing.T) {
	tt := buildTimetable(t)
	empty, _ := Build(tt, Sources{})
	withBoarding, _ := Build(tt, Sources{Boarding: map[string]StepFree{postplatz1: StepFreeNo}})

	assert.NotEqual(t, empty.StepFreeVersion, withBoarding.StepFreeVersion)
	assert.Equal(t, empty.StepFreeVersion, buildWithLift(tt, Station{NationalID: dresden}, LiftInactive).StepFreeVersion)
}
