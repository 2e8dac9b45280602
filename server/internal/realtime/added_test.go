package realtime_test

import (
	"testing"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/protobuf/encoding/protowire"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func newAddedTrip(t *testing.T) trip {
	return trip{ID: "extra", Route: "11", IsAdded: true, Stops: []stop{{ID: "B", Time: parseClock(t, "09:00")}, {ID: "D", Time: parseClock(t, "09:15")}}}
}

func formatCalls(tt *timetable.Timetable, run realtime.Run) []string {
	var calls []string
	for position, platform := range run.Platforms {
		calls = append(calls, tt.Platforms[platform].ID+tt.TimeAt(run.Date, run.StopTimes[position].Departure).Format(" 15:04"))
	}
	return calls
}

func TestAddedAndNewTripsListTheirStops(t *testing.T) {
	tt := newBuilder().Build(t)
	for name, relationship := range map[string]gtfsrt.TripDescriptor_ScheduleRelationship{"ADDED": 1, "NEW": 8} {
		t.Run(name, func(t *testing.T) {
			update := newAddedTrip(t).ToProto()
			update.Trip.ScheduleRelationship = &relationship

			overlay, _ := applyUpdates(t, tt, update)

			run := findRun(t, tt, overlay, "extra")
			assert.Equal(t, []string{"B 09:00", "D 09:15"}, formatCalls(tt, run))
			assert.Equal(t, "D", run.Headsign)
			assert.Equal(t, "11", tt.Lines[run.Line].ShortName)
		})
	}
}

func TestAddedTripIsIndexedByStop(t *testing.T) {
	tt := newBuilder().Build(t)

	overlay := realtimetest.BuildOverlay(t, tt, now, newAddedTrip(t))

	assert.Equal(t, []realtime.AddedCall{{Trip: overlay.FindAddedTrip("extra", today), Position: 1}}, overlay.AddedCalls(timetabletest.FindStop(t, tt, "D")))
}

func TestAddedTripsPlannedTimeExcludesItsDelay(t *testing.T) {
	tt := newBuilder().Build(t)
	added := newAddedTrip(t)
	added.Stops[1].Delay = 120

	run := findRun(t, tt, realtimetest.BuildOverlay(t, tt, now, added), "extra")

	assert.Equal(t, []string{"B 09:00", "D 09:13"}, formatCalls(tt, run))
	assert.Equal(t, []string{"0", "120"}, formatStops(run))
}

func TestAddedTripTakesItsHeadsignFromTheFeed(t *testing.T) {
	tt := newBuilder().Build(t)
	update := newAddedTrip(t).ToProto()
	update.TripProperties = &gtfsrt.TripUpdate_TripProperties{}
	update.TripProperties.ProtoReflect().SetUnknown(protowire.AppendString(protowire.AppendTag(nil, 5, protowire.BytesType), "Stadion"))

	overlay, _ := applyUpdates(t, tt, update)

	assert.Equal(t, "Stadion", findRun(t, tt, overlay, "extra").Headsign)
}

func TestAddedTripOmitsUnusableStops(t *testing.T) {
	tt := newBuilder().Build(t)
	added := newAddedTrip(t)
	added.Stops = append(added.Stops, stop{ID: "unknown", Time: parseClock(t, "09:20")}, stop{ID: "A", Time: parseClock(t, "08:00")}, stop{ID: "E"})

	run := findRun(t, tt, realtimetest.BuildOverlay(t, tt, now, added), "extra")

	assert.Equal(t, []string{"B 09:00", "D 09:15"}, formatCalls(tt, run))
}

func TestAddedTripWithOneStopIsDropped(t *testing.T) {
	tt := newBuilder().Build(t)
	added := newAddedTrip(t)
	added.Stops = added.Stops[:1]

	overlay, _ := applyUpdates(t, tt, added.ToProto())

	assert.Empty(t, overlay.AddedTrips())
}

func TestScheduledTripMarkedAsAddedIsNotDoubled(t *testing.T) {
	tt := newBuilder().Build(t)

	overlay := realtimetest.BuildOverlay(t, tt, now,
		trip{ID: "t1", IsAdded: true, Stops: []stop{{ID: "D", Time: parseClock(t, "08:31")}, {ID: "E", Time: parseClock(t, "08:41")}}})

	assert.Empty(t, overlay.AddedTrips())
	assert.Equal(t, []string{"?", "?", "?", "60", "60"}, formatStops(findRun(t, tt, overlay, "t1")))
}

func TestReplacementHidesTheScheduledRun(t *testing.T) {
	tt := newBuilder().Build(t)
	update := trip{ID: "t1", Stops: newAddedTrip(t).Stops}.ToProto()
	const replacement gtfsrt.TripDescriptor_ScheduleRelationship = 5
	update.Trip.ScheduleRelationship = replacement.Enum()

	overlay, _ := applyUpdates(t, tt, update)

	assert.Equal(t, []string{"B 09:00", "D 09:15"}, formatCalls(tt, findRun(t, tt, overlay, "t1")))
	require.Len(t, overlay.Updates(), 1)
	assert.True(t, overlay.Updates()[0].IsHidden)
}

func TestDuplicateRunsBesideTheOriginal(t *testing.T) {
	tt := newBuilder().Build(t)
	update := trip{ID: "t1", Stops: []stop{{Sequence: 5, Delay: 60}}}.ToProto()
	update.Trip.ScheduleRelationship = gtfsrt.TripDescriptor_DUPLICATED.Enum()
	update.TripProperties = &gtfsrt.TripUpdate_TripProperties{TripId: new("copy"), StartDate: new("20270113"), StartTime: new("10:05:00")}

	overlay, _ := applyUpdates(t, tt, update)

	duplicate := findRun(t, tt, overlay, "copy")
	assert.Equal(t, []string{"A 10:05", "B 10:15", "C 10:25", "D 10:35", "E 10:45"}, formatCalls(tt, duplicate))
	assert.Equal(t, []string{"?", "?", "?", "?", "60"}, formatStops(duplicate))
	assert.Empty(t, overlay.Updates())
}
