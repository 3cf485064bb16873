package testserver

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hirfa/internal/domain"
)

// ledgerMismatchQuery counts the stored totals that differ from the sums of their records.
const ledgerMismatchQuery = `
	SELECT (
		SELECT count(*) FROM wallets WHERE balance_minor <>
			(SELECT coalesce(sum(amount_minor), 0) FROM deposits
				WHERE user_id = wallets.user_id AND currency = wallets.currency AND status <> 'rejected') -
			(SELECT coalesce(sum(amount_minor), 0) FROM allocations
				WHERE user_id = wallets.user_id AND currency = wallets.currency AND status = 'active')
	) + (
		SELECT count(*) FROM programs WHERE (funded_minor, disbursed_minor) <> (
			(SELECT coalesce(sum(amount_minor), 0) FROM allocations WHERE program_id = programs.id AND status = 'active'),
			(SELECT coalesce(sum(amount_minor), 0) FROM disbursements WHERE program_id = programs.id AND status = 'paid'))
	)`

// ProgramServer is a server with a reviewer, an approved contractor and their open program.
type ProgramServer struct {
	*Server
	Reviewer   *Caller
	Contractor *Caller
	// Program is the record as published. GetProgram returns its current state.
	Program domain.Program
}

// StartWithProgram returns a ProgramServer. The test fails if it ends with a stored total that
// differs from the sum of its records.
func StartWithProgram(t testing.TB) *ProgramServer {
	t.Helper()
	server := &ProgramServer{Server: Start(t)}
	server.Reviewer = server.CreateUser(domain.RoleReviewer)
	server.Contractor = server.CreateContractor()
	server.Program = server.Contractor.PublishProgram(NewProgramPayload())
	t.Cleanup(func() {
		var mismatchCount int
		require.NoError(t, server.DB.QueryRow(ledgerMismatchQuery).Scan(&mismatchCount))
		require.Zero(t, mismatchCount, "stored totals differ from the sums of their records")
	})
	return server
}

// GetProgram returns the current state of s.Program.
func (s *ProgramServer) GetProgram() domain.Program {
	s.t.Helper()
	return Get[domain.Program](s.Reviewer, "/admin/programs/"+s.Program.ID.String())
}

// CreateMember returns a member whose USD balance is balanceMinor.
func (s *ProgramServer) CreateMember(balanceMinor int64) *Caller {
	s.t.Helper()
	member := s.CreateUser(domain.RoleMember)
	member.CreateDeposit(balanceMinor)
	return member
}

// CreateContractor returns an approved contractor.
func (s *ProgramServer) CreateContractor(otherRoles ...domain.Role) *Caller {
	s.t.Helper()
	contractor := s.CreateUser(append(otherRoles, domain.RoleContractor)...)
	id := contractor.RequireOp("contractor.register", NewContractorPayload())
	s.Reviewer.RequireOp("contractor.review", NewReviewPayload(id, domain.DecisionApproved))
	return contractor
}

// CreateBeneficiary returns a beneficiary whose application is approved.
func (s *ProgramServer) CreateBeneficiary() *Caller {
	s.t.Helper()
	beneficiary := s.CreateUser(domain.RoleBeneficiary)
	id := beneficiary.RequireOp("application.submit", NewApplicationPayload())
	s.Reviewer.RequireOp("application.review", NewReviewPayload(id, domain.DecisionApproved))
	return beneficiary
}

// CreateEnrollment takes a request by beneficiary, for a program of s.Contractor, to status and
// returns its id. An enrollment in training has completed every milestone.
func (s *ProgramServer) CreateEnrollment(
	beneficiary *Caller, program domain.Program, status domain.EnrollmentStatus,
) uuid.UUID {
	s.t.Helper()
	if status == domain.EnrollmentStatusRequested {
		return beneficiary.RequireOp("enrollment.request", domain.EnrollmentRequestPayload{ProgramID: program.ID})
	}
	if status == domain.EnrollmentStatusInTraining {
		id := s.CreateEnrollment(beneficiary, program, domain.EnrollmentStatusAccepted)
		s.CompleteMilestones(id, program.Milestones...)
		return id
	}
	transition := enrollmentTransitions[status]
	id := s.CreateEnrollment(beneficiary, program, transition.sourceStatus)
	s.Contractor.RequireOp(transition.op, NewIDPayload(id))
	return id
}

var enrollmentTransitions = map[domain.EnrollmentStatus]struct {
	sourceStatus domain.EnrollmentStatus
	op           string
}{
	domain.EnrollmentStatusAccepted:    {domain.EnrollmentStatusRequested, "enrollment.accept"},
	domain.EnrollmentStatusRejected:    {domain.EnrollmentStatusRequested, "enrollment.reject"},
	domain.EnrollmentStatusWithdrawn:   {domain.EnrollmentStatusInTraining, "enrollment.withdraw"},
	domain.EnrollmentStatusGraduated:   {domain.EnrollmentStatusInTraining, "enrollment.graduate"},
	domain.EnrollmentStatusIndependent: {domain.EnrollmentStatusGraduated, "enrollment.markIndependent"},
}

// CompleteMilestones completes milestones of an enrollment in a program of s.Contractor.
func (s *ProgramServer) CompleteMilestones(enrollmentID uuid.UUID, milestones ...domain.Milestone) {
	s.t.Helper()
	for _, milestone := range milestones {
		s.Contractor.RequireOp("enrollment.setMilestone",
			domain.EnrollmentMilestonePayload{ID: enrollmentID, MilestoneID: milestone.ID, Completed: true})
	}
}

// PublishProgram creates and publishes a program.
func (c *Caller) PublishProgram(payload domain.ProgramCreatePayload) domain.Program {
	c.t.Helper()
	return ExecuteOp[domain.Program](c, "program.publish", NewIDPayload(c.RequireOp("program.create", payload)))
}

// RequireOp sends an op that must succeed, and returns the id of its record.
func (c *Caller) RequireOp(op string, payload any) uuid.UUID {
	c.t.Helper()
	return ExecuteOp[domain.RecordIDPayload](c, op, payload).ID
}

// NewIDPayload returns the payload of an op that takes only an id.
func NewIDPayload(id uuid.UUID) domain.RecordIDPayload {
	return domain.RecordIDPayload{ID: id}
}
