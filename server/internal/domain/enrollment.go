package domain

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
)

// Accept gives a request one of program's seats.
func (e *Enrollment) Accept(program Program) error {
	if err := cmp.Or(program.CheckActive(), checkTransition(e.Status, EnrollmentStatusRequested)); err != nil {
		return err
	}
	if program.OccupiedSeatCount >= program.Seats {
		return Errorf(ErrorCodeNoSeatsLeft, "all %d seats of program %s are occupied", program.Seats, program.ID)
	}
	e.Status = EnrollmentStatusAccepted
	return nil
}

// Reject refuses a request, and clears the phone number that it shared.
func (e *Enrollment) Reject() error {
	if err := checkTransition(e.Status, EnrollmentStatusRequested); err != nil {
		return err
	}
	e.Status = EnrollmentStatusRejected
	e.TraineePhoneE164 = ""
	return nil
}

// Withdraw ends an active enrollment, and clears the phone number that it shared.
func (e *Enrollment) Withdraw() error {
	err := checkTransition(e.Status, EnrollmentStatusRequested, EnrollmentStatusAccepted, EnrollmentStatusInTraining)
	if err != nil {
		return err
	}
	e.Status = EnrollmentStatusWithdrawn
	e.TraineePhoneE164 = ""
	return nil
}

// SetMilestone completes or reopens one milestone. The first completion starts the training.
// Setting the state that the milestone already has changes nothing.
func (e *Enrollment) SetMilestone(program Program, milestoneID uuid.UUID, isCompleted bool, now time.Time) error {
	if err := e.checkSeated(program); err != nil {
		return err
	}
	if !slices.ContainsFunc(program.Milestones, func(milestone Milestone) bool { return milestone.ID == milestoneID }) {
		return FieldErrorf(ErrorCodeNotFound, "milestoneId", "%s is not in program %s", milestoneID, program.ID)
	}

	switch index := slices.Index(e.CompletedMilestoneIds, milestoneID); {
	case isCompleted && index < 0:
		e.CompletedMilestoneIds = append(e.CompletedMilestoneIds, milestoneID)
	case !isCompleted && index >= 0:
		e.CompletedMilestoneIds = slices.Delete(e.CompletedMilestoneIds, index, index+1)
	}
	if isCompleted && e.Status == EnrollmentStatusAccepted {
		e.Status = EnrollmentStatusInTraining
		e.TrainingStartedAt = &now
	}
	return nil
}

// Graduate ends the training of a trainee who has completed every milestone of program.
func (e *Enrollment) Graduate(program Program, now time.Time) error {
	if err := e.checkSeated(program); err != nil {
		return err
	}
	if len(e.CompletedMilestoneIds) < len(program.Milestones) {
		return Errorf(ErrorCodeMilestonesIncomplete, "enrollment %s has completed %d of %d milestones",
			e.ID, len(e.CompletedMilestoneIds), len(program.Milestones))
	}
	e.Status = EnrollmentStatusGraduated
	e.GraduatedAt = &now
	return nil
}

// MarkIndependent records that a graduate earns a living. The program may be closed.
func (e *Enrollment) MarkIndependent(now time.Time) error {
	if err := checkTransition(e.Status, EnrollmentStatusGraduated); err != nil {
		return err
	}
	e.Status = EnrollmentStatusIndependent
	e.IndependentAt = &now
	return nil
}

// checkSeated rejects an enrollment that does not occupy a seat of an active program.
func (e Enrollment) checkSeated(program Program) error {
	return cmp.Or(
		program.CheckActive(),
		checkTransition(e.Status, EnrollmentStatusAccepted, EnrollmentStatusInTraining),
	)
}
