package journey

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/accessibility"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func TestTransferIsTight(t *testing.T) {
	for name, test := range map[string]struct {
		transfer Transfer
		expected bool
	}{
		"two minutes to spare":      {Transfer{MinSeconds: 240, PlannedGap: 360, ExpectedGap: 360}, false},
		"less to spare":             {Transfer{MinSeconds: 240, PlannedGap: 359, ExpectedGap: 359}, true},
		"three minutes":             {Transfer{PlannedGap: 180, ExpectedGap: 180}, false},
		"under three minutes":       {Transfer{PlannedGap: 179, ExpectedGap: 179}, true},
		"shortened by a delay":      {Transfer{MinSeconds: 60, PlannedGap: 600, ExpectedGap: 120}, true},
		"long only through a delay": {Transfer{MinSeconds: 60, PlannedGap: 120, ExpectedGap: 600}, true},
	} {
		assert.Equal(t, test.expected, test.transfer.IsTight(), name)
	}
}

func TestTicketCoversLocalTransportOnly(t *testing.T) {
	for mode, expected := range map[timetable.Mode]bool{
		timetable.ModeTram: true, timetable.ModeBus: true, timetable.ModeSuburbanRail: true,
		timetable.ModeRegionalRail: true, timetable.ModeFerry: true,
		timetable.ModeLongDistanceRail: false, timetable.ModeCoach: false, timetable.ModeCableway: false,
	} {
		assert.Equal(t, expected, IsTicketCovered(mode), mode)
	}
}

func TestTicketFilterFindsTheRegionalTrainBehindSixFasterOnes(t *testing.T) {
	f := newFixture(t, newFeed("ICE: A 08:00, B 09:00", "RE1: A 08:05, B 10:00", "RE2: A 09:05, B 11:00").
		AddFrequency("ICE", "08:00", "11:00", 600).
		AddRoute(timetabletest.Route{ID: "ICE", Type: routeTypeLongDistance}).AddRoute(timetabletest.Route{ID: "RE", Type: routeTypeRegional}))
	assert.NotContains(t, f.describeJourneys("A", "B", "08:00"), "A RE1 B")

	f.filters.TicketCoveredOnly = true

	assert.Equal(t, []string{"A RE1 B", "A RE2 B"}, f.describeJourneys("A", "B", "08:00"))
	assert.Equal(t, []string{"A RE2 B"}, f.describeJourneys("A", "B", "08:06"))
}

func TestTicketFilterDoesNotStaySeatedIntoALongDistanceTrain(t *testing.T) {
	f := newFixture(t, newStaySeatedFeed().AddRoute(timetabletest.Route{ID: "out", Name: "IC 17", Type: routeTypeLongDistance}))
	f.filters.TicketCoveredOnly = true

	assert.Empty(t, f.describeJourneys("A", "C", "08:00"))
	assert.Equal(t, []string{"A in B"}, f.describeJourneys("A", "B", "08:00"))
}

// newTwoTransferFeed leads from A to D with a transfer at B, or more slowly with one at C.
func newTwoTransferFeed() *timetabletest.Builder {
	return newFeed("RE: A 08:00, B 08:10, C 08:20", "fast: B 08:20, D 08:30", "slow: C 08:30, D 08:40").
		AddRoute(timetabletest.Route{ID: "RE", Type: routeTypeRegional})
}

func TestStepFreeFilterRidesThroughAPlatformWithSteps(t *testing.T) {
	f := newFixture(t, newTwoTransferFeed().AddStop(timetabletest.Stop{ID: "B", Wheelchair: 2}))
	assert.Equal(t, []string{"A RE B fast D"}, f.describeJourneys("A", "D", "08:00"))

	f.filters.StepFreeOnly = true

	assert.Equal(t, []string{"A RE C slow D"}, f.describeJourneys("A", "D", "08:00"))
	assert.Empty(t, f.describeJourneys("A", "B", "08:00"))
	assert.Empty(t, f.describeJourneys("B", "D", "08:00"))
}

func TestStepFreeFilterAvoidsAStationWithALiftOutOfService(t *testing.T) {
	for state, expected := range map[accessibility.LiftState]string{
		accessibility.LiftActive:   "A RE B fast D",
		accessibility.LiftUnknown:  "A RE B fast D",
		accessibility.LiftInactive: "A RE C slow D",
	} {
		f := newFixture(t, newTwoTransferFeed())
		f.filters.StepFreeOnly = true
		f.snapshot.Accessibility, _ = accessibility.Build(f.snapshot.Timetable, accessibility.Sources{
			Stations:            []accessibility.Station{{Number: 1, NationalID: "B", StepFree: accessibility.StepFreeYes}},
			Facilities:          []accessibility.Facility{{Number: 7, StationNumber: 1, State: state}},
			FacilitiesCheckedAt: f.now,
		})

		assert.Equal(t, []string{expected}, f.describeJourneys("A", "D", "08:00"), state)
	}
}
