package httpapi

import (
	"context"
	"slices"
	"time"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/timetable"
)

// GetLifts returns a stop's lifts and the step-free boarding of its platforms.
func (s *Server) GetLifts(_ context.Context, request api.GetLiftsRequestObject) (api.GetLiftsResponseObject, error) {
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	stop, err := findStop(snapshot.Timetable, "stationId", request.Params.StationID)
	if err != nil {
		return nil, err
	}
	checkedAt, _ := snapshot.Accessibility.StepFreeCheckedAt(stop)
	return api.GetLifts200JSONResponse{
		Lifts:              encodeLifts(snapshot, stop, s.Now()),
		StepFree:           api.StepFree(snapshot.Accessibility.StopStepFree(stop)),
		Platforms:          encodePlatformAccess(snapshot, stop),
		PlatformsCheckedAt: encodeOptionalTime(checkedAt, snapshot.Timetable.Location),
	}, nil
}

// encodePlatformAccess lists the served platforms by label, "2" before "10".
func encodePlatformAccess(snapshot *feed.Snapshot, stop timetable.StopIndex) []api.PlatformAccess {
	tt := snapshot.Timetable
	platforms := slices.DeleteFunc(slices.Clone(tt.Stops[stop].Platforms), func(platform timetable.PlatformIndex) bool {
		return len(tt.Platforms[platform].Visits) == 0
	})
	collator := collate.New(language.Und, collate.Numeric)
	slices.SortStableFunc(platforms, func(a, b timetable.PlatformIndex) int {
		return collator.CompareString(tt.Platforms[a].Code, tt.Platforms[b].Code)
	})
	encoded := make([]api.PlatformAccess, len(platforms))
	for index, platform := range platforms {
		encoded[index] = api.PlatformAccess{
			Platform: encodePlatform(tt, platform),
			StepFree: api.StepFree(snapshot.Accessibility.PlatformStepFree(platform)),
		}
	}
	return encoded
}

func encodeLifts(snapshot *feed.Snapshot, stop timetable.StopIndex, now time.Time) []api.LiftStatus {
	lifts := []api.LiftStatus{}
	for _, lift := range snapshot.Accessibility.Lifts(stop, now) {
		lifts = append(lifts, api.LiftStatus{
			StationID:   snapshot.Timetable.Stops[stop].ID,
			LiftID:      lift.ID,
			Description: lift.Description,
			State:       api.LiftState(lift.State),
			CheckedAt:   lift.CheckedAt.In(snapshot.Timetable.Location),
		})
	}
	return lifts
}
