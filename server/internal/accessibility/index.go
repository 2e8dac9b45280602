// Package accessibility joins lift states and step-free boarding data to the stops of one timetable.
package accessibility

import (
	"slices"
	"time"

	"bimmel/server/internal/timetable"
)

// MaxLiftAge is the age beyond which a lift's state is reported as unknown.
const MaxLiftAge = 15 * time.Minute

// StepFree tells whether boarding is step-free. The values equal those of the API.
type StepFree string

// The StepFree values.
const (
	StepFreeYes     StepFree = "yes"
	StepFreeNo      StepFree = "no"
	StepFreeUnknown StepFree = "unknown"
)

// LiftState tells whether a lift works. The values equal those of the API.
type LiftState string

// The LiftState values.
const (
	LiftActive   LiftState = "active"
	LiftInactive LiftState = "inactive"
	LiftUnknown  LiftState = "unknown"
)

// Lift is one lift of a railway station.
type Lift struct {
	ID          string
	Description string
	State       LiftState
	// CheckedAt is the time of the last successful request to the provider.
	CheckedAt time.Time
}

// Index holds the accessibility of every platform and stop of one timetable. It is immutable.
type Index struct {
	// StepFreeVersion changes when the StepFree value of a stop changes. Lift states do not affect it.
	StepFreeVersion string

	platforms []StepFree
	stops     []StepFree
	checkedAt map[timetable.StopIndex]time.Time
	lifts     map[timetable.StopIndex][]Lift
}

// PlatformStepFree returns whether boarding at platform is step-free.
func (i *Index) PlatformStepFree(platform timetable.PlatformIndex) StepFree {
	return i.platforms[platform]
}

// StopStepFree returns yes if all served platforms of stop are step-free, no if one is not, and else unknown.
func (i *Index) StopStepFree(stop timetable.StopIndex) StepFree {
	return i.stops[stop]
}

// StepFreeCheckedAt returns when the step-free data of stop was fetched, or false if no provider covers it.
func (i *Index) StepFreeCheckedAt(stop timetable.StopIndex) (time.Time, bool) {
	checkedAt, ok := i.checkedAt[stop]
	return checkedAt, ok
}

// Lifts returns the lifts of stop. A state that is older than MaxLiftAge at now is LiftUnknown.
func (i *Index) Lifts(stop timetable.StopIndex, now time.Time) []Lift {
	lifts := slices.Clone(i.lifts[stop])
	for index := range lifts {
		if now.Sub(lifts[index].CheckedAt) > MaxLiftAge {
			lifts[index].State = LiftUnknown
		}
	}
	return lifts
}

// HasInactiveLift reports whether a lift of stop is known to be out of service at now.
func (i *Index) HasInactiveLift(stop timetable.StopIndex, now time.Time) bool {
	return slices.ContainsFunc(i.Lifts(stop, now), func(lift Lift) bool { return lift.State == LiftInactive })
}
