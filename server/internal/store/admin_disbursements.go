package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

var disbursementOrder = pageOrder[domain.Disbursement]{
	column:       "created_at",
	isDescending: true,
	getKey:       func(d domain.Disbursement) pageKey { return pageKey{Time: d.CreatedAt, ID: d.ID} },
}

// ListDisbursements returns a page of a program's disbursements, newest first.
func (s *Store) ListDisbursements(
	ctx context.Context, programID uuid.UUID, cursor string,
) (domain.DisbursementPage, error) {
	if _, err := s.GetProgram(ctx, programID); err != nil {
		return domain.DisbursementPage{}, err
	}
	query := s.db.WithContext(ctx).Where("program_id = ?", programID)
	items, nextCursor, err := findPage(query, disbursementOrder, cursor)
	return domain.DisbursementPage{Items: items, NextCursor: nextCursor}, err
}

// GetProgramFunding sums the deposits of a program's funders that are not yet received.
func (s *Store) GetProgramFunding(ctx context.Context, programID uuid.UUID) (domain.ProgramFunding, error) {
	var funding domain.ProgramFunding
	program, err := s.GetProgram(ctx, programID)
	if err != nil {
		return funding, err
	}
	err = s.runReport(ctx, func(db *gorm.DB) error {
		return db.Raw(`
			SELECT count(DISTINCT user_id) AS unreceived_funder_count, coalesce(sum(amount_minor), 0) AS unreceived_minor
			FROM deposits
			WHERE status = 'recorded' AND currency = ?
			AND user_id IN (SELECT user_id FROM allocations WHERE program_id = ? AND status = 'active')`,
			program.Currency, program.ID).Scan(&funding).Error
	})
	return funding, err
}
