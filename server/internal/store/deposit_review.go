package store

import (
	"strings"

	"github.com/google/uuid"

	"hirfa/internal/domain"
)

// reviewDeposit runs under exclusiveLock, because it can return allocations of many programs.
func (tx *transaction) reviewDeposit(payload domain.DepositReviewPayload) (*domain.Deposit, error) {
	deposit, err := lockRecord[domain.Deposit](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	recordedMinor := deposit.AmountMinor
	if err := deposit.ApplyReview(payload, tx.actor.ID, tx.now); err != nil {
		return nil, err
	}
	if err := tx.updateRecord(deposit); err != nil {
		return nil, err
	}
	if err := tx.correctBalance(
		deposit.UserID,
		deposit.Currency,
		deposit.GetCreditedMinor()-recordedMinor,
	); err != nil {
		return nil, err
	}
	return deposit, tx.auditDeposit(deposit, payload.Decision.GetAuditAction())
}

// correctBalance adds deltaMinor to a wallet, after returning the allocations that it no longer covers.
func (tx *transaction) correctBalance(userID uuid.UUID, currency string, deltaMinor int64) error {
	balanceMinor, err := tx.getBalance(userID, currency)
	if err != nil {
		return err
	}
	if correctedMinor := balanceMinor + deltaMinor; correctedMinor < 0 {
		if err := tx.returnNewestAllocations(userID, currency, -correctedMinor); err != nil {
			return err
		}
	}
	return tx.db.Exec("UPDATE wallets SET balance_minor = balance_minor + ? WHERE user_id = ? AND currency = ?",
		deltaMinor, userID, currency).Error
}

// returnNewestAllocations covers shortfallMinor. It ignores the status of each program, since a
// running or closed one cannot spend money that the charity never received either.
func (tx *transaction) returnNewestAllocations(userID uuid.UUID, currency string, shortfallMinor int64) error {
	var candidates []domain.ReturnCandidate
	err := tx.db.Raw(`
		SELECT allocations.id, program_id, amount_minor, funded_minor - disbursed_minor AS undisbursed_minor
		FROM allocations JOIN programs ON programs.id = program_id
		WHERE user_id = ? AND allocations.currency = ? AND allocations.status = 'active'
		ORDER BY allocations.created_at DESC, allocations.id`,
		userID, currency).Scan(&candidates).Error
	if err != nil {
		return err
	}
	ids, err := domain.SelectAllocationsToReturn(candidates, shortfallMinor)
	if err != nil {
		return err
	}
	// One parameter holds every id, because a statement takes at most 65,535 parameters.
	return tx.returnAllocations(
		"id IN (SELECT CAST(string_to_table(?, ',') AS uuid))",
		strings.Join(ids.Strings(), ","),
	)
}
