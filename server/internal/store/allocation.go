package store

import (
	"cmp"

	"hirfa/internal/domain"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func (tx *transaction) createAllocation(payload domain.AllocationCreatePayload) (*domain.Allocation, error) {
	program, err := findProgramFunding(tx.db, payload.ProgramID)
	if err != nil {
		return nil, err
	}
	if err := cmp.Or(
		domain.CheckMinimumAmount(payload.AmountMinor, 1),
		program.CheckNotOwnedBy(tx.actor.ID),
		program.CheckOpen(),
		domain.CheckCurrency(payload.Currency, program.Currency),
	); err != nil {
		return nil, err
	}
	if err := tx.debitAllocation(payload); err != nil {
		return nil, err
	}

	allocation := &domain.Allocation{
		ID:          tx.clientID,
		ClientID:    tx.clientID,
		UserID:      tx.actor.ID,
		ProgramID:   program.ID,
		AmountMinor: payload.AmountMinor,
		Currency:    payload.Currency,
		Status:      domain.AllocationStatusActive,
		CreatedAt:   tx.now,
	}
	if err := tx.db.Create(allocation).Error; err != nil {
		return nil, err
	}
	if err := tx.auditAllocation(allocation, "create"); err != nil {
		return nil, err
	}
	return allocation, tx.changeFunding(program.ID, allocation.AmountMinor)
}

func (tx *transaction) debitAllocation(payload domain.AllocationCreatePayload) error {
	isCovered, err := tx.debitWallet(tx.actor.ID, payload.Currency, payload.AmountMinor)
	if err != nil || isCovered {
		return err
	}
	balanceMinor, err := tx.getBalance(tx.actor.ID, payload.Currency)
	if err != nil {
		return err
	}
	return domain.FieldErrorf(domain.ErrorCodeInsufficientBalance, "amountMinor",
		"%d exceeds available balance %d", payload.AmountMinor, balanceMinor)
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
	if err := tx.auditAllocation(allocation, "return"); err != nil {
		return nil, err
	}
	return allocation, tx.changeFunding(allocation.ProgramID, -allocation.AmountMinor)
}

// changeFunding adds deltaMinor to an open program's total. Call it last: every funder of the
// program waits on this row lock until the transaction commits.
func (tx *transaction) changeFunding(programID uuid.UUID, deltaMinor int64) error {
	result := tx.db.Exec(`
		UPDATE programs SET funded_minor = funded_minor + ?
		WHERE id = ? AND status = 'open' AND funded_minor + ? BETWEEN disbursed_minor AND funding_goal_minor`,
		deltaMinor, programID, deltaMinor)
	if result.Error != nil || result.RowsAffected == 1 {
		return result.Error
	}

	// Lock the row to name the violated rule. If none is, a concurrent op has just made room.
	program, err := findProgramFunding(tx.db.Clauses(forUpdate), programID)
	if err != nil {
		return err
	}
	if err := cmp.Or(program.CheckOpen(), program.CheckFundingChange(deltaMinor)); err != nil {
		return err
	}
	return tx.db.Model(program).Update("FundedMinor", program.FundedMinor+deltaMinor).Error
}

// findProgramFunding loads only the columns that the funding rules read.
func findProgramFunding(db *gorm.DB, id uuid.UUID) (*domain.Program, error) {
	const columns = "id, contractor_user_id, status, currency, funding_goal_minor, funded_minor, disbursed_minor"
	return findRecord[domain.Program](db.Select(columns), id)
}

func (tx *transaction) auditAllocation(allocation *domain.Allocation, action string) error {
	return tx.appendAuditEntry(domain.AuditEntry{
		OwnerID:     &allocation.UserID,
		Entity:      "allocation",
		EntityID:    allocation.ID,
		Action:      action,
		AmountMinor: &allocation.AmountMinor,
		Currency:    &allocation.Currency,
	})
}
