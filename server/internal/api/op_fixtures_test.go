package api_test

import (
	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

// opFixtures creates the records that an op acts on. member, beneficiary and Contractor own them.
type opFixtures struct {
	*testserver.ProgramServer
	member, beneficiary *testserver.Caller
}

// buildPayload returns a valid payload for op, on new records, or nil for an op that it does not know.
func (f opFixtures) buildPayload(op string) any {
	for _, build := range []func(string) any{
		f.buildMemberPayload, f.buildProgramPayload, f.buildEnrollmentPayload, f.buildReviewerPayload, f.buildGivingPayload,
	} {
		if payload := build(op); payload != nil {
			return payload
		}
	}
	return nil
}

func (f opFixtures) buildMemberPayload(op string) any {
	switch op {
	case "user.update":
		return domain.UserUpdatePayload{Theme: "dark"}
	case "user.addRole", "user.removeRole":
		return domain.RolePayload{Role: domain.RoleDonor}
	case "bankAccount.create":
		return testserver.NewBankAccountPayload()
	case "bankAccount.delete":
		return testserver.NewIDPayload(f.createRecord(f.member, "bankAccount.create"))
	case "deposit.create":
		return testserver.NewDepositPayload(1_00)
	case "deposit.delete":
		return testserver.NewIDPayload(f.createRecord(f.member, "deposit.create"))
	case "allocation.create":
		return testserver.NewAllocationPayload(f.Program, 1_00)
	case "allocation.return":
		return testserver.NewIDPayload(f.createRecord(f.member, "allocation.create"))
	}
	return nil
}

func (f opFixtures) buildProgramPayload(op string) any {
	switch op {
	case "contractor.register":
		return testserver.NewContractorPayload()
	case "contractor.update":
		return testserver.NewContractorUpdate(f.Program.ContractorID, "Amal")
	case "program.create":
		return testserver.NewProgramPayload()
	case "program.update":
		return testserver.NewProgramUpdate(f.Program)
	case "program.publish":
		return testserver.NewIDPayload(f.createRecord(f.Contractor, "program.create"))
	case "program.start", "program.close", "program.cancel":
		return testserver.NewIDPayload(f.createRecord(f.Contractor, "program.publish"))
	}
	return nil
}

func (f opFixtures) buildEnrollmentPayload(op string) any {
	switch op {
	case "application.submit":
		return testserver.NewApplicationPayload()
	case "enrollment.request":
		return domain.EnrollmentRequestPayload{ProgramID: f.createRecord(f.Contractor, "program.publish")}
	case "enrollment.accept", "enrollment.reject", "enrollment.withdraw":
		return testserver.NewIDPayload(f.createRecord(f.beneficiary, "enrollment.request"))
	case "enrollment.setMilestone":
		program := f.Contractor.PublishProgram(testserver.NewProgramPayload())
		id := f.CreateEnrollment(f.beneficiary, program, "accepted")
		return domain.EnrollmentMilestonePayload{ID: id, MilestoneID: program.Milestones[0].ID, Completed: true}
	case "enrollment.graduate":
		program := f.Contractor.PublishProgram(testserver.NewProgramPayload())
		return testserver.NewIDPayload(f.CreateEnrollment(f.beneficiary, program, "in_training"))
	case "enrollment.markIndependent":
		return testserver.NewIDPayload(f.createRecord(f.Contractor, "enrollment.graduate"))
	}
	return nil
}

func (f opFixtures) buildReviewerPayload(op string) any {
	switch op {
	case "deposit.review":
		return testserver.NewReviewPayload(f.createRecord(f.member, "deposit.create"), domain.DecisionApproved)
	case "contractor.review":
		id := f.createRecord(f.CreateUser(domain.RoleContractor), "contractor.register")
		return testserver.NewReviewPayload(id, domain.DecisionApproved)
	case "application.claim":
		return testserver.NewIDPayload(f.createRecord(f.CreateUser(domain.RoleBeneficiary), "application.submit"))
	case "application.review":
		return testserver.NewReviewPayload(f.createRecord(f.Reviewer, "application.claim"), domain.DecisionApproved)
	case "paymentInstruction.create":
		return newPaymentInstructionPayload("USD")
	case "paymentInstruction.update":
		id := f.Reviewer.RequireOp("paymentInstruction.create", newPaymentInstructionPayload("EUR"))
		return domain.PaymentInstructionUpdatePayload{ID: id, HolderName: "Hirfa", BankName: "Bank", AccountNumber: "2"}
	case "paymentInstruction.delete":
		id := f.Reviewer.RequireOp("paymentInstruction.create", newPaymentInstructionPayload("PKR"))
		return testserver.NewIDPayload(id)
	case "disbursement.create":
		f.createRecord(f.member, "allocation.create")
		return testserver.NewDisbursementPayload(f.Program, 1_00)
	case "disbursement.reverse":
		id := f.createRecord(f.Reviewer, "disbursement.create")
		return domain.DisbursementReversePayload{ID: id, ReversalNote: "Typo"}
	}
	return nil
}

func (f opFixtures) buildGivingPayload(op string) any {
	switch op {
	case "project.create":
		return domain.ProjectCreatePayload{Title: "Well", GoalMinor: 100_00, Currency: "USD"}
	case "project.update":
		id := f.createRecord(f.Reviewer, "project.create")
		return domain.ProjectUpdatePayload{ID: id, Title: "Two wells", GoalMinor: 200_00, Currency: "USD"}
	case "project.review":
		return testserver.NewReviewPayload(f.createRecord(f.Reviewer, "project.create"), domain.DecisionApproved)
	case "project.close":
		return testserver.NewIDPayload(f.createRecord(f.Reviewer, "project.review"))
	case "donation.record":
		return domain.DonationRecordPayload{
			ProjectID:   f.createRecord(f.Reviewer, "project.review"),
			AmountMinor: 5_00,
			Currency:    "USD",
			Method:      domain.DonationMethodCash,
			Date:        civil.DateOf(f.Clock.Now()),
		}
	case "donation.void":
		return testserver.NewIDPayload(f.createRecord(f.member, "donation.record"))
	case "volunteerSignup.create":
		return domain.VolunteerSignupCreatePayload{
			Kind: "volunteer", Skills: []string{}, Availability: "Fridays", PhoneE164: "+923012345678", Country: "PK",
		}
	case "supportMessage.create":
		return domain.SupportMessageCreatePayload{Subject: "Receipt", Body: "Please send one."}
	}
	return nil
}

func (f opFixtures) createRecord(owner *testserver.Caller, op string) uuid.UUID {
	return owner.RequireOp(op, f.buildPayload(op))
}
