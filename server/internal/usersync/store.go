package usersync

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// The limit includes deleted favourites, which are kept so that an offline device cannot restore them.
const maxFavouritesPerAccount = 5000

func readRevision(db *gorm.DB, accountID uuid.UUID) (int64, error) {
	var revisions []int64
	if err := db.Table("accounts").Where("id = ?", accountID).Pluck("sync_revision", &revisions).Error; err != nil {
		return 0, fmt.Errorf("read revision: %w", err)
	}
	if len(revisions) == 0 {
		return 0, ErrAccountNotFound
	}
	return revisions[0], nil
}

// readRecords returns the records whose revision is above since, and the stored version of each of included.
func readRecords(db *gorm.DB, accountID uuid.UUID, since int64, included Records) (Records, error) {
	var records Records
	err := db.Where("account_id = ? AND (revision > ? OR stop_id IN ?)", accountID, since, included.listStopIDs()).
		Order("stop_id").Find(&records.Favourites).Error
	if err != nil {
		return Records{}, fmt.Errorf("read favourites: %w", err)
	}
	var settings []Settings
	if err := db.Find(&settings, "account_id = ? AND (revision > ? OR ?)", accountID, since, included.Settings != nil).Error; err != nil {
		return Records{}, fmt.Errorf("read settings: %w", err)
	}
	if len(settings) > 0 {
		records.Settings = &settings[0]
	}
	return records, nil
}

// writeRecords stores the records that win their merge, and returns the account's revision afterwards.
func writeRecords(tx *gorm.DB, accountID uuid.UUID, revision int64, incoming Records) (int64, error) {
	stored, err := readRecords(tx, accountID, revision, incoming)
	if err != nil {
		return 0, err
	}
	changed := mergeRecords(stored, incoming)
	if len(changed.Favourites) == 0 && changed.Settings == nil {
		return revision, nil
	}

	revision++
	if len(changed.Favourites) > 0 {
		if err := upsertFavourites(tx, accountID, revision, changed.Favourites); err != nil {
			return 0, err
		}
	}
	if changed.Settings != nil {
		row := settingsRow{AccountID: accountID, Settings: *changed.Settings, Revision: revision}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return 0, fmt.Errorf("write settings: %w", err)
		}
	}
	if err := tx.Table("accounts").Where("id = ?", accountID).Update("sync_revision", revision).Error; err != nil {
		return 0, fmt.Errorf("write revision: %w", err)
	}
	return revision, nil
}

func upsertFavourites(tx *gorm.DB, accountID uuid.UUID, revision int64, favourites []Favourite) error {
	rows := make([]favouriteRow, len(favourites))
	for index, favourite := range favourites {
		if favourite.LineFilter == nil {
			favourite.LineFilter = []string{}
		}
		rows[index] = favouriteRow{AccountID: accountID, Favourite: favourite, Revision: revision}
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error; err != nil {
		return fmt.Errorf("write favourites: %w", err)
	}

	var rowCount int64
	if err := tx.Model(&favouriteRow{}).Where("account_id = ?", accountID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count favourites: %w", err)
	}
	if rowCount > maxFavouritesPerAccount {
		return fmt.Errorf("%w: %d stops, the maximum is %d", ErrTooManyFavourites, rowCount, maxFavouritesPerAccount)
	}
	return nil
}
