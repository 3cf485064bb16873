package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func newPaymentInstructionPayload(currency string) domain.PaymentInstructionCreatePayload {
	return domain.PaymentInstructionCreatePayload{
		Currency: currency, HolderName: "Hirfa", BankName: "Bank", AccountNumber: "1", Note: "Allow three days.",
	}
}

func TestPaymentInstructionChangesSyncToEveryone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	reviewer, member := server.CreateUser(domain.RoleReviewer), server.CreateUser(domain.RoleMember)

	id := reviewer.RequireOp("paymentInstruction.create", newPaymentInstructionPayload("USD"))
	assert.Len(t, member.SyncNextPage().Records.PaymentInstructions, 1)

	update := domain.PaymentInstructionUpdatePayload{ID: id, HolderName: "Hirfa", BankName: "Bank", AccountNumber: "2"}
	updated := testserver.ExecuteOp[domain.PaymentInstruction](reviewer, "paymentInstruction.update", update)
	assert.Equal(t, "2", updated.AccountNumber)
	assert.Empty(t, updated.Note)
	assert.Equal(t, []domain.PaymentInstruction{updated}, member.SyncNextPage().Records.PaymentInstructions)

	reviewer.RequireOp("paymentInstruction.delete", testserver.NewIDPayload(id))
	assert.Equal(t, []domain.Deletion{{Entity: "paymentInstructions", ID: id}}, member.SyncNextPage().Deleted)
	assert.Equal(t, 3, server.QueryInt("SELECT count(*) FROM audit_entries WHERE entity_id = $1", id))
}

func TestCurrencyHasOnePaymentInstruction(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)

	outcomes := testserver.RunConcurrently(5, func(int) domain.ErrorCode {
		return reviewer.TryOp("paymentInstruction.create", newPaymentInstructionPayload("USD"))
	})

	assert.Equal(t, outcomeCounts{testserver.Accepted: 1, domain.ErrorCodeInstructionExists: 4}, outcomes)
}
