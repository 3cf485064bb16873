package domain

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
)

// GetDetails returns the properties that an update shares with a new program.
func (p ProgramUpdatePayload) GetDetails() ProgramCreatePayload {
	return ProgramCreatePayload{
		Title:            p.Title,
		Description:      p.Description,
		Trade:            p.Trade,
		Location:         p.Location,
		Skills:           p.Skills,
		Schedule:         p.Schedule,
		StartDate:        p.StartDate,
		EndDate:          p.EndDate,
		Seats:            p.Seats,
		FundingGoalMinor: p.FundingGoalMinor,
		Currency:         p.Currency,
		Milestones:       p.Milestones,
	}
}

// SetDetails applies the program editor's form.
func (p *Program) SetDetails(details ProgramCreatePayload) error {
	if err := cmp.Or(p.checkEditable(details), details.validateDetails()); err != nil {
		return err
	}
	p.Title = details.Title
	p.Description = details.Description
	p.Trade = details.Trade
	p.Location = details.Location
	p.Skills = append([]string{}, details.Skills...)
	p.Schedule = details.Schedule
	p.StartDate = details.StartDate
	p.EndDate = details.EndDate
	p.Seats = details.Seats
	p.FundingGoalMinor = details.FundingGoalMinor
	p.Currency = details.Currency
	p.Milestones = make([]Milestone, len(details.Milestones))
	for index, input := range details.Milestones {
		p.Milestones[index] = Milestone{ID: input.ID, ProgramID: p.ID, Order: index, Title: input.Title}
	}
	return nil
}

func (p ProgramCreatePayload) validateDetails() error {
	if p.EndDate.Before(p.StartDate) {
		return FieldErrorf(ErrorCodeInvalidDateRange, "endDate", "%s is before startDate %s", p.EndDate, p.StartDate)
	}
	for index, milestone := range p.Milestones {
		if p.findMilestoneIndex(milestone.ID) != index {
			return FieldErrorf(ErrorCodeInvalidInput, "milestones", "has the duplicate id %s", milestone.ID)
		}
	}
	return nil
}

func (p ProgramCreatePayload) findMilestoneIndex(id uuid.UUID) int {
	return slices.IndexFunc(p.Milestones, func(milestone MilestoneInput) bool { return milestone.ID == id })
}

func (p Program) checkEditable(details ProgramCreatePayload) error {
	switch {
	case p.Status == ProgramStatusDraft:
		return nil
	case p.Status == ProgramStatusClosed:
		return p.CheckActive()
	case details.Currency != p.Currency:
		return FieldErrorf(ErrorCodeCurrencyFixed, "currency", "is fixed at %s after publishing", p.Currency)
	case details.Seats < p.OccupiedSeatCount:
		return FieldErrorf(ErrorCodeSeatsBelowOccupied, "seats",
			"%d is below occupiedSeatCount %d", details.Seats, p.OccupiedSeatCount)
	case details.FundingGoalMinor < p.FundedMinor:
		return FieldErrorf(ErrorCodeGoalBelowFunded, "fundingGoalMinor",
			"%d is below fundedMinor %d", details.FundingGoalMinor, p.FundedMinor)
	}
	return checkPublishable(len(details.Milestones), details.Seats)
}

// CheckMilestonesKept rejects details that remove a milestone. It applies once an enrollment exists.
func (p Program) CheckMilestonesKept(details ProgramCreatePayload) error {
	for _, milestone := range p.Milestones {
		if details.findMilestoneIndex(milestone.ID) < 0 {
			return FieldErrorf(ErrorCodeMilestoneInUse, "milestones",
				"must keep %s, because program %s has enrollments", milestone.ID, p.ID)
		}
	}
	return nil
}
