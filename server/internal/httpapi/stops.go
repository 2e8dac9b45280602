package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v2"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/timetable"
)

// GetStops lists the stops of the region.
func (s *Server) GetStops(context.Context, api.GetStopsRequestObject) (api.GetStopsResponseObject, error) {
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	return s.stopIndex.loadDocument(computeStopIndexVersion(snapshot), func() any { return EncodeStopIndex(snapshot) })
}

// VisitGetStopsResponse implements api.GetStopsResponseObject.
func (d *document) VisitGetStopsResponse(c *fiber.Ctx) error {
	return d.writeResponse(c)
}

// EncodeStopIndex returns the body of GET /stops. It leaves out the stops beyond the region, whose boards
// would show only the trips that also call inside it.
func EncodeStopIndex(snapshot *feed.Snapshot) api.StopIndex {
	stops := snapshot.Timetable.Stops
	index := api.StopIndex{Version: computeStopIndexVersion(snapshot), Stops: make([]api.Stop, 0, len(stops))}
	for i := range stops {
		if stops[i].IsInRegion {
			index.Stops = append(index.Stops, encodeStop(snapshot, timetable.StopIndex(i)))
		}
	}
	return index
}

func computeStopIndexVersion(snapshot *feed.Snapshot) string {
	return snapshot.Timetable.Version + "-" + snapshot.Accessibility.StepFreeVersion
}
