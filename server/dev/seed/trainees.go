package seed

import (
	"github.com/google/uuid"

	"hirfa/internal/domain"
)

const (
	requested   = domain.EnrollmentStatusRequested
	accepted    = domain.EnrollmentStatusAccepted
	rejected    = domain.EnrollmentStatusRejected
	inTraining  = domain.EnrollmentStatusInTraining
	graduated   = domain.EnrollmentStatusGraduated
	independent = domain.EnrollmentStatusIndependent
	withdrawn   = domain.EnrollmentStatusWithdrawn
)

// traineeSeed is a beneficiary and the state that their enrollment reaches. First names are unique.
type traineeSeed struct {
	name           string
	status         domain.EnrollmentStatus
	completedCount int
}

type enrollmentOp struct {
	name    string
	payload any
}

// requestEnrollment takes the program's trainee at index from application to request.
func (s *seeder) requestEnrollment(program programSeed, programID uuid.UUID, owner provider, index int) uuid.UUID {
	trainee := program.trainees[index]
	s.setDaysAgo(program.publishedDaysAgo + 10 + index)
	client, applicationID := s.submitApplication(trainee.name, owner.country, program.trade, index)
	s.setDaysAgo(program.publishedDaysAgo + 6 + index)
	s.approveApplication(applicationID)

	s.setDaysAgo(program.publishedDaysAgo - 1)
	if trainee.status == requested {
		s.setDaysAgo(program.startedDaysAgo + 1 + index%2)
	}
	return s.sendOp(client, "enrollment.request", domain.EnrollmentRequestPayload{ProgramID: programID})
}

// buildEnrollmentOps lists the contractor's ops that take a request to the trainee's state.
func buildEnrollmentOps(trainee traineeSeed, id uuid.UUID, milestones []domain.MilestoneInput) []enrollmentOp {
	target := domain.RecordIDPayload{ID: id}
	switch trainee.status {
	case requested:
		return nil
	case rejected:
		return []enrollmentOp{{"enrollment.reject", target}}
	}

	ops := []enrollmentOp{{"enrollment.accept", target}}
	for _, milestone := range milestones[:trainee.completedCount] {
		completion := domain.EnrollmentMilestonePayload{ID: id, MilestoneID: milestone.ID, Completed: true}
		ops = append(ops, enrollmentOp{"enrollment.setMilestone", completion})
	}
	finalOps := map[domain.EnrollmentStatus][]enrollmentOp{
		withdrawn:   {{"enrollment.withdraw", target}},
		graduated:   {{"enrollment.graduate", target}},
		independent: {{"enrollment.graduate", target}, {"enrollment.markIndependent", target}},
	}
	return append(ops, finalOps[trainee.status]...)
}

// advanceEnrollment dates the decision just after the request, and spreads the rest over the course.
func (s *seeder) advanceEnrollment(program programSeed, owner provider, ops []enrollmentOp) {
	courseStartDaysAgo := program.publishedDaysAgo + 1 - noticeDayCount
	intervalDayCount := (courseStartDaysAgo - program.closedDaysAgo) / (len(program.milestones) + 3)
	for index, op := range ops {
		s.setDaysAgo(courseStartDaysAgo - index*intervalDayCount)
		if index == 0 {
			s.setDaysAgo(program.publishedDaysAgo - 2)
		}
		s.sendOp(owner.client, op.name, op.payload)
	}
}
