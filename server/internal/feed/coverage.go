package feed

import (
	"fmt"
	"strings"

	"bimmel/server/internal/timetable"
)

// coverageDayCount is the number of service dates, from today, on which two timetables are compared.
const coverageDayCount = 7

// tripCounts holds the number of trips on one date.
type tripCounts struct {
	total  int
	byArea map[timetable.Area]int
}

// describeLosses names each area in which candidate has under half of the trips of active on one of the next
// dates, with the first such date. It returns "" if there is none.
func describeLosses(active, candidate *timetable.Timetable, today timetable.Date) string {
	var losses []string
	isReported := map[string]bool{}
	compare := func(name string, date timetable.Date, activeCount, candidateCount int) {
		if 2*candidateCount < activeCount && !isReported[name] {
			isReported[name] = true
			losses = append(losses, fmt.Sprintf("%s has %d trips instead of %d on %s", name, candidateCount, activeCount, date))
		}
	}
	for date := today; date < today+coverageDayCount; date++ {
		before, after := countTrips(active, date), countTrips(candidate, date)
		for _, area := range timetable.Areas {
			compare("area "+string(area), date, before.byArea[area], after.byArea[area])
		}
		compare("the region", date, before.total, after.total)
	}
	return strings.Join(losses, "; ")
}

func countTrips(tt *timetable.Timetable, date timetable.Date) tripCounts {
	counts := tripCounts{byArea: map[timetable.Area]int{}}
	services := tt.ServicesOn(date)
	for index := range tt.Patterns {
		pattern := &tt.Patterns[index]
		tripCount := 0
		for _, trip := range tt.Trips[pattern.FirstTrip:][:pattern.TripCount] {
			if services.Contains(trip.Service) {
				tripCount++
			}
		}
		var areas timetable.AreaSet
		for _, platform := range pattern.Platforms {
			areas |= tt.StopOf(platform).Areas
		}
		counts.total += tripCount
		for _, area := range areas.List() {
			counts.byArea[area] += tripCount
		}
	}
	return counts
}
