package store

import (
	"github.com/google/uuid"

	"hirfa/internal/domain"
)

func (tx *transaction) createBankAccount(payload domain.BankAccountCreatePayload) (*domain.BankAccount, error) {
	account := &domain.BankAccount{
		ID:         tx.clientID,
		UserID:     tx.actor.ID,
		HolderName: payload.HolderName,
		BankName:   payload.BankName,
		Country:    payload.Country,
		Last4:      payload.Last4,
		CreatedAt:  tx.now,
	}
	return account, tx.db.Create(account).Error
}

// deleteBankAccount keeps the account's deposits: their foreign key becomes null.
func (tx *transaction) deleteBankAccount(payload domain.RecordIDPayload) (*domain.BankAccount, error) {
	account, err := lockOwnRecord[domain.BankAccount](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	if err := tx.db.Delete(account).Error; err != nil {
		return nil, err
	}
	return nil, tx.insertTombstone("bankAccounts", account.ID, &account.UserID)
}

// resolveBankAccountID locks the actor's bank account with id. It returns nil for one that the actor
// has deleted, so that a deposit queued on another phone is still recorded.
func (tx *transaction) resolveBankAccountID(id *uuid.UUID) (*uuid.UUID, error) {
	if id == nil {
		return nil, nil
	}
	_, err := lockOwnRecord[domain.BankAccount](tx, *id)
	if domain.GetErrorCode(err) != domain.ErrorCodeNotFound {
		return id, err
	}
	var tombstoneCount int64
	query := tx.db.Table("deletions").Where("id = ? AND owner_id = ? AND entity = 'bankAccounts'", *id, tx.actor.ID)
	if err := query.Count(&tombstoneCount).Error; err != nil {
		return nil, err
	}
	if tombstoneCount == 0 {
		return nil, err
	}
	return nil, nil
}
