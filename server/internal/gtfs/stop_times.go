package gtfs

import (
	"context"
	"hash/maphash"
	"math"
	"slices"
	"strings"
)

const (
	maxStopTimesPerTrip = 10_000
	// pickupNotAvailable is the only pickup_type or drop_off_type that forbids; the others need an arrangement.
	pickupNotAvailable = 1
)

type stopTimeColumns struct {
	tripID, stopID, sequence, arrival, departure, pickup, dropOff, headsign column
}

func bindStopTimeColumns(header *header) stopTimeColumns {
	return stopTimeColumns{
		tripID:    header.requireColumn("trip_id"),
		stopID:    header.requireColumn("stop_id"),
		sequence:  header.requireColumn("stop_sequence"),
		arrival:   header.requireColumn("arrival_time"),
		departure: header.requireColumn("departure_time"),
		pickup:    header.findColumn("pickup_type"),
		dropOff:   header.findColumn("drop_off_type"),
		headsign:  header.findColumn("stop_headsign"),
	}
}

// stopTimeFilter selects the rows of the region's trips. A run is a sequence of adjacent rows of one trip.
// Its rows stay unparsed until one of them calls inside the region, and are discarded if none does.
type stopTimeFilter struct {
	importer *importer
	columns  stopTimeColumns

	runTripID     string
	isRunKept     bool
	pendingFields []string
	pendingLines  []int
	pendingBytes  int

	// discardedTrips holds hashes to save memory. A collision only causes an unnecessary second pass.
	discardedTrips map[uint64]struct{}
	seed           maphash.Seed
	// needsSecondPass is set when a trip enters the region after an earlier run of it was discarded.
	needsSecondPass bool
}

// readStopTimes creates the kept trips. It reads a file that is grouped by trip once, and any other twice.
func (im *importer) readStopTimes(ctx context.Context) error {
	filter := &stopTimeFilter{importer: im, discardedTrips: map[uint64]struct{}{}, seed: maphash.MakeSeed()}
	err := im.readTable(ctx, table{name: "stop_times.txt", bind: func(header *header) func(*row) {
		filter.columns = bindStopTimeColumns(header)
		return filter.handleRow
	}})
	if err != nil || !filter.needsSecondPass {
		return err
	}

	for i := range im.feed.Trips {
		trip := &im.feed.Trips[i]
		im.retainedBytes -= len(trip.StopTimes) * smallRowBytes
		trip.StopTimes = trip.StopTimes[:0]
	}
	columns := filter.columns
	return im.readTable(ctx, table{name: "stop_times.txt", bind: func(*header) func(*row) {
		return func(row *row) {
			if _, isKept := im.tripIDs.find(row.getRaw(columns.tripID)); isKept {
				im.addStopTime(row, &columns)
			}
		}
	}})
}

func (f *stopTimeFilter) handleRow(row *row) {
	im := f.importer
	if tripID := row.getRaw(f.columns.tripID); tripID != f.runTripID {
		f.startRun(row, tripID)
	}
	if !f.isRunKept && im.regionStopIDs[row.getRaw(f.columns.stopID)] {
		f.keepRun(row)
	}
	if f.isRunKept {
		im.addStopTime(row, &f.columns)
		return
	}
	// A run that is too long to buffer is discarded in parts; the second pass recovers it if it is needed.
	if f.pendingBytes > maxRowBytes {
		f.discardPendingRows(row)
	}
	f.pendingFields = append(f.pendingFields, row.fields...)
	f.pendingLines = append(f.pendingLines, row.line)
	for _, field := range row.fields {
		f.pendingBytes += len(field) + 1
	}
}

func (f *stopTimeFilter) startRun(row *row, tripID string) {
	f.discardPendingRows(row)
	f.runTripID = tripID
	_, f.isRunKept = f.importer.tripIDs.find(tripID)
}

func (f *stopTimeFilter) discardPendingRows(row *row) {
	if len(f.pendingLines) > 0 {
		knownCount := len(f.discardedTrips)
		f.discardedTrips[maphash.String(f.seed, f.runTripID)] = struct{}{}
		row.retain((len(f.discardedTrips) - knownCount) * smallRowBytes)
	}
	f.clearPendingRows()
}

func (f *stopTimeFilter) clearPendingRows() {
	f.pendingFields, f.pendingLines, f.pendingBytes = f.pendingFields[:0], f.pendingLines[:0], 0
}

// keepRun parses the pending rows that precede current.
func (f *stopTimeFilter) keepRun(current *row) {
	f.isRunKept = true
	if _, wasDiscarded := f.discardedTrips[maphash.String(f.seed, f.runTripID)]; wasDiscarded {
		f.needsSecondPass = true
	}
	fieldCount := len(current.fields)
	for i, line := range f.pendingLines {
		pending := row{importer: f.importer, fields: f.pendingFields[i*fieldCount : (i+1)*fieldCount], line: line}
		f.importer.addStopTime(&pending, &f.columns)
		if pending.err != nil {
			current.line, current.err = line, pending.err
			break
		}
	}
	f.clearPendingRows()
}

func (im *importer) addStopTime(row *row, columns *stopTimeColumns) {
	index := im.tripIDs.add(row, columns.tripID)
	if int(index) == len(im.feed.Trips) {
		// Adjacent trips tend to have the same length, which saves growing the slice.
		var capacity int
		if index > 0 {
			previous := &im.feed.Trips[index-1]
			capacity = min(len(previous.StopTimes), 100)
		}
		im.feed.Trips = append(im.feed.Trips, Trip{
			ID: strings.Clone(row.getRaw(columns.tripID)), Route: noRoute, Shape: NoShape,
			StopTimes: slices.Grow([]StopTime(nil), capacity),
		})
	}
	trip := &im.feed.Trips[index]
	if len(trip.StopTimes) == maxStopTimesPerTrip {
		row.fail("trip_id %.80q has more than the limit of %d stop times", trip.ID, maxStopTimesPerTrip)
	}
	stopTime := StopTime{
		Stop:      im.stopIDs.add(row, columns.stopID),
		Sequence:  uint32(row.getRequiredInt(columns.sequence, math.MaxInt32)),
		Arrival:   row.getTime(columns.arrival),
		NoPickup:  row.getInt(columns.pickup, 3) == pickupNotAvailable,
		NoDropOff: row.getInt(columns.dropOff, 3) == pickupNotAvailable,
	}
	stopTime.Departure = stopTime.Arrival
	if row.getRaw(columns.departure) != row.getRaw(columns.arrival) {
		stopTime.Departure = row.getTime(columns.departure)
	}
	trip.StopTimes = append(trip.StopTimes, stopTime)
	row.retain(smallRowBytes)
	if row.getRaw(columns.headsign) != "" {
		if trip.StopHeadsigns == nil {
			trip.StopHeadsigns = map[uint32]string{}
		}
		trip.StopHeadsigns[stopTime.Sequence] = row.getText(columns.headsign)
	}
}
