package httpapi

import (
	"context"
	"fmt"
	"time"

	"bimmel/server/api"
	"bimmel/server/internal/departure"
	"bimmel/server/internal/timetable"
)

const (
	defaultBoardLimit = 20
	maxBoardLimit     = 200
	defaultBatchLimit = 3
	maxBatchLimit     = 20
	maxBatchStops     = 50

	// boardWindow is how far a board looks ahead.
	boardWindow = 24 * time.Hour
	// boardGracePeriod keeps a row on the current board for the minute in which it reads "now".
	boardGracePeriod = 59 * time.Second
)

// GetDepartures lists a stop's departures or arrivals.
func (s *Server) GetDepartures(_ context.Context, request api.GetDeparturesRequestObject) (api.GetDeparturesResponseObject, error) {
	params, now := request.Params, s.Now()
	if params.Type != nil && !params.Type.Valid() {
		return nil, newParameterError("type", *params.Type, "must be departures or arrivals")
	}
	from, err := parseTime("time", params.Time, now.Add(-boardGracePeriod))
	if err != nil {
		return nil, err
	}
	limit, err := parseInt("limit", params.Limit, defaultBoardLimit, 1, maxBoardLimit)
	if err != nil {
		return nil, err
	}
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	stop, err := findStop(snapshot.Timetable, "stopId", params.StopID)
	if err != nil {
		return nil, err
	}
	return api.GetDepartures200JSONResponse(encodeBoard(snapshot, now, departure.Query{
		Stop:       stop,
		IsArrivals: getValueOrZero(params.Type) == api.BoardTypeArrivals,
		From:       from,
		Until:      from.Add(boardWindow),
		Lines:      findLines(snapshot.Timetable, params.LineIds),
		Limit:      limit,
	})), nil
}

// GetDepartureBatch lists the next departures of several stops.
func (s *Server) GetDepartureBatch(_ context.Context, request api.GetDepartureBatchRequestObject) (api.GetDepartureBatchResponseObject, error) {
	queries := request.Body.Stops
	if queries == nil {
		return nil, newParameterError("stops", "", "is required")
	}
	if len(queries) > maxBatchStops {
		return nil, newParameterError("length of stops", len(queries), fmt.Sprintf("must be at most %d", maxBatchStops))
	}
	limit, err := parseInt("limit", request.Body.Limit, defaultBatchLimit, 1, maxBatchLimit)
	if err != nil {
		return nil, err
	}
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}

	now := s.Now()
	from := now.Add(-boardGracePeriod)
	response := api.GetDepartureBatch200JSONResponse{Boards: []api.Board{}, UnknownStopIds: []string{}}
	for _, query := range queries {
		stop, ok := snapshot.Timetable.FindStop(query.StopID)
		if !ok {
			response.UnknownStopIds = append(response.UnknownStopIds, query.StopID)
			continue
		}
		response.Boards = append(response.Boards, encodeBoard(snapshot, now, departure.Query{
			Stop: stop, From: from, Until: from.Add(boardWindow), Lines: findLines(snapshot.Timetable, query.LineIds), Limit: limit,
		}))
	}
	return response, nil
}

// findLines returns nil, which means all lines, if ids names none. An unknown ID matches nothing and is not an
// error, because a stored filter can outlive its line.
func findLines(tt *timetable.Timetable, ids *[]string) []timetable.LineIndex {
	if ids == nil || len(*ids) == 0 || (len(*ids) == 1 && (*ids)[0] == "") {
		return nil
	}
	lines := []timetable.LineIndex{}
	for _, id := range *ids {
		if line, ok := tt.FindLine(id); ok {
			lines = append(lines, line)
		}
	}
	return lines
}
