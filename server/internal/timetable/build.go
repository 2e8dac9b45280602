package timetable

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"time"

	"bimmel/server/internal/gtfs"
)

// builder holds the state of one Build call.
type builder struct {
	feed      *gtfs.Feed
	timetable *Timetable

	// platformByFeedStop is parallel to feed.Stops, and lineByRoute to feed.Routes.
	platformByFeedStop []PlatformIndex
	lineByRoute        []LineIndex

	// dateSets is indexed by ServiceIndex. It starts parallel to feed.Services and grows as trips are merged.
	dateSets []dateSet
	runs     []*run
	// sequences interns the slices of Trip.Sequences.
	sequences map[string][]uint32
}

// Build creates the timetable of feed. The result shares strings and shapes with feed, but not its stop times.
func Build(feed *gtfs.Feed) (*Timetable, error) {
	location, err := time.LoadLocation(feed.Timezone)
	if err != nil {
		return nil, fmt.Errorf("agency.txt: agency_timezone %q: %w", feed.Timezone, err)
	}
	b := &builder{
		feed:      feed,
		timetable: &Timetable{Version: feed.Version, Location: location, Shapes: feed.Shapes},
		sequences: map[string][]uint32{},
	}

	if err := b.buildDateSets(); err != nil {
		return nil, err
	}
	b.buildStops()
	b.buildLines()
	if err := b.expandRuns(); err != nil {
		return nil, err
	}
	b.mergeDuplicateRuns()
	b.buildPatterns()
	b.indexFeedTrips()
	b.indexCalls()
	b.buildCalendar()
	b.countDailyCalls()
	b.linkTrips()
	if err := b.buildTransfers(); err != nil {
		return nil, err
	}
	return b.timetable, nil
}

// getStopIndex returns the stop that stopTime calls at.
func (b *builder) getStopIndex(stopTime gtfs.StopTime) StopIndex {
	return b.timetable.Platforms[b.platformByFeedStop[stopTime.Stop]].Stop
}

// findMostFrequent returns the key with the highest count, the smallest on a tie, or "" if there is none.
func findMostFrequent(counts map[string]int) string {
	if len(counts) == 0 {
		return ""
	}
	return slices.MinFunc(slices.Collect(maps.Keys(counts)), func(a, b string) int {
		return cmp.Or(cmp.Compare(counts[b], counts[a]), cmp.Compare(a, b))
	})
}
