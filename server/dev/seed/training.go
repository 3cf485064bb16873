package seed

import (
	"slices"

	"github.com/google/uuid"

	"hirfa/dev/apiclient"
	"hirfa/internal/domain"
)

// A course starts noticeDayCount days after its draft is created, and lasts courseDayCount days.
const noticeDayCount, courseDayCount = 31, 90

// programSeed is a program and its history. Amounts are in major units, and a step whose
// ...DaysAgo is 0 has not happened.
type programSeed struct {
	provider, title, trade string
	description, schedule  string
	skills, milestones     []string
	seats                  int
	currency               string
	goal                   int64

	publishedDaysAgo, startedDaysAgo, closedDaysAgo, cancelledDaysAgo int

	allocations   []allocationSeed
	disbursements []disbursementSeed
	trainees      []traineeSeed
}

type allocationSeed struct {
	member  string
	amount  int64
	daysAgo int
}

func (s *seeder) seedTraining(member *apiclient.Client) {
	members := s.seedMembers(member)
	providers := s.seedProviders()
	for _, program := range slices.Concat(otherPrograms, openPrograms) {
		s.seedProgram(program, providers[program.provider], members)
	}
	s.seedApplicationQueue()
}

func (s *seeder) seedProgram(program programSeed, owner provider, members map[string]*apiclient.Client) {
	s.setDaysAgo(program.publishedDaysAgo + 1)
	payload := s.buildProgramPayload(program, owner.city)
	programID := s.sendOp(owner.client, "program.create", payload)
	sendLifecycleOp := func(op string, daysAgo int) {
		if daysAgo > 0 {
			s.setDaysAgo(daysAgo)
			s.sendOp(owner.client, op, domain.RecordIDPayload{ID: programID})
		}
	}

	sendLifecycleOp("program.publish", program.publishedDaysAgo)
	for _, allocation := range program.allocations {
		s.setDaysAgo(allocation.daysAgo)
		s.sendOp(members[allocation.member], "allocation.create", domain.AllocationCreatePayload{
			ProgramID:   programID,
			AmountMinor: domain.ConvertToMinor(allocation.amount, program.currency),
			Currency:    program.currency,
		})
	}
	for index, trainee := range program.trainees {
		enrollmentID := s.requestEnrollment(program, programID, owner, index)
		s.advanceEnrollment(program, owner, buildEnrollmentOps(trainee, enrollmentID, payload.Milestones))
	}
	sendLifecycleOp("program.start", program.startedDaysAgo)
	s.seedDisbursements(program, programID)
	sendLifecycleOp("program.close", program.closedDaysAgo)
	sendLifecycleOp("program.cancel", program.cancelledDaysAgo)
}

func (s *seeder) buildProgramPayload(program programSeed, city string) domain.ProgramCreatePayload {
	milestones := make([]domain.MilestoneInput, len(program.milestones))
	for index, title := range program.milestones {
		milestones[index] = domain.MilestoneInput{ID: uuid.New(), Title: title}
	}
	return domain.ProgramCreatePayload{
		Title:            program.title,
		Description:      program.description,
		Trade:            program.trade,
		Location:         city,
		Skills:           program.skills,
		Schedule:         program.schedule,
		StartDate:        s.getDate().AddDays(noticeDayCount),
		EndDate:          s.getDate().AddDays(noticeDayCount + courseDayCount),
		Seats:            program.seats,
		FundingGoalMinor: domain.ConvertToMinor(program.goal, program.currency),
		Currency:         program.currency,
		Milestones:       milestones,
	}
}
