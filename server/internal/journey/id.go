package journey

import (
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"hash/crc32"
	"time"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

const (
	// MaxIDLength is the longest journey ID that Refresh accepts, in bytes.
	MaxIDLength     = 3500
	idFormatVersion = 1
)

// Errors for a journey ID.
var (
	ErrInvalidID = errors.New("the journey ID is malformed")
	ErrExpired   = errors.New("the timetable no longer has the journey's stops or trips")
)

// idContent describes a journey completely, so that any replica can rebuild it and the server stores nothing.
type idContent struct {
	Version           int    `json:"v"`
	From              string `json:"f"`
	To                string `json:"t"`
	TicketCoveredOnly bool   `json:"c,omitempty"`
	StepFreeOnly      bool   `json:"s,omitempty"`
	// WalkDeparture is the Unix time at which a journey without rides starts.
	WalkDeparture int64    `json:"w,omitempty"`
	Rides         []idRide `json:"r,omitempty"`
}

type idRide struct {
	TripID string         `json:"i"`
	Date   timetable.Date `json:"d"`
	Board  int            `json:"b"`
	Alight int            `json:"a"`
	// Checksum detects a new timetable that uses TripID for another trip.
	Checksum    uint32 `json:"h"`
	StaysSeated bool   `json:"s,omitempty"`
}

// EncodeID returns the ID that Planner.Refresh accepts.
func (j *Journey) EncodeID(tt *timetable.Timetable) (string, error) {
	content := idContent{
		Version:           idFormatVersion,
		From:              j.From.Format(tt),
		To:                j.To.Format(tt),
		TicketCoveredOnly: j.Filters.TicketCoveredOnly,
		StepFreeOnly:      j.Filters.StepFreeOnly,
	}
	for _, ride := range j.Rides() {
		content.Rides = append(content.Rides, idRide{
			TripID: ride.Run.ID, Date: ride.Run.Date, Board: ride.Board, Alight: ride.Alight,
			Checksum: computeChecksum(tt, ride), StaysSeated: ride.StaysSeated,
		})
	}
	if len(content.Rides) == 0 {
		content.WalkDeparture = j.Departure().Unix()
	}
	encoded, err := json.Marshal(content)
	if err != nil {
		return "", fmt.Errorf("encode journey ID: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(encoded), nil
}

// decodeID rebuilds a journey with the given real-time data.
func decodeID(tt *timetable.Timetable, overlay *realtime.Overlay, id string) (Journey, error) {
	if len(id) > MaxIDLength {
		return Journey{}, ErrInvalidID
	}
	var content idContent
	encoded, err := base64.RawURLEncoding.DecodeString(id)
	if err != nil || json.Unmarshal(encoded, &content) != nil || content.Version != idFormatVersion {
		return Journey{}, ErrInvalidID
	}
	from, hasFrom := ParseLocation(tt, content.From)
	to, hasTo := ParseLocation(tt, content.To)
	if !hasFrom || !hasTo {
		return Journey{}, ErrExpired
	}
	journey := Journey{From: from, To: to, Filters: Filters{TicketCoveredOnly: content.TicketCoveredOnly, StepFreeOnly: content.StepFreeOnly}}
	if len(content.Rides) == 0 {
		departure := time.Unix(content.WalkDeparture, 0).In(tt.Location)
		if !isInTimetable(tt, departure) && !isInTimetable(tt, departure.AddDate(0, 0, 1)) {
			return Journey{}, ErrExpired
		}
		journey.Legs = []Leg{buildDirectWalk(from, to, departure)}
		return journey, nil
	}

	rides := make([]Ride, len(content.Rides))
	for index, stored := range content.Rides {
		run, ok := overlay.FindRun(tt, stored.TripID, stored.Date)
		if !ok || stored.Board < 0 || stored.Board >= stored.Alight || stored.Alight >= len(run.Platforms) {
			return Journey{}, ErrExpired
		}
		rides[index] = Ride{Run: run, Board: stored.Board, Alight: stored.Alight, StaysSeated: stored.StaysSeated}
		if computeChecksum(tt, &rides[index]) != stored.Checksum {
			return Journey{}, ErrExpired
		}
	}
	journey.Legs = buildLegs(tt, from, to, rides)
	if journey.CountTransfers() > MaxTransfers {
		return Journey{}, ErrInvalidID
	}
	return journey, nil
}

// computeChecksum covers the two stops of ride and its planned departure.
func computeChecksum(tt *timetable.Timetable, ride *Ride) uint32 {
	from, to := tt.StopOf(ride.Run.Platforms[ride.Board]), tt.StopOf(ride.Run.Platforms[ride.Alight])
	return crc32.ChecksumIEEE(fmt.Appendln(nil, from.ID, to.ID, ride.Run.StopTimes[ride.Board].Departure))
}
