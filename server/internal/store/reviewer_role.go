package store

import (
	"context"

	"hirfa/internal/domain"
)

// SetReviewerRole grants or revokes the reviewer role of the one account with the verified email.
func (s *Store) SetReviewerRole(ctx context.Context, email string, isGranted bool) error {
	return s.runTransaction(ctx, sharedLock, func(tx *transaction) error {
		user, err := findUserByEmail(tx.db.Clauses(forUpdate), email)
		if err != nil {
			return err
		}
		if user.HasRole(domain.RoleReviewer) == isGranted {
			return nil
		}

		entry := domain.AuditEntry{OwnerID: &user.ID, Entity: "user", EntityID: user.ID}
		if isGranted {
			user.AddRole(domain.RoleReviewer)
			entry.Action = "grantReviewer"
		} else {
			user.RemoveRole(domain.RoleReviewer)
			entry.Action = "revokeReviewer"
		}
		if err := tx.db.Select("Roles").Updates(user).Error; err != nil {
			return err
		}
		return tx.appendAuditEntry(entry)
	})
}
