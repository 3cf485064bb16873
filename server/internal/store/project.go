package store

import (
	"context"

	"github.com/google/uuid"

	"hirfa/internal/domain"
)

func (tx *transaction) createProject(payload domain.ProjectCreatePayload) (*domain.Project, error) {
	project := &domain.Project{ID: tx.clientID, Status: domain.ProjectStatusDraft, CreatedAt: tx.now}
	if err := project.SetDetails(payload); err != nil {
		return nil, err
	}
	if err := tx.db.Create(project).Error; err != nil {
		return nil, err
	}
	return project, tx.auditProject(project.ID, "create")
}

func (tx *transaction) updateProject(payload domain.ProjectUpdatePayload) (*domain.Project, error) {
	return tx.changeProject(payload.ID, "update", func(project *domain.Project) error {
		return project.SetDetails(domain.ProjectCreatePayload{
			Title:       payload.Title,
			Description: payload.Description,
			GoalMinor:   payload.GoalMinor,
			Currency:    payload.Currency,
			ImageURL:    payload.ImageURL,
			PaypalURL:   payload.PaypalURL,
		})
	})
}

func (tx *transaction) reviewProject(payload domain.ReviewPayload) (*domain.Project, error) {
	return tx.changeProject(payload.ID, payload.Decision.GetAuditAction(), func(project *domain.Project) error {
		return project.ApplyReview(payload, tx.now)
	})
}

func (tx *transaction) closeProject(payload domain.RecordIDPayload) (*domain.Project, error) {
	return tx.changeProject(payload.ID, "close", func(project *domain.Project) error {
		return project.Close(tx.now)
	})
}

// changeProject locks a project, applies change, stores the result and audits it as action.
func (tx *transaction) changeProject(
	id uuid.UUID, action string, change func(*domain.Project) error,
) (*domain.Project, error) {
	project, err := lockRecord[domain.Project](tx, id)
	if err != nil {
		return nil, err
	}
	if err := change(project); err != nil {
		return nil, err
	}
	if err := tx.updateRecord(project); err != nil {
		return nil, err
	}
	return project, tx.auditProject(id, action)
}

func (tx *transaction) auditProject(id uuid.UUID, action string) error {
	return tx.appendAuditEntry(domain.AuditEntry{Entity: "project", EntityID: id, Action: action})
}

// changeRaisedAmount adds deltaMinor to a project's total. Call it last: every donor of the project
// waits on this row lock until the transaction commits.
func (tx *transaction) changeRaisedAmount(projectID uuid.UUID, deltaMinor int64) error {
	if deltaMinor == 0 {
		return nil
	}
	return tx.db.Exec("UPDATE projects SET raised_minor = raised_minor + ? WHERE id = ?", deltaMinor, projectID).Error
}

// FindVerifiedProject returns a project that anyone may see.
func (s *Store) FindVerifiedProject(ctx context.Context, id uuid.UUID) (*domain.Project, error) {
	return findRecord[domain.Project](s.db.WithContext(ctx).Where("verified"), id)
}

// ListProjects returns a page of pending drafts, oldest first, or of the others, latest decision first.
func (s *Store) ListProjects(ctx context.Context, params domain.ListProjectsParams) (domain.ProjectPage, error) {
	projects, nextCursor, err := projectQueue.findPage(s.db.WithContext(ctx), params.Queue, params.Cursor)
	return domain.ProjectPage{Items: projects, NextCursor: nextCursor}, err
}
