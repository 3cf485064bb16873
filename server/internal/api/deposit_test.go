package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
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

func TestDepositDeletionNeedsCoveringBalance(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateUser(domain.RoleMember)
	larger, smaller := member.CreateDeposit(200_01), member.CreateDeposit(200_00)
	member.CreateAllocation(server.Program, 200_01)

	assert.Equal(t, domain.ErrorCodeDepositInUse, member.TryOp("deposit.delete", testserver.NewIDPayload(larger.ID)))
	assert.Equal(t, testserver.Accepted, member.TryOp("deposit.delete", testserver.NewIDPayload(smaller.ID)))
}

func TestDepositCannotLinkBankAccountOfOtherUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, member := server.CreateUser(domain.RoleMember), server.CreateUser(domain.RoleMember)
	payload := testserver.NewDepositPayload(500_00)
	payload.BankAccountID = new(owner.RequireOp("bankAccount.create", testserver.NewBankAccountPayload()))

	assert.Equal(t, domain.ErrorCodeNotFound, member.TryOp("deposit.create", payload))
}

func TestDepositFromDeletedBankAccountIsRecordedUnlinked(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)
	payload := testserver.NewDepositPayload(500_00)
	payload.BankAccountID = new(member.RequireOp("bankAccount.create", testserver.NewBankAccountPayload()))
	member.RequireOp("bankAccount.delete", testserver.NewIDPayload(*payload.BankAccountID))

	deposit := testserver.ExecuteOp[domain.Deposit](member, "deposit.create", payload)

	assert.Nil(t, deposit.BankAccountID)
}

func TestBankAccountDeletionUnlinksDeposit(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)
	payload := testserver.NewDepositPayload(500_00)
	payload.BankAccountID = new(member.RequireOp("bankAccount.create", testserver.NewBankAccountPayload()))
	deposit := testserver.ExecuteOp[domain.Deposit](member, "deposit.create", payload)
	member.SyncNextPage()

	member.RequireOp("bankAccount.delete", testserver.NewIDPayload(*payload.BankAccountID))

	deposit.BankAccountID = nil
	assert.Equal(t, []domain.Deposit{deposit}, member.SyncNextPage().Records.Deposits)
}
