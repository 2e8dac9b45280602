// Command dev runs the real server on the demo network and fake providers. It needs no internet.
//
//	go run ./dev [-listen ADDRESS] [-time INSTANT] [-freeze] [-gtfs FILE [-realtime FILE] [-bounds BOUNDS]] [-export-stops FILE]
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"
	_ "time/tzdata"

	"bimmel/server/internal/config"
	"bimmel/server/internal/geo"
)

// demoExportTime makes the demo's exported stop index reproducible: its version depends on the feed's dates.
var demoExportTime = time.Date(2027, time.January, 13, 12, 0, 0, 0, time.UTC)

type options struct {
	listenAddress string
	// startTime is zero for the current time.
	startTime time.Time
	isFrozen  bool
	// gtfsPath is empty for the demo network.
	gtfsPath      string
	realtimePath  string
	region        geo.Bounds
	stopIndexPath string
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, parseFlags())
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev:", err)
		os.Exit(1)
	}
}

func parseFlags() options {
	parsed := options{region: config.DefaultRegion}
	flag.StringVar(&parsed.listenAddress, "listen", ":8080", "`host:port` of the API")
	flag.Func("time", "RFC 3339 `instant` at which the clock starts (default now)", func(text string) (err error) {
		parsed.startTime, err = time.Parse(time.RFC3339, text)
		return err
	})
	flag.BoolVar(&parsed.isFrozen, "freeze", false, "stop the clock and start with an empty database, for tests")
	flag.StringVar(&parsed.gtfsPath, "gtfs", "", "GTFS `file` to serve instead of the demo network")
	flag.StringVar(&parsed.realtimePath, "realtime", "", "GTFS-Realtime `file` for the -gtfs file")
	flag.Func("bounds", "`west,south,east,north` of the region (default Saxony)", func(text string) (err error) {
		parsed.region, err = geo.ParseBounds(text)
		return err
	})
	flag.StringVar(&parsed.stopIndexPath, "export-stops", "", "write the stop index to `file` and exit")
	flag.Parse()
	return parsed
}

func run(ctx context.Context, options options) (err error) {
	if flag.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q", flag.Arg(0))
	}
	if options.stopIndexPath != "" && options.gtfsPath == "" {
		options.startTime, options.isFrozen = demoExportTime, true
	}
	if options.realtimePath != "" && options.gtfsPath == "" {
		return errors.New("-realtime needs -gtfs")
	}
	sources, err := startSources(options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, sources.stop()) }()

	if options.stopIndexPath != "" {
		return exportStops(ctx, sources, options.stopIndexPath)
	}
	return serveAPI(ctx, sources, options)
}
