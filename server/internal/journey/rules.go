package journey

import (
	"bimmel/server/internal/accessibility"
	"bimmel/server/internal/timetable"
	"time"
)

const (
	tightMarginSeconds = 2 * 60
	tightGapSeconds    = 3 * 60
)

// IsTicketCovered reports whether the Deutschlandticket covers mode.
func IsTicketCovered(mode timetable.Mode) bool {
	return mode != timetable.ModeLongDistanceRail && mode != timetable.ModeCoach && mode != timetable.ModeCableway
}

// Transfer is a change of vehicles. Its gaps run from the arrival to the departure. All values are in seconds.
type Transfer struct {
	// MinSeconds is the time needed, or timetable.TransferForbidden.
	MinSeconds              int32
	PlannedGap, ExpectedGap int32
	// NextArrival is the arrival at the destination for a rider who misses the connection. Planner.Refresh sets
	// it for a tight or broken transfer; it is zero otherwise, and if there is no later connection.
	NextArrival time.Time
}

// IsTight reports whether the planned or the expected gap leaves little time to spare.
func (t *Transfer) IsTight() bool {
	return min(t.PlannedGap, t.ExpectedGap) < max(t.MinSeconds+tightMarginSeconds, tightGapSeconds)
}

// IsBroken reports whether the rider is expected to miss the connection.
func (t *Transfer) IsBroken() bool {
	return t.MinSeconds == timetable.TransferForbidden || t.ExpectedGap < t.MinSeconds
}

// hasKnownBarrier reports whether a step-free journey must avoid platform. Unknown access is no barrier.
func hasKnownBarrier(tt *timetable.Timetable, access *accessibility.Index, platform timetable.PlatformIndex, now time.Time) bool {
	if access.PlatformStepFree(platform) == accessibility.StepFreeNo {
		return true
	}
	stop := tt.Platforms[platform].Stop
	return tt.Stops[stop].IsRailStation && access.HasInactiveLift(stop, now)
}
