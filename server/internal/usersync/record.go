package usersync

import (
	"time"

	"github.com/google/uuid"
)

// Favourite is a starred stop. An account has at most one for each stop.
type Favourite struct {
	StopID     string `gorm:"primaryKey"`
	ID         uuid.UUID
	Name       string
	Town       string
	Lat        float64
	Lon        float64
	LineFilter []string `gorm:"serializer:json"`
	SortIndex  int32
	Deleted    bool
	CreatedAt  time.Time `gorm:"autoCreateTime:false"`
	// UpdatedAt versions every field but SortIndex.
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	// SortedAt versions SortIndex, so that a reorder cannot undo a deletion.
	SortedAt time.Time
}

// Settings are an account's preferences, versioned as a whole.
type Settings struct {
	Language     string
	AreaID       string
	Theme        string
	TicketOwned  bool
	MapStyle     string
	MapColors    string
	VehicleStyle string
	AppIcon      string
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

// Records is a subset of an account's data.
type Records struct {
	Favourites []Favourite
	Settings   *Settings
}

type favouriteRow struct {
	AccountID uuid.UUID `gorm:"primaryKey"`
	Favourite
	Revision int64
}

func (favouriteRow) TableName() string { return "favourites" }

type settingsRow struct {
	AccountID uuid.UUID `gorm:"primaryKey"`
	Settings
	Revision int64
}

func (settingsRow) TableName() string { return "settings" }

// mergeRecords returns the merged version of each incoming record that changes what is stored.
func mergeRecords(stored, incoming Records) (changed Records) {
	storedByStopID := make(map[string]Favourite, len(stored.Favourites))
	for _, favourite := range stored.Favourites {
		storedByStopID[favourite.StopID] = favourite
	}
	for _, favourite := range incoming.Favourites {
		// A missing favourite is the zero value, which loses every merge.
		if merged, isChanged := mergeFavourite(storedByStopID[favourite.StopID], favourite); isChanged {
			changed.Favourites = append(changed.Favourites, merged)
		}
	}
	if incoming.Settings != nil && (stored.Settings == nil || incoming.Settings.UpdatedAt.After(stored.Settings.UpdatedAt)) {
		changed.Settings = incoming.Settings
	}
	return changed
}

// mergeFavourite keeps the later content and, independently, the later position. A tie keeps stored.
func mergeFavourite(stored, incoming Favourite) (merged Favourite, changed bool) {
	content, position := stored, stored
	if incoming.UpdatedAt.After(stored.UpdatedAt) {
		content, changed = incoming, true
	}
	if incoming.SortedAt.After(stored.SortedAt) {
		position, changed = incoming, true
	}
	content.SortIndex, content.SortedAt = position.SortIndex, position.SortedAt
	return content, changed
}

func (r Records) listStopIDs() []string {
	stopIDs := make([]string, len(r.Favourites))
	for index, favourite := range r.Favourites {
		stopIDs[index] = favourite.StopID
	}
	return stopIDs
}
