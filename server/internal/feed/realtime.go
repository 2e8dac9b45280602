package feed

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// maxClockSkew is how far a feed's header may lie in the future. A later one would take too long to go stale.
const maxClockSkew = 5 * time.Minute

// errNoTimetable postpones the real-time refresh, which keeps only what concerns the timetable.
var errNoTimetable = errors.New("no timetable is loaded")

// realtimeLoader loads the GTFS-Realtime feed.
type realtimeLoader struct {
	document[*realtime.Message]
	// filteredBy is the version of the timetable that the last download was filtered by.
	filteredBy string
}

func newRealtimeLoader(shared *dependencies, from *endpoint) *realtimeLoader {
	return &realtimeLoader{document: document[*realtime.Message]{
		dependencies: shared,
		name:         SourceRealtime,
		endpoint:     from,
		assign:       func(target *inputs, message *realtime.Message, _ time.Time) { target.message = message },
	}}
}

func (l *realtimeLoader) refresh(ctx context.Context) error {
	snapshot := l.assembler.store.Load()
	if snapshot == nil {
		return errNoTimetable
	}
	tt := snapshot.Timetable
	if l.filteredBy != tt.Version {
		l.metadata.Validator, l.filteredBy = validator{}, tt.Version
	}
	l.parse = func(body io.Reader) (*realtime.Message, error) { return l.readMessage(body, tt) }
	return l.document.refresh(ctx)
}

func (l *realtimeLoader) readMessage(body io.Reader, tt *timetable.Timetable) (*realtime.Message, error) {
	message, err := realtime.ReadMessage(body, tt)
	if err != nil {
		return nil, err
	}
	now, timestamp := l.now(), message.Timestamp.UTC().Format(time.RFC3339)
	if message.Timestamp.After(now.Add(maxClockSkew)) {
		return nil, fmt.Errorf("header timestamp %s is more than %s in the future", timestamp, maxClockSkew)
	}
	// The second condition lets the feed recover after this machine's clock was set back.
	if l.data != nil && message.Timestamp.Before(l.data.Timestamp) && !l.data.Timestamp.After(now) {
		return nil, fmt.Errorf("header timestamp %s is before that of the active data", timestamp)
	}
	return message, nil
}
