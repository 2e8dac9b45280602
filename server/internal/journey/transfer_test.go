package journey

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

func TestTransferNeedsItsMinimumTime(t *testing.T) {
	f := newFixture(t, newFeed("in: A 08:00, B 08:10", "out1: B 08:10:59, C 08:20", "out2: B 08:11, C 08:21"))

	assert.Equal(t, []string{"A in B out2 C"}, f.describeJourneys("A", "C", "08:00"))
}

func TestTransferToAnotherStopIsAWalk(t *testing.T) {
	f := newFixture(t, addNearbyStops(newFeed("in: A 08:00, B 08:10", "out1: C 08:14, D 08:20", "out2: C 08:15, D 08:21"), "B", "C"))

	assert.Equal(t, []string{"A in B walk C out2 D"}, f.describeJourneys("A", "D", "08:00"))
}

func TestTransferRulesOverrideTheDefault(t *testing.T) {
	for name, test := range map[string]struct {
		rule     timetabletest.Transfer
		expected []string
	}{
		"stop time":      {timetabletest.Transfer{Type: 2, Seconds: 300}, []string{"A in B out2 C"}},
		"forbidden stop": {timetabletest.Transfer{Type: 3}, nil},
		"forbidden trip": {timetabletest.Transfer{Type: 3, FromTrip: "in", ToTrip: "out1"}, []string{"A in B out2 C"}},
		"line time":      {timetabletest.Transfer{Type: 2, Seconds: 300, FromRoute: "in", ToRoute: "out"}, []string{"A in B out2 C"}},
		"other line":     {timetabletest.Transfer{Type: 3, FromRoute: "out", ToRoute: "in"}, []string{"A in B out1 C"}},
	} {
		t.Run(name, func(t *testing.T) {
			test.rule.From, test.rule.To = "B", "B"
			f := newFixture(t, newFeed("in: A 08:00, B 08:10", "out1: B 08:12, C 08:20", "out2: B 08:22, C 08:30").AddTransfer(test.rule))

			assert.Equal(t, test.expected, f.describeJourneys("A", "C", "08:00"))
		})
	}
}

func TestStricterRuleSurvivesTheLimitOnRuleNodes(t *testing.T) {
	builder := newFeed("in: A 08:00, B 08:10", "out1: B 08:12, C 08:20", "out2: B 08:22, C 08:30")
	for index := range 2 * maxRuleNodesPerStop {
		id := fmt.Sprint("other", index)
		builder.AddTrip(timetabletest.Trip{ID: id, Calls: fmt.Sprintf("B 10:%02d:%02d, D 11:00", index/60, index%60)})
		builder.AddTransfer(timetabletest.Transfer{From: "B", To: "B", Type: 1, FromTrip: "in", ToTrip: id})
	}
	f := newFixture(t, builder.AddTransfer(timetabletest.Transfer{From: "B", To: "B", Type: 3, FromTrip: "in", ToTrip: "out1"}))

	assert.Equal(t, []string{"A in B out2 C"}, f.describeJourneys("A", "C", "08:00"))
	assert.Len(t, buildTransferGraph(f.snapshot.Timetable).ruleNodes, maxRuleNodesPerStop)
}

func TestLinesWithSharedStopsTransferThereWithoutAWalk(t *testing.T) {
	builder := newFeed("in: A 08:00, B 08:10, C 08:11, D 08:12, X 08:13", "out: Y 08:19, B 08:20, C 08:22, D 08:22:30, E 08:30")

	journeys := newFixture(t, addNearbyStops(builder, "Y", "B", "C", "D", "X")).describeJourneys("A", "E", "08:00")

	assert.Equal(t, []string{"A in C out E"}, journeys, "C leaves the most time")
}

func TestMiddleRideLeavesTimeAtBothTransfers(t *testing.T) {
	f := newFixture(t, newFeed("in: A 08:00, B 08:10", "out: C 08:42, D 09:00",
		"tram1: B 08:11, C 08:21", "tram2: B 08:21, C 08:31", "tram3: B 08:31, C 08:41"))

	assert.Equal(t, []string{"A in B tram2 C out D"}, f.describeJourneys("A", "D", "08:00"))
}

func newStaySeatedFeed() *timetabletest.Builder {
	return newFeed("in: A 08:00, B 08:10", "out: B 08:10, C 08:20").
		AddTransfer(timetabletest.Transfer{From: "B", To: "B", Type: 4, FromTrip: "in", ToTrip: "out"})
}

func TestStayingSeatedIsNoTransfer(t *testing.T) {
	journey := newFixture(t, newStaySeatedFeed()).planSingleJourney("A", "C", "08:00")

	require.Len(t, journey.Legs, 2)
	assert.True(t, journey.Legs[1].Ride.StaysSeated)
	assert.Nil(t, journey.Legs[1].Ride.Transfer)
	assert.Zero(t, journey.CountTransfers())
}

func TestStayingSeatedReachesBothPortionsOfASplittingTrain(t *testing.T) {
	f := newFixture(t, newStaySeatedFeed().AddTrip(timetabletest.Trip{ID: "branch", Calls: "B 08:10, D 08:25"}).
		AddTransfer(timetabletest.Transfer{From: "B", To: "B", Type: 4, FromTrip: "in", ToTrip: "branch"}))

	assert.Equal(t, []string{"A in B out C"}, f.describeJourneys("A", "C", "08:00"))
	assert.Equal(t, []string{"A in B branch D"}, f.describeJourneys("A", "D", "08:00"))
}

func TestStayingSeatedContinuesOntoTheNextServiceDate(t *testing.T) {
	f := newFixture(t, newFeed("in: A 23:50, B 24:10", "out: B 00:10, C 00:20").
		AddTransfer(timetabletest.Transfer{From: "B", To: "B", Type: 4, FromTrip: "in", ToTrip: "out"}))

	assert.Equal(t, f.parseTime("2027-01-12 00:20"), new(f.planSingleJourney("A", "C", "23:00")).Arrival())
}

func TestCancelledContinuationEndsTheRide(t *testing.T) {
	f := newFixture(t, newStaySeatedFeed(), realtimetest.Trip{ID: "out", Date: "20270111", IsCancelled: true})

	assert.Empty(t, f.describeJourneys("A", "C", "08:00"))
	assert.Equal(t, []string{"A in B"}, f.describeJourneys("A", "B", "08:00"))
}
