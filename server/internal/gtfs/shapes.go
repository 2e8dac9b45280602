package gtfs

import (
	"cmp"
	"context"
	"math"
	"slices"

	"bimmel/server/internal/geo"
)

type shapePoint struct {
	position geo.Point
	sequence int
}

func (im *importer) readShapes(ctx context.Context) error {
	shapes := make([][]shapePoint, im.shapeIDs.count())
	if len(shapes) == 0 {
		return nil
	}
	err := im.readTable(ctx, table{name: "shapes.txt", isOptional: true, bind: func(header *header) func(*row) {
		id, sequence := header.requireColumn("shape_id"), header.requireColumn("shape_pt_sequence")
		lat, lon := header.requireColumn("shape_pt_lat"), header.requireColumn("shape_pt_lon")
		return func(row *row) {
			index, ok := im.shapeIDs.find(row.getRaw(id))
			if !ok {
				return
			}
			position, hasPosition := row.getPoint(lat, lon)
			if !hasPosition {
				im.skipRow("shapes.txt: point has no position")
				return
			}
			shapes[index] = append(shapes[index], shapePoint{position: position, sequence: row.getRequiredInt(sequence, math.MaxInt32)})
			row.retain(smallRowBytes)
		}
	}})
	if err != nil {
		return err
	}

	im.feed.Shapes = make([][]geo.Point, len(shapes))
	for index, points := range shapes {
		slices.SortStableFunc(points, func(a, b shapePoint) int { return cmp.Compare(a.sequence, b.sequence) })
		positions := make([]geo.Point, len(points))
		for i, point := range points {
			positions[i] = point.position
		}
		im.feed.Shapes[index], shapes[index] = positions, nil
	}
	return nil
}
