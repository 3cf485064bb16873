package store

import (
	"github.com/google/uuid"

	"hirfa/internal/domain"
)

// appendAuditEntry completes entry with an id, the actor and the time, and inserts it.
func (tx *transaction) appendAuditEntry(entry domain.AuditEntry) error {
	entry.ID = newAuditEntryID()
	entry.At = tx.now
	if tx.actor.ID != uuid.Nil {
		entry.ActorID = &tx.actor.ID
	}
	return tx.db.Create(&entry).Error
}

// newAuditEntryID returns a time-ordered id, so that inserts append to the primary key's index.
func newAuditEntryID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
