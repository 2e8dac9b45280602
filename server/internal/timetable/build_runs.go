package timetable

import (
	"cmp"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"slices"

	"bimmel/server/internal/gtfs"
)

// Limits after frequencies.txt is expanded. Saxony has about a tenth of each.
const (
	maxTripCount     = 2_000_000
	maxStopTimeCount = 20_000_000
)

// run is a future Trip: a trip of the feed, or one departure of a frequency-based trip.
type run struct {
	id     string
	source *gtfs.Trip
	// offset is added to the times of source.
	offset  int32
	service ServiceIndex
	// mergedInto is set if the run is a duplicate of another.
	mergedInto *run
	// trip is set by buildPatterns unless the run is merged.
	trip TripIndex
}

func (r *run) getTime(position int) StopTime {
	stopTime := r.source.StopTimes[position]
	// A run that starts at 00:00:00 may have a template that arrives before it departs.
	return StopTime{Arrival: max(stopTime.Arrival+r.offset, 0), Departure: stopTime.Departure + r.offset}
}

func (r *run) resolveTrip() TripIndex {
	for r.mergedInto != nil {
		r = r.mergedInto
	}
	return r.trip
}

// expandRuns creates the runs, ordered by trip_id so that the result does not depend on the order of the rows.
func (b *builder) expandRuns() error {
	sources := make([]*gtfs.Trip, len(b.feed.Trips))
	tripCount, stopTimeCount := 0, 0
	for i := range sources {
		sources[i] = &b.feed.Trips[i]
		runCount := 1
		for _, frequency := range sources[i].Frequencies {
			runCount += int(max(frequency.End-frequency.Start, 0)/frequency.Headway) + 1
		}
		tripCount, stopTimeCount = tripCount+runCount, stopTimeCount+runCount*len(sources[i].StopTimes)
	}
	if tripCount > maxTripCount || stopTimeCount > maxStopTimeCount {
		return fmt.Errorf("stop_times.txt and frequencies.txt: %d trips with %d stop times exceed the limit of %d trips and %d stop times",
			tripCount, stopTimeCount, maxTripCount, maxStopTimeCount)
	}
	slices.SortFunc(sources, func(a, b *gtfs.Trip) int { return cmp.Compare(a.ID, b.ID) })

	for _, source := range sources {
		service := ServiceIndex(source.Service)
		if len(source.Frequencies) == 0 {
			b.runs = append(b.runs, &run{id: source.ID, source: source, service: service})
		}
		for _, frequency := range source.Frequencies {
			for start := frequency.Start; start < frequency.End; start += frequency.Headway {
				id := fmt.Sprintf("%s@%02d:%02d:%02d", source.ID, start/3600, start/60%60, start%60)
				b.runs = append(b.runs, &run{id: id, source: source, offset: start - source.StopTimes[0].Departure, service: service})
			}
		}
	}
	return nil
}

// mergeDuplicateRuns merges runs of one line that call at the same stops at the same times on a common date.
// The remaining run takes the dates of all.
func (b *builder) mergeDuplicateRuns() {
	runsBySchedule := make(map[[sha256.Size]byte][]*run, len(b.runs))
	var schedule []byte
	for _, current := range b.runs {
		schedule = appendInt32(schedule[:0], b.lineByRoute[current.source.Route])
		for position, stopTime := range current.source.StopTimes {
			times := current.getTime(position)
			schedule = appendInt32(appendInt32(appendInt32(schedule, b.getStopIndex(stopTime)), times.Arrival), times.Departure)
		}
		key := sha256.Sum256(schedule)
		var separate []*run
		for _, other := range runsBySchedule[key] {
			if !b.shareDate(other.service, current.service) {
				separate = append(separate, other)
				continue
			}
			other.service = b.uniteServices(other.service, current.service)
			current.mergedInto, current = other, other
		}
		runsBySchedule[key] = append(separate, current)
	}
}

func (b *builder) indexFeedTrips() {
	t := b.timetable
	t.feedTrips = make(map[string]FeedTrip, len(b.runs))
	for _, run := range b.runs {
		trip, sequences := run.resolveTrip(), b.internSequences(run.source)
		if run.id != run.source.ID {
			t.feedTrips[run.id] = FeedTrip{Trips: []TripIndex{trip}, Sequences: sequences}
		}
		t.feedTrips[run.source.ID] = FeedTrip{Trips: append(t.feedTrips[run.source.ID].Trips, trip), Sequences: sequences}
	}
}

// internSequences returns the stop_sequence values of source. Trips with equal values share one slice.
func (b *builder) internSequences(source *gtfs.Trip) []uint32 {
	key := make([]byte, 0, 256)
	for _, stopTime := range source.StopTimes {
		key = appendInt32(key, stopTime.Sequence)
	}
	sequences, exists := b.sequences[string(key)]
	if !exists {
		for _, stopTime := range source.StopTimes {
			sequences = append(sequences, stopTime.Sequence)
		}
		b.sequences[string(key)] = sequences
	}
	return sequences
}

// appendInt32 builds a map key from a sequence of numbers.
func appendInt32[T ~int32 | ~uint32](key []byte, value T) []byte {
	return binary.LittleEndian.AppendUint32(key, uint32(value))
}
