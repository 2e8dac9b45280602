package journey

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func generateLocation(tt *timetable.Timetable, random *rand.Rand) Location {
	for {
		platform := tt.Platforms[random.IntN(len(tt.Platforms))]
		if len(platform.Visits) == 0 {
			continue
		}
		if random.IntN(4) == 0 {
			return Location{Stop: NoStop, Position: geo.Point{Lat: platform.Position.Lat + random.Float64()*0.008, Lon: platform.Position.Lon}}
		}
		return Location{Stop: platform.Stop, Position: tt.Stops[platform.Stop].Position}
	}
}

// generateQuery returns a query that is too long for a direct walk, which the brute-force search does not model.
func generateQuery(tt *timetable.Timetable, random *rand.Rand, start time.Time) Query {
	for {
		query := Query{
			From:     generateLocation(tt, random),
			To:       generateLocation(tt, random),
			Time:     start.Add(time.Duration(random.IntN(randomMinuteCount+60)) * time.Minute),
			ArriveBy: random.IntN(2) == 0,
			Filters:  Filters{TicketCoveredOnly: random.IntN(4) == 0, StepFreeOnly: random.IntN(4) == 0},
		}
		if geo.Distance(query.From.Position, query.To.Position) > maxDirectWalkMeters {
			return query
		}
	}
}

func TestPlanEqualsBruteForceOnRandomNetworks(t *testing.T) {
	const networkCount, queryCount = 60, 20
	now := timetabletest.ParseTime(t, "2027-01-11 22:30")
	planner := newPlanner(1)
	journeyCount := 0
	for seed := range uint64(networkCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		snapshot := buildRandomSnapshot(t, random, now)
		tt := snapshot.Timetable
		for range queryCount {
			query := generateQuery(tt, random, now)
			description := fmt.Sprintf("seed %d, query %+v", seed, query)
			bruteForce := newBruteForce(snapshot, query)

			journeys, err := planner.Plan(t.Context(), snapshot, query, now)

			require.NoError(t, err, description)
			var actual []outcome
			for _, journey := range journeys {
				require.True(t, bruteForce.isFeasible(journey), description)
				actual = append(actual, outcome{journey.Departure().Unix(), journey.Arrival().Unix(), journey.CountTransfers()})
			}
			require.ElementsMatch(t, bruteForce.findBestOutcomes(), actual, description)
			journeyCount += len(journeys)
		}
	}
	require.Greater(t, journeyCount, 2*networkCount*queryCount, "the random networks must be connected enough to test anything")
}
