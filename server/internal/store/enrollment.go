package store

import (
	"github.com/google/uuid"

	"hirfa/internal/domain"
)

func (tx *transaction) acceptEnrollment(payload domain.RecordIDPayload) (*domain.Enrollment, error) {
	return tx.changeAsContractor(payload.ID, "accept", (*domain.Enrollment).Accept)
}

func (tx *transaction) rejectEnrollment(payload domain.RecordIDPayload) (*domain.Enrollment, error) {
	return tx.changeAsContractor(payload.ID, "reject", func(e *domain.Enrollment, _ domain.Program) error {
		return e.Reject()
	})
}

func (tx *transaction) setMilestone(payload domain.EnrollmentMilestonePayload) (*domain.Enrollment, error) {
	action := "reopenMilestone"
	if payload.Completed {
		action = "completeMilestone"
	}
	return tx.changeAsContractor(payload.ID, action, func(e *domain.Enrollment, program domain.Program) error {
		return e.SetMilestone(program, payload.MilestoneID, payload.Completed, tx.now)
	})
}

func (tx *transaction) graduateEnrollment(payload domain.RecordIDPayload) (*domain.Enrollment, error) {
	return tx.changeAsContractor(payload.ID, "graduate", func(e *domain.Enrollment, program domain.Program) error {
		return e.Graduate(program, tx.now)
	})
}

func (tx *transaction) markIndependent(payload domain.RecordIDPayload) (*domain.Enrollment, error) {
	return tx.changeAsContractor(payload.ID, "markIndependent", func(e *domain.Enrollment, _ domain.Program) error {
		return e.MarkIndependent(tx.now)
	})
}

// withdrawEnrollment serves both a trainee who leaves and a contractor who records a drop-out.
func (tx *transaction) withdrawEnrollment(payload domain.RecordIDPayload) (*domain.Enrollment, error) {
	withdraw := func(e *domain.Enrollment, _ domain.Program) error { return e.Withdraw() }
	isContractor := tx.actor.HasRole(domain.RoleContractor)

	if tx.actor.HasRole(domain.RoleBeneficiary) {
		program, err := tx.lockEnrollmentProgram(payload.ID, "beneficiary_id")
		if err == nil {
			return tx.changeEnrollment(payload.ID, *program, "withdraw", withdraw)
		}
		if !isContractor || domain.GetErrorCode(err) != domain.ErrorCodeNotFound {
			return nil, err
		}
	}
	if !isContractor {
		return nil, domain.Errorf(domain.ErrorCodeForbidden, "role beneficiary or contractor is required")
	}
	return tx.changeAsContractor(payload.ID, "withdraw", withdraw)
}

type enrollmentTransition func(*domain.Enrollment, domain.Program) error

// changeAsContractor changes an enrollment in a program of the actor, who must be approved.
func (tx *transaction) changeAsContractor(
	id uuid.UUID, action string, transition enrollmentTransition,
) (*domain.Enrollment, error) {
	program, err := tx.lockEnrollmentProgram(id, "contractor_user_id")
	if err != nil {
		return nil, err
	}
	if err := tx.checkContractorApproved(program.ContractorID); err != nil {
		return nil, err
	}
	return tx.changeEnrollment(id, *program, action, transition)
}

// lockEnrollmentProgram locks the program of an enrollment whose actorColumn holds the actor's id.
func (tx *transaction) lockEnrollmentProgram(id uuid.UUID, actorColumn string) (*domain.Program, error) {
	enrollment, err := findRecord[domain.Enrollment](tx.db.Select("program_id").Where(actorColumn, tx.actor.ID), id)
	if err != nil {
		return nil, err
	}
	return lockRecord[domain.Program](tx, enrollment.ProgramID)
}

// changeEnrollment applies transition to an enrollment of the locked program, and audits it as
// action. A transition that changes nothing, such as a repeated completion, is not audited.
func (tx *transaction) changeEnrollment(
	id uuid.UUID, program domain.Program, action string, transition enrollmentTransition,
) (*domain.Enrollment, error) {
	enrollment, err := lockRecord[domain.Enrollment](tx, id)
	if err != nil {
		return nil, err
	}
	previousStatus, previousCompletedCount := enrollment.Status, len(enrollment.CompletedMilestoneIds)
	if err := transition(enrollment, program); err != nil {
		return nil, err
	}
	if enrollment.Status == previousStatus && len(enrollment.CompletedMilestoneIds) == previousCompletedCount {
		return enrollment, nil
	}

	if err := tx.updateRecord(enrollment); err != nil {
		return nil, err
	}
	if err := tx.auditEnrollment(enrollment, action); err != nil {
		return nil, err
	}
	return enrollment, tx.refreshProgramFigures(program.ID)
}

func (tx *transaction) auditEnrollment(enrollment *domain.Enrollment, action string) error {
	return tx.appendAuditEntry(domain.AuditEntry{
		OwnerID:          &enrollment.BeneficiaryID,
		ContractorUserID: &enrollment.ContractorUserID,
		Entity:           "enrollment",
		EntityID:         enrollment.ID,
		Action:           action,
	})
}
