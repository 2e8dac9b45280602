package httpapi

import (
	"context"
	"time"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
)

// GetFeedStatus reports the state of each source. It also answers before the first timetable is loaded.
func (s *Server) GetFeedStatus(context.Context, api.GetFeedStatusRequestObject) (api.GetFeedStatusResponseObject, error) {
	location := time.UTC
	if snapshot := s.Store.Load(); snapshot != nil {
		location = snapshot.Timetable.Location
	}
	statuses, now := s.FeedStatuses(), s.Now()
	sources := make([]api.FeedStatus, len(statuses))
	for index, status := range statuses {
		sources[index] = encodeFeedStatus(status, now, location)
	}
	return api.GetFeedStatus200JSONResponse{Sources: sources}, nil
}

func encodeFeedStatus(status feed.Status, now time.Time, location *time.Location) api.FeedStatus {
	encoded := api.FeedStatus{
		Name:          status.Name,
		State:         api.FeedState(status.State),
		LastAttemptAt: encodeOptionalTime(status.LastAttemptAt, location),
		LastSuccessAt: encodeOptionalTime(status.LastSuccessAt, location),
		MatchRate:     status.MatchRate,
		Warnings:      append([]string{}, status.Warnings...),
	}
	if !status.DataTime.IsZero() {
		encoded.AgeSec = new(int(max(now.Sub(status.DataTime), 0).Seconds()))
	}
	if status.Error != "" {
		encoded.Error = &status.Error
	}
	return encoded
}
