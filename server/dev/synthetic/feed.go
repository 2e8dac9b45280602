package synthetic

import (
	"fmt"
	"io"
	"strconv"
	"time"

	"bimmel/server/dev/demo"
	"bimmel/server/dev/gtfszip"
	"bimmel/server/internal/geo"
)

const (
	publisherURL = "https://example.invalid"
	// longDistanceAgencyID follows the agency IDs of the districts.
	longDistanceAgencyID = 10_000
	shapePointsPerLeg    = 4
	// minTransferLineCount is the number of lines from which a stop has rows in transfers.txt.
	minTransferLineCount = 2
)

// WriteFeed streams the timetable to output as a GTFS zip.
func (n *Network) WriteFeed(output io.Writer) error {
	writer := gtfszip.NewWriter(output)
	writer.StartTable(gtfszip.FeedInfo)
	writer.WriteRow("Bimmel synthetic feed", publisherURL, "de", fmt.Sprintf("seed %d, scale %v", n.options.Seed, n.options.Scale))
	n.writeAgencies(writer)
	n.writeCalendars(writer)
	n.writeRoutes(writer)
	n.writeShapes(writer)
	n.writeStopTimes(writer)
	n.writeStops(writer)
	n.writeTransfers(writer)
	n.writeTrips(writer)
	return writer.Close()
}

func (n *Network) writeAgencies(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.Agencies)
	for _, district := range n.districts {
		writer.WriteRow(district.index, "Verkehrsbetriebe "+district.name, publisherURL, demo.TimeZone, "de")
	}
	writer.WriteRow(longDistanceAgencyID, "DB Fernverkehr AG", publisherURL, demo.TimeZone, "de")
}

func (n *Network) writeCalendars(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.Calendar)
	for _, service := range n.services {
		row := []any{service.id}
		for day := range 7 {
			if service.runsOnWeekday((time.Monday + time.Weekday(day)) % 7) {
				row = append(row, 1)
			} else {
				row = append(row, 0)
			}
		}
		writer.WriteRow(append(row, n.date-validDaysBefore, n.date+validDaysAfter)...)
	}

	const dateAdded, dateRemoved = 1, 2
	writer.StartTable(gtfszip.CalendarDates)
	for _, service := range n.services {
		for _, date := range service.exceptions {
			exceptionType := dateRemoved
			if service.runsOn(date) {
				exceptionType = dateAdded
			}
			writer.WriteRow(service.id, date, exceptionType)
		}
	}
}

func (n *Network) writeRoutes(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.Routes)
	for i, pattern := range n.patterns {
		line := pattern.line
		if i > 0 && n.patterns[i-1].line == line {
			continue
		}
		agencyID := line.district.index
		if line.kind == longDistanceTrain {
			agencyID = longDistanceAgencyID
		}
		writer.WriteRow(line.routeID, agencyID, line.name, "", line.kind.routeType, "", "", "")
	}
}

func (n *Network) writeShapes(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.Shapes)
	for shapeID, pattern := range n.patterns {
		last := len(pattern.calls) - 1
		for sequence := 0; sequence <= last*shapePointsPerLeg; sequence++ {
			leg, step := sequence/shapePointsPerLeg, sequence%shapePointsPerLeg
			from, to := pattern.calls[leg].stop.position, pattern.calls[min(leg+1, last)].stop.position
			point := geo.Interpolate(from, to, float64(step)/shapePointsPerLeg)
			writer.WriteRow(shapeID, point.Lat, point.Lon, sequence)
		}
	}
}

func (n *Network) writeStopTimes(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.StopTimes)
	for trip := range n.iterateTrips() {
		for sequence, call := range trip.pattern.calls {
			arrival, departure := gtfszip.Seconds(trip.start+call.arrival), gtfszip.Seconds(trip.start+call.departure)
			writer.WriteRow(trip.id, arrival, departure, call.platformID, sequence, 0, 0, "")
		}
	}
}

func (n *Network) writeStops(writer *gtfszip.Writer) {
	const platformType, stationType, platformOffsetMeters = 0, 1, 15
	writer.StartTable(gtfszip.Stops)
	for _, stop := range n.stops {
		parentID := ""
		if stop.hasParent {
			parentID = stop.id
			writer.WriteRow(stop.id, "", stop.name, "", stop.position.Lat, stop.position.Lon, stationType, "", 0, "", "")
		}
		for slot, platformID := range stop.platformIDs {
			if platformID != "" {
				position := demo.MovePoint(stop.position, float64(slot)*90, platformOffsetMeters)
				writer.WriteRow(platformID, "", stop.name, "", position.Lat, position.Lon, platformType, parentID, 0, strconv.Itoa(slot+1), "2")
			}
		}
	}
}

func (n *Network) writeTransfers(writer *gtfszip.Writer) {
	const minTimeType, streetSeconds, railSeconds = 2, 120, 300
	writer.StartTable(gtfszip.Transfers)
	for _, stop := range n.stops {
		if stop.lineCount < minTransferLineCount {
			continue
		}
		for fromSlot, fromID := range stop.platformIDs {
			for toSlot, toID := range stop.platformIDs {
				if fromID == "" || toID == "" || fromSlot == toSlot {
					continue
				}
				seconds := streetSeconds
				if max(fromSlot, toSlot) >= firstTrackSlot {
					seconds = railSeconds
				}
				writer.WriteRow(fromID, toID, minTimeType, seconds, "", "", "", "")
			}
		}
	}
}

func (n *Network) writeTrips(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.Trips)
	for trip := range n.iterateTrips() {
		pattern := trip.pattern
		trainNumber := ""
		if pattern.line.kind.isRail() {
			trainNumber = fmt.Sprintf("%06d", trip.id%100_000)
		}
		headsign := pattern.calls[len(pattern.calls)-1].stop.name
		writer.WriteRow(pattern.line.routeID, trip.service.id, trip.id, headsign, trainNumber, pattern.direction, "", trip.patternIndex, 0, 0)
	}
}
