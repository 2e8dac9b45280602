package feed

import (
	"errors"
	"fmt"
	"io/fs"
	"net"
	"time"

	"bimmel/server/internal/timetable"
)

// State summarizes a source. The values equal those of the API.
type State string

// The states. A failed source may still have usable data.
const (
	StateDisabled State = "disabled"
	StateLoading  State = "loading"
	StateOK       State = "ok"
	StateStale    State = "stale"
	StateFailed   State = "failed"
)

// minAreaUpdateCount is the number of trip updates from which an area's low match rate is reported.
const minAreaUpdateCount = 20

var errUnreachable = errors.New("provider is unreachable")

// Status describes one source. A zero time means "never".
type Status struct {
	Name                         string
	State                        State
	LastAttemptAt, LastSuccessAt time.Time
	// DataTime is when the active data was current.
	DataTime time.Time
	// MatchRate is the share of the records that match the timetable, or nil.
	MatchRate *float64
	// Error describes the last attempt's failure. It is public, so it holds no address or path.
	Error    string
	Warnings []string
}

func (s *Status) markStaleIf(isStale bool) {
	if isStale && s.State == StateOK {
		s.State = StateStale
	}
}

func (s *source) buildStatus(current assembly, now time.Time) Status {
	if !s.isEnabled() {
		return Status{Name: s.name, State: StateDisabled}
	}
	last := s.getOutcome()
	status := Status{Name: s.name, State: StateOK, LastAttemptAt: last.lastAttemptAt, LastSuccessAt: last.lastSuccessAt}
	if last.err != nil {
		status.State, status.Error = StateFailed, describeError(last.err)
	} else if last.lastSuccessAt.IsZero() {
		status.State = StateLoading
	}
	if current.snapshot != nil {
		s.describeStatus(&status, current, now)
	}
	return status
}

func describeError(err error) string {
	if errors.Is(err, errUnreachable) {
		return errUnreachable.Error()
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return "connection to the provider was lost"
	}
	if pathErr, ok := errors.AsType[*fs.PathError](err); ok {
		return fmt.Sprintf("%s file: %v", pathErr.Op, pathErr.Err)
	}
	return err.Error()
}

func (l *timetableLoader) describeStatus(status *Status, current assembly, now time.Time) {
	status.DataTime = current.inputs.timetableFetchedAt
	if warning := describeValidity(current.inputs.timetable, now); warning != "" {
		status.Warnings = append(status.Warnings, warning)
		status.markStaleIf(true)
	}
	if warning := l.lossWarning.Load(); warning != nil {
		status.Warnings = append(status.Warnings, *warning)
	}
}

// describeValidity returns "" if tt covers the date of now.
func describeValidity(tt *timetable.Timetable, now time.Time) string {
	switch today := tt.DateOf(now); {
	case today > tt.LastDate:
		return fmt.Sprintf("the timetable expired after %s", tt.LastDate)
	case today < tt.FirstDate:
		return fmt.Sprintf("the timetable starts only on %s", tt.FirstDate)
	default:
		return ""
	}
}

func describeRealtime(status *Status, current assembly, now time.Time) {
	overlay, report := current.snapshot.Overlay, current.realtimeReport
	if overlay == nil {
		return
	}
	status.DataTime, status.MatchRate = overlay.Timestamp(), computeRate(report.Matched, report.Total)
	status.markStaleIf(overlay.IsStale(now))
	if report.Total == 0 {
		status.Warnings = append(status.Warnings, "no trip update names a trip or route of the timetable")
	}
	for _, area := range timetable.Areas {
		if count := report.Areas[area]; count.Total >= minAreaUpdateCount && 2*count.Matched < count.Total {
			status.Warnings = append(status.Warnings, fmt.Sprintf("area %s: only %d of %d trip updates match", area, count.Matched, count.Total))
		}
	}
}

func computeRate(matched, total int) *float64 {
	if total == 0 {
		return nil
	}
	return new(float64(matched) / float64(total))
}
