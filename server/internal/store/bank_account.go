package store

import "hirfa/internal/domain"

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
