package api_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestProgramFiguresCountEachEnrollmentStatus(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)

	for _, status := range []domain.EnrollmentStatus{
		"requested", "rejected", "withdrawn", "graduated", "independent", "accepted",
	} {
		server.CreateEnrollment(server.CreateBeneficiary(), server.Program, status)
	}
	inTrainingID := server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "accepted")
	server.CompleteMilestones(inTrainingID, server.Program.Milestones[0])

	program := server.GetProgram()
	assert.Equal(t, 2, program.OccupiedSeatCount)
	assert.Equal(t, 4, program.EnrollmentCount)
	assert.Equal(t, 2, program.GraduateCount)
	assert.Equal(t, 1, program.IndependentCount)
	assert.Equal(t, 1, program.DropoutCount)
	assert.Equal(t, 58, program.CompletionPercent, "7 of 12 milestones, rounded down")
}

func TestMilestoneRemovalNeedsEmptyRoster(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	update := testserver.NewProgramUpdate(server.Program)

	update.Milestones = update.Milestones[1:]
	assert.Equal(t, testserver.Accepted, server.Contractor.TryOp("program.update", update))

	server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "requested")
	update.Milestones = update.Milestones[1:]
	assert.Equal(t, domain.ErrorCodeMilestoneInUse, server.Contractor.TryOp("program.update", update))
}

func TestMilestonesCanBeReorderedDuringTraining(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "in_training")
	update := testserver.NewProgramUpdate(server.Program)
	slices.Reverse(update.Milestones)

	server.Contractor.RequireOp("program.update", update)

	expected := server.Program.Milestones[2]
	expected.Order = 0
	assert.Equal(t, expected, server.GetProgram().Milestones[0])
}

func TestAddedMilestoneLeavesGraduateComplete(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "graduated")
	server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "in_training")
	update := testserver.NewProgramUpdate(server.Program)
	update.Milestones = append(update.Milestones, domain.MilestoneInput{ID: uuid.New(), Title: "Trade test"})

	program := testserver.ExecuteOp[domain.Program](server.Contractor, "program.update", update)

	assert.Equal(t, 1, program.GraduateCount)
	assert.Equal(t, 87, program.CompletionPercent, "7 of 8 milestones, rounded down")
}

func TestCancellationReturnsAndAuditsAllocations(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member, otherMember := server.CreateMember(500_00), server.CreateMember(70_00)
	member.CreateAllocation(server.Program, 200_00)
	member.CreateAllocation(server.Program, 50_00)
	otherMember.CreateAllocation(server.Program, 70_00)
	member.SyncNextPage()

	server.Contractor.RequireOp("program.cancel", testserver.NewIDPayload(server.Program.ID))

	assert.Equal(t, 500_00, server.GetBalance(member))
	assert.Equal(t, 70_00, server.GetBalance(otherMember))
	assert.Equal(t, []string{"allocation.return", "allocation.return"}, syncAuditActions(member))
}

func TestClosingKeepsAllocations(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	server.CreateMember(500_00).CreateAllocation(server.Program, 200_00)

	server.Contractor.RequireOp("program.close", testserver.NewIDPayload(server.Program.ID))

	assert.EqualValues(t, 200_00, server.GetProgram().FundedMinor)
}

func TestEndingProgramWithdrawsActiveEnrollments(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)

	for _, op := range []string{"program.close", "program.cancel"} {
		trainee := server.CreateBeneficiary()
		program := server.Contractor.PublishProgram(testserver.NewProgramPayload())
		server.CreateEnrollment(trainee, program, "in_training")

		program = testserver.ExecuteOp[domain.Program](server.Contractor, op, testserver.NewIDPayload(program.ID))

		enrollments := trainee.SyncNextPage().Records.Enrollments
		require.Len(t, enrollments, 1, op)
		assert.Equal(t, domain.EnrollmentStatusWithdrawn, enrollments[0].Status, op)
		assert.Empty(t, enrollments[0].TraineePhoneE164, op)
		assert.Zero(t, program.OccupiedSeatCount, op)
	}
}

func TestGraduateOfClosedProgramCanBecomeIndependent(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	id := server.CreateEnrollment(server.CreateBeneficiary(), server.Program, "graduated")
	server.Contractor.RequireOp("program.close", testserver.NewIDPayload(server.Program.ID))

	server.Contractor.RequireOp("enrollment.markIndependent", testserver.NewIDPayload(id))

	assert.Equal(t, 1, server.GetProgram().IndependentCount)
}
