package usersync

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"bimmel/server/internal/geo"
)

const (
	maxBatchSize       = 100
	maxLineFilterCount = 200
	maxTextBytes       = 200
)

func (r Records) validate() error {
	if len(r.Favourites) > maxBatchSize {
		return fmt.Errorf("favourites has %d items, the maximum is %d", len(r.Favourites), maxBatchSize)
	}
	seenStopIDs := make(map[string]bool, len(r.Favourites))
	for index, favourite := range r.Favourites {
		if err := favourite.validate(); err != nil {
			return fmt.Errorf("favourites[%d]: %w", index, err)
		}
		if seenStopIDs[favourite.StopID] {
			return fmt.Errorf("favourites[%d]: stopId %q occurs twice", index, favourite.StopID)
		}
		seenStopIDs[favourite.StopID] = true
	}
	if r.Settings != nil {
		if err := r.Settings.validate(); err != nil {
			return fmt.Errorf("settings: %w", err)
		}
	}
	return nil
}

func (f Favourite) validate() error {
	if f.StopID == "" {
		return errors.New("stopId is empty")
	}
	if !(geo.Point{Lat: f.Lat, Lon: f.Lon}).IsValid() {
		return fmt.Errorf("lat %g and lon %g are not a position", f.Lat, f.Lon)
	}
	if len(f.LineFilter) > maxLineFilterCount {
		return fmt.Errorf("lineFilter has %d items, the maximum is %d", len(f.LineFilter), maxLineFilterCount)
	}
	for _, lineID := range f.LineFilter {
		if err := validateText("lineFilter", lineID); err != nil {
			return err
		}
	}
	return errors.Join(
		validateText("stopId", f.StopID),
		validateText("name", f.Name),
		validateText("town", f.Town),
		validateTimestamp("createdAt", f.CreatedAt),
		validateTimestamp("updatedAt", f.UpdatedAt),
		validateTimestamp("sortedAt", f.SortedAt),
	)
}

// validate accepts any style and icon name, so that a new app version needs no new server.
func (s Settings) validate() error {
	return errors.Join(
		validateText("mapStyle", s.MapStyle),
		validateText("mapColors", s.MapColors),
		validateText("vehicleStyle", s.VehicleStyle),
		validateText("appIcon", s.AppIcon),
		validateTimestamp("updatedAt", s.UpdatedAt),
	)
}

func validateText(name, value string) error {
	if len(value) > maxTextBytes {
		return fmt.Errorf("%s has %d bytes, the maximum is %d", name, len(value), maxTextBytes)
	}
	if strings.ContainsRune(value, 0) {
		return fmt.Errorf("%s %q contains a NUL character", name, value)
	}
	return nil
}

func validateTimestamp(name string, value time.Time) error {
	if value.IsZero() {
		return fmt.Errorf("%s is missing", name)
	}
	if year := value.UTC().Year(); year < 1900 || year > 9999 {
		return fmt.Errorf("%s %s is outside the years 1900 to 9999", name, value.Format(time.RFC3339))
	}
	return nil
}
