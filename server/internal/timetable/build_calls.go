package timetable

import (
	"runtime"
	"slices"
	"sync"
)

// indexCalls fills the fields of platforms and stops that follow from the patterns.
func (b *builder) indexCalls() {
	t := b.timetable
	callCounts := make([]int, len(t.Stops))
	for patternIndex := range t.Patterns {
		pattern := &t.Patterns[patternIndex]
		for position, platformIndex := range pattern.Platforms {
			platform, stop := &t.Platforms[platformIndex], t.StopOf(platformIndex)
			platform.Visits = append(platform.Visits, Visit{Pattern: PatternIndex(patternIndex), Position: int32(position)})
			if t.Lines[pattern.Line].Mode.IsRail() {
				platform.IsRail, stop.IsRailStation = true, true
			}
			if at, exists := slices.BinarySearch(stop.Lines, pattern.Line); !exists {
				stop.Lines = slices.Insert(stop.Lines, at, pattern.Line)
			}
			callCounts[platform.Stop] += int(pattern.TripCount)
		}
	}

	// Sorting is the slowest step of Build, and each stop is independent.
	var workers sync.WaitGroup
	workerCount := runtime.GOMAXPROCS(0)
	for worker := range workerCount {
		workers.Go(func() {
			for i := worker; i < len(t.Stops); i += workerCount {
				t.collectCalls(&t.Stops[i], callCounts[i])
			}
		})
	}
	workers.Wait()
}

func (t *Timetable) collectCalls(stop *Stop, callCount int) {
	stop.Calls = make([]Call, 0, callCount)
	for _, platform := range stop.Platforms {
		for _, visit := range t.Platforms[platform].Visits {
			t.appendCalls(stop, visit)
		}
	}
	slices.SortFunc(stop.Calls, func(a, b Call) int { return int(a.Departure - b.Departure) })
}

func (t *Timetable) appendCalls(stop *Stop, visit Visit) {
	pattern := &t.Patterns[visit.Pattern]
	for trip := pattern.FirstTrip; trip < pattern.FirstTrip+TripIndex(pattern.TripCount); trip++ {
		times := t.StopTimes(trip)[visit.Position]
		stop.Calls = append(stop.Calls, Call{Departure: times.Departure, Trip: trip, Service: t.Trips[trip].Service, Position: visit.Position})
		stop.MaxDwell = max(stop.MaxDwell, times.Departure-times.Arrival)
	}
}
