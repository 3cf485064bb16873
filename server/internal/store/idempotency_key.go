package store

import (
	"cmp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

type idempotencyKey struct {
	ClientID uuid.UUID
	UserID   uuid.UUID
	Op       string
	// RecordID is the record that the op created or changed.
	RecordID uuid.UUID
}

func newIdempotencyKey(userID uuid.UUID, request domain.OpRequest) (idempotencyKey, error) {
	var target domain.RecordIDPayload
	if err := decodePayload(request.Payload, &target); err != nil {
		return idempotencyKey{}, err
	}
	if _, isUserOp := userOps[request.Op]; isUserOp {
		target.ID = userID
	}
	return idempotencyKey{
		ClientID: request.ClientID,
		UserID:   userID,
		Op:       request.Op,
		RecordID: cmp.Or(target.ID, request.ClientID),
	}, nil
}

// insert takes lock, inserts the key and reports whether it is new. A concurrent repeat waits here
// until the first transaction ends.
func (k idempotencyKey) insert(db *gorm.DB, lock ledgerLock) (bool, error) {
	result := db.Exec(`
		INSERT INTO idempotency_keys (client_id, user_id, op, record_id)
		SELECT ?, ?, ?, ? FROM `+string(lock)+`
		ON CONFLICT DO NOTHING`,
		k.ClientID, k.UserID, k.Op, k.RecordID)
	return result.RowsAffected == 1, result.Error
}

// findCommittedRecord answers a repeated op with its record as it now stands, or nil if deleted.
func (k idempotencyKey) findCommittedRecord(db *gorm.DB, definition opDefinition) (any, error) {
	var committedKey idempotencyKey
	if err := db.Take(&committedKey, "client_id = ?", k.ClientID).Error; err != nil {
		return nil, err
	}
	if committedKey.UserID != k.UserID || committedKey.Op != k.Op {
		return nil, domain.FieldErrorf(domain.ErrorCodeClientIDConflict, "clientId", "%s is already used", k.ClientID)
	}
	record, err := definition.findRecord(db, committedKey.RecordID)
	if domain.GetErrorCode(err) == domain.ErrorCodeNotFound {
		return nil, nil
	}
	return record, err
}
