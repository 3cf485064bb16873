package domain_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hirfa/internal/domain"
)

func TestProgramLifecycle(t *testing.T) {
	transitions := map[string]func(domain.Program) error{
		"publish": func(program domain.Program) error { return program.Publish(time.Now()) },
		"start":   func(program domain.Program) error { return program.Start(time.Now()) },
		"close":   domain.Program.CheckClosable,
		"cancel":  domain.Program.CheckCancellable,
	}

	for status, validNames := range map[domain.ProgramStatus][]string{
		"draft":   {"publish", "cancel"},
		"open":    {"start", "close", "cancel"},
		"running": {"close", "cancel"},
		"closed":  {},
	} {
		for name, transition := range transitions {
			expected := domain.ErrorCodeInvalidTransition
			if slices.Contains(validNames, name) {
				expected = ""
			}

			err := transition(domain.Program{Status: status, Seats: 1, Milestones: []domain.Milestone{{}}})

			assert.Equal(t, expected, domain.GetErrorCode(err), "%s on %s", name, status)
		}
	}
}

func TestPublishingNeedsMilestoneAndSeat(t *testing.T) {
	for expected, draft := range map[domain.ErrorCode]domain.Program{
		"milestone_required": {Status: "draft", Seats: 1},
		"seats_required":     {Status: "draft", Milestones: []domain.Milestone{{}}},
	} {
		assert.Equal(t, expected, domain.GetErrorCode(draft.Publish(time.Now())))
	}
}

func TestProgramEditing(t *testing.T) {
	type details = domain.ProgramCreatePayload
	for name, testCase := range map[string]struct {
		status   domain.ProgramStatus
		edit     func(*details)
		expected domain.ErrorCode
	}{
		"at the limits":        {"open", func(*details) {}, ""},
		"seats below occupied": {"open", func(d *details) { d.Seats-- }, "seats_below_occupied"},
		"goal below funding":   {"running", func(d *details) { d.FundingGoalMinor-- }, "goal_below_funded"},
		"published currency":   {"open", func(d *details) { d.Currency = "EUR" }, "currency_fixed"},
		"draft currency":       {"draft", func(d *details) { d.Currency = "EUR" }, ""},
		"no milestone":         {"open", func(d *details) { d.Milestones = nil }, "milestone_required"},
		"duplicate milestone":  {"draft", func(d *details) { d.Milestones[1] = d.Milestones[0] }, "invalid_input"},
		"end before start":     {"draft", func(d *details) { d.StartDate.Year++ }, "invalid_date_range"},
		"closed":               {"closed", func(*details) {}, "program_not_active"},
	} {
		t.Run(name, func(t *testing.T) {
			program := domain.Program{Status: testCase.status, Currency: "USD", OccupiedSeatCount: 2, FundedMinor: 500}
			payload := details{
				Currency: "USD", Seats: 2, FundingGoalMinor: 500,
				Milestones: []domain.MilestoneInput{{ID: uuid.New()}, {ID: uuid.New()}},
			}
			testCase.edit(&payload)

			assert.Equal(t, testCase.expected, domain.GetErrorCode(program.SetDetails(payload)))
		})
	}
}

func TestMilestoneOfOtherProgramCannotBeCompleted(t *testing.T) {
	program := domain.Program{Status: "open", Milestones: []domain.Milestone{{ID: uuid.New()}}}
	enrollment := domain.Enrollment{Status: "accepted"}

	err := enrollment.SetMilestone(program, uuid.New(), true, time.Now())

	assert.Equal(t, domain.ErrorCodeNotFound, domain.GetErrorCode(err))
}
