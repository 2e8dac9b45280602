package httpapi

import (
	"context"

	"bimmel/server/api"
	"bimmel/server/internal/realtime"
)

// GetTripPath returns the geometry of a trip between two of its stops.
func (s *Server) GetTripPath(_ context.Context, request api.GetTripPathRequestObject) (api.GetTripPathResponseObject, error) {
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	run, err := findRun(snapshot, s.Now(), request.Params.TripID, request.Params.ServiceDate)
	if err != nil {
		return nil, err
	}
	first, err := findPosition(run, "fromStopSequence", request.Params.FromStopSequence, 0)
	if err != nil {
		return nil, err
	}
	last, err := findPosition(run, "toStopSequence", request.Params.ToStopSequence, len(run.Platforms)-1)
	if err != nil {
		return nil, err
	}
	if first > last {
		return nil, newParameterError("fromStopSequence", run.Sequences[first], "must not be greater than toStopSequence")
	}
	path := s.tracker.GetPath(snapshot.Timetable, run).Slice(first, last)
	return api.GetTripPath200JSONResponse{Polyline: path.EncodePolyline(), StopPointIndexes: path.StopPointIndexes}, nil
}

// findPosition resolves the parameter name, which holds a stop sequence. It returns fallback if that is absent.
func findPosition(run realtime.Run, name string, sequence *int, fallback int) (int, error) {
	if sequence == nil {
		return fallback, nil
	}
	position, ok := run.FindPosition(uint32(*sequence))
	if !ok || int(run.Sequences[position]) != *sequence {
		return 0, newParameterError(name, *sequence, "is not a stop sequence of the trip")
	}
	return position, nil
}
