package store

import (
	"cmp"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hirfa/internal/domain"
)

func (tx *transaction) requestEnrollment(payload domain.EnrollmentRequestPayload) (*domain.Enrollment, error) {
	// The row lock makes a concurrent change of displayName wait for this enrollment.
	trainee, err := lockRecord[domain.User](tx, tx.actor.ID)
	if err != nil {
		return nil, err
	}
	program, err := lockRecord[domain.Program](tx, payload.ProgramID)
	if err != nil {
		return nil, err
	}
	if err := cmp.Or(program.CheckNotOwnedBy(trainee.ID), program.CheckOpen()); err != nil {
		return nil, err
	}
	application, err := tx.findApprovedApplication()
	if err != nil {
		return nil, err
	}

	enrollment := &domain.Enrollment{
		ID:                    tx.clientID,
		ProgramID:             program.ID,
		BeneficiaryID:         trainee.ID,
		ContractorUserID:      program.ContractorUserID,
		TraineeName:           trainee.DisplayName,
		TraineePhoneE164:      application.PhoneE164,
		Status:                domain.EnrollmentStatusRequested,
		CompletedMilestoneIds: []uuid.UUID{},
		CreatedAt:             tx.now,
		UpdatedAt:             tx.now,
	}
	result := tx.db.Clauses(clause.OnConflict{DoNothing: true}).Create(enrollment)
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, domain.Errorf(domain.ErrorCodeAlreadyEnrolled,
			"user %s has an active enrollment in program %s", trainee.ID, program.ID)
	}
	return enrollment, tx.auditEnrollment(enrollment, "request")
}

func (tx *transaction) findApprovedApplication() (domain.Application, error) {
	var application domain.Application
	err := tx.db.Take(&application, "user_id = ? AND status = 'approved'", tx.actor.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = domain.Errorf(domain.ErrorCodeNotEligible, "user %s has no approved application", tx.actor.ID)
	}
	return application, err
}
