package systemtest

import "github.com/stretchr/testify/assert"

// violationQueries select the rows that break each invariant of docs/rules.md.
var violationQueries = map[string]string{
	"a balance is the deposits that are not rejected, less the active allocations": `
		SELECT FROM (
			SELECT user_id, currency, amount_minor FROM deposits WHERE status <> 'rejected'
			UNION ALL SELECT user_id, currency, -amount_minor FROM allocations WHERE status = 'active'
			UNION ALL SELECT user_id, currency, -balance_minor FROM wallets
		) entries GROUP BY user_id, currency HAVING sum(amount_minor) <> 0`,

	"fundedMinor is the active allocations": `
		SELECT FROM programs WHERE funded_minor <> (SELECT coalesce(sum(amount_minor), 0) FROM allocations
			WHERE program_id = programs.id AND status = 'active' AND currency = programs.currency)`,

	"disbursedMinor is the paid disbursements": `
		SELECT FROM programs WHERE disbursed_minor <> (SELECT coalesce(sum(amount_minor), 0) FROM disbursements
			WHERE program_id = programs.id AND status = 'paid' AND currency = programs.currency)`,

	"raisedMinor is the recorded donations": `
		SELECT FROM projects WHERE raised_minor <> (SELECT coalesce(sum(amount_minor), 0) FROM donations
			WHERE project_id = projects.id AND status = 'recorded' AND currency = projects.currency)`,

	"a program's public figures count its enrollments": `
		SELECT FROM programs, LATERAL (
			SELECT count(*) FILTER (WHERE status IN ('accepted', 'in_training')) AS seated,
				count(*) FILTER (WHERE status IN ('graduated', 'independent')) AS graduates,
				count(*) FILTER (WHERE status = 'independent') AS independent,
				count(training_started_at) FILTER (WHERE status = 'withdrawn') AS dropouts,
				sum(jsonb_array_length(completed_milestone_ids)) FILTER (WHERE status = 'in_training') AS completed
			FROM enrollments WHERE program_id = programs.id
		) class, jsonb_array_length(milestones) milestone_count
		WHERE (occupied_seat_count, enrollment_count, graduate_count, independent_count, dropout_count)
			<> (seated, seated + graduates, graduates, independent, dropouts)
		OR completion_percent <> coalesce(100 * (coalesce(completed, 0) + graduates * milestone_count)
			/ nullif((seated + graduates) * milestone_count, 0), 0)`,

	"a cancelled program has no funding": `SELECT FROM programs WHERE is_cancelled AND funded_minor > 0`,

	"a closed program has no active enrollment": `
		SELECT FROM enrollments JOIN programs ON programs.id = program_id
		WHERE programs.status = 'closed' AND enrollments.status IN ('requested', 'accepted', 'in_training')`,

	"an active program has an approved contractor, and shows their orgName": `
		SELECT FROM programs JOIN contractors ON contractors.id = contractor_id
		WHERE programs.status IN ('open', 'running')
		AND (contractors.status <> 'approved' OR contractors.org_name <> programs.org_name)`,

	"traineeName is the trainee's displayName": `
		SELECT FROM enrollments JOIN users ON users.id = beneficiary_id WHERE trainee_name <> display_name`,

	"the audit trail replays to each allocation's counted amount": `
		SELECT FROM (
			SELECT entity_id, owner_id, currency, CASE action WHEN 'create' THEN amount_minor ELSE -amount_minor END
			FROM audit_entries WHERE entity = 'allocation'
			UNION ALL SELECT id, user_id, currency, -amount_minor FROM allocations WHERE status = 'active'
		) entries (id, user_id, currency, amount_minor) GROUP BY id, user_id, currency HAVING sum(amount_minor) <> 0`,

	"each withdrawal, closure and cancellation has exactly one audit entry": `
		SELECT FROM (
			SELECT entity_id, action, 1 FROM audit_entries
			WHERE entity IN ('enrollment', 'program') AND action IN ('withdraw', 'close', 'cancel')
			UNION ALL SELECT id, 'withdraw', -1 FROM enrollments WHERE status = 'withdrawn'
			UNION ALL SELECT id, CASE WHEN is_cancelled THEN 'cancel' ELSE 'close' END, -1 FROM programs
			WHERE status = 'closed'
		) entries (id, action, entry_count) GROUP BY id, action
		-- Account deletion cancels a draft program and then deletes it.
		HAVING sum(entry_count) <> 0 AND id IN (SELECT id FROM enrollments UNION SELECT id FROM programs)`,
}

func (s *simulation) checkInvariants() {
	for invariant, query := range violationQueries {
		assert.Zero(s.t, s.replicas[0].QueryInt("SELECT count(*) FROM ("+query+") violations"), invariant)
	}
}
