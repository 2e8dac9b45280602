package gtfs

import "context"

const (
	locationPlatform = 0
	locationStation  = 1
	maxLocationType  = 4
)

// findRegionStops collects only IDs. readStops reads the file again once the trips are known, so that the
// stops of the whole feed are never in memory.
func (im *importer) findRegionStops(ctx context.Context) error {
	im.regionStopIDs = map[string]bool{}
	return im.readTable(ctx, table{name: "stops.txt", hasFreeText: true, bind: func(header *header) func(*row) {
		id, lat, lon := header.requireColumn("stop_id"), header.requireColumn("stop_lat"), header.requireColumn("stop_lon")
		return func(row *row) {
			if position, ok := row.getPoint(lat, lon); ok && im.feed.Region.Contains(position) {
				im.regionStopIDs[row.getID(id)] = true
				row.retain(smallRowBytes)
			}
		}
	}})
}

// readStops keeps the served stops, and the region's other platforms and stations: real-time data may move a
// trip to one. A served stop that the file lacks keeps an empty ID.
func (im *importer) readStops(ctx context.Context) error {
	servedCount := int32(im.stopIDs.count())
	im.feed.Stops = make([]Stop, servedCount)
	return im.readTable(ctx, table{name: "stops.txt", hasFreeText: true, bind: func(header *header) func(*row) {
		id, name := header.requireColumn("stop_id"), header.requireColumn("stop_name")
		lat, lon := header.requireColumn("stop_lat"), header.requireColumn("stop_lon")
		locationType, parent := header.findColumn("location_type"), header.findColumn("parent_station")
		platformCode, wheelchair := header.findColumn("platform_code"), header.findColumn("wheelchair_boarding")
		return func(row *row) {
			index, isKnown := im.stopIDs.find(row.getRaw(id))
			if !isKnown && !im.regionStopIDs[row.getRaw(id)] {
				return
			}
			isServed := isKnown && index < servedCount
			location := row.getInt(locationType, maxLocationType)
			position, hasPosition := row.getPoint(lat, lon)
			if !hasPosition || (!isServed && location != locationPlatform && location != locationStation) {
				return
			}
			if !isKnown {
				index = im.stopIDs.add(row, id)
				im.feed.Stops = append(im.feed.Stops, Stop{})
			}
			if im.feed.Stops[index].ID != "" {
				im.skipRow("stops.txt: duplicate stop_id")
				return
			}
			im.feed.Stops[index] = Stop{
				ID:           row.getID(id),
				Name:         row.getText(name),
				ParentID:     row.getString(parent),
				PlatformCode: row.getText(platformCode),
				Position:     position,
				// Feeds mistype served stops as stations or entrances.
				IsStation:  location == locationStation && !isServed,
				Wheelchair: uint8(row.getInt(wheelchair, 2)),
			}
		}
	}})
}
