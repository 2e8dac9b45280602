package providers

import (
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"github.com/gofiber/fiber/v2"
	"google.golang.org/protobuf/proto"

	"bimmel/server/dev/demo"
	"bimmel/server/dev/gtfszip"
	"bimmel/server/internal/gtfs"
)

// A run is in the feed from predictionHorizon before its planned start until retentionTime after its planned end.
const (
	predictionHorizon = time.Hour
	retentionTime     = 15 * time.Minute
)

func (s *server) serveRealtime(c *fiber.Ctx) error {
	now := s.now()
	body, err := proto.Marshal(&gtfsrt.FeedMessage{
		Header: &gtfsrt.FeedHeader{
			GtfsRealtimeVersion: new("2.0"),
			Incrementality:      gtfsrt.FeedHeader_FULL_DATASET.Enum(),
			Timestamp:           new(uint64(now.Unix())),
		},
		Entity: append(s.buildTripUpdates(now), s.buildAlerts(now)...),
	})
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, "application/x-protobuf")
	return c.Send(body)
}

func (s *server) buildTripUpdates(now time.Time) []*gtfsrt.FeedEntity {
	var entities []*gtfsrt.FeedEntity
	today := s.getDate(now)
	for _, date := range []gtfs.Date{today - 1, today} {
		elapsed := now.Sub(date.ServiceStart(s.network.Location))
		latestStart, earliestEnd := int((elapsed + predictionHorizon).Seconds()), int((elapsed - retentionTime).Seconds())
		for _, pattern := range s.network.ListPatterns() {
			duration := pattern.Calls[len(pattern.Calls)-1].Arrival
			for _, trip := range pattern.Trips {
				if trip.Start > latestStart || trip.Start+duration < earliestEnd {
					continue
				}
				if status := computeTripStatus(pattern, trip, date, now); !status.isUnreported {
					entities = append(entities, &gtfsrt.FeedEntity{
						Id:         new(trip.ID + "-" + gtfszip.FormatDate(date)),
						TripUpdate: encodeTripUpdate(pattern, trip, date, status),
					})
				}
			}
		}
	}
	return entities
}

func encodeTripUpdate(pattern *demo.Pattern, trip demo.Trip, date gtfs.Date, status tripStatus) *gtfsrt.TripUpdate {
	update := &gtfsrt.TripUpdate{Trip: &gtfsrt.TripDescriptor{
		TripId:    new(trip.ID),
		RouteId:   new(pattern.Line.RouteID()),
		StartDate: new(gtfszip.FormatDate(date)),
		StartTime: new(gtfszip.Seconds(trip.Start).String()),
	}}
	if status.isCancelled {
		update.Trip.ScheduleRelationship = gtfsrt.TripDescriptor_CANCELED.Enum()
		return update
	}

	event := &gtfsrt.TripUpdate_StopTimeEvent{Delay: new(int32(status.delaySeconds))}
	update.StopTimeUpdate = []*gtfsrt.TripUpdate_StopTimeUpdate{
		{StopSequence: new(uint32(0)), StopId: new(pattern.Calls[0].Platform.ID), Departure: event},
	}
	if status.postplatzPlatformID != "" {
		update.StopTimeUpdate = append(update.StopTimeUpdate, &gtfsrt.TripUpdate_StopTimeUpdate{
			StopSequence:       new(uint32(findCall(pattern, postplatzID))),
			Arrival:            event,
			Departure:          event,
			StopTimeProperties: &gtfsrt.TripUpdate_StopTimeUpdate_StopTimeProperties{AssignedStopId: new(status.postplatzPlatformID)},
		})
	}
	return update
}
