package accessibility

import (
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable"
)

// maxStationMeters is the largest distance at which a station is matched to a stop by its name.
const maxStationMeters = 300

// Station is a railway station in Deutsche Bahn's StaDa.
type Station struct {
	Number int
	Name   string
	// NationalID is the station-level DHID. It may be empty.
	NationalID string
	EVANumbers []int
	// Position is the zero Point if StaDa has none.
	Position geo.Point
	// StepFree is unknown for a station where only some platforms are step-free.
	StepFree StepFree
}

type stationRecord struct {
	Number            int    `json:"number"`
	Name              string `json:"name"`
	IFOPT             string `json:"ifopt"`
	HasSteplessAccess string `json:"hasSteplessAccess"`
	EVANumbers        []struct {
		Number                int  `json:"number"`
		IsMain                bool `json:"isMain"`
		GeographicCoordinates struct {
			Coordinates [2]float64 `json:"coordinates"`
		} `json:"geographicCoordinates"`
	} `json:"evaNumbers"`
}

// ParseStations parses the response of StaDa's /stations.
func ParseStations(body []byte) ([]Station, error) {
	var response struct {
		Total  int             `json:"total"`
		Result []stationRecord `json:"result"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return nil, fmt.Errorf("parse StaDa stations: %w", err)
	}
	if len(response.Result) == 0 {
		return nil, errors.New("parse StaDa stations: result is empty")
	}
	if len(response.Result) < response.Total {
		return nil, fmt.Errorf("parse StaDa stations: result has %d of %d stations", len(response.Result), response.Total)
	}
	stations := make([]Station, len(response.Result))
	for index, record := range response.Result {
		stations[index] = convertStation(record)
	}
	return stations, nil
}

func convertStation(record stationRecord) Station {
	station := Station{Number: record.Number, Name: record.Name, NationalID: record.IFOPT, StepFree: StepFreeUnknown}
	if stepFree := StepFree(record.HasSteplessAccess); stepFree == StepFreeYes || stepFree == StepFreeNo {
		station.StepFree = stepFree
	}
	for index, eva := range record.EVANumbers {
		station.EVANumbers = append(station.EVANumbers, eva.Number)
		coordinates := eva.GeographicCoordinates.Coordinates
		if position := (geo.Point{Lon: coordinates[0], Lat: coordinates[1]}); position.IsValid() && (index == 0 || eva.IsMain) {
			station.Position = position
		}
	}
	return station
}

// matchStations maps station numbers to railway stops: by national ID and by EVA number, else by position and
// name. A station can have several stops, such as a hall and a tunnel.
func matchStations(tt *timetable.Timetable, stations []Station) map[int][]timetable.StopIndex {
	stopsByEVA := indexStopsByEVA(tt)
	stopsByStation := map[int][]timetable.StopIndex{}
	isMatched := map[timetable.StopIndex]bool{}
	addMatch := func(station Station, stop timetable.StopIndex) {
		if tt.Stops[stop].IsRailStation && !isMatched[stop] {
			isMatched[stop] = true
			stopsByStation[station.Number] = append(stopsByStation[station.Number], stop)
		}
	}
	for _, station := range stations {
		if stop, ok := tt.FindStop(station.NationalID); ok {
			addMatch(station, stop)
		}
	}
	for _, station := range stations {
		for _, eva := range station.EVANumbers {
			for _, stop := range stopsByEVA[eva] {
				addMatch(station, stop)
			}
		}
	}
	for _, station := range stations {
		if len(stopsByStation[station.Number]) == 0 {
			if stop, ok := findNearbyStop(tt, station); ok {
				addMatch(station, stop)
			}
		}
	}
	return stopsByStation
}

// evaPattern finds a German EVA number in "de:14713:8010205:1:2" or in "000008010191".
var evaPattern = regexp.MustCompile(`^(?:de:\d+:|0+)(80\d{5})(?::|$)`)

func indexStopsByEVA(tt *timetable.Timetable) map[int][]timetable.StopIndex {
	stopsByEVA := map[int][]timetable.StopIndex{}
	for index := range tt.Platforms {
		platform := &tt.Platforms[index]
		if !platform.IsRail {
			continue
		}
		if match := evaPattern.FindStringSubmatch(platform.ID); match != nil {
			eva, _ := strconv.Atoi(match[1]) // The pattern admits only seven digits.
			stopsByEVA[eva] = append(stopsByEVA[eva], platform.Stop)
		}
	}
	return stopsByEVA
}

func findNearbyStop(tt *timetable.Timetable, station Station) (nearest timetable.StopIndex, found bool) {
	nearestMeters := math.Inf(1)
	for platform, meters := range tt.FindPlatformsWithin(station.Position, maxStationMeters) {
		if tt.Platforms[platform].IsRail && meters < nearestMeters && sharesWord(station.Name, tt.StopOf(platform).FullName) {
			nearest, nearestMeters, found = tt.Platforms[platform].Stop, meters, true
		}
	}
	return nearest, found
}

// sharesWord reports whether b contains a word of a that has at least three letters, ignoring case.
func sharesWord(a, b string) bool {
	for word := range strings.FieldsFuncSeq(strings.ToLower(a), func(r rune) bool { return !unicode.IsLetter(r) }) {
		if len(word) >= 3 && strings.Contains(strings.ToLower(b), word) {
			return true
		}
	}
	return false
}
