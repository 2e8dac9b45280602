package feed

import (
	"sync/atomic"
)

// Store holds the active snapshot. Readers never block.
type Store struct {
	current atomic.Pointer[publication]
}

type publication struct {
	snapshot *Snapshot
	replaced chan struct{}
}

// NewStore returns a store without a snapshot.
func NewStore() *Store {
	store := &Store{}
	store.current.Store(&publication{replaced: make(chan struct{})})
	return store
}

// Load returns the active snapshot, or nil before the first timetable is loaded.
func (s *Store) Load() *Snapshot {
	return s.current.Load().snapshot
}

// Watch returns the active snapshot, which may be nil, and a channel that is closed when it is replaced.
func (s *Store) Watch() (*Snapshot, <-chan struct{}) {
	current := s.current.Load()
	return current.snapshot, current.replaced
}

// Publish makes snapshot the active one.
func (s *Store) Publish(snapshot *Snapshot) {
	previous := s.current.Swap(&publication{snapshot: snapshot, replaced: make(chan struct{})})
	close(previous.replaced)
}
