// Package usersync merges the favourites and settings of an account's devices.
//
// Each account has a revision counter. A write locks the account's row, increments the counter and stamps the
// changed records with it. Revisions therefore commit in order, and a cursor (a revision) skips no concurrent write.
package usersync

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bimmel/server/internal/database"
)

// The refusals of this package.
var (
	ErrInvalidRecords    = errors.New("records are invalid")
	ErrInvalidCursor     = errors.New("since is not a cursor of this account")
	ErrTooManyFavourites = errors.New("account has too many favourites")
	ErrAccountNotFound   = errors.New("account does not exist")
)

// Service reads and merges records.
type Service struct {
	db  *database.DB
	now func() time.Time
}

// Changes are the records after a cursor.
type Changes struct {
	Records
	Cursor     string
	ServerTime time.Time
}

// NewService returns a Service. now must advance, because it orders edits.
func NewService(db *database.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// Pull returns the records that changed after cursor, or all records if it is empty.
func (s *Service) Pull(ctx context.Context, accountID uuid.UUID, cursor string) (Changes, error) {
	db := s.db.WithContext(ctx)
	// The revision is read first: a write that commits in between is returned twice rather than never.
	revision, err := readRevision(db, accountID)
	if err != nil {
		return Changes{}, err
	}
	since, err := parseCursor(cursor, revision)
	if err != nil {
		return Changes{}, err
	}
	records, err := readRecords(db, accountID, since, Records{})
	if err != nil {
		return Changes{}, err
	}
	return s.buildChanges(records, revision), nil
}

// Push merges incoming in one transaction. It returns what Pull would, plus the stored version of each incoming record.
func (s *Service) Push(ctx context.Context, accountID uuid.UUID, cursor string, incoming Records) (Changes, error) {
	if err := incoming.validate(); err != nil {
		return Changes{}, fmt.Errorf("%w: %w", ErrInvalidRecords, err)
	}
	incoming = cloneRecords(incoming)

	var changes Changes
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		revision, err := readRevision(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), accountID)
		if err != nil {
			return err
		}
		since, err := parseCursor(cursor, revision)
		if err != nil {
			return err
		}
		if err := clampTimestamps(tx, accountID, incoming, s.getServerTime()); err != nil {
			return err
		}
		if revision, err = writeRecords(tx, accountID, revision, incoming); err != nil {
			return err
		}
		records, err := readRecords(tx, accountID, since, incoming)
		changes = s.buildChanges(records, revision)
		return err
	})
	if err != nil {
		return Changes{}, err
	}
	return changes, nil
}

func (s *Service) buildChanges(records Records, revision int64) Changes {
	return Changes{Records: records, Cursor: strconv.FormatInt(revision, 10), ServerTime: s.getServerTime()}
}

func (s *Service) getServerTime() time.Time {
	return s.now().Truncate(timestampPrecision)
}

// parseCursor rejects a revision that the account has not reached, as after a restore from a backup.
func parseCursor(cursor string, revision int64) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	since, err := strconv.ParseInt(cursor, 10, 64)
	if err != nil || since < 0 || since > revision {
		return 0, fmt.Errorf("%w: %.40q", ErrInvalidCursor, cursor)
	}
	return since, nil
}

func cloneRecords(records Records) Records {
	clone := Records{Favourites: slices.Clone(records.Favourites)}
	if records.Settings != nil {
		clone.Settings = new(*records.Settings)
	}
	return clone
}
