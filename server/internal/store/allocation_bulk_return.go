package store

import "gorm.io/gorm"

// returnAllocations returns, in one statement, the active allocations that match condition:
// it credits their wallets, lowers their programs' totals and audits each one. The caller holds
// exclusiveLock and has checked that no program falls below its disbursed total.
func (tx *transaction) returnAllocations(condition string, args ...any) error {
	return tx.db.Exec(`
		WITH returned AS (
			UPDATE allocations SET status = 'returned', returned_at = @now
			WHERE status = 'active' AND @condition
			RETURNING id, user_id, program_id, amount_minor, currency
		), credited AS (
			UPDATE wallets SET balance_minor = balance_minor + total.amount_minor
			FROM (SELECT user_id, currency, sum(amount_minor) AS amount_minor FROM returned GROUP BY 1, 2) total
			WHERE wallets.user_id = total.user_id AND wallets.currency = total.currency
		), defunded AS (
			UPDATE programs SET funded_minor = funded_minor - total.amount_minor
			FROM (SELECT program_id, sum(amount_minor) AS amount_minor FROM returned GROUP BY 1) total
			WHERE programs.id = total.program_id
		)
		INSERT INTO audit_entries (id, actor_id, owner_id, entity, entity_id, action, amount_minor, currency, at)
		SELECT gen_random_uuid(), @actor, user_id, 'allocation', id, 'return', amount_minor, currency, @now
		FROM returned`,
		map[string]any{"condition": gorm.Expr(condition, args...), "actor": tx.actor.ID, "now": tx.now}).Error
}
