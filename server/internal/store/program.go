package store

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

func (tx *transaction) createProgram(payload domain.ProgramCreatePayload) (*domain.Program, error) {
	// The row lock makes a concurrent change of orgName wait for this program.
	var contractor domain.Contractor
	err := tx.db.Clauses(forUpdate).Take(&contractor, "user_id = ?", tx.actor.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, domain.Errorf(domain.ErrorCodeContractorNotApproved, "user %s has no registration", tx.actor.ID)
	}
	if err != nil {
		return nil, err
	}

	program := &domain.Program{
		ID:               tx.clientID,
		ContractorID:     contractor.ID,
		ContractorUserID: contractor.UserID,
		OrgName:          contractor.OrgName,
		Status:           domain.ProgramStatusDraft,
		CreatedAt:        tx.now,
	}
	if err := program.SetDetails(payload); err != nil {
		return nil, err
	}
	return program, tx.db.Create(program).Error
}

func (tx *transaction) updateProgram(payload domain.ProgramUpdatePayload) (*domain.Program, error) {
	program, err := tx.lockOwnProgram(payload.ID)
	if err != nil {
		return nil, err
	}
	var hasEnrollments bool
	err = tx.db.Raw("SELECT EXISTS (SELECT FROM enrollments WHERE program_id = ?)", program.ID).
		Scan(&hasEnrollments).Error
	if err != nil {
		return nil, err
	}

	details := payload.GetDetails()
	if hasEnrollments {
		if err := program.CheckMilestonesKept(details); err != nil {
			return nil, err
		}
	}
	if err := program.SetDetails(details); err != nil {
		return nil, err
	}
	if err := tx.updateRecord(program); err != nil {
		return nil, err
	}
	// A new milestone lowers completionPercent.
	if err := tx.refreshProgramFigures(program.ID); err != nil {
		return nil, err
	}
	return findRecord[domain.Program](tx.db, program.ID)
}

func (tx *transaction) publishProgram(payload domain.RecordIDPayload) (*domain.Program, error) {
	return tx.advanceProgram(payload.ID, "publish", (*domain.Program).Publish)
}

func (tx *transaction) startProgram(payload domain.RecordIDPayload) (*domain.Program, error) {
	return tx.advanceProgram(payload.ID, "start", (*domain.Program).Start)
}

// advanceProgram applies transition to a program of an approved contractor, and audits it as action.
func (tx *transaction) advanceProgram(
	id uuid.UUID, action string, transition func(*domain.Program, time.Time) error,
) (*domain.Program, error) {
	program, err := tx.lockOwnProgram(id)
	if err != nil {
		return nil, err
	}
	if err := tx.checkContractorApproved(program.ContractorID); err != nil {
		return nil, err
	}
	if err := transition(program, tx.now); err != nil {
		return nil, err
	}
	if err := tx.db.Select("Status", "PublishedAt", "StartedAt").Updates(program).Error; err != nil {
		return nil, err
	}
	return program, tx.appendAuditEntry(domain.AuditEntry{
		OwnerID:  &program.ContractorUserID,
		Entity:   "program",
		EntityID: program.ID,
		Action:   action,
	})
}

func (tx *transaction) lockOwnProgram(id uuid.UUID) (*domain.Program, error) {
	return findRecord[domain.Program](tx.db.Clauses(forUpdate).Where("contractor_user_id = ?", tx.actor.ID), id)
}
