package testserver

import (
	"time"

	"cloud.google.com/go/civil"

	"hirfa/internal/domain"
)

// NewDepositPayload returns a valid Zakat deposit in USD, dated today.
func NewDepositPayload(amountMinor int64) domain.DepositCreatePayload {
	return domain.DepositCreatePayload{
		Kind:        domain.DepositKindZakat,
		AmountMinor: amountMinor,
		Currency:    "USD",
		Date:        civil.DateOf(time.Now().UTC()),
	}
}

// NewAllocationPayload returns an allocation to program in its currency.
func NewAllocationPayload(program domain.Program, amountMinor int64) domain.AllocationCreatePayload {
	return domain.AllocationCreatePayload{ProgramID: program.ID, AmountMinor: amountMinor, Currency: program.Currency}
}

// CreateDeposit records a Zakat deposit in USD.
func (c *Caller) CreateDeposit(amountMinor int64) domain.Deposit {
	c.t.Helper()
	return ExecuteOp[domain.Deposit](c, "deposit.create", NewDepositPayload(amountMinor))
}

// CreateAllocation allocates amountMinor to program.
func (c *Caller) CreateAllocation(program domain.Program, amountMinor int64) domain.Allocation {
	c.t.Helper()
	return ExecuteOp[domain.Allocation](c, "allocation.create", NewAllocationPayload(program, amountMinor))
}

// GetBalance returns the member's stored USD balance.
func (s *Server) GetBalance(member *Caller) int {
	s.t.Helper()
	return s.QueryInt(
		"SELECT coalesce(sum(balance_minor), 0) FROM wallets WHERE user_id = $1 AND currency = 'USD'", member.User.ID)
}
