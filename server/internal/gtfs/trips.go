package gtfs

import (
	"context"
	"math"
	"strings"
)

// noRoute is Trip.Route until the trip's row of trips.txt is read.
const noRoute = -1

func (im *importer) readTrips(ctx context.Context) error {
	im.usedServiceIDs = map[string]bool{}
	return im.readTable(ctx, table{name: "trips.txt", hasFreeText: true, bind: func(header *header) func(*row) {
		id, route, service := header.requireColumn("trip_id"), header.requireColumn("route_id"), header.requireColumn("service_id")
		headsign, shortName := header.findColumn("trip_headsign"), header.findColumn("trip_short_name")
		direction, block, shape := header.findColumn("direction_id"), header.findColumn("block_id"), header.findColumn("shape_id")
		return func(row *row) {
			if serviceID := row.getRaw(service); !im.usedServiceIDs[serviceID] {
				im.usedServiceIDs[strings.Clone(serviceID)] = true
				row.retain(smallRowBytes + len(serviceID))
			}
			index, ok := im.tripIDs.find(row.getRaw(id))
			if !ok {
				return
			}
			trip := &im.feed.Trips[index]
			if trip.Route != noRoute {
				im.skipRow("trips.txt: duplicate trip_id")
				return
			}
			trip.Route = im.routeIDs.add(row, route)
			trip.Service = im.serviceIDs.add(row, service)
			trip.Headsign = row.getText(headsign)
			trip.ShortName = row.getText(shortName)
			trip.BlockID = row.getString(block)
			trip.Direction = uint8(row.getInt(direction, 1))
			if row.getRaw(shape) != "" {
				trip.Shape = im.shapeIDs.add(row, shape)
			}
		}
	}})
}

func (im *importer) readFrequencies(ctx context.Context) error {
	return im.readTable(ctx, table{name: "frequencies.txt", isOptional: true, bind: func(header *header) func(*row) {
		tripID, headway := header.requireColumn("trip_id"), header.requireColumn("headway_secs")
		start, end := header.requireColumn("start_time"), header.requireColumn("end_time")
		return func(row *row) {
			index, ok := im.tripIDs.find(row.getRaw(tripID))
			if !ok {
				return
			}
			frequency := Frequency{Start: row.getTime(start), End: row.getTime(end), Headway: int32(row.getInt(headway, math.MaxInt32/2))}
			if frequency.Start == NoTime || frequency.End == NoTime || frequency.Headway == 0 {
				row.fail("start_time and end_time must be set, and headway_secs must be positive")
			}
			trip := &im.feed.Trips[index]
			trip.Frequencies = append(trip.Frequencies, frequency)
			row.retain(smallRowBytes)
		}
	}})
}
