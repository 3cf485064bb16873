package store

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

// maxQueueCount bounds the rows that one count reads.
const maxQueueCount = 100

// reviewQueue is a table whose rows wait for a decision. Each of its two lists has a partial index.
type reviewQueue[Record any] struct {
	pendingCondition string
	submittedColumn  string
	decidedColumn    string
	getKeys          func(Record) (id uuid.UUID, submittedAt time.Time, decidedAt *time.Time)
}

var (
	contractorQueue = reviewQueue[domain.Contractor]{
		pendingCondition: "status = 'pending'",
		submittedColumn:  "submitted_at",
		decidedColumn:    "decided_at",
		getKeys: func(contractor domain.Contractor) (uuid.UUID, time.Time, *time.Time) {
			return contractor.ID, contractor.SubmittedAt, contractor.DecidedAt
		},
	}
	applicationQueue = reviewQueue[domain.Application]{
		pendingCondition: "status IN ('submitted', 'under_review')",
		submittedColumn:  "created_at",
		decidedColumn:    "decided_at",
		getKeys: func(application domain.Application) (uuid.UUID, time.Time, *time.Time) {
			return application.ID, application.CreatedAt, application.DecidedAt
		},
	}
	projectQueue = reviewQueue[domain.Project]{
		pendingCondition: "status = 'draft' AND decided_at IS NULL",
		submittedColumn:  "created_at",
		decidedColumn:    "decided_at",
		getKeys: func(project domain.Project) (uuid.UUID, time.Time, *time.Time) {
			return project.ID, project.CreatedAt, project.DecidedAt
		},
	}
	depositQueue = reviewQueue[domain.Deposit]{
		pendingCondition: "status = 'recorded'",
		submittedColumn:  "created_at",
		decidedColumn:    "reviewed_at",
		getKeys: func(deposit domain.Deposit) (uuid.UUID, time.Time, *time.Time) {
			return deposit.ID, deposit.CreatedAt, deposit.ReviewedAt
		},
	}
)

// findPage lists pending rows oldest first, or decided rows latest first.
func (q reviewQueue[Record]) findPage(query *gorm.DB, queue domain.Queue, cursor string) ([]Record, string, error) {
	isDecided := queue == domain.QueueDecided
	condition, column := q.pendingCondition, q.submittedColumn
	if isDecided {
		condition, column = q.decidedColumn+" IS NOT NULL", q.decidedColumn
	}
	getKey := func(record Record) pageKey {
		id, submittedAt, decidedAt := q.getKeys(record)
		if isDecided {
			return pageKey{Time: *decidedAt, ID: id}
		}
		return pageKey{Time: submittedAt, ID: id}
	}
	order := pageOrder[Record]{column: column, isDescending: isDecided, getKey: getKey}
	return findPage(query.Where(condition), order, cursor)
}

func (q reviewQueue[Record]) buildCountColumn(table string) string {
	return fmt.Sprintf("(SELECT count(*) FROM (SELECT FROM %[1]s WHERE %s ORDER BY %s LIMIT %d) pending) AS %[1]s",
		table, q.pendingCondition, q.submittedColumn, maxQueueCount)
}

// GetQueueCounts returns the length of each review queue, up to maxQueueCount.
func (s *Store) GetQueueCounts(ctx context.Context) (domain.QueueCounts, error) {
	var counts domain.QueueCounts
	err := s.db.WithContext(ctx).Raw(fmt.Sprintf("SELECT %s, %s, %s, %s",
		contractorQueue.buildCountColumn("contractors"),
		applicationQueue.buildCountColumn("applications"),
		projectQueue.buildCountColumn("projects"),
		depositQueue.buildCountColumn("deposits"),
	)).Scan(&counts).Error
	return counts, err
}
