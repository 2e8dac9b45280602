package httpapi

import (
	"context"
	"net/http"
	"time"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/vehicle"
)

const maxLineTripHours = 6

// GetVehicles lists the running trips in a viewport.
func (s *Server) GetVehicles(_ context.Context, request api.GetVehiclesRequestObject) (api.GetVehiclesResponseObject, error) {
	viewport, err := parseViewport(request.Params.AreaID, request.Params.Bounds, request.Params.Modes)
	if err != nil {
		return nil, err
	}
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	now := s.Now()
	tracks, isTruncated := s.findRunningTracks(snapshot, viewport, now)
	return api.GetVehicles200JSONResponse(encodeTrackSet(snapshot.Timetable, now, tracks, isTruncated)), nil
}

// GetLineTrips lists a line's scheduled trips for the time-lapse.
func (s *Server) GetLineTrips(_ context.Context, request api.GetLineTripsRequestObject) (api.GetLineTripsResponseObject, error) {
	now := s.Now()
	from, err := parseTime("time", request.Params.Time, now)
	if err != nil {
		return nil, err
	}
	hours, err := parseInt("hours", &request.Params.Hours, 0, 1, maxLineTripHours)
	if err != nil {
		return nil, err
	}
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	tt := snapshot.Timetable
	line, ok := tt.FindLine(request.Params.LineID)
	if !ok {
		return nil, newError(http.StatusNotFound, "line_not_found", "lineId %.100q is not a known line", request.Params.LineID)
	}
	tracks := s.tracker.FindLineTracks(tt, line, from, from.Add(time.Duration(hours)*time.Hour))
	return api.GetLineTrips200JSONResponse(encodeTrackSet(tt, now, tracks, false)), nil
}

func (s *Server) findRunningTracks(snapshot *feed.Snapshot, viewport vehicle.Viewport, now time.Time) (tracks []*vehicle.Track, isTruncated bool) {
	return viewport.SelectTracks(snapshot.Timetable, s.tracker.GetRunningTracks(snapshot.Timetable, snapshot.RealtimeAt(now), now))
}

func parseViewport(areaID api.AreaID, bounds string, modes *[]api.Mode) (viewport vehicle.Viewport, err error) {
	if viewport.Area, err = parseArea(areaID); err != nil {
		return vehicle.Viewport{}, err
	}
	if viewport.Bounds, err = geo.ParseBounds(bounds); err != nil {
		return vehicle.Viewport{}, newParameterError("bounds", bounds, "must be west,south,east,north in degrees, with west < east and south < north")
	}
	for _, mode := range getValueOrZero(modes) {
		if !mode.Valid() {
			return vehicle.Viewport{}, newParameterError("modes", mode, "is not a known mode")
		}
		viewport.Modes = append(viewport.Modes, timetable.Mode(mode))
	}
	return viewport, nil
}

// encodeTrackSet lists each line and each path once.
func encodeTrackSet(tt *timetable.Timetable, now time.Time, tracks []*vehicle.Track, isTruncated bool) api.TrackSet {
	set := api.TrackSet{
		ComputedAt: now.In(tt.Location),
		Lines:      []api.Line{},
		Paths:      []api.Path{},
		Tracks:     make([]api.Track, len(tracks)),
		Truncated:  isTruncated,
	}
	listedLines := map[timetable.LineIndex]bool{}
	type pathKey struct {
		polyline  string
		stopCount int
	}
	pathIndexes := map[pathKey]int{}
	for i, track := range tracks {
		line := &tt.Lines[track.Line]
		if !listedLines[track.Line] {
			listedLines[track.Line] = true
			set.Lines = append(set.Lines, encodeLine(line))
		}
		key := pathKey{polyline: track.Polyline, stopCount: len(track.Calls)}
		if _, isListed := pathIndexes[key]; !isListed {
			pathIndexes[key] = len(set.Paths)
			set.Paths = append(set.Paths, api.Path{Polyline: track.Polyline, StopPointIndexes: track.StopPointIndexes})
		}
		set.Tracks[i] = api.Track{
			TripID:      track.TripID,
			ServiceDate: track.Date.String(),
			LineID:      line.ID,
			Headsign:    track.Headsign,
			PathIndex:   pathIndexes[key],
			Calls:       encodeTrackCalls(track.Calls),
		}
	}
	return set
}

func encodeTrackCalls(calls []vehicle.Call) []api.TrackCall {
	encoded := make([]api.TrackCall, len(calls))
	for i, call := range calls {
		encoded[i] = api.TrackCall{
			PlannedArrival:    call.PlannedArrival,
			PlannedDeparture:  call.PlannedDeparture,
			ArrivalDelaySec:   encodeDelay(call.Update, call.Update.ArrivalDelay),
			DepartureDelaySec: encodeDelay(call.Update, call.Update.DepartureDelay),
		}
	}
	return encoded
}
