package accessibility

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
)

const (
	facilitiesBody = `[
		{"equipmentnumber": 10, "stationnumber": 1, "type": "ELEVATOR", "state": "ACTIVE", "description": "zu Gleis 1 "},
		{"equipmentnumber": 11, "stationnumber": 1, "type": "ELEVATOR", "state": "INACTIVE"},
		{"equipmentnumber": 12, "stationnumber": 1, "type": "ELEVATOR"},
		{"equipmentnumber": 13, "stationnumber": 1, "type": "ESCALATOR", "state": "INACTIVE"},
		{"equipmentnumber": 14, "type": "ELEVATOR", "state": "ACTIVE"}
	]`
	stationsBody = `{"total": 2, "result": [
		{"number": 1, "name": "Dresden Hbf", "ifopt": "de:14612:28", "hasSteplessAccess": "yes", "evaNumbers": [
			{"number": 8089294, "isMain": false},
			{"number": 8010085, "isMain": true, "geographicCoordinates": {"coordinates": [13.73, 51.04]}}
		]},
		{"number": 2, "name": "Coswig", "hasSteplessAccess": "partial", "evaNumbers": []}
	]}`
	boardingBody = `{"features": [
		{"properties": {"globale_id": "number", "best_einstieg": 10}},
		{"properties": {"globale_id": "string", "best_einstieg": "10"}},
		{"properties": {"globale_id": "null", "best_einstieg": null}},
		{"properties": {"globale_id": "blank", "best_einstieg": ""}},
		{"properties": {"globale_id": "ramp", "best_einstieg": 20}},
		{"properties": {"globale_id": "double", "best_einstieg": 40}},
		{"properties": {"globale_id": "double", "best_einstieg": 10.0}},
		{"properties": {"globale_id": null, "best_einstieg": 10}}
	]}`
)

func TestParseFacilitiesKeepsOnlyLiftsOfAStation(t *testing.T) {
	facilities, err := ParseFacilities([]byte(facilitiesBody))

	require.NoError(t, err)
	assert.Equal(t, []Facility{
		{Number: 10, StationNumber: 1, Description: "zu Gleis 1", State: LiftActive},
		{Number: 11, StationNumber: 1, State: LiftInactive},
		{Number: 12, StationNumber: 1, State: LiftUnknown},
	}, facilities)
}

func TestParseStations(t *testing.T) {
	stations, err := ParseStations([]byte(stationsBody))

	require.NoError(t, err)
	assert.Equal(t, []Station{
		{Number: 1, Name: "Dresden Hbf", NationalID: "de:14612:28", EVANumbers: []int{8089294, 8010085}, Position: geo.Point{Lat: 51.04, Lon: 13.73}, StepFree: StepFreeYes},
		{Number: 2, Name: "Coswig", StepFree: StepFreeUnknown},
	}, stations)
}

func TestParseBoarding(t *testing.T) {
	boarding, err := ParseBoarding([]byte(boardingBody))

	require.NoError(t, err)
	assert.Equal(t, map[string]StepFree{
		"number": StepFreeYes, "string": StepFreeYes, "null": StepFreeUnknown, "blank": StepFreeUnknown, "ramp": StepFreeUnknown, "double": StepFreeNo,
	}, boarding)
}

func TestEmptyLiftListIsAFailure(t *testing.T) {
	_, err := ParseFacilities([]byte(`[]`))

	assert.ErrorContains(t, err, "no lift")
}

func TestPartialStationListIsAFailure(t *testing.T) {
	_, err := ParseStations([]byte(`{"total": 5400, "result": [{"number": 1}]}`))

	assert.ErrorContains(t, err, "1 of 5400 stations")
}

func TestBoardingErrorDocumentIsAFailure(t *testing.T) {
	_, err := ParseBoarding([]byte(`{"code": "500", "description": "layer offline"}`))

	assert.ErrorContains(t, err, "layer offline")
}

func FuzzBuild(f *testing.F) {
	tt := buildTimetable(f)
	f.Add([]byte(stationsBody), []byte(facilitiesBody), []byte(boardingBody))

	f.Fuzz(func(t *testing.T, stations, facilities, boarding []byte) {
		var sources Sources
		sources.Stations, _ = ParseStations(stations)
		sources.Facilities, _ = ParseFacilities(facilities)
		sources.Boarding, _ = ParseBoarding(boarding)

		index, _ := Build(tt, sources)

		assert.Subset(t, []StepFree{StepFreeYes, StepFreeNo, StepFreeUnknown}, index.platforms)
	})
}
