package store

import "hirfa/internal/domain"

// withPeople defines the table people: users, with a placeholder for the name of a deleted one.
const withPeople = `
	WITH people AS NOT MATERIALIZED (
		SELECT id, payment_reference, CASE WHEN deleted_at IS NULL THEN display_name ELSE 'deleted user' END AS name
		FROM users
	)`

// exportTimeFormat is a to_char pattern that spreadsheets read as a date and time.
const exportTimeFormat = `'YYYY-MM-DD HH24:MI:SS'`

// exportQueries select the columns of each dataset, named as in its header. Every integer column
// is an amount in minor units of the row's currency. An empty @currency selects every currency.
var exportQueries = map[domain.ExportDataset]string{
	domain.ExportDatasetDeposits: withPeople + `
		SELECT deposits.id, date, people.name AS member, payment_reference, kind, amount_minor AS amount, currency,
			status, note, review_note,
			to_char(created_at, ` + exportTimeFormat + `) AS created_at_utc,
			to_char(reviewed_at, ` + exportTimeFormat + `) AS reviewed_at_utc
		FROM deposits JOIN people ON people.id = user_id
		WHERE @currency IN ('', currency) AND date BETWEEN @from AND @to
		ORDER BY date, created_at, deposits.id`,

	domain.ExportDatasetAllocations: withPeople + `
		SELECT allocations.id, CAST(allocations.created_at AS date) AS date, people.name AS member, payment_reference,
			program_id, title AS program, org_name AS provider, amount_minor AS amount, allocations.currency,
			allocations.status,
			to_char(allocations.created_at, ` + exportTimeFormat + `) AS created_at_utc,
			to_char(returned_at, ` + exportTimeFormat + `) AS returned_at_utc
		FROM allocations JOIN people ON people.id = user_id JOIN programs ON programs.id = program_id
		WHERE @currency IN ('', allocations.currency)
		AND allocations.created_at >= @start AND allocations.created_at < @end
		ORDER BY allocations.created_at, allocations.id`,

	domain.ExportDatasetDisbursements: `
		SELECT disbursements.id, date, program_id, title AS program, org_name AS provider, amount_minor AS amount,
			disbursements.currency, disbursements.status, note, reversal_note,
			to_char(disbursements.created_at, ` + exportTimeFormat + `) AS created_at_utc,
			to_char(reversed_at, ` + exportTimeFormat + `) AS reversed_at_utc
		FROM disbursements JOIN programs ON programs.id = program_id
		WHERE @currency IN ('', disbursements.currency) AND date BETWEEN @from AND @to
		ORDER BY date, disbursements.created_at, disbursements.id`,

	domain.ExportDatasetDonations: withPeople + `
		SELECT donations.id, date, people.name AS donor, project_id, title AS project, method, amount_minor AS amount,
			refunded_minor AS refunded, donations.currency, donations.status, note, checkout_session_id,
			to_char(donations.created_at, ` + exportTimeFormat + `) AS created_at_utc
		FROM donations JOIN people ON people.id = user_id JOIN projects ON projects.id = project_id
		WHERE @currency IN ('', donations.currency) AND date BETWEEN @from AND @to
		ORDER BY date, donations.created_at, donations.id`,

	// An entry without a currency, such as a review decision, is in the trail of every currency.
	domain.ExportDatasetAudit: withPeople + `
		SELECT audit_entries.id, to_char(at, ` + exportTimeFormat + `) AS at_utc, actor_id, actors.name AS actor,
			entity, entity_id, action, owner_id, owners.name AS owner, amount_minor AS amount, currency
		FROM audit_entries
		LEFT JOIN people actors ON actors.id = actor_id
		LEFT JOIN people owners ON owners.id = owner_id
		WHERE (currency IS NULL OR @currency IN ('', currency)) AND at >= @start AND at < @end
		ORDER BY at, audit_entries.id`,
}
