package timetable

import "slices"

// Area is one of the five parts of the region. The values equal the API's area IDs.
type Area string

// The areas.
const (
	AreaDresden      Area = "dresden"
	AreaLeipzig      Area = "leipzig"
	AreaChemnitz     Area = "chemnitz"
	AreaUpperLusatia Area = "upper-lusatia"
	AreaVogtland     Area = "vogtland"
)

// Areas lists every area. Callers must not modify it.
var Areas = []Area{AreaDresden, AreaLeipzig, AreaChemnitz, AreaUpperLusatia, AreaVogtland}

// AreaSet is a bit set of areas. The | operator gives the union.
type AreaSet uint8

// NewAreaSet returns the set of the given areas. It ignores values that are not in Areas.
func NewAreaSet(areas ...Area) AreaSet {
	var set AreaSet
	for _, area := range areas {
		if bit := slices.Index(Areas, area); bit >= 0 {
			set |= 1 << bit
		}
	}
	return set
}

// Contains reports whether area is in the set.
func (s AreaSet) Contains(area Area) bool {
	return s&NewAreaSet(area) != 0
}

// List returns the members in the order of Areas.
func (s AreaSet) List() []Area {
	areas := []Area{}
	for _, area := range Areas {
		if s.Contains(area) {
			areas = append(areas, area)
		}
	}
	return areas
}
