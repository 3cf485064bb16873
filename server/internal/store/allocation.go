package store

import (
	"cmp"

	"hirfa/internal/domain"
)

// createAllocationQuery makes the four writes of the busiest op in one round trip. Each reads from
// the previous one, which fixes their order: the program, on which every funder waits until the
// transaction commits, is locked last.
//
// No rule depends on the program's advisory lock. It queues the funders, so that a commit wakes one
// of them. A row lock alone wakes them all, which costs a quarter of the throughput.
const createAllocationQuery = `
	WITH debited AS (
		@debit RETURNING user_id, currency
	), inserted AS (
		INSERT INTO allocations (id, client_id, user_id, program_id, amount_minor, currency, status, created_at)
		SELECT @id, @id, user_id, @program, @amount, currency, 'active', @now FROM debited
		RETURNING id, user_id, amount_minor, currency, created_at
	), audited AS (
		INSERT INTO audit_entries (id, actor_id, owner_id, entity, entity_id, action, amount_minor, currency, at)
		SELECT @auditID, user_id, user_id, 'allocation', id, 'create', amount_minor, currency, created_at FROM inserted
		RETURNING actor_id, amount_minor, currency, pg_advisory_xact_lock(2, uuid_hash(@program))
	)
	UPDATE programs SET funded_minor = funded_minor + amount_minor FROM audited
	WHERE programs.id = @program AND contractor_user_id <> actor_id AND status = 'open'
	AND programs.currency = audited.currency AND amount_minor <= funding_goal_minor - funded_minor`

// createAllocation writes first, and checks the rules only to name the one that stopped a write.
func (tx *transaction) createAllocation(payload domain.AllocationCreatePayload) (*domain.Allocation, error) {
	if err := domain.CheckMinimumAmount(payload.AmountMinor, 1); err != nil {
		return nil, err
	}
	allocation := &domain.Allocation{
		ID:          tx.clientID,
		ClientID:    tx.clientID,
		UserID:      tx.actor.ID,
		ProgramID:   payload.ProgramID,
		AmountMinor: payload.AmountMinor,
		Currency:    payload.Currency,
		Status:      domain.AllocationStatusActive,
		CreatedAt:   tx.now,
	}

	result := tx.db.Exec(createAllocationQuery, map[string]any{
		"debit":   buildDebit(allocation.UserID, allocation.Currency, allocation.AmountMinor),
		"id":      allocation.ID,
		"program": allocation.ProgramID,
		"amount":  allocation.AmountMinor,
		"now":     allocation.CreatedAt,
		"auditID": newAuditEntryID(),
	})
	if result.Error != nil || result.RowsAffected == 1 {
		return allocation, result.Error
	}
	return allocation, tx.retryFunding(allocation)
}

// retryFunding locks the program and returns the violated rule. If none is, a concurrent op has
// just made room, and it funds the program.
func (tx *transaction) retryFunding(allocation *domain.Allocation) error {
	program, err := lockRecord[domain.Program](tx, allocation.ProgramID)
	if err != nil {
		return err
	}
	if err := cmp.Or(
		program.CheckNotOwnedBy(allocation.UserID),
		program.CheckOpen(),
		domain.CheckCurrency(allocation.Currency, program.Currency),
	); err != nil {
		return err
	}
	if err := tx.checkDebited(allocation); err != nil {
		return err
	}
	return tx.changeFunding(program, allocation.AmountMinor)
}

// checkDebited relies on createAllocationQuery, which inserts allocation only after its debit.
func (tx *transaction) checkDebited(allocation *domain.Allocation) error {
	_, err := findRecord[domain.Allocation](tx.db, allocation.ID)
	if domain.GetErrorCode(err) != domain.ErrorCodeNotFound {
		return err
	}
	balanceMinor, err := tx.getBalance(allocation.UserID, allocation.Currency)
	if err != nil {
		return err
	}
	return domain.FieldErrorf(domain.ErrorCodeInsufficientBalance, "amountMinor",
		"%d exceeds available balance %d", allocation.AmountMinor, balanceMinor)
}

func (tx *transaction) returnAllocation(payload domain.RecordIDPayload) (*domain.Allocation, error) {
	allocation, err := lockOwnRecord[domain.Allocation](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	if allocation.Status == domain.AllocationStatusReturned {
		return nil, domain.Errorf(domain.ErrorCodeAlreadyReturned, "allocation %s is already returned", allocation.ID)
	}

	allocation.Status = domain.AllocationStatusReturned
	allocation.ReturnedAt = &tx.now
	if err := tx.db.Select("Status", "ReturnedAt").Updates(allocation).Error; err != nil {
		return nil, err
	}
	if err := tx.creditWallet(allocation.UserID, allocation.Currency, allocation.AmountMinor); err != nil {
		return nil, err
	}
	if err := tx.appendAuditEntry(domain.AuditEntry{
		OwnerID:     &allocation.UserID,
		Entity:      "allocation",
		EntityID:    allocation.ID,
		Action:      "return",
		AmountMinor: &allocation.AmountMinor,
		Currency:    &allocation.Currency,
	}); err != nil {
		return nil, err
	}

	program, err := lockRecord[domain.Program](tx, allocation.ProgramID)
	if err != nil {
		return nil, err
	}
	return allocation, tx.changeFunding(program, -allocation.AmountMinor)
}

// changeFunding adds deltaMinor to the total of a locked program, which must be open.
func (tx *transaction) changeFunding(program *domain.Program, deltaMinor int64) error {
	if err := cmp.Or(program.CheckOpen(), program.CheckFundingChange(deltaMinor)); err != nil {
		return err
	}
	return tx.db.Model(program).Update("FundedMinor", program.FundedMinor+deltaMinor).Error
}
