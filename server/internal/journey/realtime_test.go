package journey

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

// newConnectionFeed has a planned transfer of two minutes from "in" to "out2".
func newConnectionFeed() *timetabletest.Builder {
	return newFeed("in: A 08:00, B 08:10", "out1: B 08:02, C 08:12", "out2: B 08:12, C 08:22", "out3: B 08:32, C 08:42")
}

func TestRealtimeDataChangesTheConnection(t *testing.T) {
	for name, test := range map[string]struct {
		update   realtimetest.Trip
		expected string
	}{
		"delay breaks it": {delayTrip("in", 120), "A in B out3 C"},
		"delay makes it":  {delayTrip("out1", 9*60), "A in B out1 C"},
		"cancelled trip":  {realtimetest.Trip{ID: "out2", IsCancelled: true}, "A in B out3 C"},
		"skipped stop":    {realtimetest.Trip{ID: "out2", Stops: []realtimetest.Stop{{Sequence: 1, IsSkipped: true}}}, "A in B out3 C"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, newConnectionFeed(), test.update)

			assert.Equal(t, []string{test.expected}, f.describeJourneys("A", "C", "08:00"))
		})
	}
}

func TestLateTripCanBeBoardedAfterItsPlannedTime(t *testing.T) {
	f := newFixture(t, newConnectionFeed(), delayTrip("in", 7*60))

	assert.Equal(t, f.parseTime("08:07"), new(f.planSingleJourney("A", "B", "08:03")).Departure())
}

func TestAddedTripIsUsed(t *testing.T) {
	f := newFixture(t, newConnectionFeed())
	f.setUpdates(realtimetest.Trip{ID: "extra", IsAdded: true, Route: "in", Stops: []realtimetest.Stop{
		{ID: "A", Time: f.parseTime("08:05")}, {ID: "C", Time: f.parseTime("08:15")},
	}})

	assert.Equal(t, []string{"A extra C"}, f.describeJourneys("A", "C", "08:00"))
}

func TestPlatformChangeLengthensTheTransfer(t *testing.T) {
	builder := newConnectionFeed().
		AddStop(timetabletest.Stop{ID: "B", Parent: "station", Lat: 51.2, Lon: 13.7}).
		AddStop(timetabletest.Stop{ID: "far", Parent: "station", Lat: 51.202, Lon: 13.7})
	f := newFixture(t, builder, realtimetest.Trip{ID: "out2", Stops: []realtimetest.Stop{{Sequence: 1, NewPlatform: "far"}}})

	assert.Equal(t, []string{"A in station out3 C"}, f.describeJourneys("A", "C", "08:00"))
}

func TestNewOverlayAppliesToTheNextSearch(t *testing.T) {
	f := newFixture(t, newConnectionFeed())
	assert.Equal(t, []string{"A in B out2 C"}, f.describeJourneys("A", "C", "08:00"))

	f.setUpdates(delayTrip("in", 120))

	assert.Equal(t, []string{"A in B out3 C"}, f.describeJourneys("A", "C", "08:00"))
}

func TestStaleOverlayIsIgnored(t *testing.T) {
	f := newFixture(t, newConnectionFeed(), delayTrip("in", 120))
	f.now = f.now.Add(realtime.MaxAge + time.Second)

	assert.Equal(t, []string{"A in B out2 C"}, f.describeJourneys("A", "C", "08:00"))
}
