package httpapi

import (
	"context"
	"time"

	"bimmel/server/api"
	"bimmel/server/internal/disruption"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/timetable"
)

// GetDisruptions lists an area's current and upcoming disruptions.
func (s *Server) GetDisruptions(_ context.Context, request api.GetDisruptionsRequestObject) (api.GetDisruptionsResponseObject, error) {
	area, err := parseArea(request.Params.AreaID)
	if err != nil {
		return nil, err
	}
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	return api.GetDisruptions200JSONResponse(encodeDisruptionList(snapshot, area, s.Now())), nil
}

func encodeDisruptionList(snapshot *feed.Snapshot, area timetable.Area, now time.Time) api.DisruptionList {
	current := disruption.SelectCurrent(snapshot.Disruptions, area, now)
	list := api.DisruptionList{Disruptions: make([]api.Disruption, len(current))}
	for index, item := range current {
		list.Disruptions[index] = encodeDisruption(snapshot.Timetable, item, area)
	}
	return list
}

func encodeDisruption(tt *timetable.Timetable, item disruption.Disruption, area timetable.Area) api.Disruption {
	encoded := api.Disruption{
		ID:       item.ID,
		AreaID:   api.AreaID(area),
		Title:    item.Title,
		Body:     item.Body,
		Severity: api.Severity(item.Severity),
		LineIds:  make([]string, len(item.Lines)),
		Lines:    make([]api.Line, len(item.Lines)),
		StopIds:  make([]string, len(item.Stops)),
		Periods:  make([]api.Period, len(item.Periods)),
	}
	for index, line := range item.Lines {
		encoded.LineIds[index], encoded.Lines[index] = tt.Lines[line].ID, encodeLine(&tt.Lines[line])
	}
	for index, stop := range item.Stops {
		encoded.StopIds[index] = tt.Stops[stop].ID
	}
	for index, period := range item.Periods {
		encoded.Periods[index] = api.Period{ValidFrom: period.Start.In(tt.Location), ValidTo: encodeOptionalTime(period.End, tt.Location)}
	}
	encoded.ValidFrom, encoded.ValidTo = encoded.Periods[0].ValidFrom, encoded.Periods[0].ValidTo
	return encoded
}
