package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestConcurrentRepeatsOfClientIDCreateOneRecord(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)
	clientID := uuid.New()
	deposits := make([]domain.Deposit, 20)

	testserver.RunConcurrently(len(deposits), func(index int) domain.ErrorCode {
		payload := testserver.NewDepositPayload(500_00)
		return domain.GetErrorCode(member.SendOp(t.Context(), clientID, "deposit.create", payload, &deposits[index]))
	})

	for _, deposit := range deposits {
		assert.Equal(t, clientID, deposit.ID)
	}
	records := member.SyncNextPage().Records
	assert.Len(t, records.Deposits, 1)
	assert.Len(t, records.AuditEntries, 1)
	assert.Equal(t, 500_00, server.GetBalance(member))
}

// repeatDeposit sends deposit.create, for USD 1.00, with clientID.
func repeatDeposit(t *testing.T, member *testserver.Caller, clientID uuid.UUID) (domain.Deposit, error) {
	t.Helper()
	var deposit domain.Deposit
	err := member.SendOp(t.Context(), clientID, "deposit.create", testserver.NewDepositPayload(1_00), &deposit)
	return deposit, err
}

func TestRepeatedOpReturnsCurrentRecord(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)
	review := testserver.NewReviewPayload(member.CreateDeposit(500_00).ID, domain.DecisionApproved)
	received := testserver.ExecuteOp[domain.Deposit](server.CreateUser(domain.RoleReviewer), "deposit.review", review)

	repeated, err := repeatDeposit(t, member, received.ID)

	require.NoError(t, err)
	assert.Equal(t, received, repeated)
}

func TestRepeatedOpDoesNotRestoreDeletedRecord(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)
	deposit := member.CreateDeposit(500_00)
	member.RequireOp("deposit.delete", testserver.NewIDPayload(deposit.ID))

	repeated, err := repeatDeposit(t, member, deposit.ID)

	require.NoError(t, err)
	assert.Zero(t, repeated)
	assert.Zero(t, server.GetBalance(member))
}

func TestRepeatedOpSucceedsAfterRoleRemoval(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember, domain.RoleDonor)
	deposit := member.CreateDeposit(500_00)
	member.RequireOp("user.removeRole", domain.RolePayload{Role: domain.RoleMember})

	repeated, err := repeatDeposit(t, member, deposit.ID)

	require.NoError(t, err)
	assert.Equal(t, deposit, repeated)
}

func TestClientIDOfOtherUserOrOpConflicts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)

	for name, clientID := range map[string]uuid.UUID{
		"other user": server.CreateUser(domain.RoleMember).CreateDeposit(500_00).ID,
		"other op":   member.RequireOp("bankAccount.create", testserver.NewBankAccountPayload()),
	} {
		_, err := repeatDeposit(t, member, clientID)

		assert.Equal(t, domain.ErrorCodeClientIDConflict, domain.GetErrorCode(err), name)
	}
}

func TestRejectedOpIsNotRemembered(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)
	clientID := uuid.New()
	require.Error(t, member.SendOp(t.Context(), clientID, "deposit.create", testserver.NewDepositPayload(0), nil))

	deposit, err := repeatDeposit(t, member, clientID)

	require.NoError(t, err)
	assert.EqualValues(t, 1_00, deposit.AmountMinor)
}
