package httpapi

import (
	"context"

	"bimmel/server/api"
)

// GetHealth reports that the process is alive.
func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok", Time: s.Now()}, nil
}

// GetReadiness reports that a timetable is loaded.
func (s *Server) GetReadiness(context.Context, api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if _, err := s.loadSnapshot(); err != nil {
		return nil, err
	}
	return api.GetReadiness200JSONResponse{Status: "ok", Time: s.Now()}, nil
}
