package vehicle

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
)

// makePoints converts pairs of kilometres east and north into points near the equator.
func makePoints(kilometers ...float64) []geo.Point {
	var points []geo.Point
	for i := 0; i < len(kilometers); i += 2 {
		points = append(points, geo.Point{
			Lon: kilometers[i] * 1000 / geo.MetersPerDegree,
			Lat: kilometers[i+1] * 1000 / geo.MetersPerDegree,
		})
	}
	return points
}

// measureStopKilometers returns each stop's distance along the path.
func measureStopKilometers(path Path) []float64 {
	distances := []float64{0}
	for i := 1; i < len(path.Points); i++ {
		distances = append(distances, distances[i-1]+geo.Distance(path.Points[i-1], path.Points[i])/1000)
	}
	var result []float64
	for _, index := range path.StopPointIndexes {
		result = append(result, distances[index])
	}
	return result
}

func TestBuildPath(t *testing.T) {
	tests := map[string]struct {
		stops, shape       []geo.Point
		expectedKilometers []float64
	}{
		"follows the shape around a corner": {
			stops: makePoints(0, 0, 3, 4), shape: makePoints(0, 0, 3, 0, 3, 4), expectedKilometers: []float64{0, 7},
		},
		"trims the shape to the stops": {
			stops: makePoints(1, 0.02, 2, -0.02), shape: makePoints(0, 0, 9, 0), expectedKilometers: []float64{0, 1},
		},
		"puts the second visit of a loop at the end": {
			stops: makePoints(0, 0, 2, 2, 0, 0), shape: makePoints(0, 0, 2, 0, 2, 2, 0, 2, 0, 0), expectedKilometers: []float64{0, 4, 8},
		},
		"uses the return pass of an out-and-back shape": {
			stops: makePoints(0, 0, 1, 0, 2, 0, 1, 0, 0, 0), shape: makePoints(0, 0, 2, 0, 0, 0), expectedKilometers: []float64{0, 1, 2, 3, 4},
		},
		"keeps the stop order where a later pass is nearer": {
			stops: makePoints(0, 0, 1, 0.015, 2, 0, 0, 0.02), shape: makePoints(0, 0, 2, 0, 2, 0.02, 0, 0.02), expectedKilometers: []float64{0, 1, 2, 4.02},
		},
		"runs straight without a shape": {
			stops: makePoints(0, 0, 3, 4), expectedKilometers: []float64{0, 5},
		},
		"runs straight where the shape misses a stop": {
			stops: makePoints(0, 0, 3, 4), shape: makePoints(0, 0, 3, 0), expectedKilometers: []float64{0, 5},
		},
		"runs straight where the shape is reversed": {
			stops: makePoints(0, 0, 3, 4), shape: makePoints(3, 4, 3, 0, 0, 0), expectedKilometers: []float64{0, 5},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.InDeltaSlice(t, test.expectedKilometers, measureStopKilometers(buildPath(test.stops, test.shape)), 0.005)
		})
	}
}

func TestSliceStartsAtItsFirstStop(t *testing.T) {
	path := buildPath(makePoints(0, 0, 1, 0, 3, 4), makePoints(0, 0, 3, 0, 3, 4))

	assert.InDeltaSlice(t, []float64{0, 6}, measureStopKilometers(path.Slice(1, 2)), 0.005)
}

func TestSimplifyPointsKeepsOnlyCornersBeyondTheTolerance(t *testing.T) {
	simplified := simplifyPoints(makePoints(0, 0, 1, 0.004, 2, 0, 2, 1), 5)

	require.Equal(t, makePoints(0, 0, 2, 0, 2, 1), simplified)
}

func TestEncodePolylineUsesFiveDecimalPlaces(t *testing.T) {
	assert.Equal(t, "??A@", encodePolyline([]geo.Point{{}, {Lat: 0.00001, Lon: -0.00001}}))
}
