package usersync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// The precision of JavaScript's Date.
	timestampPrecision = time.Millisecond
	clampRetention     = 90 * 24 * time.Hour
)

type clampedTimestamp struct {
	AccountID uuid.UUID
	ClaimedAt time.Time
	ClampedTo time.Time
}

// clampTimestamps replaces future timestamps with now, in place. It stores each replacement:
// otherwise a repeated request would get a later one, and overwrite edits made in between.
func clampTimestamps(tx *gorm.DB, accountID uuid.UUID, records Records, now time.Time) error {
	timestamps := records.listVersionTimestamps()
	claims := make([]time.Time, len(timestamps))
	for index, timestamp := range timestamps {
		*timestamp = timestamp.Truncate(timestampPrecision)
		claims[index] = *timestamp
	}

	var storedClamps []clampedTimestamp
	if err := tx.Find(&storedClamps, "account_id = ? AND claimed_at IN ?", accountID, claims).Error; err != nil {
		return fmt.Errorf("read clamped timestamps: %w", err)
	}
	replacements := make(map[int64]time.Time, len(storedClamps))
	for _, clamp := range storedClamps {
		replacements[clamp.ClaimedAt.UnixMilli()] = clamp.ClampedTo
	}

	var newClamps []clampedTimestamp
	for _, timestamp := range timestamps {
		if replacement, ok := replacements[timestamp.UnixMilli()]; ok {
			*timestamp = replacement
		} else if timestamp.After(now) {
			newClamps = append(newClamps, clampedTimestamp{AccountID: accountID, ClaimedAt: *timestamp, ClampedTo: now})
			replacements[timestamp.UnixMilli()] = now
			*timestamp = now
		}
	}
	if len(newClamps) == 0 {
		return nil
	}
	if err := tx.Create(&newClamps).Error; err != nil {
		return fmt.Errorf("store clamped timestamps: %w", err)
	}
	return nil
}

func (r Records) listVersionTimestamps() []*time.Time {
	var timestamps []*time.Time
	for index := range r.Favourites {
		timestamps = append(timestamps, &r.Favourites[index].UpdatedAt, &r.Favourites[index].SortedAt)
	}
	if r.Settings != nil {
		timestamps = append(timestamps, &r.Settings.UpdatedAt)
	}
	return timestamps
}

// PurgeExpired deletes the replacements of future timestamps that are over 90 days old.
func (s *Service) PurgeExpired(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Delete(&clampedTimestamp{}, "clamped_to <= ?", s.now().Add(-clampRetention)).Error; err != nil {
		return fmt.Errorf("purge clamped timestamps: %w", err)
	}
	return nil
}
