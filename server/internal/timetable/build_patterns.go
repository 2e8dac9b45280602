package timetable

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"bimmel/server/internal/gtfs"
)

// buildPatterns creates the patterns and their trips from the runs that are not merged.
func (b *builder) buildPatterns() {
	var groups [][]*run
	groupIndexes := map[string]int{}
	var key []byte
	tripCount := 0
	for _, run := range b.runs {
		if run.mergedInto != nil {
			continue
		}
		key = appendInt32(key[:0], b.lineByRoute[run.source.Route])
		for position, stopTime := range run.source.StopTimes {
			key = appendInt32(key, b.platformByFeedStop[stopTime.Stop])
			key = strconv.AppendBool(strconv.AppendBool(key, canBoard(run.source, position)), canAlight(run.source, position))
		}
		index, exists := groupIndexes[string(key)]
		if !exists {
			index, groups = len(groups), append(groups, nil)
			groupIndexes[string(key)] = index
		}
		groups[index] = append(groups[index], run)
		tripCount++
	}

	b.timetable.Trips = make([]Trip, 0, tripCount)
	for _, group := range groups {
		for _, runs := range splitOvertakingRuns(group) {
			b.addPattern(runs)
		}
	}
}

func canBoard(trip *gtfs.Trip, position int) bool {
	return position < len(trip.StopTimes)-1 && !trip.StopTimes[position].NoPickup
}

func canAlight(trip *gtfs.Trip, position int) bool {
	return position > 0 && !trip.StopTimes[position].NoDropOff
}

// splitOvertakingRuns partitions runs into lists in which each run is nowhere earlier than its predecessor.
func splitOvertakingRuns(runs []*run) [][]*run {
	last := len(runs[0].source.StopTimes) - 1
	slices.SortStableFunc(runs, func(a, b *run) int {
		return cmp.Or(cmp.Compare(a.getTime(0).Departure, b.getTime(0).Departure), cmp.Compare(a.getTime(last).Arrival, b.getTime(last).Arrival))
	})
	var lists [][]*run
	for _, current := range runs {
		index := slices.IndexFunc(lists, func(list []*run) bool { return !current.overtakes(list[len(list)-1]) })
		if index < 0 {
			index, lists = len(lists), append(lists, nil)
		}
		lists[index] = append(lists[index], current)
	}
	return lists
}

func (r *run) overtakes(previous *run) bool {
	for position := range r.source.StopTimes {
		own, other := r.getTime(position), previous.getTime(position)
		if own.Arrival < other.Arrival || own.Departure < other.Departure {
			return true
		}
	}
	return false
}

func (b *builder) addPattern(runs []*run) {
	t, template := b.timetable, runs[0].source
	index, length := PatternIndex(len(t.Patterns)), len(template.StopTimes)
	pattern := Pattern{
		Line:      b.lineByRoute[template.Route],
		Platforms: make([]PlatformIndex, length),
		CanBoard:  make([]bool, length),
		CanAlight: make([]bool, length),
		FirstTrip: TripIndex(len(t.Trips)),
		TripCount: int32(len(runs)),
		StopTimes: make([]StopTime, 0, len(runs)*length),
	}
	for position, stopTime := range template.StopTimes {
		pattern.Platforms[position] = b.platformByFeedStop[stopTime.Stop]
		pattern.CanBoard[position], pattern.CanAlight[position] = canBoard(template, position), canAlight(template, position)
	}
	lastStop := t.StopOf(pattern.Platforms[length-1])
	for _, run := range runs {
		run.trip = TripIndex(len(t.Trips))
		t.Trips = append(t.Trips, Trip{
			ID:            run.id,
			Headsign:      cmp.Or(run.source.Headsign, lastStop.FullName),
			ShortName:     strings.TrimLeft(run.source.ShortName, "0"),
			Sequences:     b.internSequences(run.source),
			StopHeadsigns: listStopHeadsigns(run.source),
			Pattern:       index,
			Service:       run.service,
			Shape:         ShapeIndex(run.source.Shape),
			Direction:     run.source.Direction,
		})
		for position := range length {
			pattern.StopTimes = append(pattern.StopTimes, run.getTime(position))
		}
		t.MaxTime = max(t.MaxTime, run.getTime(length-1).Departure)
	}
	t.Patterns = append(t.Patterns, pattern)
	t.Lines[pattern.Line].Patterns = append(t.Lines[pattern.Line].Patterns, index)
}

func listStopHeadsigns(trip *gtfs.Trip) []string {
	if len(trip.StopHeadsigns) == 0 {
		return nil
	}
	headsigns := make([]string, len(trip.StopTimes))
	for position, stopTime := range trip.StopTimes {
		headsigns[position] = trip.StopHeadsigns[stopTime.Sequence]
	}
	return headsigns
}
