package vehicle

import (
	"iter"
	"sort"
	"time"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// findPatternRuns yields the runs of pattern that can be under way within window, given the overlay's
// delays. overlay may be nil.
func findPatternRuns(tt *timetable.Timetable, overlay *realtime.Overlay, patternIndex timetable.PatternIndex, window timeWindow) iter.Seq[realtime.Run] {
	return func(yield func(realtime.Run) bool) {
		pattern := &tt.Patterns[patternIndex]
		delays := overlay.PatternDelays(patternIndex)
		lastPosition := len(pattern.Platforms) - 1
		for date := window.firstDate; date <= window.lastDate; date++ {
			earliestEnd := window.from - tt.DayStart(date) - int64(delays.Max)
			latestStart := window.to - tt.DayStart(date) - int64(delays.Min)
			// No trip of a pattern overtakes another, so both its starts and its ends are in order.
			skippedCount := sort.Search(int(pattern.TripCount), func(i int) bool {
				return int64(tt.StopTimes(pattern.FirstTrip + timetable.TripIndex(i))[lastPosition].Arrival) >= earliestEnd
			})
			for i := skippedCount; i < int(pattern.TripCount); i++ {
				trip := pattern.FirstTrip + timetable.TripIndex(i)
				if int64(tt.StopTimes(trip)[0].Departure) > latestStart {
					break
				}
				if tt.RunsOn(trip, date) && !yield(overlay.ScheduledRun(tt, trip, date)) {
					return
				}
			}
		}
	}
}

// timeWindow is an interval in Unix seconds, with the service dates whose trips can reach into it.
type timeWindow struct {
	from, to            int64
	firstDate, lastDate timetable.Date
}

func newTimeWindow(tt *timetable.Timetable, from, to time.Time, delays realtime.DelayRange) timeWindow {
	firstDate, lastDate := tt.DatesBetween(
		from.Add(-time.Duration(delays.Max)*time.Second),
		to.Add(-time.Duration(delays.Min)*time.Second),
	)
	return timeWindow{from: from.Unix(), to: to.Unix(), firstDate: firstDate, lastDate: lastDate}
}

// findPositions returns the shortest range of the run's positions that covers its movement within window.
// It leaves out skipped stops at either end, and returns false if the run does not move within window.
func findPositions(tt *timetable.Timetable, run realtime.Run, window timeWindow) (first, last int, ok bool) {
	dayStart := tt.DayStart(run.Date)
	getArrival := func(position int) int64 {
		return dayStart + int64(run.StopTimes[position].Arrival+run.StopAt(position).ArrivalDelay)
	}
	getDeparture := func(position int) int64 {
		return dayStart + int64(run.StopTimes[position].Departure+run.StopAt(position).DepartureDelay)
	}

	first, last = 0, len(run.Platforms)-1
	for first < last && run.StopAt(first).IsSkipped {
		first++
	}
	for first < last && run.StopAt(last).IsSkipped {
		last--
	}
	if first == last || getArrival(last) < window.from || getDeparture(first) > window.to {
		return 0, 0, false
	}
	for first+1 < last && getDeparture(first+1) < window.from {
		first++
	}
	for first+1 < last && getArrival(last-1) > window.to {
		last--
	}
	return first, last, true
}
