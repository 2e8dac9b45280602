package realtime_test

import (
	"bytes"
	"slices"
	"testing"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/protobuf/encoding/protowire"
	"google.golang.org/protobuf/proto"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/realtime/realtimetest"
)

func encodeMessage(t *testing.T, message proto.Message) []byte {
	encoded, err := proto.MarshalOptions{AllowPartial: true}.Marshal(message)
	require.NoError(t, err)
	return encoded
}

func TestReadMessageRejectsBadInput(t *testing.T) {
	tt := newBuilder().Build(t)
	valid := realtimetest.Encode(t, now, trip{ID: "t1", Stops: oneMinuteLate})
	encodeHeader := func(header *gtfsrt.FeedHeader) []byte { return encodeMessage(t, &gtfsrt.FeedMessage{Header: header}) }
	tests := []struct {
		name     string
		body     []byte
		expected string
	}{
		{"empty body", nil, "no header with a timestamp"},
		{"HTML page", []byte("<!doctype html><title>Maintenance</title>"), "not a GTFS-Realtime message"},
		{"truncated entity", valid[:len(valid)-3], "truncated"},
		{"no timestamp", encodeHeader(&gtfsrt.FeedHeader{}), "no header with a timestamp"},
		{"milliseconds", encodeHeader(&gtfsrt.FeedHeader{Timestamp: new(uint64(now.UnixMilli()))}), "not in Unix seconds"},
		{"differential", encodeHeader(&gtfsrt.FeedHeader{Incrementality: gtfsrt.FeedHeader_DIFFERENTIAL.Enum()}), "DIFFERENTIAL"},
		{"oversized entity", protowire.AppendVarint(protowire.AppendTag(nil, 2, protowire.BytesType), 1<<40), "over the limit"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := realtime.ReadMessage(bytes.NewReader(test.body), tt)

			assert.ErrorContains(t, err, test.expected)
		})
	}
}

func TestReadMessageKeepsOnlyEntitiesOfTheTimetable(t *testing.T) {
	newAlert := func(stopID string) *gtfsrt.Alert {
		return &gtfsrt.Alert{InformedEntity: []*gtfsrt.EntitySelector{{StopId: &stopID}}}
	}
	body := realtimetest.EncodeEntities(t, now,
		&gtfsrt.FeedEntity{TripUpdate: trip{ID: "t1"}.ToProto()}, &gtfsrt.FeedEntity{TripUpdate: trip{ID: "munich"}.ToProto()},
		&gtfsrt.FeedEntity{Alert: newAlert("A")}, &gtfsrt.FeedEntity{Alert: newAlert("Marienplatz")})

	message, err := realtime.ReadMessage(bytes.NewReader(body), newBuilder().Build(t))

	require.NoError(t, err)
	assert.Equal(t, [][]byte{encodeMessage(t, trip{ID: "t1"}.ToProto())}, message.TripUpdates)
	assert.Equal(t, [][]byte{encodeMessage(t, newAlert("A"))}, message.Alerts)
}

func TestDecodeAlertsSelectsThePeriod(t *testing.T) {
	const active, communication, impact = 1, 2, 3
	tests := []struct {
		name     string
		fields   []protowire.Number
		expected uint64
	}{
		{"impact_period wins", []protowire.Number{active, communication, impact}, impact},
		{"active_period wins over communication_period", []protowire.Number{active, communication}, active},
		{"communication_period alone", []protowire.Number{communication}, communication},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			var alert []byte
			for _, field := range test.fields {
				period := encodeMessage(t, &gtfsrt.TimeRange{Start: new(uint64(field))})
				alert = protowire.AppendBytes(protowire.AppendTag(alert, field, protowire.BytesType), period)
			}

			alerts := slices.Collect((&realtime.Message{Alerts: [][]byte{alert}}).DecodeAlerts())

			assert.Equal(t, test.expected, alerts[0].GetActivePeriod()[0].GetStart())
		})
	}
}

func FuzzBuildOverlay(f *testing.F) {
	tt := newBuilder().Build(f)
	duplicate := trip{ID: "t1", Stops: oneMinuteLate}.ToProto()
	duplicate.Trip.ScheduleRelationship = gtfsrt.TripDescriptor_DUPLICATED.Enum()
	duplicate.TripProperties = &gtfsrt.TripUpdate_TripProperties{TripId: new("copy"), StartDate: new("20270113"), StartTime: new("10:05:00")}
	f.Add(realtimetest.EncodeEntities(f, now, &gtfsrt.FeedEntity{TripUpdate: duplicate}))
	f.Add(realtimetest.Encode(f, now, trip{ID: "t1", Stops: []stop{{Sequence: 1, Delay: 900}, {ID: "B", IsSkipped: true}, {ID: "D", Time: now}}}))
	f.Add(realtimetest.Encode(f, now, trip{Route: "11", Date: "20270113", StartTime: "08:00:00", IsCancelled: true}))
	f.Add(realtimetest.Encode(f, now, trip{ID: "x", Route: "11", IsAdded: true, Stops: []stop{{ID: "A", Time: now}, {ID: "B", Time: now, Delay: -5}}}))

	f.Fuzz(func(t *testing.T, body []byte) {
		message, err := realtime.ReadMessage(bytes.NewReader(body), tt)
		if err != nil {
			return
		}
		overlay, _ := realtime.BuildOverlay(tt, message)
		for _, update := range overlay.Updates() {
			requireIncreasingTimes(t, overlay.ScheduledRun(tt, update.Trip, update.Date))
		}
		for _, added := range overlay.AddedTrips() {
			requireIncreasingTimes(t, added.Run())
		}
	})
}
