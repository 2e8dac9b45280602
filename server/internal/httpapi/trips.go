package httpapi

import (
	"context"

	"bimmel/server/api"
)

// GetTrip lists the stops of one trip on one service date.
func (s *Server) GetTrip(_ context.Context, request api.GetTripRequestObject) (api.GetTripResponseObject, error) {
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	run, err := findRun(snapshot, s.Now(), request.Params.TripID, request.Params.ServiceDate)
	if err != nil {
		return nil, err
	}
	stops := make([]api.TripStop, len(run.Platforms))
	for position := range stops {
		stops[position] = encodeTripStop(snapshot, &run, position)
	}
	return api.GetTrip200JSONResponse{
		TripID:      run.ID,
		TripName:    encodeTripName(snapshot.Timetable, &run),
		ServiceDate: run.Date.String(),
		Line:        encodeLine(&snapshot.Timetable.Lines[run.Line]),
		Headsign:    run.Headsign,
		Cancelled:   run.IsCancelled,
		Stops:       stops,
	}, nil
}
