package accessibility

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
)

// Facility is a lift in Deutsche Bahn's FaSta.
type Facility struct {
	Number        int64
	StationNumber int
	Description   string
	State         LiftState
}

// ParseFacilities parses the response of FaSta's /facilities. It drops escalators and units without a station.
func ParseFacilities(body []byte) ([]Facility, error) {
	var records []struct {
		EquipmentNumber int64  `json:"equipmentnumber"`
		StationNumber   int    `json:"stationnumber"`
		Type            string `json:"type"`
		State           string `json:"state"`
		Description     string `json:"description"`
	}
	if err := json.Unmarshal(body, &records); err != nil {
		return nil, fmt.Errorf("parse FaSta facilities: %w", err)
	}
	var facilities []Facility
	for _, record := range records {
		if record.Type == "ELEVATOR" && record.StationNumber != 0 {
			facilities = append(facilities, Facility{
				Number:        record.EquipmentNumber,
				StationNumber: record.StationNumber,
				Description:   strings.TrimSpace(record.Description),
				State:         convertLiftState(record.State),
			})
		}
	}
	if len(facilities) == 0 {
		return nil, errors.New("parse FaSta facilities: response has no lift")
	}
	return facilities, nil
}

// MarkUnknown returns a copy of facilities in which every state is LiftUnknown.
func MarkUnknown(facilities []Facility) []Facility {
	marked := slices.Clone(facilities)
	for index := range marked {
		marked[index].State = LiftUnknown
	}
	return marked
}

func convertLiftState(state string) LiftState {
	switch state {
	case "ACTIVE":
		return LiftActive
	case "INACTIVE":
		return LiftInactive
	default:
		return LiftUnknown
	}
}
