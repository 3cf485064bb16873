package api_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestIdleSyncIsEmpty(t *testing.T) {
	t.Parallel()
	member := testserver.StartWithProgram(t).CreateMember(500_00)
	member.SyncNextPage()

	page := member.SyncNextPage()

	assert.Zero(t, page.Records)
	assert.False(t, page.HasMore)
}

func TestSyncDeliversSlowCommit(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)
	member.SyncNextPage()

	// The allocation inserts its row, then waits for the program's row lock.
	blocker, err := server.DB.BeginTx(t.Context(), nil)
	require.NoError(t, err)
	_, err = blocker.ExecContext(t.Context(), "SELECT FROM programs FOR UPDATE")
	require.NoError(t, err)
	outcome := make(chan domain.ErrorCode, 1)
	go func() {
		outcome <- member.TryOp("allocation.create", testserver.NewAllocationPayload(server.Program, 200_00))
	}()
	require.Eventually(t, func() bool {
		return server.QueryInt(
			"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
		) == 1
	}, time.Minute, 5*time.Millisecond)

	// A later transaction commits first, and the cursor moves past it.
	member.RequireOp("bankAccount.create", testserver.NewBankAccountPayload())
	earlierRecords := member.SyncNextPage().Records
	require.Len(t, earlierRecords.BankAccounts, 1)
	require.Empty(t, earlierRecords.Allocations)

	require.NoError(t, blocker.Rollback())
	require.Equal(t, testserver.Accepted, <-outcome)

	laterRecords := member.SyncNextPage().Records
	assert.Len(t, laterRecords.Allocations, 1)
	assert.Empty(t, laterRecords.BankAccounts)
}

func TestSyncReportsDeletions(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)
	depositID := member.CreateDeposit(500_00).ID
	accountID := member.RequireOp("bankAccount.create", testserver.NewBankAccountPayload())
	member.SyncNextPage()

	member.RequireOp("deposit.delete", testserver.NewIDPayload(depositID))
	member.RequireOp("bankAccount.delete", testserver.NewIDPayload(accountID))

	expected := []domain.Deletion{{Entity: "deposits", ID: depositID}, {Entity: "bankAccounts", ID: accountID}}
	assert.ElementsMatch(t, expected, member.SyncNextPage().Deleted)
}

// insertBankAccounts inserts accountCount rows in one transaction, so they share one change_xid.
func insertBankAccounts(server *testserver.Server, userID uuid.UUID, accountCount int) {
	server.ExecuteSQL(`
		INSERT INTO bank_accounts (id, user_id, holder_name, bank_name, country, last4, created_at)
		SELECT gen_random_uuid(), $1, 'Holder', 'Bank', 'PK', '3000', now() FROM generate_series(1, $2)`,
		userID, accountCount)
}

func TestSyncPagesDeliverEachRecordOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)

	for _, round := range []string{"first sync", "incremental sync"} {
		insertBankAccounts(server, member.User.ID, 1200)

		isDelivered := map[uuid.UUID]bool{}
		for hasMore := true; hasMore; {
			page := member.SyncNextPage()
			require.LessOrEqual(t, len(page.Records.BankAccounts), 500, round)
			for _, account := range page.Records.BankAccounts {
				require.False(t, isDelivered[account.ID], round)
				isDelivered[account.ID] = true
			}
			hasMore = page.HasMore
		}

		assert.Len(t, isDelivered, 1200, round)
	}
}

func TestSyncDeliversChangeMadeBetweenPages(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)
	insertBankAccounts(server, member.User.ID, 600)
	page := member.SyncNextPage()
	deliveredID := page.Records.BankAccounts[0].ID

	member.RequireOp("bankAccount.delete", testserver.NewIDPayload(deliveredID))

	var deletions []domain.Deletion
	for page.HasMore {
		page = member.SyncNextPage()
		deletions = append(deletions, page.Deleted...)
	}
	assert.Equal(t, []domain.Deletion{{Entity: "bankAccounts", ID: deliveredID}}, deletions)
}

func TestCursorOfOtherDatabaseRequiresReset(t *testing.T) {
	t.Parallel()
	foreignCursor := testserver.Start(t).CreateUser(domain.RoleMember).SyncNextPage().Cursor
	member := testserver.Start(t).CreateUser(domain.RoleMember)
	deposit := member.CreateDeposit(500_00)

	page := testserver.Get[domain.SyncPage](member, "/sync?since="+foreignCursor)

	assert.True(t, page.ResetRequired)
	assert.Equal(t, []domain.Deposit{deposit}, page.Records.Deposits)
	assert.False(t, testserver.Get[domain.SyncPage](member, "/sync?since="+page.Cursor).ResetRequired)
}

func TestMalformedSyncCursorIsRejected(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)

	for _, cursor := range []string{
		"2027-01-08T00:00:00Z",
		strings.Repeat("A", 40),
		base64.RawURLEncoding.EncodeToString([]byte(`{"f":"not a snapshot"}`)),
	} {
		assert.Equal(
			t,
			http.StatusUnprocessableEntity,
			member.Send(http.MethodGet, "/sync?since="+cursor, "").Status,
			cursor,
		)
	}
}

func TestFirstSyncGivesClosedProgramOnlyToItsParticipants(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	funder, trainee := server.CreateMember(500_00), server.CreateBeneficiary()
	funder.CreateAllocation(server.Program, 200_00)
	server.CreateEnrollment(trainee, server.Program, domain.EnrollmentStatusGraduated)

	server.Contractor.RequireOp("program.close", testserver.NewIDPayload(server.Program.ID))

	assert.Len(t, funder.SyncNextPage().Records.Programs, 1)
	assert.Len(t, trainee.SyncNextPage().Records.Programs, 1)
	assert.Len(t, server.Contractor.SyncNextPage().Records.Programs, 1)
	assert.Empty(t, server.CreateUser(domain.RoleMember).SyncNextPage().Records.Programs)
}
