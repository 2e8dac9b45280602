package synthetic

import (
	"bufio"
	"cmp"
	"io"
	"math/rand/v2"
	"slices"
	"strconv"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/proto"

	"bimmel/server/dev/gtfszip"
)

const (
	nationalEntityCount = 200_000
	// stopUpdateInterval is the number of calls from one stop time update to the next.
	stopUpdateInterval = 4
)

// WriteRealtimeFeed streams a GTFS-Realtime feed to output, with updates for the trips that start nearest to
// Options.Time. At scale 1 it has 200,000 entities in about 50 MB.
func (n *Network) WriteRealtimeFeed(output io.Writer) error {
	buffered := bufio.NewWriter(output)
	err := writeMessage(buffered, &gtfsrt.FeedMessage{Header: &gtfsrt.FeedHeader{
		GtfsRealtimeVersion: new("2.0"),
		Timestamp:           new(uint64(n.options.Time.Unix())),
	}})
	if err != nil {
		return err
	}
	random := rand.New(rand.NewPCG(n.options.Seed, 1))
	for _, trip := range n.selectReportedTrips() {
		entityID := gtfszip.FormatDate(n.date) + "_" + gtfszip.Seconds(trip.start).String() + "_" + strconv.Itoa(trip.id)
		entity := &gtfsrt.FeedEntity{Id: &entityID, TripUpdate: n.generateTripUpdate(trip, random)}
		if err := writeMessage(buffered, &gtfsrt.FeedMessage{Entity: []*gtfsrt.FeedEntity{entity}}); err != nil {
			return err
		}
	}
	return buffered.Flush()
}

// writeMessage appends a part of the feed. Concatenated protobuf messages decode as one merged message.
func writeMessage(output io.Writer, part *gtfsrt.FeedMessage) error {
	encoded, err := proto.MarshalOptions{AllowPartial: true}.Marshal(part)
	if err != nil {
		return err
	}
	_, err = output.Write(encoded)
	return err
}

func (n *Network) selectReportedTrips() []trip {
	var trips []trip
	for trip := range n.iterateTrips() {
		if trip.service.runsOn(n.date) {
			trips = append(trips, trip)
		}
	}
	hour, minute, _ := n.options.Time.Clock()
	now := hour*3600 + minute*60
	slices.SortFunc(trips, func(a, b trip) int {
		return cmp.Or(cmp.Compare(max(a.start-now, now-a.start), max(b.start-now, now-b.start)), cmp.Compare(a.id, b.id))
	})
	return trips[:min(int(n.options.Scale*nationalEntityCount), len(trips))]
}

func (n *Network) generateTripUpdate(trip trip, random *rand.Rand) *gtfsrt.TripUpdate {
	update := &gtfsrt.TripUpdate{Trip: &gtfsrt.TripDescriptor{
		TripId:    new(strconv.Itoa(trip.id)),
		RouteId:   new(trip.pattern.line.routeID),
		StartDate: new(gtfszip.FormatDate(n.date)),
		StartTime: new(gtfszip.Seconds(trip.start).String()),
	}}
	update.Timestamp = new(uint64(n.options.Time.Unix()))
	if random.IntN(100) == 0 {
		update.Trip.ScheduleRelationship = gtfsrt.TripDescriptor_CANCELED.Enum()
		return update
	}

	delaySeconds := int32(random.ExpFloat64() * 60)
	for sequence := 0; sequence < len(trip.pattern.calls); sequence += stopUpdateInterval {
		stopUpdate := &gtfsrt.TripUpdate_StopTimeUpdate{
			StopSequence: new(uint32(sequence)),
			StopId:       new(trip.pattern.calls[sequence].platformID),
		}
		if random.IntN(300) == 0 {
			stopUpdate.ScheduleRelationship = gtfsrt.TripUpdate_StopTimeUpdate_SKIPPED.Enum()
		} else {
			delaySeconds = max(delaySeconds+random.Int32N(61)-25, 0)
			stopUpdate.Arrival = &gtfsrt.TripUpdate_StopTimeEvent{Delay: new(delaySeconds)}
			stopUpdate.Departure = stopUpdate.Arrival
		}
		update.StopTimeUpdate = append(update.StopTimeUpdate, stopUpdate)
	}
	return update
}
