// Command bimmel-server serves the Bimmel API. It reads its configuration from the environment.
package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"
	_ "time/tzdata"

	"bimmel/server/internal/config"
	"bimmel/server/internal/database"
	"bimmel/server/internal/service"
)

const usage = `usage: bimmel-server COMMAND

  serve                serve the API
  migrate              apply the database migrations
  export-stops [FILE]  write the app's stop index to FILE or to standard output`

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], os.Getenv, os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, getenv func(string) string, stdout io.Writer) error {
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	switch command, operands := arguments[0], arguments[1:]; {
	case command == "serve" && len(operands) == 0:
		return serveAPI(ctx, getenv)
	case command == "migrate" && len(operands) == 0:
		return migrateDatabase(ctx, getenv)
	case command == "export-stops" && len(operands) == 0:
		return exportStops(ctx, getenv, stdout)
	case command == "export-stops" && len(operands) == 1:
		// The buffer keeps a failed import from truncating the file.
		var stopIndex bytes.Buffer
		if err := exportStops(ctx, getenv, &stopIndex); err != nil {
			return err
		}
		return os.WriteFile(operands[0], stopIndex.Bytes(), 0o644)
	default:
		return fmt.Errorf("invalid arguments %q\n\n%s", arguments, usage)
	}
}

func serveAPI(ctx context.Context, getenv func(string) string) error {
	cfg, err := config.Load(getenv)
	if err != nil {
		return err
	}
	server, err := service.New(cfg, service.Options{})
	if err != nil {
		return err
	}
	return server.Run(ctx)
}

func migrateDatabase(ctx context.Context, getenv func(string) string) error {
	databaseURL, err := config.LoadDatabaseURL(getenv)
	if err != nil {
		return err
	}
	db, err := database.Open(databaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	appliedCount, err := db.Migrate(ctx)
	if err != nil {
		return err
	}
	slog.Info("database is up to date", "appliedMigrations", appliedCount)
	return nil
}

func exportStops(ctx context.Context, getenv func(string) string, output io.Writer) error {
	feeds, err := config.LoadFeeds(getenv)
	if err != nil {
		return err
	}
	return service.ExportStops(ctx, feeds, time.Now, output)
}
