package demo

import (
	"fmt"
	"io"

	"bimmel/server/dev/gtfszip"
	"bimmel/server/internal/gtfs"
)

const (
	publisherName = "Bimmel demo (invented times)"
	publisherURL  = "https://example.invalid"
	serviceID     = "daily"

	validDaysBefore = 7
	validDaysAfter  = 60
)

// WriteFeed writes the network as a GTFS zip that is valid from a week before date until 60 days after it.
// As in DELFI's Dresden data, the feed has platforms without parent stations.
func (n *Network) WriteFeed(output io.Writer, date gtfs.Date) error {
	writer := gtfszip.NewWriter(output)
	writer.StartTable(gtfszip.FeedInfo)
	writer.WriteRow(publisherName, publisherURL, "de", "demo")
	writer.StartTable(gtfszip.Calendar)
	writer.WriteRow(serviceID, 1, 1, 1, 1, 1, 1, 1, date-validDaysBefore, date+validDaysAfter)
	n.writeStops(writer)
	n.writeRoutes(writer, n.writeAgencies(writer))
	n.writeTrips(writer)
	n.writeStopTimes(writer)
	n.writeShapes(writer)
	return writer.Close()
}

// ListPatterns returns both patterns of every line.
func (n *Network) ListPatterns() []*Pattern {
	var patterns []*Pattern
	for _, line := range n.Lines {
		patterns = append(patterns, line.Patterns[:]...)
	}
	return patterns
}

func (n *Network) writeStops(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.Stops)
	for _, stop := range n.Stops {
		for _, platform := range stop.Platforms {
			writer.WriteRow(platform.ID, "", stop.Name, "", platform.Position.Lat, platform.Position.Lon, 0, "", 0, platform.Code, "")
		}
	}
}

// writeAgencies returns the agency IDs by name.
func (n *Network) writeAgencies(writer *gtfszip.Writer) map[string]int {
	writer.StartTable(gtfszip.Agencies)
	agencyIDs := map[string]int{}
	for _, line := range n.Lines {
		if _, isWritten := agencyIDs[line.Agency]; !isWritten {
			agencyIDs[line.Agency] = len(agencyIDs) + 1
			writer.WriteRow(agencyIDs[line.Agency], line.Agency, publisherURL, TimeZone, "de")
		}
	}
	return agencyIDs
}

func (n *Network) writeRoutes(writer *gtfszip.Writer, agencyIDs map[string]int) {
	writer.StartTable(gtfszip.Routes)
	for _, line := range n.Lines {
		writer.WriteRow(line.RouteID(), agencyIDs[line.Agency], line.Name, "", line.RouteType, line.Color, "", "")
	}
}

func (n *Network) writeTrips(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.Trips)
	for _, pattern := range n.ListPatterns() {
		for _, trip := range pattern.Trips {
			writer.WriteRow(pattern.Line.RouteID(), serviceID, trip.ID, pattern.Headsign, "", pattern.Direction, "", formatShapeID(pattern), 0, 0)
		}
	}
}

func (n *Network) writeStopTimes(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.StopTimes)
	for _, pattern := range n.ListPatterns() {
		for _, trip := range pattern.Trips {
			for sequence, call := range pattern.Calls {
				arrival, departure := gtfszip.Seconds(trip.Start+call.Arrival), gtfszip.Seconds(trip.Start+call.Departure)
				writer.WriteRow(trip.ID, arrival, departure, call.Platform.ID, sequence, 0, 0, "")
			}
		}
	}
}

func (n *Network) writeShapes(writer *gtfszip.Writer) {
	writer.StartTable(gtfszip.Shapes)
	for _, pattern := range n.ListPatterns() {
		for sequence, point := range buildShape(pattern) {
			writer.WriteRow(formatShapeID(pattern), point.Lat, point.Lon, sequence)
		}
	}
}

func formatShapeID(pattern *Pattern) string {
	return fmt.Sprintf("%s:%d", pattern.Line.ID, pattern.Direction)
}
