package geo

import (
	"cmp"
	"iter"
	"math"
	"slices"
)

// bandsPerDegree makes a latitude band about 550 m high, close to the usual search radius.
const bandsPerDegree = 200

// Index answers radius queries over a fixed set of points. It is immutable.
type Index struct {
	entries []indexEntry // sorted by latitude band, then longitude
}

type indexEntry struct {
	band  int32
	index int32
	point Point
}

// NewIndex indexes points.
func NewIndex(points []Point) *Index {
	entries := make([]indexEntry, len(points))
	for i, point := range points {
		entries[i] = indexEntry{band: computeBand(point.Lat), index: int32(i), point: point}
	}
	slices.SortStableFunc(entries, compareEntries)
	return &Index{entries: entries}
}

// FindWithin yields the index and the distance in metres of each point within radiusMeters of center.
// The order is deterministic, but not by distance.
func (x *Index) FindWithin(center Point, radiusMeters float64) iter.Seq2[int, float64] {
	return func(yield func(int, float64) bool) {
		bounds := computeBoundsAround(center, radiusMeters)
		for band := computeBand(bounds.South); band <= computeBand(bounds.North); band++ {
			first, _ := slices.BinarySearchFunc(x.entries, indexEntry{band: band, point: Point{Lon: bounds.West}}, compareEntries)
			for _, entry := range x.entries[first:] {
				if entry.band != band || entry.point.Lon > bounds.East {
					break
				}
				if meters := Distance(center, entry.point); meters <= radiusMeters && !yield(int(entry.index), meters) {
					return
				}
			}
		}
	}
}

func computeBand(lat float64) int32 {
	return int32(math.Floor(lat * bandsPerDegree))
}

func compareEntries(a, b indexEntry) int {
	return cmp.Or(cmp.Compare(a.band, b.band), cmp.Compare(a.point.Lon, b.point.Lon))
}
