package feed

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bimmel/server/internal/config"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

const (
	timetablePath = "/gtfs.zip"
	realtimePath  = "/realtime.pb"
	noticesPath   = "/rc"
	stepFreePath  = "/items"
	liftsPath     = "/fasta/v2/facilities"
	stationsPath  = "/station-data/v2/stations"

	station = "de:14612:28"
)

// fixture serves every source on the loopback interface, with a clock that the test sets.
type fixture struct {
	t        *testing.T
	server   *httptest.Server
	settings config.Feeds

	mutex    sync.Mutex
	now      time.Time
	handlers map[string]http.HandlerFunc
	requests map[string][]*http.Request
	log      bytes.Buffer
}

// newFeed returns a feed with a train in the Dresden area, and tramCount trams in Leipzig.
func newFeed(trainID string, tramCount int) *timetabletest.Builder {
	b := timetabletest.NewBuilder().
		AddStop(timetabletest.Stop{ID: "de:14713:1", Lat: 51.345, Lon: 12.38}).
		AddStop(timetabletest.Stop{ID: "de:14713:2", Lat: 51.33, Lon: 12.37}).
		AddRoute(timetabletest.Route{ID: "S1", Type: 109}).
		AddTrip(timetabletest.Trip{ID: trainID, Route: "S1", Calls: station + " 08:10, de:14612:16 08:20"})
	for index := range tramCount {
		b.AddTrip(timetabletest.Trip{ID: fmt.Sprint("tram", index), Calls: fmt.Sprintf("de:14713:1 09:%02d, de:14713:2 10:%02d", index, index)})
	}
	return b
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{
		t:        t,
		now:      timetabletest.ParseTime(t, "2027-01-13 08:00"),
		handlers: map[string]http.HandlerFunc{},
		requests: map[string][]*http.Request{},
	}
	f.server = httptest.NewServer(f)
	t.Cleanup(f.server.Close)
	f.settings = config.Feeds{
		DataDirectory:        t.TempDir(),
		Region:               config.DefaultRegion,
		GTFSURL:              f.server.URL + timetablePath,
		RealtimeURL:          f.server.URL + realtimePath,
		VVODisruptionsURL:    f.server.URL + noticesPath,
		StepFreeURL:          f.server.URL + stepFreePath,
		DeutscheBahnURL:      f.server.URL,
		DeutscheBahnClientID: "client",
		DeutscheBahnAPIKey:   "key",
	}
	f.serveFeed(newFeed("train", 4))
	f.serveDelay("train", 120)
	f.serveBody(noticesPath, []byte(`{"Status": {"Code": "Ok"}, "Changes": [{"Title": "Gleisbau", "ValidityPeriods": [{"Begin": "/Date(1798761600000)/"}]}]}`))
	f.serveBody(stepFreePath, []byte(`{"features": [{"properties": {"globale_id": "de:14612:16", "best_einstieg": 10}}]}`))
	f.serveBody(liftsPath, []byte(`[{"equipmentnumber": 10, "stationnumber": 1, "type": "ELEVATOR", "state": "ACTIVE"}]`))
	f.serveBody(stationsPath, []byte(`{"result": [{"number": 1, "ifopt": "de:14612:28", "hasSteplessAccess": "yes"}]}`))
	return f
}

func (f *fixture) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	f.mutex.Lock()
	handler := f.handlers[request.URL.Path]
	f.requests[request.URL.Path] = append(f.requests[request.URL.Path], request)
	f.mutex.Unlock()
	handler(writer, request)
}

// Write receives the managers' log.
func (f *fixture) Write(entry []byte) (int, error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.log.Write(entry)
}

func (f *fixture) setHandler(path string, handler http.HandlerFunc) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.handlers[path] = handler
}

func (f *fixture) serveBody(path string, body []byte) {
	f.setHandler(path, func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("ETag", fmt.Sprintf(`"%x"`, sha256.Sum256(body)))
		http.ServeContent(writer, request, "", time.Time{}, bytes.NewReader(body))
	})
}

func (f *fixture) serveFeed(feed *timetabletest.Builder) {
	f.serveBody(timetablePath, feed.Zip(f.t))
}

func (f *fixture) serveDelay(tripID string, seconds int32) {
	f.serveBody(realtimePath, realtimetest.Encode(f.t, f.getTime(), realtimetest.Trip{ID: tripID, Stops: []realtimetest.Stop{{Sequence: 1, Delay: seconds}}}))
}

func (f *fixture) refuseRequests(paths ...string) {
	for _, path := range paths {
		f.setHandler(path, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusServiceUnavailable) })
	}
}

func (f *fixture) listRequests(path string) []*http.Request {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.requests[path])
}

func (f *fixture) getTime() time.Time {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.now
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.now = f.now.Add(duration)
}

func (f *fixture) getOptions() Options {
	return Options{Config: f.settings, Now: f.getTime, Logger: slog.New(slog.NewTextHandler(f, nil))}
}

// loadManager returns a manager after one successful refresh.
func (f *fixture) loadManager() *Manager {
	manager := NewManager(f.getOptions())
	require.NoError(f.t, manager.Refresh(f.t.Context()))
	return manager
}

// restoreManager returns a manager that has read only the caches.
func (f *fixture) restoreManager() *Manager {
	manager := NewManager(f.getOptions())
	manager.restoreCaches()
	return manager
}

func (f *fixture) startManager(intervals Intervals) *Manager {
	options := f.getOptions()
	options.Intervals = intervals
	manager := NewManager(options)
	require.NoError(f.t, manager.Start(f.t.Context()))
	f.t.Cleanup(manager.Stop)
	return manager
}

func findStatus(manager *Manager, name string) Status {
	statuses := manager.Statuses()
	return statuses[slices.IndexFunc(statuses, func(status Status) bool { return status.Name == name })]
}

func hasTrip(manager *Manager, tripID string) bool {
	snapshot := manager.Store().Load()
	if snapshot == nil {
		return false
	}
	_, ok := snapshot.Timetable.FindTrip(tripID)
	return ok
}

// getMaxDelay returns 0 without usable real-time data.
func getMaxDelay(manager *Manager) int32 {
	snapshot := manager.Store().Load()
	if snapshot == nil {
		return 0
	}
	return snapshot.RealtimeAt(manager.now()).Delays().Max
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 10*time.Millisecond)
}
