package store

import (
	"cmp"
	"fmt"
	"strings"

	"hirfa/internal/domain"
)

// syncSource is a set of rows that @user may see. Two sources of one table never overlap.
type syncSource struct {
	table     string
	condition string
	// firstSyncCondition, if set, leaves out of a first sync the rows that a new phone never needs.
	firstSyncCondition string
}

// syncSources is the whole visibility policy of sync. It ignores the reviewer role.
var syncSources = []syncSource{
	{table: "users", condition: "id = @user"},
	{table: "bank_accounts", condition: "user_id = @user"},
	{table: "deposits", condition: "user_id = @user"},
	{table: "allocations", condition: "user_id = @user"},
	{table: "contractors", condition: "user_id = @user"},
	{table: "programs", condition: "published_at IS NULL AND contractor_user_id = @user"},
	{
		table:     "programs",
		condition: "published_at IS NOT NULL",
		firstSyncCondition: `status <> 'closed' OR contractor_user_id = @user
			OR id IN (SELECT program_id FROM allocations WHERE user_id = @user)
			OR id IN (SELECT program_id FROM enrollments WHERE beneficiary_id = @user)`,
	},
	{table: "applications", condition: "user_id = @user"},
	{table: "enrollments", condition: "beneficiary_id = @user"},
	{table: "enrollments", condition: "contractor_user_id = @user"},
	{
		table:              "projects",
		condition:          "verified",
		firstSyncCondition: "status <> 'closed' OR id IN (SELECT project_id FROM donations WHERE user_id = @user)",
	},
	{table: "donations", condition: "user_id = @user"},
	{table: "volunteer_signups", condition: "user_id = @user"},
	{table: "payment_instructions", condition: "true"},
	{table: "disbursements", condition: "contractor_user_id = @user"},
	{table: "audit_entries", condition: "owner_id = @user"},
	{table: "audit_entries", condition: "contractor_user_id = @user"},
	{table: "deletions", condition: "owner_id = @user", firstSyncCondition: "false"},
	{table: "deletions", condition: "owner_id IS NULL", firstSyncCondition: "false"},
}

// getSyncDestinations maps each synced table to the slice of page that receives its rows.
func getSyncDestinations(page *domain.SyncPage) map[string]any {
	return map[string]any{
		"users":                &page.Records.Users,
		"bank_accounts":        &page.Records.BankAccounts,
		"deposits":             &page.Records.Deposits,
		"allocations":          &page.Records.Allocations,
		"contractors":          &page.Records.Contractors,
		"programs":             &page.Records.Programs,
		"applications":         &page.Records.Applications,
		"enrollments":          &page.Records.Enrollments,
		"projects":             &page.Records.Projects,
		"donations":            &page.Records.Donations,
		"volunteer_signups":    &page.Records.VolunteerSignups,
		"payment_instructions": &page.Records.PaymentInstructions,
		"disbursements":        &page.Records.Disbursements,
		"audit_entries":        &page.Records.AuditEntries,
		"deletions":            &page.Deleted,
	}
}

// buildVisibleRowsQuery lists (change_xid, table_name, id) for every row that @user may see and that
// passes the filter of its source.
func buildVisibleRowsQuery(getFilter func(syncSource) string) string {
	branches := make([]string, len(syncSources))
	for index, source := range syncSources {
		branches[index] = fmt.Sprintf("SELECT change_xid, text '%[1]s' AS table_name, id FROM %[1]s WHERE %s AND (%s)",
			source.table, source.condition, getFilter(source))
	}
	return strings.Join(branches, " UNION ALL ")
}

func (s syncSource) getFirstSyncFilter() string {
	return cmp.Or(s.firstSyncCondition, "true")
}
