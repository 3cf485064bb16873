package store

import (
	"context"
	"errors"
	"reflect"
	"time"

	"hirfa/internal/domain"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ledgerLock is a call that takes the advisory lock with which every write starts. It is taken
// once and never upgraded. A write that touches many wallets or programs takes it exclusively,
// so it cannot deadlock with the others.
type ledgerLock string

const (
	sharedLock    ledgerLock = "pg_advisory_xact_lock_shared(1)"
	exclusiveLock ledgerLock = "pg_advisory_xact_lock(1)"
)

// forUpdate locks the selected rows without blocking foreign key checks against them.
var forUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// transaction is one write in progress.
type transaction struct {
	db  *gorm.DB
	now time.Time
	// actor is the zero User for an operator command, a webhook or a job.
	actor domain.User
	// clientID is the op's idempotency key, and the id of the record that it creates.
	clientID uuid.UUID
}

// runTransaction runs a write that is not an op, under lock.
func (s *Store) runTransaction(ctx context.Context, lock ledgerLock, write func(*transaction) error) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if err := db.Exec("SELECT " + string(lock)).Error; err != nil {
			return err
		}
		return write(&transaction{db: db, now: db.NowFunc()})
	})
}

// findRecord returns the record with id that matches query, or a not_found error.
func findRecord[Record any](query *gorm.DB, id uuid.UUID) (*Record, error) {
	var record Record
	err := query.Where("id = ?", id).Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, domain.Errorf(domain.ErrorCodeNotFound, "%s %s not found", reflect.TypeFor[Record]().Name(), id)
	}
	if err != nil {
		return nil, err
	}
	return &record, nil
}

// lockOwnRecord locks a record whose user_id is the actor's. Anyone else's is not_found.
func lockOwnRecord[Record any](tx *transaction, id uuid.UUID) (*Record, error) {
	return findRecord[Record](tx.db.Clauses(forUpdate).Where("user_id = ?", tx.actor.ID), id)
}

// insertTombstone tells sync about a hard delete. entity is a key of SyncRecords, and ownerID is
// nil for a record that everyone could see.
func (tx *transaction) insertTombstone(entity string, id uuid.UUID, ownerID *uuid.UUID) error {
	return tx.db.Exec("INSERT INTO deletions (id, entity, owner_id) VALUES (?, ?, ?)", id, entity, ownerID).Error
}
