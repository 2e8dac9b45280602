package accessibility

import (
	"encoding/json"
	"fmt"
	"strconv"
)

// Values of the property best_einstieg. Classes 20 and 30 need a ramp or help, which is neither yes nor no.
const (
	boardingClassStepFree    = 10
	boardingClassNotPossible = 40
)

// ParseBoarding parses Dresden's GeoJSON layer L1233 into a value for each national platform ID.
// A platform that occurs twice gets the worse value.
func ParseBoarding(body []byte) (map[string]StepFree, error) {
	var response struct {
		// Description is set on an error, which the provider sends with status 200.
		Description string `json:"description"`
		Features    []struct {
			Properties struct {
				ID string `json:"globale_id"`
				// Class is a number, a string or null.
				Class any `json:"best_einstieg"`
			} `json:"properties"`
		} `json:"features"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return nil, fmt.Errorf("parse step-free layer: %w", err)
	}
	boarding := map[string]StepFree{}
	for _, feature := range response.Features {
		id, stepFree := feature.Properties.ID, convertBoardingClass(feature.Properties.Class)
		if previous, ok := boarding[id]; ok {
			stepFree = selectWorse(previous, stepFree)
		}
		if id != "" {
			boarding[id] = stepFree
		}
	}
	if len(boarding) == 0 {
		return nil, fmt.Errorf("parse step-free layer: no feature has a globale_id (description %.200q)", response.Description)
	}
	return boarding, nil
}

func convertBoardingClass(value any) StepFree {
	class, err := strconv.ParseFloat(fmt.Sprint(value), 64)
	switch {
	case err == nil && class == boardingClassStepFree:
		return StepFreeYes
	case err == nil && class >= boardingClassNotPossible:
		return StepFreeNo
	default:
		return StepFreeUnknown
	}
}
