package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bimmel/server/api"
	"bimmel/server/internal/database/databasetest"
)

func newSyncRequest() api.SyncRequest {
	createdAt := time.Date(2027, time.January, 1, 12, 0, 0, 123e6, time.UTC)
	return api.SyncRequest{
		Favourites: []api.Favourite{{
			ID: "7d444840-9dc0-41d2-b245-5ffdce74fad2", StopID: "de:14612:37", Name: "Postplatz '; --", Town: "Görlitz",
			Lat: 51.05, Lon: 13.73, LineFilter: []string{"11", `"4"`}, SortIndex: 2, Deleted: true,
			CreatedAt: createdAt, UpdatedAt: createdAt.Add(time.Hour), SortedAt: createdAt.Add(time.Minute),
		}},
		Settings: &api.Settings{
			Language: api.LanguageEs, AreaID: api.AreaIDLeipzig, Theme: api.ThemeDark, TicketOwned: true,
			MapStyle: "muted", MapColors: "mode", VehicleStyle: "arrow", AppIcon: "bell", UpdatedAt: createdAt,
		},
	}
}

func TestGetSyncReturnsEveryPropertyThatWasPut(t *testing.T) {
	client := newSignedInClient(t, databasetest.New(t))
	request := newSyncRequest()
	client.sendJSON(http.MethodPut, "/sync", request)

	changes := decodeBody[api.SyncChanges](client.get("/sync"))

	assert.Equal(t, request, api.SyncRequest{Favourites: changes.Favourites, Settings: changes.Settings})
}

func TestGetSyncSinceTheLatestCursorIsEmpty(t *testing.T) {
	client := newSignedInClient(t, databasetest.New(t))
	cursor := decodeBody[api.SyncChanges](client.sendJSON(http.MethodPut, "/sync", newSyncRequest())).Cursor

	changes := decodeBody[api.SyncChanges](client.get("/sync?since=" + cursor))

	assert.Equal(t, api.SyncChanges{Cursor: cursor, ServerTime: client.accounts.Time, Favourites: []api.Favourite{}}, changes)
}

func TestGetSyncNamesAnInvalidCursor(t *testing.T) {
	client := newSignedInClient(t, databasetest.New(t))

	message := client.get("/sync?since=yesterday").requireError(http.StatusBadRequest, "invalid_cursor")

	assert.Contains(t, message, `"yesterday"`)
}

func TestPutSyncNamesAnInvalidProperty(t *testing.T) {
	tests := map[string]func(*api.SyncRequest){
		`favourites[0].id "1"`:           func(r *api.SyncRequest) { r.Favourites[0].ID = "1" },
		"favourites[0]: stopId is empty": func(r *api.SyncRequest) { r.Favourites[0].StopID = "" },
		`settings.language "fr"`:         func(r *api.SyncRequest) { r.Settings.Language = "fr" },
		`settings.theme "blue"`:          func(r *api.SyncRequest) { r.Settings.Theme = "blue" },
		`areaId "berlin"`:                func(r *api.SyncRequest) { r.Settings.AreaID = "berlin" },
	}
	client := newSignedInClient(t, databasetest.New(t))
	for expected, modify := range tests {
		request := newSyncRequest()
		modify(&request)

		message := client.sendJSON(http.MethodPut, "/sync", request).requireError(http.StatusBadRequest, "invalid_parameter")

		assert.Contains(t, message, expected)
	}
}
