package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// withdrawEnrollments withdraws and audits the active enrollments among those that idQuery
// selects. The caller has locked their programs, or holds exclusiveLock.
func (tx *transaction) withdrawEnrollments(idQuery *gorm.DB) error {
	var programIDs []uuid.UUID
	err := tx.db.Raw(`
		WITH withdrawn AS (
			UPDATE enrollments SET status = 'withdrawn', trainee_phone_e164 = '', updated_at = @now
			WHERE status IN ('requested', 'accepted', 'in_training') AND id IN (@ids)
			RETURNING id, program_id, beneficiary_id, contractor_user_id
		), audited AS (
			INSERT INTO audit_entries (id, actor_id, owner_id, contractor_user_id, entity, entity_id, action, at)
			SELECT gen_random_uuid(), @actor, beneficiary_id, contractor_user_id, 'enrollment', id, 'withdraw', @now
			FROM withdrawn
		)
		SELECT DISTINCT program_id FROM withdrawn`,
		map[string]any{"ids": idQuery, "actor": tx.actor.ID, "now": tx.now}).Scan(&programIDs).Error
	if err != nil || len(programIDs) == 0 {
		return err
	}
	return tx.refreshProgramFigures(programIDs...)
}
