package feed

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"runtime/debug"
	"sync/atomic"
	"time"

	"bimmel/server/internal/config"
	"bimmel/server/internal/geo"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
)

// maxHoldDuration is how long the active timetable is kept in place of a new one that has lost many trips.
const maxHoldDuration = 48 * time.Hour

// heldCacheName is the cache file of that new timetable. Its FetchedAt is the start of the hold.
const heldCacheName = "timetable-held"

// timetableLoader downloads the timetable, builds it beside the active one, checks it and swaps it in.
type timetableLoader struct {
	*dependencies
	endpoint *endpoint
	region   geo.Bounds

	active         *timetable.Timetable
	activeMetadata cacheMetadata
	// heldMetadata is zero unless a new timetable is held back. That one is kept on disk only.
	heldMetadata cacheMetadata
	hasHeldFile  bool
	// lossWarning is read by the status endpoint while the loader runs.
	lossWarning atomic.Pointer[string]
}

// candidate is a timetable with the feed that it was built from.
type candidate struct {
	feed      *gtfs.Feed
	timetable *timetable.Timetable
	metadata  cacheMetadata
}

// restore leaves a cache from another location to refresh, which uses it only if the download fails.
func (l *timetableLoader) restore() (cacheMetadata, error) {
	metadata, err := l.cache.read(SourceTimetable, nil)
	if err != nil {
		return cacheMetadata{}, err
	}
	if metadata.LocationDigest != l.endpoint.computeDigest() {
		return cacheMetadata{}, errors.New("GTFS_URL has changed")
	}
	if err := l.restoreActive(); err != nil {
		return cacheMetadata{}, err
	}
	if err := l.recheckHeld(); err != nil && !errors.Is(err, fs.ErrNotExist) {
		l.logger.Warn("ignored the cache", "source", heldCacheName, "error", err)
	}
	return metadata, nil
}

func (l *timetableLoader) restoreActive() error {
	cached, err := l.readCache(SourceTimetable)
	if err == nil {
		l.publish(cached)
	}
	return err
}

func (l *timetableLoader) refresh(ctx context.Context) error {
	err := l.loadFromProvider(ctx)
	if errors.Is(err, errNotModified) {
		return l.releaseHeldIfDue()
	}
	if err != nil && l.active == nil && l.restoreActive() == nil {
		l.logger.Warn("serving the cached timetable of a previous GTFS_URL")
	}
	return err
}

func (l *timetableLoader) loadFromProvider(ctx context.Context) error {
	metadata := cacheMetadata{LocationDigest: l.endpoint.computeDigest()}
	var previous validator
	if l.hasHeldFile {
		previous = l.heldMetadata.Validator
	} else if l.activeMetadata.LocationDigest == metadata.LocationDigest {
		previous = l.activeMetadata.Validator
	}
	feed, current, err := l.downloadFeed(ctx, previous)
	if err != nil {
		return err
	}
	// The import and the previous timetable leave hundreds of megabytes that the runtime would return only slowly.
	defer debug.FreeOSMemory()
	metadata.FetchedAt, metadata.Validator = l.now(), current
	next := candidate{feed: feed, timetable: l.active, metadata: metadata}
	if l.active == nil || l.active.Version != feed.Version {
		if next.timetable, err = timetable.Build(feed); err != nil {
			return err
		}
	}
	return l.activateOrHold(next)
}

// downloadFeed reads a local file in place. A download needs a temporary file, because a zip is read from its end.
func (l *timetableLoader) downloadFeed(ctx context.Context, previous validator) (*gtfs.Feed, validator, error) {
	path := l.endpoint.location
	var current validator
	var err error
	if config.IsHTTPURL(path) {
		var file *os.File
		if file, err = l.cache.createTemporaryFile(); err != nil {
			return nil, validator{}, err
		}
		defer discardFile(file)
		path = file.Name()
		current, err = l.endpoint.download(ctx, previous, func(body io.Reader) error {
			l.logger.Info("downloading the timetable")
			_, err := io.Copy(file, body)
			return err
		})
	} else {
		current, err = l.endpoint.checkFile(previous)
	}
	if err != nil {
		return nil, validator{}, err
	}
	feed, err := gtfs.ReadFile(ctx, path, gtfs.Options{Region: l.region, Logger: l.logger})
	return feed, current, err
}

// activateOrHold activates next, unless it has lost many trips and the hold has not yet run out.
func (l *timetableLoader) activateOrHold(next candidate) error {
	losses := ""
	if l.active != nil && l.activeMetadata.LocationDigest == next.metadata.LocationDigest {
		losses = describeLosses(l.active, next.timetable, l.active.DateOf(l.now()))
	}
	if losses == "" {
		l.activate(next)
		l.lossWarning.Store(nil)
		return nil
	}
	// A further release with the same loss does not extend the hold.
	if !l.heldMetadata.FetchedAt.IsZero() {
		next.metadata.FetchedAt = l.heldMetadata.FetchedAt
	}
	deadline := l.computeHoldDeadline(next.metadata.FetchedAt)
	if !l.now().Before(deadline) {
		l.activate(next)
		l.warnOfLosses("the active timetable has lost trips: " + losses)
		return nil
	}
	l.warnOfLosses(fmt.Sprintf("a new timetable is held back until %s: %s", deadline.In(l.active.Location).Format(time.RFC3339), losses))
	err := l.writeCache(heldCacheName, next)
	l.heldMetadata, l.hasHeldFile = next.metadata, err == nil
	return err
}

func (l *timetableLoader) computeHoldDeadline(heldSince time.Time) time.Time {
	deadline, expiry := heldSince.Add(maxHoldDuration), l.active.TimeAt(l.active.LastDate+1, 0)
	if expiry.Before(deadline) {
		return expiry
	}
	return deadline
}

// releaseHeldIfDue needs no provider, so the hold also ends during an outage.
func (l *timetableLoader) releaseHeldIfDue() error {
	if !l.hasHeldFile || l.now().Before(l.computeHoldDeadline(l.heldMetadata.FetchedAt)) {
		return nil
	}
	// If the file is unreadable, the next refresh downloads the timetable again.
	l.hasHeldFile = false
	return l.recheckHeld()
}

func (l *timetableLoader) recheckHeld() error {
	held, err := l.readCache(heldCacheName)
	if err != nil {
		return err
	}
	return l.activateOrHold(held)
}

// activate removes the held file first: after a crash in between, that must not replace a newer timetable.
func (l *timetableLoader) activate(next candidate) {
	l.publish(next)
	l.heldMetadata, l.hasHeldFile = cacheMetadata{}, false
	if err := errors.Join(os.RemoveAll(l.cache.buildPath(heldCacheName)), l.writeCache(SourceTimetable, next)); err != nil {
		l.logger.Error("cache write failed", "source", SourceTimetable, "error", err)
	}
}

func (l *timetableLoader) publish(next candidate) {
	tt := next.timetable
	l.assembler.update(func(target *inputs) { target.timetable, target.timetableFetchedAt = tt, next.metadata.FetchedAt })
	l.active, l.activeMetadata = tt, next.metadata
	l.logger.Info("timetable is active", "version", tt.Version, "firstDate", tt.FirstDate.String(), "lastDate", tt.LastDate.String())
	if warning := describeValidity(tt, l.now()); warning != "" {
		l.logger.Warn(warning)
	}
}

func (l *timetableLoader) warnOfLosses(warning string) {
	l.logger.Warn(warning)
	l.lossWarning.Store(&warning)
}

func (l *timetableLoader) writeCache(name string, next candidate) error {
	return l.cache.write(name, next.metadata, func(file io.Writer) error { return gtfs.WriteCache(file, next.feed) })
}

func (l *timetableLoader) readCache(name string) (cached candidate, err error) {
	cached.metadata, err = l.cache.read(name, func(file io.Reader) (err error) {
		cached.feed, err = gtfs.ReadCache(file)
		return err
	})
	if err != nil {
		return candidate{}, err
	}
	if cached.feed.Region != l.region {
		return candidate{}, fmt.Errorf("cache was filtered to the region %+v, expected %+v", cached.feed.Region, l.region)
	}
	cached.timetable, err = timetable.Build(cached.feed)
	return cached, err
}
