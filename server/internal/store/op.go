package store

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

// anyRole marks an op that every signed-in user may send.
const anyRole domain.Role = ""

type opDefinition struct {
	role       domain.Role
	lock       ledgerLock
	execute    func(tx *transaction, payload json.RawMessage) (any, error)
	findRecord func(db *gorm.DB, id uuid.UUID) (any, error)
}

// defineOp adapts a typed store method to the dispatch table.
func defineOp[Payload, Record any](
	role domain.Role, lock ledgerLock, method func(*transaction, Payload) (*Record, error),
) opDefinition {
	return opDefinition{
		role: role,
		lock: lock,
		execute: func(tx *transaction, payloadJSON json.RawMessage) (any, error) {
			var payload Payload
			if err := decodePayload(payloadJSON, &payload); err != nil {
				return nil, err
			}
			return method(tx, payload)
		},
		findRecord: func(db *gorm.DB, id uuid.UUID) (any, error) { return findRecord[Record](db, id) },
	}
}

func findOpDefinition(op string) (opDefinition, error) {
	for _, definitions := range []map[string]opDefinition{userOps, walletOps, trainingOps, givingOps, accountingOps} {
		if definition, ok := definitions[op]; ok {
			return definition, nil
		}
	}
	return opDefinition{}, domain.FieldErrorf(domain.ErrorCodeInvalidInput, "op", "%q is unknown", op)
}

// ExecuteOp runs one op in one transaction and returns its record, or nil if that is deleted.
// A repeated ClientID writes nothing. A rejected op is not remembered.
func (s *Store) ExecuteOp(ctx context.Context, userID uuid.UUID, request domain.OpRequest) (any, error) {
	definition, err := findOpDefinition(request.Op)
	if err != nil {
		return nil, err
	}
	return s.executeOnce(ctx, userID, request, definition)
}

func (s *Store) executeOnce(
	ctx context.Context, userID uuid.UUID, request domain.OpRequest, definition opDefinition,
) (any, error) {
	key, err := newIdempotencyKey(userID, request)
	if err != nil {
		return nil, err
	}

	var record any
	err = s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		isNew, err := key.insert(db, definition.lock)
		if err != nil {
			return err
		}
		// The actor is read after the lock, so no op follows the deletion of its account.
		actor, err := findActiveUser(db.Select("id, roles"), userID)
		if err != nil {
			return err
		}
		// A repeat must not fail because its sender has since removed a role: the phone would
		// report a committed op as rejected. A revoked reviewer loses access at once.
		needsRole := definition.role != anyRole && (isNew || !definition.role.IsSelfAssignable())
		if needsRole {
			if err := actor.CheckRole(definition.role); err != nil {
				return err
			}
		}
		if !isNew {
			record, err = key.findCommittedRecord(db, definition)
			return err
		}
		tx := &transaction{db: db, now: db.NowFunc(), actor: actor, clientID: request.ClientID}
		record, err = definition.execute(tx, request.Payload)
		return err
	})
	return record, err
}

// decodePayload reports as invalid_input the values that pass the schema but not Go, such as 500.0.
func decodePayload(payloadJSON json.RawMessage, payload any) error {
	err := json.Unmarshal(payloadJSON, payload)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return domain.FieldErrorf(domain.ErrorCodeInvalidInput, cmp.Or(typeError.Field, "payload"),
			"must be %s, got %s", typeError.Type, typeError.Value)
	}
	if err != nil {
		return domain.FieldErrorf(domain.ErrorCodeInvalidInput, "payload", "is invalid: %v", err)
	}
	return nil
}
