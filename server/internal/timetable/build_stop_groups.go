package timetable

import (
	"cmp"
	"slices"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/gtfs"
)

// maxNameMatchMeters is the longest gap between neighbouring platforms that are grouped by name.
const maxNameMatchMeters = 250

// assignStopIDs returns the Stop.ID for each row of rows: by parent, else by national ID, else by name and
// distance. The ID is empty for a placeholder row.
func assignStopIDs(rows []gtfs.Stop) []string {
	stopIDs := make([]string, len(rows))
	// A platform without a parent follows a duplicate or a sibling that has one.
	inherited := map[string]string{}
	for i, row := range rows {
		if row.ParentID != "" && !row.IsStation {
			stopIDs[i] = toStopID(row.ParentID)
			inherited[toStopID(row.ID)] = stopIDs[i]
		}
	}
	for i, row := range rows {
		if row.IsStation {
			stopIDs[i] = toStopID(row.ID)
		}
		if stopIDs[i] != "" {
			inherited[stopIDs[i]] = stopIDs[i]
		}
	}
	for i, row := range rows {
		if stopIDs[i] == "" {
			stopIDs[i] = cmp.Or(inherited[toStopID(row.ID)], findNationalStopID(row.ID))
		}
	}
	assignStopIDsByName(rows, stopIDs)
	return stopIDs
}

func toStopID(feedID string) string {
	return cmp.Or(findNationalStopID(feedID), trimDuplicateSuffix(feedID))
}

// assignStopIDsByName fills the empty stopIDs. A platform joins a nearby stop of the same name, or else starts
// a stop under the smallest ID of its group, so that the result does not depend on the order of the rows.
func assignStopIDsByName(rows []gtfs.Stop, stopIDs []string) {
	var assigned, unassigned []int
	positions, nameKeys := make([]geo.Point, len(rows)), make([]string, len(rows))
	for i, row := range rows {
		positions[i], nameKeys[i] = row.Position, computeNameKey(row.Name)
		if stopIDs[i] != "" {
			assigned = append(assigned, i)
		} else if row.ID != "" {
			unassigned = append(unassigned, i)
		}
	}
	if len(unassigned) == 0 {
		return
	}
	index := geo.NewIndex(positions)
	propagateFrom := func(queue []int) {
		for ; len(queue) > 0; queue = queue[1:] {
			current := queue[0]
			for neighbor := range index.FindWithin(positions[current], maxNameMatchMeters) {
				if stopIDs[neighbor] == "" && nameKeys[neighbor] != "" && nameKeys[neighbor] == nameKeys[current] {
					stopIDs[neighbor] = stopIDs[current]
					queue = append(queue, neighbor)
				}
			}
		}
	}
	compareIDs := func(a, b int) int { return cmp.Compare(rows[a].ID, rows[b].ID) }
	slices.SortFunc(assigned, compareIDs)
	slices.SortFunc(unassigned, compareIDs)

	propagateFrom(assigned)
	for _, i := range unassigned {
		if stopIDs[i] == "" {
			stopIDs[i] = trimDuplicateSuffix(rows[i].ID)
			propagateFrom([]int{i})
		}
	}
}
