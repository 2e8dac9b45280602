package httpapi

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"bimmel/server/api"
	"bimmel/server/internal/usersync"
)

// GetSync implements GET /sync.
func (s *Server) GetSync(ctx context.Context, request api.GetSyncRequestObject) (api.GetSyncResponseObject, error) {
	identity, err := s.authenticateClient(ctx)
	if err != nil {
		return nil, err
	}
	changes, err := s.Sync.Pull(ctx, identity.AccountID, getValueOrZero(request.Params.Since))
	return api.GetSync200JSONResponse(encodeSyncChanges(changes)), s.translateAccountError(err)
}

// PutSync implements PUT /sync.
func (s *Server) PutSync(ctx context.Context, request api.PutSyncRequestObject) (api.PutSyncResponseObject, error) {
	identity, err := s.authenticateClient(ctx)
	if err != nil {
		return nil, err
	}
	var records usersync.Records
	if records.Favourites, err = parseFavourites(request.Body.Favourites); err != nil {
		return nil, err
	}
	if request.Body.Settings != nil {
		if records.Settings, err = parseSettings(*request.Body.Settings); err != nil {
			return nil, err
		}
	}
	changes, err := s.Sync.Push(ctx, identity.AccountID, getValueOrZero(request.Body.Since), records)
	return api.PutSync200JSONResponse(encodeSyncChanges(changes)), s.translateAccountError(err)
}

func parseFavourites(favourites []api.Favourite) ([]usersync.Favourite, error) {
	parsed := make([]usersync.Favourite, len(favourites))
	for index, favourite := range favourites {
		id, err := uuid.Parse(favourite.ID)
		if err != nil {
			return nil, newParameterError(fmt.Sprintf("favourites[%d].id", index), favourite.ID, "must be a UUID")
		}
		parsed[index] = usersync.Favourite{
			ID:         id,
			StopID:     favourite.StopID,
			Name:       favourite.Name,
			Town:       favourite.Town,
			Lat:        favourite.Lat,
			Lon:        favourite.Lon,
			LineFilter: favourite.LineFilter,
			SortIndex:  favourite.SortIndex,
			Deleted:    favourite.Deleted,
			CreatedAt:  favourite.CreatedAt,
			UpdatedAt:  favourite.UpdatedAt,
			SortedAt:   favourite.SortedAt,
		}
	}
	return parsed, nil
}

func parseSettings(settings api.Settings) (*usersync.Settings, error) {
	if !settings.Language.Valid() {
		return nil, newParameterError("settings.language", settings.Language, "must be en, de or es")
	}
	if !settings.Theme.Valid() {
		return nil, newParameterError("settings.theme", settings.Theme, "must be system, light or dark")
	}
	area, err := parseArea(settings.AreaID)
	if err != nil {
		return nil, err
	}
	return &usersync.Settings{
		Language:     string(settings.Language),
		AreaID:       string(area),
		Theme:        string(settings.Theme),
		TicketOwned:  settings.TicketOwned,
		MapStyle:     settings.MapStyle,
		MapColors:    settings.MapColors,
		VehicleStyle: settings.VehicleStyle,
		AppIcon:      settings.AppIcon,
		UpdatedAt:    settings.UpdatedAt,
	}, nil
}

func encodeSyncChanges(changes usersync.Changes) api.SyncChanges {
	encoded := api.SyncChanges{Cursor: changes.Cursor, ServerTime: changes.ServerTime.UTC(), Favourites: make([]api.Favourite, len(changes.Favourites))}
	for index, favourite := range changes.Favourites {
		encoded.Favourites[index] = api.Favourite{
			ID:         favourite.ID.String(),
			StopID:     favourite.StopID,
			Name:       favourite.Name,
			Town:       favourite.Town,
			Lat:        favourite.Lat,
			Lon:        favourite.Lon,
			LineFilter: favourite.LineFilter,
			SortIndex:  favourite.SortIndex,
			Deleted:    favourite.Deleted,
			CreatedAt:  favourite.CreatedAt.UTC(),
			UpdatedAt:  favourite.UpdatedAt.UTC(),
			SortedAt:   favourite.SortedAt.UTC(),
		}
	}
	if settings := changes.Settings; settings != nil {
		encoded.Settings = &api.Settings{
			Language:     api.Language(settings.Language),
			AreaID:       api.AreaID(settings.AreaID),
			Theme:        api.Theme(settings.Theme),
			TicketOwned:  settings.TicketOwned,
			MapStyle:     settings.MapStyle,
			MapColors:    settings.MapColors,
			VehicleStyle: settings.VehicleStyle,
			AppIcon:      settings.AppIcon,
			UpdatedAt:    settings.UpdatedAt.UTC(),
		}
	}
	return encoded
}
