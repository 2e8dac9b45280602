package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"bimmel/server/api"
	"bimmel/server/internal/journey"
	"bimmel/server/internal/timetable"
)

// GetJourneys plans up to six journeys.
func (s *Server) GetJourneys(ctx context.Context, request api.GetJourneysRequestObject) (api.GetJourneysResponseObject, error) {
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	now := s.Now()
	query, err := parseJourneyQuery(snapshot.Timetable, request.Params, now)
	if err != nil {
		return nil, err
	}
	journeys, err := s.Planner.Plan(ctx, snapshot, query, now)
	if err != nil {
		return nil, convertPlanError(err, snapshot.Timetable, request.Params, query)
	}
	encoded := make([]api.Journey, len(journeys))
	for index := range journeys {
		if encoded[index], err = encodeJourney(snapshot, &journeys[index]); err != nil {
			return nil, err
		}
	}
	return api.GetJourneys200JSONResponse{Journeys: encoded}, nil
}

// GetJourneyDetail returns a planned journey with current real-time data and its intermediate stops.
func (s *Server) GetJourneyDetail(ctx context.Context, request api.GetJourneyDetailRequestObject) (api.GetJourneyDetailResponseObject, error) {
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	id := request.Params.ID
	refreshed, err := s.Planner.Refresh(ctx, snapshot, id, s.Now())
	switch {
	case errors.Is(err, journey.ErrInvalidID):
		return nil, newParameterError("id", id, "must be the id of a journey from GET /journeys")
	case errors.Is(err, journey.ErrExpired):
		return nil, newError(http.StatusNotFound, "journey_expired", "id %.100q refers to stops or trips that are no longer in the timetable", id)
	case err != nil:
		return nil, convertOverloadError(err)
	}
	encoded, err := encodeJourney(snapshot, &refreshed)
	if err != nil {
		return nil, err
	}
	for index, leg := range refreshed.Legs {
		if leg.Ride != nil {
			encoded.Legs[index].Ride.IntermediateStops = new(encodeIntermediateStops(snapshot, leg.Ride))
		}
	}
	return api.GetJourneyDetail200JSONResponse(encoded), nil
}

func parseJourneyQuery(tt *timetable.Timetable, parameters api.GetJourneysParams, now time.Time) (query journey.Query, err error) {
	if query.From, err = findLocation(tt, "from", parameters.From); err != nil {
		return query, err
	}
	if query.To, err = findLocation(tt, "to", parameters.To); err != nil {
		return query, err
	}
	query.ArriveBy = getValueOrZero(parameters.ArriveBy)
	query.Filters = journey.Filters{
		TicketCoveredOnly: getValueOrZero(parameters.TicketCoveredOnly),
		StepFreeOnly:      getValueOrZero(parameters.StepFreeOnly),
	}
	query.Time, err = parseTime("time", parameters.Time, now)
	return query, err
}

// findLocation resolves the parameter name, which holds a stop ID, a platform ID or "lat,lon".
func findLocation(tt *timetable.Timetable, name, text string) (journey.Location, error) {
	if location, ok := journey.ParseLocation(tt, text); ok {
		return location, nil
	}
	if strings.Contains(text, ",") {
		return journey.Location{}, newParameterError(name, text, "must be a stop ID, or lat,lon with lat from -90 to 90 and lon from -180 to 180")
	}
	_, err := findStop(tt, name, text)
	return journey.Location{}, err
}

func convertPlanError(err error, tt *timetable.Timetable, parameters api.GetJourneysParams, query journey.Query) error {
	const noStopFormat = "%s %.100q has no stop within %d m"
	switch {
	case errors.Is(err, journey.ErrSameLocation):
		return newError(http.StatusBadRequest, "same_stop", "from %.100q and to %.100q are the same location", parameters.From, parameters.To)
	case errors.Is(err, journey.ErrDateOutsideTimetable):
		return newError(http.StatusBadRequest, "date_outside_timetable", "time %q is outside the timetable, which covers %s to %s",
			query.Time.Format(time.RFC3339), tt.FirstDate, tt.LastDate)
	case errors.Is(err, journey.ErrNoStopNearOrigin):
		return newError(http.StatusBadRequest, "no_stop_nearby", noStopFormat, "from", parameters.From, journey.MaxStopDistanceMeters)
	case errors.Is(err, journey.ErrNoStopNearDestination):
		return newError(http.StatusBadRequest, "no_stop_nearby", noStopFormat, "to", parameters.To, journey.MaxStopDistanceMeters)
	default:
		return convertOverloadError(err)
	}
}

func convertOverloadError(err error) error {
	if errors.Is(err, journey.ErrOverloaded) {
		return newError(http.StatusServiceUnavailable, "overloaded", "too many journey searches are running; retry in a few seconds")
	}
	return err
}
