package domain

import (
	"cmp"
	"slices"
	"time"
)

// Publish takes a draft to open.
func (p *Program) Publish(now time.Time) error {
	if err := cmp.Or(
		checkTransition(p.Status, ProgramStatusDraft),
		checkPublishable(len(p.Milestones), p.Seats),
	); err != nil {
		return err
	}
	p.Status = ProgramStatusOpen
	p.PublishedAt = &now
	return nil
}

// Start takes an open program to running.
func (p *Program) Start(now time.Time) error {
	if err := checkTransition(p.Status, ProgramStatusOpen); err != nil {
		return err
	}
	p.Status = ProgramStatusRunning
	p.StartedAt = &now
	return nil
}

// CheckClosable rejects a draft or a closed program.
func (p Program) CheckClosable() error {
	return checkTransition(p.Status, ProgramStatusOpen, ProgramStatusRunning)
}

// CheckCancellable rejects a closed program, and one whose allocations cannot all be returned.
func (p Program) CheckCancellable() error {
	return cmp.Or(
		checkTransition(p.Status, ProgramStatusDraft, ProgramStatusOpen, ProgramStatusRunning),
		p.CheckFundingChange(-p.FundedMinor),
	)
}

// CheckActive rejects a program that is neither open nor running.
func (p Program) CheckActive() error {
	if p.Status != ProgramStatusOpen && p.Status != ProgramStatusRunning {
		return Errorf(ErrorCodeProgramNotActive, "program %s has status %s", p.ID, p.Status)
	}
	return nil
}

func checkPublishable(milestoneCount, seatCount int) error {
	if milestoneCount < 1 {
		return FieldErrorf(ErrorCodeMilestoneRequired, "milestones", "must not be empty in a published program")
	}
	if seatCount < 1 {
		return FieldErrorf(ErrorCodeSeatsRequired, "seats", "must be at least 1 in a published program")
	}
	return nil
}

// checkTransition rejects a status that is not one of sourceStatuses.
func checkTransition[Status ~string](status Status, sourceStatuses ...Status) error {
	if !slices.Contains(sourceStatuses, status) {
		return Errorf(ErrorCodeInvalidTransition, "status is %s, expected one of %v", status, sourceStatuses)
	}
	return nil
}
