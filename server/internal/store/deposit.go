package store

import "hirfa/internal/domain"

func (tx *transaction) createDeposit(payload domain.DepositCreatePayload) (*domain.Deposit, error) {
	if err := payload.Validate(tx.now); err != nil {
		return nil, err
	}
	bankAccountID, err := tx.resolveBankAccountID(payload.BankAccountID)
	if err != nil {
		return nil, err
	}

	deposit := &domain.Deposit{
		ID:            tx.clientID,
		ClientID:      tx.clientID,
		UserID:        tx.actor.ID,
		BankAccountID: bankAccountID,
		Kind:          payload.Kind,
		AmountMinor:   payload.AmountMinor,
		Currency:      payload.Currency,
		Date:          payload.Date,
		Note:          payload.Note,
		Status:        domain.DepositStatusRecorded,
		CreatedAt:     tx.now,
	}
	if err := tx.creditWallet(deposit.UserID, deposit.Currency, deposit.AmountMinor); err != nil {
		return nil, err
	}
	if err := tx.db.Create(deposit).Error; err != nil {
		return nil, err
	}
	return deposit, tx.auditDeposit(deposit, "create")
}

func (tx *transaction) deleteDeposit(payload domain.RecordIDPayload) (*domain.Deposit, error) {
	deposit, err := lockOwnRecord[domain.Deposit](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	if deposit.Status != domain.DepositStatusRecorded {
		return nil, domain.Errorf(
			domain.ErrorCodeDepositReviewed,
			"deposit %s has status %s",
			deposit.ID,
			deposit.Status,
		)
	}
	isCovered, err := tx.debitWallet(deposit.UserID, deposit.Currency, deposit.AmountMinor)
	if err != nil {
		return nil, err
	}
	if !isCovered {
		return nil, domain.Errorf(domain.ErrorCodeDepositInUse,
			"amountMinor %d of deposit %s exceeds the available balance", deposit.AmountMinor, deposit.ID)
	}

	if err := tx.db.Delete(deposit).Error; err != nil {
		return nil, err
	}
	if err := tx.insertTombstone("deposits", deposit.ID, &deposit.UserID); err != nil {
		return nil, err
	}
	return nil, tx.auditDeposit(deposit, "delete")
}

func (tx *transaction) auditDeposit(deposit *domain.Deposit, action string) error {
	return tx.appendAuditEntry(domain.AuditEntry{
		OwnerID:     &deposit.UserID,
		Entity:      "deposit",
		EntityID:    deposit.ID,
		Action:      action,
		AmountMinor: &deposit.AmountMinor,
		Currency:    &deposit.Currency,
	})
}
