package httpapi

import (
	"context"
	"net/http"

	"bimmel/server/api"
	"bimmel/server/internal/departure"
)

const offlinePackDays = 7

// GetOfflinePack lists a stop's scheduled departures for seven calendar days, or to the end of the timetable.
func (s *Server) GetOfflinePack(_ context.Context, request api.GetOfflinePackRequestObject) (api.GetOfflinePackResponseObject, error) {
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	tt := snapshot.Timetable
	stop, err := findStop(tt, "stopId", request.Params.StopID)
	if err != nil {
		return nil, err
	}
	today := tt.DateOf(s.Now())
	if today > tt.LastDate {
		return nil, newError(http.StatusServiceUnavailable, "timetable_expired", "the timetable ended on %s", tt.LastDate)
	}
	lastDate := min(today+offlinePackDays-1, tt.LastDate)
	query := departure.Query{Stop: stop, From: today.Midnight(tt.Location), Until: (lastDate + 1).Midnight(tt.Location)}
	return api.GetOfflinePack200JSONResponse{
		Stop:       encodeStop(snapshot, stop),
		Lines:      encodeStopLines(tt, nil, stop),
		ValidFrom:  today.String(),
		ValidTo:    lastDate.String(),
		Departures: encodeDepartures(snapshot, nil, query),
	}, nil
}
