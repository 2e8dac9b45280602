// Package realtimetest builds GTFS-Realtime messages and overlays for tests.
package realtimetest

import (
	"bytes"
	"strconv"
	"testing"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"github.com/stretchr/testify/require"
	"google.golang.org/protobuf/proto"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// Trip describes a trip update. Empty fields are left out of the message.
type Trip struct {
	ID string
	// Date has the form YYYYMMDD.
	Date      string
	StartTime string
	// Route is required for an added trip.
	Route       string
	IsCancelled bool
	// IsHidden marks the trip as DELETED.
	IsHidden bool
	IsAdded  bool
	Stops    []Stop
}

// Stop describes a stop time update. Delay and Time apply to both the arrival and the departure.
type Stop struct {
	Sequence    uint32
	ID          string
	Delay       int32
	Time        time.Time
	IsSkipped   bool
	HasNoData   bool
	NewPlatform string
}

// BuildOverlay encodes trips with the header timestamp now, and applies them to tt through the real parser.
// It fails the test if an update does not match the timetable.
func BuildOverlay(t testing.TB, tt *timetable.Timetable, now time.Time, trips ...Trip) *realtime.Overlay {
	t.Helper()
	message, err := realtime.ReadMessage(bytes.NewReader(Encode(t, now, trips...)), tt)
	require.NoError(t, err)
	overlay, report := realtime.BuildOverlay(tt, message)
	require.Equal(t, len(trips), report.Matched, "number of trip updates that match the timetable")
	return overlay
}

// Encode returns a FeedMessage with the header timestamp now.
func Encode(t testing.TB, now time.Time, trips ...Trip) []byte {
	t.Helper()
	entities := make([]*gtfsrt.FeedEntity, len(trips))
	for index, trip := range trips {
		entities[index] = &gtfsrt.FeedEntity{TripUpdate: trip.ToProto()}
	}
	return EncodeEntities(t, now, entities...)
}

// EncodeEntities is Encode for any entities. It numbers them.
func EncodeEntities(t testing.TB, now time.Time, entities ...*gtfsrt.FeedEntity) []byte {
	t.Helper()
	for index, entity := range entities {
		entity.Id = new(strconv.Itoa(index))
	}
	encoded, err := proto.Marshal(&gtfsrt.FeedMessage{
		Header: &gtfsrt.FeedHeader{GtfsRealtimeVersion: new("2.0"), Timestamp: new(uint64(now.Unix()))},
		Entity: entities,
	})
	require.NoError(t, err)
	return encoded
}

// ToProto returns the update as a message that a test can modify further.
func (t Trip) ToProto() *gtfsrt.TripUpdate {
	update := &gtfsrt.TripUpdate{Trip: &gtfsrt.TripDescriptor{
		TripId:    omitZero(t.ID),
		RouteId:   omitZero(t.Route),
		StartDate: omitZero(t.Date),
		StartTime: omitZero(t.StartTime),
	}}
	switch {
	case t.IsHidden:
		update.Trip.ScheduleRelationship = gtfsrt.TripDescriptor_ScheduleRelationship(7).Enum()
	case t.IsCancelled:
		update.Trip.ScheduleRelationship = gtfsrt.TripDescriptor_CANCELED.Enum()
	case t.IsAdded:
		update.Trip.ScheduleRelationship = gtfsrt.TripDescriptor_ADDED.Enum()
	}
	for _, stop := range t.Stops {
		update.StopTimeUpdate = append(update.StopTimeUpdate, stop.toProto())
	}
	return update
}

func (s Stop) toProto() *gtfsrt.TripUpdate_StopTimeUpdate {
	update := &gtfsrt.TripUpdate_StopTimeUpdate{StopSequence: omitZero(s.Sequence), StopId: omitZero(s.ID)}
	if s.NewPlatform != "" {
		update.StopTimeProperties = &gtfsrt.TripUpdate_StopTimeUpdate_StopTimeProperties{AssignedStopId: &s.NewPlatform}
	}
	switch {
	case s.IsSkipped:
		update.ScheduleRelationship = gtfsrt.TripUpdate_StopTimeUpdate_SKIPPED.Enum()
	case s.HasNoData:
		update.ScheduleRelationship = gtfsrt.TripUpdate_StopTimeUpdate_NO_DATA.Enum()
	default:
		update.Arrival, update.Departure = s.toEvent(), s.toEvent()
	}
	return update
}

func (s Stop) toEvent() *gtfsrt.TripUpdate_StopTimeEvent {
	if s.Time.IsZero() {
		return &gtfsrt.TripUpdate_StopTimeEvent{Delay: &s.Delay}
	}
	return &gtfsrt.TripUpdate_StopTimeEvent{Time: new(s.Time.Unix()), Delay: omitZero(s.Delay)}
}

func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
