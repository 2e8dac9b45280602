package httpapi

import (
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"bimmel/server/api"
	"bimmel/server/internal/config"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/journey"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

// feedReleases loads numbered releases of a feed through a real manager. Release N has other trip and route IDs
// than any other, N further trips that shift all indexes, and a delay of N seconds on "trip-N".
type feedReleases struct {
	t        *testing.T
	settings config.Feeds
	manager  *feed.Manager
	server   *Server
}

func newFeedReleases(t *testing.T) *feedReleases {
	directory := t.TempDir()
	settings := config.Feeds{
		DataDirectory: directory,
		Region:        config.DefaultRegion,
		GTFSURL:       filepath.Join(directory, "gtfs.zip"),
		RealtimeURL:   filepath.Join(directory, "realtime.pb"),
	}
	server := newTestServer(nil, timetabletest.ParseTime(t, "2027-01-13 08:00"))
	manager := feed.NewManager(feed.Options{Config: settings, Now: server.Now, Logger: slog.New(slog.DiscardHandler)})
	server.Store, server.FeedStatuses, server.Planner = manager.Store(), manager.Statuses, journey.NewPlanner()
	return &feedReleases{t: t, settings: settings, manager: manager, server: server}
}

func (r *feedReleases) loadRelease(release int) {
	tripID, routeID := fmt.Sprint("trip-", release), fmt.Sprint("route-", release)
	builder := timetabletest.NewBuilder()
	for index := range release {
		builder.AddTrip(timetabletest.Trip{ID: fmt.Sprint("other-", index), Route: "3", Calls: fmt.Sprintf("de:14612:1%02d 08:30, de:14612:37 08:40, de:14612:99 08:50", index)})
	}
	builder.AddRoute(timetabletest.Route{ID: routeID, Name: "11"}).
		AddTrip(timetabletest.Trip{ID: tripID, Route: routeID, Calls: "de:14612:37 08:10, de:14612:13 08:20"})
	update := realtimetest.Trip{ID: tripID, Stops: []realtimetest.Stop{{Sequence: 1, Delay: int32(release)}}}
	for path, content := range map[string][]byte{r.settings.GTFSURL: builder.Zip(r.t), r.settings.RealtimeURL: realtimetest.Encode(r.t, r.server.Now(), update)} {
		require.NoError(r.t, os.WriteFile(path, content, 0o600))
		require.NoError(r.t, os.Chtimes(path, time.Time{}, r.server.Now().Add(time.Duration(release)*time.Second)))
	}
	require.NoError(r.t, r.manager.Refresh(r.t.Context()))
}

func TestFavouriteAndLineFilterSurviveANewFeed(t *testing.T) {
	releases := newFeedReleases(t)
	releases.loadRelease(1)
	favourite := fetchRows(t, releases.server, "stopId=de:14612:37")[0]

	releases.loadRelease(2)

	rows := fetchRows(t, releases.server, "stopId="+favourite.StopID+"&lineIds="+favourite.LineID)
	require.Len(t, rows, 1)
	assert.Equal(t, "trip-2", rows[0].TripID)
}

func TestNoRequestFailsWhileTimetableAndOverlayAreSwapped(t *testing.T) {
	releases := newFeedReleases(t)
	releases.loadRelease(1)
	baseURL := "http://" + startListener(t, releases.server, AppOptions{})
	targets := []string{
		"/departures?stopId=de:14612:37", "/departures?stopId=de:14612:37&limit=1", "/journeys?from=de:14612:37&to=de:14612:13", "/stops",
		"/vehicles?areaId=dresden&bounds=13,50,15,52", "/disruptions?areaId=dresden", "/lifts?stationId=de:14612:37", "/feeds/status",
	}
	var isDone atomic.Bool
	var clients errgroup.Group
	for _, target := range targets {
		clients.Go(func() error {
			for {
				if err := checkResponseIsConsistent(baseURL + target); err != nil || isDone.Load() {
					return err
				}
			}
		})
	}

	for release := 2; release <= 20; release++ {
		releases.loadRelease(release)
	}
	isDone.Store(true)

	require.NoError(t, clients.Wait())
	assert.Equal(t, new(20), fetchRows(t, releases.server, "stopId=de:14612:37")[0].DelaySec)
}

// checkResponseIsConsistent fails on a status other than 200, and on a board that mixes two releases.
func checkResponseIsConsistent(url string) error {
	response, err := http.Get(url)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	var board api.Board
	if err := json.NewDecoder(response.Body).Decode(&board); err != nil || response.StatusCode != http.StatusOK {
		return fmt.Errorf("GET %s: status %d, decoding error %w", url, response.StatusCode, err)
	}
	for _, row := range board.Departures {
		if row.DelaySec != nil && row.TripID != fmt.Sprint("trip-", *row.DelaySec) {
			return fmt.Errorf("GET %s: %s has the delay of release %d", url, row.TripID, *row.DelaySec)
		}
	}
	return nil
}
