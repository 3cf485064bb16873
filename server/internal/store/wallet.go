package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

func (tx *transaction) creditWallet(userID uuid.UUID, currency string, amountMinor int64) error {
	return tx.db.Exec(`
		INSERT INTO wallets (user_id, currency, balance_minor) VALUES (?, ?, ?)
		ON CONFLICT (user_id, currency)
		DO UPDATE SET balance_minor = wallets.balance_minor + excluded.balance_minor`,
		userID, currency, amountMinor).Error
}

// buildDebit returns a statement that updates no row unless the balance covers amountMinor.
func buildDebit(userID uuid.UUID, currency string, amountMinor int64) clause.Expr {
	return gorm.Expr(`
		UPDATE wallets SET balance_minor = balance_minor - ?
		WHERE user_id = ? AND currency = ? AND balance_minor >= ?`,
		amountMinor, userID, currency, amountMinor)
}

// debitWallet reports whether the balance covered amountMinor. If not, it changes nothing.
func (tx *transaction) debitWallet(userID uuid.UUID, currency string, amountMinor int64) (bool, error) {
	debit := buildDebit(userID, currency, amountMinor)
	result := tx.db.Exec(debit.SQL, debit.Vars...)
	return result.RowsAffected == 1, result.Error
}

func (tx *transaction) getBalance(userID uuid.UUID, currency string) (int64, error) {
	var balanceMinor int64
	err := tx.db.Raw("SELECT balance_minor FROM wallets WHERE user_id = ? AND currency = ?", userID, currency).
		Scan(&balanceMinor).Error
	return balanceMinor, err
}
