package feed

import (
	"io"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/realtime/realtimetest"
)

func listTemporaryFiles(t *testing.T, directory string) []string {
	paths, err := filepath.Glob(filepath.Join(directory, temporaryFilePrefix+"*"))
	require.NoError(t, err)
	return paths
}

func TestUnchangedTimetableIsNotDownloadedAgainAfterARestart(t *testing.T) {
	f := newFixture(t)
	f.loadManager()
	manager := f.restoreManager()
	restored := manager.Store().Load().Timetable

	require.NoError(t, manager.Refresh(t.Context()))

	assert.NotEmpty(t, f.listRequests(timetablePath)[1].Header.Get("If-None-Match"))
	assert.Same(t, restored, manager.Store().Load().Timetable)
}

func TestLastModifiedMakesARequestConditional(t *testing.T) {
	const lastModified = "Mon, 11 Jan 2027 06:00:00 GMT"
	f := newFixture(t)
	archive := newFeed("train", 4).Zip(t)
	f.setHandler(timetablePath, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Last-Modified", lastModified)
		_, _ = writer.Write(archive)
	})

	require.NoError(t, f.loadManager().Refresh(t.Context()))

	assert.Equal(t, lastModified, f.listRequests(timetablePath)[1].Header.Get("If-Modified-Since"))
}

func TestEndlessDownloadStopsAtTheLimit(t *testing.T) {
	paths := []string{timetablePath, realtimePath, noticesPath, liftsPath, stationsPath, stepFreePath}
	for index, path := range paths {
		t.Run(path, func(t *testing.T) {
			f := newFixture(t)
			manager := f.loadManager()
			manager.sources[index].endpoint.maxBytes = 1 << 20
			chunk := realtimetest.Encode(t, f.getTime(), realtimetest.Trip{ID: "elsewhere"})
			f.setHandler(path, func(writer http.ResponseWriter, _ *http.Request) {
				for {
					if _, err := writer.Write(chunk); err != nil {
						return
					}
				}
			})

			assert.ErrorContains(t, manager.Refresh(t.Context()), "download exceeds the limit of 1048576 bytes")
			assertHasAllData(t, manager)
			assert.Empty(t, listTemporaryFiles(t, f.settings.DataDirectory))
		})
	}
}

func TestStalledDownloadStopsAtTheTimeout(t *testing.T) {
	f := newFixture(t)
	manager := f.loadManager()
	manager.timetable.endpoint.timeout = 50 * time.Millisecond
	f.setHandler(timetablePath, func(writer http.ResponseWriter, request *http.Request) {
		_ = http.NewResponseController(writer).Flush()
		<-request.Context().Done()
	})

	assert.ErrorContains(t, manager.Refresh(t.Context()), "download exceeds the timeout of 50ms")
}

func TestConnectionLostAtAnEntityBoundaryIsAFailure(t *testing.T) {
	f := newFixture(t)
	manager := f.loadManager()
	f.setHandler(realtimePath, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Length", "1000")
		_, _ = writer.Write(realtimetest.Encode(t, f.getTime()))
	})

	assert.ErrorIs(t, manager.Refresh(t.Context()), io.ErrUnexpectedEOF)
	assert.EqualValues(t, 120, getMaxDelay(manager))
}

func TestTimetableFollowsARedirect(t *testing.T) {
	f := newFixture(t)
	f.serveBody("/20270111.zip", newFeed("dated", 4).Zip(t))
	f.setHandler(timetablePath, http.RedirectHandler("/20270111.zip", http.StatusSeeOther).ServeHTTP)

	assert.True(t, hasTrip(f.loadManager(), "dated"))
}

func TestCredentialsGoOnlyToDeutscheBahn(t *testing.T) {
	f := newFixture(t)

	f.loadManager()

	header := f.listRequests(liftsPath)[0].Header
	assert.Equal(t, []string{"client", "key"}, []string{header.Get("DB-Client-Id"), header.Get("DB-Api-Key")})
	assert.Empty(t, f.listRequests(stepFreePath)[0].Header.Get("DB-Api-Key"))
}

func TestCredentialsDoNotFollowARedirect(t *testing.T) {
	f := newFixture(t)
	f.refuseRequests("/elsewhere")
	f.setHandler(liftsPath, http.RedirectHandler("/elsewhere", http.StatusFound).ServeHTTP)

	assert.ErrorContains(t, NewManager(f.getOptions()).Refresh(t.Context()), "status 302")
	assert.Empty(t, f.listRequests("/elsewhere"))
}

func TestNoticesAreRequestedWithPost(t *testing.T) {
	f := newFixture(t)

	f.loadManager()

	request := f.listRequests(noticesPath)[0]
	assert.Equal(t, http.MethodPost, request.Method)
	assert.Equal(t, "application/json; charset=utf-8", request.Header.Get("Content-Type"))
}

func TestRealtimeFeedCanBeALocalFile(t *testing.T) {
	f := newFixture(t)
	f.settings.RealtimeURL = filepath.Join(t.TempDir(), "realtime.pb")
	body := realtimetest.Encode(t, f.getTime(), realtimetest.Trip{ID: "train", Stops: []realtimetest.Stop{{Sequence: 1, Delay: 60}}})
	require.NoError(t, os.WriteFile(f.settings.RealtimeURL, body, 0o600))

	assert.EqualValues(t, 60, getMaxDelay(f.loadManager()))
}
