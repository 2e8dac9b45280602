package httpapi

import (
	"context"
	"fmt"

	"github.com/gofiber/fiber/v2"

	"bimmel/server/api"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/vehicle"
)

// GetNetwork returns the lines that the map draws for an area.
func (s *Server) GetNetwork(_ context.Context, request api.GetNetworkRequestObject) (api.GetNetworkResponseObject, error) {
	area, err := parseArea(request.Params.AreaID)
	if err != nil {
		return nil, err
	}
	snapshot, err := s.loadSnapshot()
	if err != nil {
		return nil, err
	}
	tt := snapshot.Timetable
	cache, _ := s.networks.LoadOrStore(area, &documentCache{})
	return cache.(*documentCache).loadDocument(tt.Version, func() any { return encodeNetwork(tt, area) })
}

// VisitGetNetworkResponse implements api.GetNetworkResponseObject.
func (d *document) VisitGetNetworkResponse(c *fiber.Ctx) error {
	return d.writeResponse(c)
}

func encodeNetwork(tt *timetable.Timetable, area timetable.Area) api.Network {
	network := api.Network{Version: tt.Version, Lines: []api.NetworkLine{}, Shapes: []api.Shape{}}
	for _, networkLine := range vehicle.BuildNetwork(tt, area) {
		line := &tt.Lines[networkLine.Line]
		shapeIDs := make([]string, len(networkLine.Polylines))
		for i, polyline := range networkLine.Polylines {
			shapeIDs[i] = fmt.Sprintf("%s/%d", line.ID, i)
			network.Shapes = append(network.Shapes, api.Shape{ID: shapeIDs[i], Polyline: polyline})
		}
		network.Lines = append(network.Lines, api.NetworkLine{
			ID:          line.ID,
			ShortName:   line.ShortName,
			Mode:        api.Mode(line.Mode),
			Color:       line.Color,
			Description: describeRoute(line, &tt.Stops[networkLine.FirstStop], &tt.Stops[networkLine.LastStop]),
			ShapeIds:    shapeIDs,
		})
	}
	return network
}

// describeRoute omits the town of a local line that stays within it.
func describeRoute(line *timetable.Line, first, last *timetable.Stop) string {
	if first.Town == last.Town && !line.Mode.IsRail() {
		return first.Name + " – " + last.Name
	}
	return first.FullName + " – " + last.FullName
}
