package feed

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/config"
)

func TestDamagedCacheIsIgnoredAndReplaced(t *testing.T) {
	tests := map[string]func([]byte) []byte{
		"empty":     func([]byte) []byte { return nil },
		"truncated": func(content []byte) []byte { return content[:len(content)-5] },
		"corrupt":   func(content []byte) []byte { content[len(content)-20] ^= 0xff; return content },
		"another format version": func(content []byte) []byte {
			return bytes.Replace(content, []byte(`"FormatVersion":`), []byte(`"FormatVersion":9`), 1)
		},
	}
	for name, damage := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			first := f.loadManager()
			for _, s := range first.sources {
				content, err := os.ReadFile(first.cache.buildPath(s.name))
				require.NoError(t, err)
				require.NoError(t, os.WriteFile(first.cache.buildPath(s.name), damage(content), 0o600))
			}

			second := f.restoreManager()
			require.Equal(t, inputs{}, second.assembler.getAssembly().inputs)
			require.NoError(t, second.Refresh(t.Context()))

			assertHasAllData(t, f.restoreManager())
		})
	}
}

func TestFailedCacheWriteStillPublishes(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, os.Mkdir(cache{f.settings.DataDirectory}.buildPath(SourceTimetable), 0o700))

	assert.True(t, hasTrip(f.loadManager(), "train"))
	assert.Contains(t, f.log.String(), "cache write failed")
}

func TestProcessKilledMidwayRestartsWithItsData(t *testing.T) {
	for _, step := range []string{"download", "cache write"} {
		t.Run(step, func(t *testing.T) {
			f := newFixture(t)
			f.loadManager()
			f.setHandler(timetablePath, func(writer http.ResponseWriter, request *http.Request) {
				_, _ = writer.Write(make([]byte, 64<<10))
				<-request.Context().Done()
			})
			killChildAfterPartialWrite(f, step)
			f.server.Close()

			manager := f.startManager(Intervals{})
			require.Error(t, manager.Refresh(t.Context()))
			manager.Stop()

			assertHasAllData(t, manager)
			assert.Empty(t, listTemporaryFiles(t, f.settings.DataDirectory))
		})
	}
}

func killChildAfterPartialWrite(f *fixture, step string) {
	child := exec.CommandContext(f.t.Context(), os.Args[0], "-test.run=^$")
	child.Env = append(os.Environ(), "TEST_CHILD_STEP="+step, "DATA_DIRECTORY="+f.settings.DataDirectory, "GTFS_URL="+f.settings.GTFSURL)
	require.NoError(f.t, child.Start())
	waitUntil(f.t, func() bool {
		paths := listTemporaryFiles(f.t, f.settings.DataDirectory)
		if len(paths) == 0 {
			return false
		}
		info, err := os.Stat(paths[0])
		return err == nil && info.Size() > 0
	})
	require.NoError(f.t, child.Process.Kill())
	require.Error(f.t, child.Wait())
}

// TestMain also runs the child process of killChildAfterPartialWrite, which blocks in the given step.
func TestMain(m *testing.M) {
	settings := config.Feeds{DataDirectory: os.Getenv("DATA_DIRECTORY"), GTFSURL: os.Getenv("GTFS_URL")}
	switch os.Getenv("TEST_CHILD_STEP") {
	case "download":
		_ = NewManager(Options{Config: settings}).Refresh(context.Background())
	case "cache write":
		_ = cache{settings.DataDirectory}.write(SourceTimetable, cacheMetadata{}, func(io.Writer) error {
			time.Sleep(time.Hour)
			return nil
		})
	default:
		m.Run()
	}
}
