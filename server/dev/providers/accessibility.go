package providers

import (
	"fmt"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"

	"bimmel/server/dev/demo"
)

const dresdenIDPrefix = "de:14612:"

// The values of best_einstieg in Dresden's layer.
const (
	boardingStepFree   = 10
	boardingWithRamp   = 20
	boardingImpossible = 40
)

// stepFreeStopIDs are step-free on all platforms. Other Dresden stops get a pseudo-random class.
var stepFreeStopIDs = []string{postplatzID, mainStationID, "de:14612:5", "de:14612:13", "de:14612:16"}

// liftState is a FaSta state and its explanation.
type liftState struct {
	state, explanation string
}

// faultyLifts are keyed by stop ID. The state applies to the stop's first lift.
var faultyLifts = map[string]liftState{
	mainStationID:    {"INACTIVE", "not available"},
	"de:14511:30062": {"UNKNOWN", "monitoring not available"},
}

func requireCredentials(c *fiber.Ctx) error {
	if c.Get("DB-Client-Id") != deutscheBahnClientID || c.Get("DB-Api-Key") != deutscheBahnAPIKey {
		return fiber.ErrUnauthorized
	}
	return c.Next()
}

// serveStations imitates StaDa.
func (s *server) serveStations(c *fiber.Ctx) error {
	var stations []fiber.Map
	for _, stop := range s.network.Stops {
		if stop.StationNumber == 0 {
			continue
		}
		stations = append(stations, fiber.Map{
			"number":            stop.StationNumber,
			"name":              stop.Name,
			"ifopt":             stop.ID,
			"hasSteplessAccess": stop.SteplessAccess,
			"evaNumbers":        []fiber.Map{},
		})
	}
	return c.JSON(fiber.Map{"offset": 0, "limit": 10000, "total": len(stations), "result": stations})
}

// serveFacilities imitates FaSta. A step-free station with over two tracks has a lift for each pair of them.
func (s *server) serveFacilities(c *fiber.Ctx) error {
	var facilities []fiber.Map
	for _, stop := range s.network.Stops {
		trackCount := countTracks(stop)
		if trackCount <= 2 || stop.SteplessAccess != "yes" {
			continue
		}
		for track := 1; track < trackCount; track += 2 {
			lift, isFaulty := faultyLifts[stop.ID]
			if !isFaulty || track > 1 {
				lift = liftState{"ACTIVE", "available"}
			}
			facilities = append(facilities, fiber.Map{
				"equipmentnumber":  10_000_000 + stop.StationNumber*100 + track,
				"stationnumber":    stop.StationNumber,
				"type":             "ELEVATOR",
				"description":      fmt.Sprintf("zu Gleis %d/%d", track, track+1),
				"state":            lift.state,
				"stateExplanation": lift.explanation,
				"geocoordX":        stop.Position.Lon,
				"geocoordY":        stop.Position.Lat,
				"operatorname":     "DB InfraGO",
			})
		}
	}
	return c.JSON(facilities)
}

func countTracks(stop *demo.Stop) int {
	trackCount := 0
	for _, platform := range stop.Platforms {
		if platform.IsRail {
			trackCount++
		}
	}
	return trackCount
}

// serveStepFreeLayer imitates Dresden's GeoJSON layer of tram and bus platforms.
func (s *server) serveStepFreeLayer(c *fiber.Ctx) error {
	var features []fiber.Map
	for _, stop := range s.network.Stops {
		for _, platform := range stop.Platforms {
			if platform.IsRail || !strings.HasPrefix(stop.ID, dresdenIDPrefix) {
				continue
			}
			features = append(features, fiber.Map{
				"type":     "Feature",
				"geometry": fiber.Map{"type": "Point", "coordinates": []float64{platform.Position.Lon, platform.Position.Lat}},
				"properties": fiber.Map{
					"globale_id":    platform.ID,
					"hst_name":      strings.TrimPrefix(stop.Name, "Dresden "),
					"steig":         platform.Code,
					"best_einstieg": computeBoardingClass(stop),
				},
			})
		}
	}
	return c.JSON(fiber.Map{"type": "FeatureCollection", "features": features})
}

func computeBoardingClass(stop *demo.Stop) int {
	switch percentile := computeHash(stop.ID, 0) % 100; {
	case percentile < 65 || slices.Contains(stepFreeStopIDs, stop.ID):
		return boardingStepFree
	case percentile < 85:
		return boardingWithRamp
	default:
		return boardingImpossible
	}
}
