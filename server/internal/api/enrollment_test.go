package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestEveryEnrollmentStatusAgainstEveryOp(t *testing.T) {
	t.Parallel()
	ops := []string{"accept", "reject", "withdraw", "setMilestone", "graduate", "markIndependent"}
	// An op that a status does not list is an invalid transition.
	transitions := map[domain.EnrollmentStatus]map[string]domain.EnrollmentStatus{
		"requested":   {"accept": "accepted", "reject": "rejected", "withdraw": "withdrawn"},
		"accepted":    {"setMilestone": "in_training", "withdraw": "withdrawn"},
		"in_training": {"setMilestone": "in_training", "graduate": "graduated", "withdraw": "withdrawn"},
		"graduated":   {"markIndependent": "independent"},
		"independent": {},
		"rejected":    {},
		"withdrawn":   {},
	}
	server := testserver.StartWithProgram(t)
	trainee := server.CreateBeneficiary()

	for status, nextStatusByOp := range transitions {
		for _, op := range ops {
			program := server.Contractor.PublishProgram(testserver.NewProgramPayload())
			payload := map[string]any{"id": server.CreateEnrollment(trainee, program, status)}
			if op == "setMilestone" {
				payload["milestoneId"], payload["completed"] = program.Milestones[0].ID, true
			}

			var enrollment domain.Enrollment
			err := server.Contractor.SendOp(t.Context(), uuid.New(), "enrollment."+op, payload, &enrollment)

			expectedCode := domain.ErrorCodeInvalidTransition
			if nextStatusByOp[op] != "" {
				expectedCode = testserver.Accepted
			} else if status == "accepted" && op == "graduate" {
				expectedCode = domain.ErrorCodeMilestonesIncomplete
			}
			assert.Equal(t, expectedCode, domain.GetErrorCode(err), "%s on %s", op, status)
			assert.Equal(t, nextStatusByOp[op], enrollment.Status, "%s on %s", op, status)
		}
	}
}

func TestEnrollmentRequestAgainstEveryEarlierStatus(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	trainee := server.CreateBeneficiary()

	for status, expected := range map[domain.EnrollmentStatus]domain.ErrorCode{
		"requested":   domain.ErrorCodeAlreadyEnrolled,
		"accepted":    domain.ErrorCodeAlreadyEnrolled,
		"in_training": domain.ErrorCodeAlreadyEnrolled,
		"graduated":   testserver.Accepted,
		"independent": testserver.Accepted,
		"rejected":    testserver.Accepted,
		"withdrawn":   testserver.Accepted,
	} {
		program := server.Contractor.PublishProgram(testserver.NewProgramPayload())
		server.CreateEnrollment(trainee, program, status)

		code := trainee.TryOp("enrollment.request", domain.EnrollmentRequestPayload{ProgramID: program.ID})

		assert.Equal(t, expected, code, status)
	}
}

func TestEnrollmentRequestNeedsApprovedApplication(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	applicant := server.CreateUser(domain.RoleBeneficiary)
	applicationID := applicant.RequireOp("application.submit", testserver.NewApplicationPayload())
	server.Reviewer.RequireOp("application.claim", testserver.NewIDPayload(applicationID))

	code := applicant.TryOp("enrollment.request", domain.EnrollmentRequestPayload{ProgramID: server.Program.ID})

	assert.Equal(t, domain.ErrorCodeNotEligible, code)
}

func TestConcurrentAcceptsNeverExceedSeats(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	ids := make([]uuid.UUID, 20)
	for index := range ids {
		ids[index] = server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "requested")
	}

	outcomes := testserver.RunConcurrently(len(ids), func(index int) domain.ErrorCode {
		return server.Contractor.TryOp("enrollment.accept", testserver.NewIDPayload(ids[index]))
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 2, domain.ErrorCodeNoSeatsLeft: 18}, outcomes)
	assert.Equal(t, 2, server.GetProgram().OccupiedSeatCount)
}

func TestConcurrentRequestsCreateOneEnrollment(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	trainee := server.CreateBeneficiary()

	outcomes := testserver.RunConcurrently(10, func(int) domain.ErrorCode {
		return trainee.TryOp("enrollment.request", domain.EnrollmentRequestPayload{ProgramID: server.Program.ID})
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 1, domain.ErrorCodeAlreadyEnrolled: 9}, outcomes)
}

func TestConcurrentMilestoneCompletionsAreAllKept(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	id := server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "accepted")

	outcomes := testserver.RunConcurrently(6, func(index int) domain.ErrorCode {
		milestoneID := server.Program.Milestones[index%3].ID
		return server.Contractor.TryOp("enrollment.setMilestone",
			domain.EnrollmentMilestonePayload{ID: id, MilestoneID: milestoneID, Completed: true})
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 6}, outcomes)
	assert.Equal(t, 100, server.GetProgram().CompletionPercent)
}

func TestGraduationNeedsEveryMilestone(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	id := server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "in_training")
	lastMilestone := server.Program.Milestones[2]

	server.Contractor.RequireOp("enrollment.setMilestone",
		domain.EnrollmentMilestonePayload{ID: id, MilestoneID: lastMilestone.ID, Completed: false})
	code := server.Contractor.TryOp("enrollment.graduate", testserver.NewIDPayload(id))
	assert.Equal(t, domain.ErrorCodeMilestonesIncomplete, code)

	server.CompleteMilestones(id, lastMilestone)
	assert.Equal(t, testserver.Accepted, server.Contractor.TryOp("enrollment.graduate", testserver.NewIDPayload(id)))
}

func TestRejectionAndWithdrawalClearTraineePhone(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)

	server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "rejected")
	server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "withdrawn")

	enrollments := server.Contractor.SyncNextPage().Records.Enrollments
	require.Len(t, enrollments, 2)
	for _, enrollment := range enrollments {
		assert.Empty(t, enrollment.TraineePhoneE164, enrollment.Status)
	}
}
