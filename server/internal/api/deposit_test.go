package api_test

import (
	"testing"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDepositCreditsWallet(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)

	member.CreateDeposit(500_00)
	member.CreateDeposit(19_99)

	assert.Equal(t, 519_99, server.GetBalance(member))
}

func TestDepositSyncsAsReturned(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)
	member.SyncNextPage()

	deposit := member.CreateDeposit(500_00)

	assert.Equal(t, []domain.Deposit{deposit}, member.SyncNextPage().Records.Deposits)
}

func TestDepositDeletionKeepsAmountInAuditTrail(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)
	deposit := member.CreateDeposit(500_00)
	member.SyncNextPage()

	require.Equal(t, testserver.Accepted, member.TryOp("deposit.delete", domain.RecordIDPayload{ID: deposit.ID}))

	entries := member.SyncNextPage().Records.AuditEntries
	require.Len(t, entries, 1)
	assert.Equal(t, "delete", entries[0].Action)
	assert.Equal(t, &deposit.AmountMinor, entries[0].AmountMinor)
}
