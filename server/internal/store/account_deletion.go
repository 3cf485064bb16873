package store

import (
	"context"
	"database/sql"

	"github.com/google/uuid"

	"hirfa/internal/domain"
)

// erasureStatements remove the personal data of @user from every table but users. They keep each
// row that a total, a public figure or the funnel counts. Registrations and applications end up
// neither pending nor with a decided_at, which takes them out of both Admin lists.
var erasureStatements = []string{
	`DELETE FROM bank_accounts WHERE user_id = @user`,
	`DELETE FROM volunteer_signups WHERE user_id = @user`,
	`DELETE FROM support_messages WHERE user_id = @user`,
	`DELETE FROM programs WHERE contractor_user_id = @user AND published_at IS NULL`,
	`DELETE FROM deletions WHERE owner_id = @user`,
	`UPDATE deposits SET note = '', review_note = '' WHERE user_id = @user`,
	`UPDATE donations SET note = '' WHERE user_id = @user`,
	`UPDATE disbursements SET note = '', reversal_note = '' WHERE contractor_user_id = @user`,
	`UPDATE enrollments SET trainee_name = '', trainee_phone_e164 = '' WHERE beneficiary_id = @user`,
	`UPDATE contractors
		SET org_name = '', trades = '[]', city = '', country = '', phone_e164 = '', description = '',
			review_note = '', status = 'rejected', decided_at = NULL
		WHERE user_id = @user`,
	`UPDATE applications
		SET household_size = 0, monthly_income_minor = 0, dependants = 0, circumstances = '',
			circumstance_tags = '[]', desired_trade = '', phone_e164 = '', rejection_reason = '', review_note = '',
			status = CASE status WHEN 'approved' THEN status ELSE 'rejected' END, decided_at = NULL
		WHERE user_id = @user`,
}

// DeleteAccount withdraws the user's enrollments, ends their programs and erases their personal
// data. Their deposits, allocations, donations and audit entries stay, under an anonymous user.
func (s *Store) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.runTransaction(ctx, exclusiveLock, func(tx *transaction) (err error) {
		if tx.actor, err = findActiveUser(tx.db, userID); err != nil {
			return err
		}
		if err := tx.withdrawEnrollments(tx.selectIDs("enrollments", "beneficiary_id = ?", userID)); err != nil {
			return err
		}
		if err := tx.endContractorPrograms(userID); err != nil {
			return err
		}
		if err := tx.erasePersonalData(userID); err != nil {
			return err
		}
		return tx.appendAuditEntry(
			domain.AuditEntry{OwnerID: &userID, Entity: "user", EntityID: userID, Action: "delete"})
	})
}

func (tx *transaction) erasePersonalData(userID uuid.UUID) error {
	for _, statement := range erasureStatements {
		if err := tx.db.Exec(statement, sql.Named("user", userID)).Error; err != nil {
			return err
		}
	}
	return tx.db.Exec(`
		UPDATE users
		SET google_sub = '', email = '', display_name = '', country = DEFAULT, currency = DEFAULT, roles = DEFAULT,
			language = DEFAULT, theme = DEFAULT, deleted_at = ?
		WHERE id = ?`,
		tx.now, userID).Error
}
