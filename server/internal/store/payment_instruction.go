package store

import (
	"gorm.io/gorm/clause"

	"hirfa/internal/domain"
)

func (tx *transaction) createPaymentInstruction(
	payload domain.PaymentInstructionCreatePayload,
) (*domain.PaymentInstruction, error) {
	instruction := &domain.PaymentInstruction{
		ID:            tx.clientID,
		Currency:      payload.Currency,
		HolderName:    payload.HolderName,
		BankName:      payload.BankName,
		AccountNumber: payload.AccountNumber,
		Note:          payload.Note,
		UpdatedAt:     tx.now,
	}
	result := tx.db.Clauses(clause.OnConflict{DoNothing: true}).Create(instruction)
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, domain.FieldErrorf(domain.ErrorCodeInstructionExists, "currency",
			"%s already has a payment instruction", payload.Currency)
	}
	return instruction, tx.auditPaymentInstruction(instruction, "create")
}

func (tx *transaction) updatePaymentInstruction(
	payload domain.PaymentInstructionUpdatePayload,
) (*domain.PaymentInstruction, error) {
	instruction, err := lockRecord[domain.PaymentInstruction](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	instruction.HolderName = payload.HolderName
	instruction.BankName = payload.BankName
	instruction.AccountNumber = payload.AccountNumber
	instruction.Note = payload.Note
	if err := tx.updateRecord(instruction); err != nil {
		return nil, err
	}
	return instruction, tx.auditPaymentInstruction(instruction, "update")
}

func (tx *transaction) deletePaymentInstruction(payload domain.RecordIDPayload) (*domain.PaymentInstruction, error) {
	instruction, err := lockRecord[domain.PaymentInstruction](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	if err := tx.db.Delete(instruction).Error; err != nil {
		return nil, err
	}
	if err := tx.insertTombstone("paymentInstructions", instruction.ID, nil); err != nil {
		return nil, err
	}
	return nil, tx.auditPaymentInstruction(instruction, "delete")
}

// auditPaymentInstruction appends an entry with no owner, which only the audit export lists.
func (tx *transaction) auditPaymentInstruction(instruction *domain.PaymentInstruction, action string) error {
	return tx.appendAuditEntry(domain.AuditEntry{
		Entity:   "paymentInstruction",
		EntityID: instruction.ID,
		Action:   action,
		Currency: &instruction.Currency,
	})
}
