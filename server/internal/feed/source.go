package feed

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"
)

// dependencies holds what all sources share.
type dependencies struct {
	cache     cache
	assembler *assembler
	now       func() time.Time
	logger    *slog.Logger
}

// loader does the work of one source. Its methods are never called concurrently.
type loader interface {
	// restore publishes the cached data and returns its metadata.
	restore() (cacheMetadata, error)
	// refresh publishes the provider's data.
	refresh(ctx context.Context) error
}

// source serializes the refreshes of one loader and records their outcome.
type source struct {
	*dependencies
	name     string
	endpoint *endpoint
	loader   loader
	interval time.Duration
	// firstRetryDelay doubles with each further failure. Zero means no retry before the next interval.
	firstRetryDelay time.Duration
	// describeStatus adds the source's own details to its status.
	describeStatus func(status *Status, current assembly, now time.Time)

	// loading is held while the loader runs.
	loading sync.Mutex

	mutex   sync.Mutex
	outcome outcome
}

type outcome struct {
	lastAttemptAt, lastSuccessAt time.Time
	err                          error
	retryDelay                   time.Duration
	// retryAt is on the system clock, like the scheduler.
	retryAt time.Time
}

func (s *source) isEnabled() bool {
	return s.endpoint.location != ""
}

func (s *source) getOutcome() outcome {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.outcome
}

// runLoader turns a panic into an error, so that one provider's data cannot stop the server.
func (s *source) runLoader(work func() error) (err error) {
	s.loading.Lock()
	defer s.loading.Unlock()
	defer func() {
		if cause := recover(); cause != nil {
			s.logger.Error("panic while loading a source", "source", s.name, "cause", cause, "stack", string(debug.Stack()))
			err = errors.New("internal error")
		}
	}()
	return work()
}

// restore loads the cache, and reports whether it came from the configured location within the last interval.
func (s *source) restore() (isFresh bool) {
	var metadata cacheMetadata
	err := s.runLoader(func() (err error) {
		metadata, err = s.loader.restore()
		return err
	})
	if err != nil {
		if !errors.Is(err, fs.ErrNotExist) {
			s.logger.Warn("ignored the cache", "source", s.name, "error", err)
		}
		return false
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.outcome.lastSuccessAt = metadata.FetchedAt
	return metadata.LocationDigest == s.endpoint.computeDigest() && s.now().Sub(metadata.FetchedAt).Abs() < s.interval
}

func (s *source) refresh(ctx context.Context) error {
	err := s.runLoader(func() error { return s.loader.refresh(ctx) })
	if errors.Is(err, errNoTimetable) || ctx.Err() != nil {
		return ctx.Err()
	}
	s.recordOutcome(err)
	if err != nil {
		s.logger.Warn("refresh failed; the last good data stays active", "source", s.name, "error", err)
		return fmt.Errorf("refresh %s: %w", s.name, err)
	}
	return nil
}

func (s *source) recordOutcome(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := s.now()
	if err == nil {
		s.outcome = outcome{lastAttemptAt: now, lastSuccessAt: now}
		return
	}
	s.outcome.lastAttemptAt, s.outcome.err = now, err
	s.outcome.retryDelay = min(max(2*s.outcome.retryDelay, s.firstRetryDelay), s.interval)
	s.outcome.retryAt = time.Now().Add(s.outcome.retryDelay)
}

// isRetryDue is false once the delay has grown to the interval, whose regular refresh then takes over.
func (s *source) isRetryDue() bool {
	last := s.getOutcome()
	return last.retryDelay > 0 && last.retryDelay < s.interval && time.Now().After(last.retryAt)
}
