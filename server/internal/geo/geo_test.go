package geo_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
)

var (
	dresden = geo.Point{Lat: 51.0404, Lon: 13.7320}
	leipzig = geo.Point{Lat: 51.3455, Lon: 12.3821}
)

func TestDistanceBetweenCities(t *testing.T) {
	assert.InDelta(t, 100_000, geo.Distance(dresden, leipzig), 200)
}

func TestBearingIsClockwiseFromNorth(t *testing.T) {
	assert.InDelta(t, 0, geo.Bearing(dresden, geo.Point{Lat: 52, Lon: dresden.Lon}), 0.01)
	assert.InDelta(t, 270, geo.Bearing(dresden, geo.Point{Lat: dresden.Lat, Lon: 13}), 0.01)
}

func TestNaNIsNotValidPoint(t *testing.T) {
	assert.False(t, geo.Point{Lat: math.NaN()}.IsValid())
}

func TestEstimateWalkAddsDetour(t *testing.T) {
	assert.Equal(t, geo.Walk{Meters: 390, Seconds: 312}, geo.EstimateWalk(300))
}

func TestParseBounds(t *testing.T) {
	bounds, err := geo.ParseBounds("11.36, 50.17, 15.05, 52.11")

	require.NoError(t, err)
	assert.Equal(t, geo.Bounds{West: 11.36, South: 50.17, East: 15.05, North: 52.11}, bounds)
}

func TestParseBoundsRejectsInvalidText(t *testing.T) {
	for _, text := range []string{"1,2,3", "a,2,3,4", "3,2,1,4", "1,2,3,91", "NaN,2,3,4"} {
		_, err := geo.ParseBounds(text)
		assert.ErrorContains(t, err, text)
	}
}

func TestIndexAgreesWithLinearSearch(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	points := make([]geo.Point, 2000)
	for i := range points {
		points[i] = geo.Point{Lat: 51 + random.Float64()/10, Lon: 13.7 + random.Float64()/10}
	}
	index := geo.NewIndex(points)

	for _, center := range points[:50] {
		expected, actual := map[int]float64{}, map[int]float64{}
		for i, point := range points {
			if meters := geo.Distance(center, point); meters <= 700 {
				expected[i] = meters
			}
		}
		for i, meters := range index.FindWithin(center, 700) {
			actual[i] = meters
		}
		assert.Equal(t, expected, actual)
	}
}
