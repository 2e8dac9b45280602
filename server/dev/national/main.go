// Command national writes a synthetic timetable and real-time feed of national size, for benchmarks.
//
//	go run ./dev/national -output DIRECTORY [-scale 0.1] [-seed 1] [-time 2027-01-13T08:00:00+01:00]
package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"bimmel/server/dev/synthetic"
)

func main() {
	var options synthetic.Options
	outputDirectory := flag.String("output", "", "`directory` for gtfs.zip and realtime.pb (required)")
	flag.Float64Var(&options.Scale, "scale", 1, fmt.Sprintf("share of the national size, from %v to 1", synthetic.MinScale))
	flag.Uint64Var(&options.Seed, "seed", 1, "seed of the random generator")
	flag.TextVar(&options.Time, "time", time.Date(2027, time.January, 13, 7, 0, 0, 0, time.UTC), "RFC 3339 `instant` of the real-time feed")
	flag.Parse()

	if err := writeFeeds(*outputDirectory, options); err != nil {
		fmt.Fprintln(os.Stderr, "national:", err)
		os.Exit(1)
	}
}

func writeFeeds(outputDirectory string, options synthetic.Options) error {
	if outputDirectory == "" {
		return errors.New("-output is required")
	}
	network, err := synthetic.Generate(options)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return err
	}
	if err := writeFile(filepath.Join(outputDirectory, "gtfs.zip"), network.WriteFeed); err != nil {
		return err
	}
	return writeFile(filepath.Join(outputDirectory, "realtime.pb"), network.WriteRealtimeFeed)
}

func writeFile(path string, writeContent func(io.Writer) error) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	if err := errors.Join(writeContent(file), file.Close()); err != nil {
		return fmt.Errorf("write %s: %w", path, err)
	}
	fmt.Println("wrote", path)
	return nil
}
