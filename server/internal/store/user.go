package store

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

// FindOrCreateUser returns the user with identity's subject, and whether it was just created.
// The stored email follows the Google account's.
func (s *Store) FindOrCreateUser(ctx context.Context, identity domain.Identity) (domain.User, bool, error) {
	newID := uuid.New()
	var user domain.User
	// The INSERT runs only for a new subject, because each attempt uses up a payment reference.
	err := s.db.WithContext(ctx).Raw(`
		WITH existing AS (
			UPDATE users SET email = @email WHERE google_sub = @subject AND deleted_at IS NULL RETURNING *
		), created AS (
			INSERT INTO users (id, google_sub, email, display_name, created_at)
			SELECT @id, @subject, @email, left(@name, 80), @now WHERE NOT EXISTS (SELECT FROM existing)
			ON CONFLICT (google_sub) WHERE deleted_at IS NULL DO UPDATE SET email = excluded.email
			RETURNING *
		)
		SELECT * FROM existing UNION ALL SELECT * FROM created`,
		map[string]any{
			"id": newID, "subject": identity.Subject, "email": identity.Email, "name": identity.Name,
			"now": s.db.NowFunc(),
		}).Scan(&user).Error
	return user, user.ID == newID, err
}

// FindActiveUser returns the user with id, or an unauthorized error if the account is deleted.
func (s *Store) FindActiveUser(ctx context.Context, id uuid.UUID) (domain.User, error) {
	return findActiveUser(s.db.WithContext(ctx), id)
}

func findActiveUser(db *gorm.DB, id uuid.UUID) (domain.User, error) {
	var user domain.User
	err := db.Take(&user, "id = ? AND deleted_at IS NULL", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, newUnknownUserError(id)
	}
	return user, err
}

// FindUserByEmail returns the one active account with the verified email.
func (s *Store) FindUserByEmail(ctx context.Context, email string) (*domain.User, error) {
	return findUserByEmail(s.db.WithContext(ctx), email)
}

func findUserByEmail(db *gorm.DB, email string) (*domain.User, error) {
	var users []domain.User
	if err := db.Find(&users, "lower(email) = lower(trim(?)) AND deleted_at IS NULL", email).Error; err != nil {
		return nil, err
	}
	if len(users) != 1 {
		return nil, domain.FieldErrorf(domain.ErrorCodeNotFound, "email",
			"%q matches %d accounts, expected 1: an account exists after its first sign-in", email, len(users))
	}
	return &users[0], nil
}

func newUnknownUserError(id uuid.UUID) error {
	return domain.Errorf(domain.ErrorCodeUnauthorized, "user %s does not exist", id)
}

func (tx *transaction) updateUser(payload domain.UserUpdatePayload) (*domain.User, error) {
	user, err := lockRecord[domain.User](tx, tx.actor.ID)
	if err != nil {
		return nil, err
	}
	// Updates skips zero values, which are the properties absent from payload.
	err = tx.db.Model(user).Updates(domain.User{
		DisplayName: payload.DisplayName,
		Country:     payload.Country,
		Currency:    payload.Currency,
		Language:    payload.Language,
		Theme:       payload.Theme,
	}).Error
	if err != nil || payload.DisplayName == "" {
		return user, err
	}
	return user, tx.db.Exec(
		"UPDATE enrollments SET trainee_name = ? WHERE beneficiary_id = ? AND trainee_name <> ?",
		user.DisplayName, user.ID, user.DisplayName).Error
}

func (tx *transaction) addRole(payload domain.RolePayload) (*domain.User, error) {
	if err := payload.Validate(); err != nil {
		return nil, err
	}
	user, err := findActiveUser(tx.db.Clauses(forUpdate), tx.actor.ID)
	if err != nil {
		return nil, err
	}
	user.AddRole(payload.Role)
	return &user, tx.db.Select("Roles").Updates(&user).Error
}

func (tx *transaction) removeRole(payload domain.RolePayload) (*domain.User, error) {
	if err := payload.Validate(); err != nil {
		return nil, err
	}
	user, err := findActiveUser(tx.db.Clauses(forUpdate), tx.actor.ID)
	if err != nil {
		return nil, err
	}
	user.RemoveRole(payload.Role)
	if !slices.ContainsFunc(user.Roles, domain.Role.IsSelfAssignable) {
		return nil, domain.FieldErrorf(
			domain.ErrorCodeLastRole,
			"role",
			"%s cannot be removed: one role must stay",
			payload.Role,
		)
	}
	return &user, tx.db.Select("Roles").Updates(&user).Error
}
