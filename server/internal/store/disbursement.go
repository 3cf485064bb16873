package store

import (
	"cmp"

	"github.com/google/uuid"

	"hirfa/internal/domain"
)

func (tx *transaction) createDisbursement(payload domain.DisbursementCreatePayload) (*domain.Disbursement, error) {
	program, err := lockRecord[domain.Program](tx, payload.ProgramID)
	if err != nil {
		return nil, err
	}
	if err := cmp.Or(
		program.CheckNotOwnedBy(tx.actor.ID),
		tx.checkContractorApproved(program.ContractorID),
		payload.Validate(*program, tx.now),
	); err != nil {
		return nil, err
	}

	disbursement := &domain.Disbursement{
		ID:               tx.clientID,
		ProgramID:        program.ID,
		ContractorUserID: program.ContractorUserID,
		AmountMinor:      payload.AmountMinor,
		Currency:         payload.Currency,
		Date:             payload.Date,
		Note:             payload.Note,
		Status:           domain.DisbursementStatusPaid,
		CreatedAt:        tx.now,
	}
	if err := tx.db.Create(disbursement).Error; err != nil {
		return nil, err
	}
	if err := tx.auditDisbursement(disbursement, "pay"); err != nil {
		return nil, err
	}
	return disbursement, tx.changeDisbursedAmount(program.ID, disbursement.AmountMinor)
}

func (tx *transaction) reverseDisbursement(payload domain.DisbursementReversePayload) (*domain.Disbursement, error) {
	disbursement, err := lockRecord[domain.Disbursement](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	if err := domain.CheckNotSelfReview(tx.actor.ID, disbursement.ContractorUserID); err != nil {
		return nil, err
	}
	if err := disbursement.Reverse(payload.ReversalNote, tx.now); err != nil {
		return nil, err
	}
	if err := tx.updateRecord(disbursement); err != nil {
		return nil, err
	}
	if err := tx.auditDisbursement(disbursement, "reverse"); err != nil {
		return nil, err
	}
	return disbursement, tx.changeDisbursedAmount(disbursement.ProgramID, -disbursement.AmountMinor)
}

// changeDisbursedAmount adds deltaMinor to a program's total, and dates its first payment.
func (tx *transaction) changeDisbursedAmount(programID uuid.UUID, deltaMinor int64) error {
	// With the row locked first, the subquery sees every concurrent disbursement and reversal.
	if _, err := lockRecord[domain.Program](tx, programID); err != nil {
		return err
	}
	return tx.db.Exec(`
		UPDATE programs SET disbursed_minor = disbursed_minor + ?, first_disbursed_at =
			(SELECT min(created_at) FROM disbursements WHERE program_id = programs.id AND status = 'paid')
		WHERE id = ?`,
		deltaMinor, programID).Error
}

func (tx *transaction) auditDisbursement(disbursement *domain.Disbursement, action string) error {
	return tx.appendAuditEntry(domain.AuditEntry{
		OwnerID:     &disbursement.ContractorUserID,
		Entity:      "disbursement",
		EntityID:    disbursement.ID,
		Action:      action,
		AmountMinor: &disbursement.AmountMinor,
		Currency:    &disbursement.Currency,
	})
}
