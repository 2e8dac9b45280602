package realtime

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/encoding/protowire"

	"bimmel/server/internal/timetable"
)

// maxRetainedBytes limits the entities of one message that concern the timetable.
const maxRetainedBytes = 64 << 20

// Message is the part of a FeedMessage that concerns one timetable. Its entities stay encoded, which takes
// a tenth of the memory.
type Message struct {
	Timestamp   time.Time
	TripUpdates [][]byte
	Alerts      [][]byte
}

// messageReader holds the state of one ReadMessage call.
type messageReader struct {
	tt            *timetable.Timetable
	message       Message
	retainedBytes int
	// descriptor is reused for every entity.
	descriptor gtfsrt.TripDescriptor
}

// ReadMessage streams a FeedMessage and keeps the entities that name a trip, route or stop of tt.
// Of the other trip updates, the bulk of a national feed, it decodes only the trip descriptor.
func ReadMessage(source io.Reader, tt *timetable.Timetable) (*Message, error) {
	reader := &messageReader{tt: tt}
	if err := splitMessage(source, reader.handleField); err != nil {
		return nil, fmt.Errorf("read GTFS-Realtime: %w", err)
	}
	if reader.message.Timestamp.IsZero() {
		return nil, errors.New("read GTFS-Realtime: message has no header with a timestamp")
	}
	message := reader.message
	return &message, nil
}

func (r *messageReader) handleField(number protowire.Number, value []byte) error {
	if number == messageHeaderField {
		return r.readHeader(value)
	}
	if number != messageEntityField {
		return nil
	}
	if update := findField(value, entityTripField); update != nil {
		if err := r.readTripUpdate(update); err != nil {
			return fmt.Errorf("trip_update: %w", err)
		}
	}
	if alert := findField(value, entityAlertField); alert != nil {
		if err := r.readAlert(alert); err != nil {
			return fmt.Errorf("alert: %w", err)
		}
	}
	if r.retainedBytes > maxRetainedBytes {
		return fmt.Errorf("entities of the region exceed the limit of %d bytes", maxRetainedBytes)
	}
	return nil
}

func (r *messageReader) readHeader(encoded []byte) error {
	var header gtfsrt.FeedHeader
	if err := decodeMessage(encoded, &header); err != nil {
		return fmt.Errorf("header: %w", err)
	}
	if header.GetIncrementality() != gtfsrt.FeedHeader_FULL_DATASET {
		return fmt.Errorf("header has incrementality %s, expected FULL_DATASET", header.GetIncrementality())
	}
	if header.GetTimestamp() > maxUnixSeconds {
		return fmt.Errorf("header timestamp %d is not in Unix seconds", header.GetTimestamp())
	}
	r.message.Timestamp = ConvertUnixSeconds(header.GetTimestamp())
	return nil
}

func (r *messageReader) readTripUpdate(encoded []byte) error {
	if err := decodeMessage(findField(encoded, tripDescriptorField), &r.descriptor); err != nil {
		return err
	}
	if r.isKnownTrip(&r.descriptor) {
		r.message.TripUpdates = append(r.message.TripUpdates, r.retain(encoded))
	}
	return nil
}

func (r *messageReader) readAlert(encoded []byte) error {
	var alert gtfsrt.Alert
	if err := decodeMessage(encoded, &alert); err != nil {
		return err
	}
	if slices.ContainsFunc(alert.GetInformedEntity(), r.isRelevantSelector) {
		r.message.Alerts = append(r.message.Alerts, r.retain(encoded))
	}
	return nil
}

func (r *messageReader) isKnownTrip(descriptor *gtfsrt.TripDescriptor) bool {
	_, hasTrip := r.tt.FindFeedTrip(descriptor.GetTripId())
	_, hasRoute := r.tt.FindLineByRoute(descriptor.GetRouteId())
	return hasTrip || hasRoute
}

// isRelevantSelector keeps every agency-wide selector: they are rare, and package disruption resolves them.
func (r *messageReader) isRelevantSelector(selector *gtfsrt.EntitySelector) bool {
	_, hasRoute := r.tt.FindLineByRoute(selector.GetRouteId())
	_, hasStop := r.tt.FindStop(selector.GetStopId())
	return hasRoute || hasStop || IsAgencyWide(selector) || r.isKnownTrip(selector.GetTrip())
}

func (r *messageReader) retain(encoded []byte) []byte {
	r.retainedBytes += len(encoded)
	return bytes.Clone(encoded)
}
