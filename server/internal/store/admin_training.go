package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

var (
	programOrder = pageOrder[domain.Program]{
		column:       "published_at",
		isDescending: true,
		getKey:       func(p domain.Program) pageKey { return pageKey{Time: *p.PublishedAt, ID: p.ID} },
	}
	rosterOrder = pageOrder[domain.Enrollment]{
		column: "created_at",
		getKey: func(e domain.Enrollment) pageKey { return pageKey{Time: e.CreatedAt, ID: e.ID} },
	}
)

// ListContractors returns a page of registrations with their owners.
func (s *Store) ListContractors(
	ctx context.Context, params domain.ListContractorsParams,
) (domain.AdminContractorPage, error) {
	db := s.db.WithContext(ctx)
	contractors, nextCursor, err := contractorQueue.findPage(db, params.Queue, params.Cursor)
	if err != nil {
		return domain.AdminContractorPage{}, err
	}
	contacts, err := findContacts(db, contractors, func(c domain.Contractor) uuid.UUID { return c.UserID })
	items := make([]domain.AdminContractor, len(contractors))
	for index, contractor := range contractors {
		items[index] = domain.AdminContractor{Contractor: contractor, User: contacts[contractor.UserID]}
	}
	return domain.AdminContractorPage{Items: items, NextCursor: nextCursor}, err
}

// ListApplications returns a page of applications with their applicants.
func (s *Store) ListApplications(
	ctx context.Context, params domain.ListApplicationsParams,
) (domain.AdminApplicationPage, error) {
	db := s.db.WithContext(ctx)
	applications, nextCursor, err := applicationQueue.findPage(db, params.Queue, params.Cursor)
	if err != nil {
		return domain.AdminApplicationPage{}, err
	}
	contacts, err := findContacts(db, applications, func(a domain.Application) uuid.UUID { return a.UserID })
	items := make([]domain.AdminApplication, len(applications))
	for index, application := range applications {
		items[index] = domain.AdminApplication{Application: application, User: contacts[application.UserID]}
	}
	return domain.AdminApplicationPage{Items: items, NextCursor: nextCursor}, err
}

// ListPrograms returns a page of published programs. Search covers title, trade, location and orgName.
func (s *Store) ListPrograms(ctx context.Context, params domain.ListProgramsParams) (domain.ProgramPage, error) {
	var page domain.ProgramPage
	err := s.runReport(ctx, func(db *gorm.DB) (err error) {
		query := db.Where("published_at IS NOT NULL")
		if params.Status != "" {
			query = query.Where("status = ?", params.Status)
		}
		if params.Search != "" {
			matchingIDs := matchWords(db.Table("program_search_texts").Select("program_id"), params.Search)
			query = query.Where("id IN (?)", matchingIDs)
		}
		page.Items, page.NextCursor, err = findPage(query, programOrder, params.Cursor)
		return err
	})
	return page, err
}

// GetProgram returns one published program.
func (s *Store) GetProgram(ctx context.Context, id uuid.UUID) (*domain.Program, error) {
	return findRecord[domain.Program](s.db.WithContext(ctx).Where("published_at IS NOT NULL"), id)
}

// ListEnrollments returns a page of a program's roster, oldest request first.
func (s *Store) ListEnrollments(
	ctx context.Context,
	programID uuid.UUID,
	cursor string,
) (domain.EnrollmentPage, error) {
	if _, err := s.GetProgram(ctx, programID); err != nil {
		return domain.EnrollmentPage{}, err
	}
	items, nextCursor, err := findPage(s.db.WithContext(ctx).Where("program_id = ?", programID), rosterOrder, cursor)
	return domain.EnrollmentPage{Items: items, NextCursor: nextCursor}, err
}
