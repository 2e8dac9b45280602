package service

import (
	"context"
	"encoding/json"
	"io"
	"time"

	"bimmel/server/internal/config"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/httpapi"
)

// ExportStops loads the feeds once and writes the body of GET /stops to output.
func ExportStops(ctx context.Context, feeds config.Feeds, now func() time.Time, output io.Writer) error {
	snapshot, err := feed.LoadSnapshot(ctx, feed.Options{Config: feeds, Now: now})
	if err != nil {
		return err
	}
	return json.NewEncoder(output).Encode(httpapi.EncodeStopIndex(snapshot))
}
