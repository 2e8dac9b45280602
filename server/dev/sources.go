package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"bimmel/server/dev/demo"
	"bimmel/server/dev/faults"
	"bimmel/server/dev/providers"
	"bimmel/server/internal/config"
)

// sources are the stand-ins for what the server gets from outside: its clock and its feeds.
type sources struct {
	now      func() time.Time
	feeds    config.Feeds
	injector *faults.Injector
	// providerListener is nil when a GTFS file replaces the demo network.
	providerListener net.Listener
}

func startSources(options options) (*sources, error) {
	started := &sources{now: newClock(options.startTime, options.isFrozen), injector: faults.NewInjector()}
	if options.gtfsPath != "" {
		if _, err := os.Stat(options.gtfsPath); err != nil {
			return nil, fmt.Errorf("-gtfs: %w", err)
		}
		started.feeds = config.Feeds{GTFSURL: options.gtfsPath, RealtimeURL: options.realtimePath}
	} else if err := started.startProviders(); err != nil {
		return nil, err
	}
	started.feeds.Region = options.region

	// A fresh cache keeps the timetable of an earlier run, for another date or file, from being served.
	var err error
	if started.feeds.DataDirectory, err = os.MkdirTemp("", "bimmel-dev-"); err != nil {
		return nil, errors.Join(err, started.stop())
	}
	return started, nil
}

func (s *sources) startProviders() error {
	network, err := demo.Load()
	if err != nil {
		return fmt.Errorf("load the demo network: %w", err)
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return fmt.Errorf("listen for the fake providers: %w", err)
	}
	s.providerListener = listener
	s.feeds = providers.BuildConfig("http://" + listener.Addr().String())
	go func() {
		if err := providers.NewApp(network, s.now, s.injector).Listener(listener); err != nil {
			slog.Error("fake providers stopped", "error", err)
		}
	}()
	slog.Info("using the demo network: real stops, invented times and events", "stops", len(network.Stops), "lines", len(network.Lines))
	return nil
}

func (s *sources) stop() error {
	err := os.RemoveAll(s.feeds.DataDirectory)
	if s.providerListener != nil {
		err = errors.Join(err, s.providerListener.Close())
	}
	return err
}

// newClock returns a clock that starts at startTime, or at the current time if that is zero.
func newClock(startTime time.Time, isFrozen bool) func() time.Time {
	createdAt := time.Now()
	switch {
	case startTime.IsZero() && isFrozen:
		return func() time.Time { return createdAt }
	case startTime.IsZero():
		return time.Now
	case isFrozen:
		return func() time.Time { return startTime }
	default:
		return func() time.Time { return startTime.Add(time.Since(createdAt)) }
	}
}
