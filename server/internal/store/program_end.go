package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

func (tx *transaction) closeProgram(payload domain.RecordIDPayload) (*domain.Program, error) {
	return tx.endProgram(payload.ID, domain.Program.CheckClosable, tx.closePrograms)
}

func (tx *transaction) cancelProgram(payload domain.RecordIDPayload) (*domain.Program, error) {
	return tx.endProgram(payload.ID, domain.Program.CheckCancellable, tx.cancelPrograms)
}

func (tx *transaction) endProgram(
	id uuid.UUID, checkRules func(domain.Program) error, endPrograms func(idQuery *gorm.DB) error,
) (*domain.Program, error) {
	program, err := tx.lockManagedProgram(id)
	if err != nil {
		return nil, err
	}
	if err := checkRules(*program); err != nil {
		return nil, err
	}
	if err := endPrograms(tx.selectIDs("programs", "id = ?", id)); err != nil {
		return nil, err
	}
	return findRecord[domain.Program](tx.db, id)
}

// lockManagedProgram locks any program for a reviewer, and their own for a contractor.
func (tx *transaction) lockManagedProgram(id uuid.UUID) (*domain.Program, error) {
	if tx.actor.HasRole(domain.RoleReviewer) {
		return lockRecord[domain.Program](tx, id)
	}
	if err := tx.actor.CheckRole(domain.RoleContractor); err != nil {
		return nil, err
	}
	return tx.lockOwnProgram(id)
}

// endContractorPrograms cancels a contractor's unfinished programs, and closes those that have a
// disbursement. The caller holds exclusiveLock.
func (tx *transaction) endContractorPrograms(userID uuid.UUID) error {
	const isUnfinished = "contractor_user_id = ? AND status <> 'closed'"
	if err := tx.cancelPrograms(tx.selectIDs("programs", isUnfinished+" AND disbursed_minor = 0", userID)); err != nil {
		return err
	}
	return tx.closePrograms(tx.selectIDs("programs", isUnfinished, userID))
}

// cancelPrograms returns the allocations of the programs that idQuery selects, and closes them.
func (tx *transaction) cancelPrograms(idQuery *gorm.DB) error {
	if err := tx.returnAllocations("program_id IN (?)", idQuery); err != nil {
		return err
	}
	if err := tx.db.Exec("UPDATE programs SET is_cancelled = true WHERE id IN (?)", idQuery).Error; err != nil {
		return err
	}
	return tx.closePrograms(idQuery)
}

// closePrograms closes the programs that idQuery selects, and withdraws their active enrollments.
func (tx *transaction) closePrograms(idQuery *gorm.DB) error {
	if err := tx.withdrawEnrollments(tx.selectIDs("enrollments", "program_id IN (?)", idQuery)); err != nil {
		return err
	}
	return tx.db.Exec(`
		WITH closed AS (
			UPDATE programs SET status = 'closed', closed_at = @now WHERE id IN (@ids)
			RETURNING id, contractor_user_id, CASE WHEN is_cancelled THEN 'cancel' ELSE 'close' END AS action
		)
		INSERT INTO audit_entries (id, actor_id, owner_id, entity, entity_id, action, at)
		SELECT gen_random_uuid(), @actor, contractor_user_id, 'program', id, action, @now FROM closed`,
		map[string]any{"ids": idQuery, "actor": tx.actor.ID, "now": tx.now}).Error
}
