package feed

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"slices"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"bimmel/server/internal/config"
)

// maintenanceInterval is how often retries and the end of a hold are checked.
const maintenanceInterval = 5 * time.Second

// Options configures a Manager.
type Options struct {
	Config config.Feeds
	// Now defaults to time.Now. It dates the data; the schedule always follows the system clock.
	Now func() time.Time
	// Logger defaults to slog.Default().
	Logger    *slog.Logger
	Intervals Intervals
}

// Manager keeps a Store up to date.
type Manager struct {
	*dependencies
	timetableLoader *timetableLoader
	// sources holds all of them, the disabled ones included.
	sources             []*source
	timetable, realtime *source

	// restored is closed when Start has loaded the caches.
	restored chan struct{}
	cancel   context.CancelFunc
	running  sync.WaitGroup
}

// NewManager returns a manager with an empty store. It does no I/O.
func NewManager(options Options) *Manager {
	settings, intervals, now := options.Config, options.Intervals, options.Now
	if now == nil {
		now = time.Now
	}
	shared := &dependencies{
		cache:     cache{directory: settings.DataDirectory},
		assembler: &assembler{store: NewStore(), now: now},
		now:       now,
		logger:    cmp.Or(options.Logger, slog.Default()),
	}
	loader := &timetableLoader{
		dependencies: shared,
		endpoint:     &endpoint{location: settings.GTFSURL, maxBytes: maxTimetableBytes, timeout: timetableTimeout},
		region:       settings.Region,
	}
	m := &Manager{
		dependencies:    shared,
		timetableLoader: loader,
		timetable:       newTimetableSource(loader, intervals.Timetable),
		realtime:        newRealtimeSource(shared, settings, intervals.Realtime),
	}
	m.sources = []*source{
		m.timetable,
		m.realtime,
		newDisruptionSource(shared, settings, intervals.Disruptions),
		newLiftSource(shared, settings, intervals.Lifts),
		newStationSource(shared, settings, intervals.Stations),
		newStepFreeSource(shared, settings, intervals.StepFree),
	}
	return m
}

// LoadSnapshot loads the timetable and the step-free data once, for commands that do not serve.
func LoadSnapshot(ctx context.Context, options Options) (*Snapshot, error) {
	m := NewManager(options)
	if err := m.createDirectory(); err != nil {
		return nil, err
	}
	for _, s := range m.restoreCaches() {
		if s == m.timetable || s.name == SourceStations || s.name == SourceStepFree {
			if err := s.refresh(ctx); err != nil {
				return nil, err
			}
		}
	}
	return m.Store().Load(), nil
}

// Store returns the store that the manager publishes to.
func (m *Manager) Store() *Store {
	return m.assembler.store
}

// Statuses describes every source.
func (m *Manager) Statuses() []Status {
	current, now := m.assembler.getAssembly(), m.now()
	statuses := make([]Status, len(m.sources))
	for index, s := range m.sources {
		statuses[index] = s.buildStatus(current, now)
	}
	return statuses
}

// Start prepares the data directory. In the background it then loads the caches, and refreshes the sources on
// their schedules until ctx ends or Stop is called.
func (m *Manager) Start(ctx context.Context) error {
	if err := m.createDirectory(); err != nil {
		return err
	}
	if err := m.cache.removeTemporaryFiles(); err != nil {
		return fmt.Errorf("clean DATA_DIRECTORY: %w", err)
	}
	ctx, m.cancel = context.WithCancel(ctx)
	m.restored = make(chan struct{})
	m.running.Go(func() {
		outdated := m.restoreCaches()
		close(m.restored)
		scheduler := m.createScheduler(ctx)
		scheduler.Start()
		_ = m.refreshConcurrently(ctx, outdated) // Each source logs and records its failure.
		<-ctx.Done()
		<-scheduler.Stop().Done()
	})
	return nil
}

// Stop cancels running downloads and waits for all background work.
func (m *Manager) Stop() {
	if m.cancel != nil {
		m.cancel()
	}
	m.running.Wait()
}

// Refresh refreshes the timetable and then every other enabled source, and returns their errors.
func (m *Manager) Refresh(ctx context.Context) error {
	if m.restored != nil {
		<-m.restored
	}
	if err := m.createDirectory(); err != nil {
		return err
	}
	timetableErr := m.timetable.refresh(ctx)
	others := slices.DeleteFunc(m.listEnabledSources(), func(s *source) bool { return s == m.timetable })
	return errors.Join(timetableErr, m.refreshConcurrently(ctx, others))
}

func (m *Manager) createDirectory() error {
	if err := os.MkdirAll(m.cache.directory, 0o750); err != nil {
		return fmt.Errorf("create DATA_DIRECTORY: %w", err)
	}
	return nil
}

func (m *Manager) listEnabledSources() []*source {
	return slices.DeleteFunc(slices.Clone(m.sources), func(s *source) bool { return !s.isEnabled() })
}

// restoreCaches returns the sources that need a refresh now. The timetable comes last, so that the first
// snapshot is complete.
func (m *Manager) restoreCaches() (outdated []*source) {
	for _, s := range slices.Backward(m.listEnabledSources()) {
		// StaDa allows one full list a day, however often the server restarts.
		if isFresh := s.restore(); !isFresh || s.name != SourceStations {
			outdated = append(outdated, s)
		}
	}
	return outdated
}

func (m *Manager) refreshConcurrently(ctx context.Context, sources []*source) error {
	errs := make([]error, len(sources))
	var group sync.WaitGroup
	for index, s := range sources {
		group.Go(func() { errs[index] = m.refreshSource(ctx, s) })
	}
	group.Wait()
	return errors.Join(errs...)
}

// refreshSource follows a new timetable with the real-time feed, whose data was filtered by the old one.
func (m *Manager) refreshSource(ctx context.Context, s *source) error {
	if s != m.timetable {
		return s.refresh(ctx)
	}
	previousVersion := m.getTimetableVersion()
	err := s.refresh(ctx)
	if m.realtime.isEnabled() && m.getTimetableVersion() != previousVersion {
		err = errors.Join(err, m.realtime.refresh(ctx))
	}
	return err
}

func (m *Manager) getTimetableVersion() string {
	if snapshot := m.Store().Load(); snapshot != nil {
		return snapshot.Timetable.Version
	}
	return ""
}

func (m *Manager) createScheduler(ctx context.Context) *cron.Cron {
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, s := range m.listEnabledSources() {
		refresh := func() { _ = m.refreshSource(ctx, s) } // The source logs and records its failure.
		scheduler.Schedule(cron.Every(s.interval), cron.FuncJob(refresh))
		scheduler.Schedule(cron.Every(maintenanceInterval), cron.FuncJob(func() {
			if s.isRetryDue() {
				refresh()
			}
		}))
	}
	scheduler.Schedule(cron.Every(maintenanceInterval), cron.FuncJob(m.releaseHeldTimetable))
	return scheduler
}

func (m *Manager) releaseHeldTimetable() {
	if err := m.timetable.runLoader(m.timetableLoader.releaseHeldIfDue); err != nil {
		m.timetable.recordOutcome(err)
	}
}
