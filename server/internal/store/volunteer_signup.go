package store

import (
	"context"

	"github.com/google/uuid"

	"hirfa/internal/domain"
)

func (tx *transaction) createVolunteerSignup(
	payload domain.VolunteerSignupCreatePayload,
) (*domain.VolunteerSignup, error) {
	if err := domain.CheckPhoneNumber(payload.PhoneE164, payload.Country); err != nil {
		return nil, err
	}
	signup := &domain.VolunteerSignup{
		ID:           tx.clientID,
		UserID:       tx.actor.ID,
		Kind:         payload.Kind,
		Skills:       payload.Skills,
		Availability: payload.Availability,
		PhoneE164:    payload.PhoneE164,
		Country:      payload.Country,
		CreatedAt:    tx.now,
	}
	return signup, tx.db.Create(signup).Error
}

// ListVolunteers returns a page of volunteer signups, newest first.
func (s *Store) ListVolunteers(ctx context.Context, cursor string) (domain.AdminVolunteerPage, error) {
	db := s.db.WithContext(ctx)
	signups, nextCursor, err := findPage(db, pageOrder[domain.VolunteerSignup]{
		column:       "created_at",
		isDescending: true,
		getKey:       func(signup domain.VolunteerSignup) pageKey { return pageKey{signup.CreatedAt, signup.ID} },
	}, cursor)
	if err != nil {
		return domain.AdminVolunteerPage{}, err
	}

	contacts, err := findContacts(db, signups, func(signup domain.VolunteerSignup) uuid.UUID { return signup.UserID })
	items := make([]domain.AdminVolunteer, len(signups))
	for index, signup := range signups {
		items[index] = domain.AdminVolunteer{Signup: signup, User: contacts[signup.UserID]}
	}
	return domain.AdminVolunteerPage{Items: items, NextCursor: nextCursor}, err
}
