package journey

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/feed"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

func (f *fixture) planID(from, to, clock string) string {
	id, err := new(f.planSingleJourney(from, to, clock)).EncodeID(f.snapshot.Timetable)
	require.NoError(f.t, err)
	return id
}

func (f *fixture) refreshJourney(id string) Journey {
	journey, err := f.planner.Refresh(f.t.Context(), f.snapshot, id, f.now)
	require.NoError(f.t, err)
	return journey
}

func TestRefreshRebuildsThePlannedJourney(t *testing.T) {
	f := newFixture(t, addNearbyStops(newStaySeatedFeed(), "A"))
	f.filters = Filters{TicketCoveredOnly: true, StepFreeOnly: true}

	for _, destination := range []string{"C", "A"} {
		assert.Equal(t, f.planSingleJourney("51.202,13.7", destination, "07:50"), f.refreshJourney(f.planID("51.202,13.7", destination, "07:50")))
	}
}

func TestTightTransferNamesTheNextConnection(t *testing.T) {
	f := newFixture(t, newConnectionFeed())

	transfer := f.refreshJourney(f.planID("A", "C", "08:00")).Legs[1].Ride.Transfer

	assert.True(t, transfer.IsTight())
	assert.False(t, transfer.IsBroken())
	assert.Equal(t, f.parseTime("08:42"), transfer.NextArrival)
}

func TestDelayAfterPlanningBreaksTheTransfer(t *testing.T) {
	f := newFixture(t, newConnectionFeed())
	id := f.planID("A", "C", "08:00")
	f.setUpdates(delayTrip("in", 300))

	transfer := f.refreshJourney(id).Legs[1].Ride.Transfer

	assert.True(t, transfer.IsBroken())
	assert.EqualValues(t, -180, transfer.ExpectedGap)
	assert.Equal(t, f.parseTime("08:42"), transfer.NextArrival)
}

func TestNextConnectionKeepsTheFilters(t *testing.T) {
	f := newFixture(t, newConnectionFeed().
		AddRoute(timetabletest.Route{ID: "ICE", Type: routeTypeLongDistance}).
		AddTrip(timetabletest.Trip{ID: "ICE", Route: "ICE", Calls: "B 08:20, C 08:25"}))
	f.filters.TicketCoveredOnly = true

	assert.Equal(t, f.parseTime("08:42"), f.refreshJourney(f.planID("A", "C", "08:00")).Legs[1].Ride.Transfer.NextArrival)
}

func TestRefreshKeepsACancelledRide(t *testing.T) {
	f := newFixture(t, newConnectionFeed())
	id := f.planID("A", "C", "08:00")
	f.setUpdates(realtimetest.Trip{ID: "out2", IsCancelled: true})

	assert.True(t, f.refreshJourney(id).Legs[1].Ride.IsCancelled())
}

func TestIDExpiresWithItsTrips(t *testing.T) {
	for trip, expected := range map[string]error{
		"in: A 08:00, B 08:10":    nil,
		"other: A 08:00, B 08:10": ErrExpired,
		"in: A 09:00, B 09:10":    ErrExpired,
		"in: B 08:00, A 08:10":    ErrExpired,
	} {
		f := newFixture(t, newConnectionFeed())
		id := f.planID("A", "B", "08:00")

		_, err := f.planner.Refresh(t.Context(), feed.NewSnapshot(newFeed(trip).Build(t)), id, f.now)

		assert.ErrorIs(t, err, expected, trip)
	}
}

func FuzzRefresh(f *testing.F) {
	snapshot, now := feed.NewSnapshot(newConnectionFeed().Build(f)), timetabletest.ParseTime(f, testDate+" 08:00")
	planner := newPlanner(1)
	from, _ := ParseLocation(snapshot.Timetable, "A")
	to, _ := ParseLocation(snapshot.Timetable, "C")
	journeys, err := planner.Plan(f.Context(), snapshot, Query{From: from, To: to, Time: now}, now)
	require.NoError(f, err)
	id, err := journeys[0].EncodeID(snapshot.Timetable)
	require.NoError(f, err)
	content, err := base64.RawURLEncoding.DecodeString(id)
	require.NoError(f, err)
	f.Add(content)
	f.Add([]byte(`{"v":1,"f":"A","t":"51,13","w":9223372036854775807}`))
	f.Add([]byte(`{"v":1,"f":"A","t":"C","r":[{"i":"in","d":20829,"b":-1,"a":99}]}`))

	f.Fuzz(func(t *testing.T, content []byte) {
		journey, err := planner.Refresh(t.Context(), snapshot, base64.RawURLEncoding.EncodeToString(content), now)
		if err != nil {
			require.Contains(t, []error{ErrInvalidID, ErrExpired}, err)
		} else {
			require.NotEmpty(t, journey.Legs)
		}
	})
}
