package accessibility

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"strconv"
	"time"

	"bimmel/server/internal/timetable"
)

// Sources holds the providers' data. Any part may be empty.
type Sources struct {
	// Boarding maps national platform IDs to their values in Dresden's layer.
	Boarding          map[string]StepFree
	BoardingCheckedAt time.Time

	Stations          []Station
	StationsCheckedAt time.Time

	Facilities          []Facility
	FacilitiesCheckedAt time.Time
}

// MatchCounts holds the number of records of each source that belong to a stop of the timetable.
type MatchCounts struct {
	Boarding, Facilities int
	// StaDa covers all of Germany, so its match is counted from the side of the region's railway stops.
	RailStops, MatchedRailStops int
}

// Build joins sources to the stops of tt. For a platform, Dresden's layer wins over StaDa, and StaDa over GTFS.
func Build(tt *timetable.Timetable, sources Sources) (*Index, MatchCounts) {
	index := &Index{
		platforms: make([]StepFree, len(tt.Platforms)),
		stops:     make([]StepFree, len(tt.Stops)),
		checkedAt: map[timetable.StopIndex]time.Time{},
		lifts:     map[timetable.StopIndex][]Lift{},
	}
	for platform := range tt.Platforms {
		index.platforms[platform] = convertWheelchair(tt.Platforms[platform].Wheelchair)
	}
	stopsByStation := matchStations(tt, sources.Stations)
	index.applyStations(tt, sources, stopsByStation)
	counts := countRailStops(tt, stopsByStation)
	counts.Boarding = index.applyBoarding(tt, sources)
	counts.Facilities = index.applyFacilities(sources, stopsByStation)
	index.summarizeStops(tt)
	return index, counts
}

func countRailStops(tt *timetable.Timetable, stopsByStation map[int][]timetable.StopIndex) (counts MatchCounts) {
	for index := range tt.Stops {
		if stop := &tt.Stops[index]; stop.IsRailStation && stop.IsInRegion {
			counts.RailStops++
		}
	}
	for _, stops := range stopsByStation {
		for _, stop := range stops {
			if tt.Stops[stop].IsInRegion {
				counts.MatchedRailStops++
			}
		}
	}
	return counts
}

func convertWheelchair(wheelchair timetable.Wheelchair) StepFree {
	switch wheelchair {
	case timetable.WheelchairYes:
		return StepFreeYes
	case timetable.WheelchairNo:
		return StepFreeNo
	default:
		return StepFreeUnknown
	}
}

// applyStations sets the rail platforms only: StaDa says nothing about the bus stop outside a station.
func (i *Index) applyStations(tt *timetable.Timetable, sources Sources, stopsByStation map[int][]timetable.StopIndex) {
	for _, station := range sources.Stations {
		for _, stop := range stopsByStation[station.Number] {
			i.checkedAt[stop] = sources.StationsCheckedAt
			for _, platform := range tt.Stops[stop].Platforms {
				details := &tt.Platforms[platform]
				// A platform without scheduled service can still be assigned to a train in real time.
				if station.StepFree != StepFreeUnknown && (details.IsRail || len(details.Visits) == 0) {
					i.platforms[platform] = station.StepFree
				}
			}
		}
	}
}

func (i *Index) applyBoarding(tt *timetable.Timetable, sources Sources) (matchCount int) {
	for index := range tt.Platforms {
		platform := &tt.Platforms[index]
		stepFree, ok := sources.Boarding[platform.ID]
		if !ok {
			continue
		}
		matchCount++
		i.checkedAt[platform.Stop] = sources.BoardingCheckedAt
		i.platforms[index] = stepFree
	}
	return matchCount
}

func (i *Index) applyFacilities(sources Sources, stopsByStation map[int][]timetable.StopIndex) (matchCount int) {
	for _, facility := range sources.Facilities {
		stops := stopsByStation[facility.StationNumber]
		matchCount += min(len(stops), 1)
		for _, stop := range stops {
			i.lifts[stop] = append(i.lifts[stop], Lift{
				ID:          strconv.FormatInt(facility.Number, 10),
				Description: facility.Description,
				State:       facility.State,
				CheckedAt:   sources.FacilitiesCheckedAt,
			})
		}
	}
	for _, lifts := range i.lifts {
		slices.SortFunc(lifts, func(a, b Lift) int { return cmp.Compare(a.ID, b.ID) })
	}
	return matchCount
}

func (i *Index) summarizeStops(tt *timetable.Timetable) {
	initials := make([]byte, len(tt.Stops))
	for stop := range tt.Stops {
		var summary StepFree
		for _, platform := range tt.Stops[stop].Platforms {
			if len(tt.Platforms[platform].Visits) > 0 {
				summary = selectWorse(cmp.Or(summary, StepFreeYes), i.platforms[platform])
			}
		}
		i.stops[stop] = cmp.Or(summary, StepFreeUnknown)
		initials[stop] = i.stops[stop][0]
	}
	digest := sha256.Sum256(initials)
	i.StepFreeVersion = hex.EncodeToString(digest[:4])
}

// selectWorse ranks no below unknown, and unknown below yes.
func selectWorse(a, b StepFree) StepFree {
	if a == StepFreeYes || b == StepFreeNo {
		return b
	}
	return a
}
