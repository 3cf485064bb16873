package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

func (tx *transaction) createSupportMessage(
	payload domain.SupportMessageCreatePayload,
) (*domain.SupportMessage, error) {
	message := &domain.SupportMessage{
		ID:        tx.clientID,
		UserID:    tx.actor.ID,
		Subject:   payload.Subject,
		Body:      payload.Body,
		CreatedAt: tx.now,
	}
	return message, tx.db.Create(message).Error
}

// ListSupportMessages returns a page of support messages, newest first.
func (s *Store) ListSupportMessages(ctx context.Context, cursor string) (domain.AdminSupportMessagePage, error) {
	db := s.db.WithContext(ctx)
	messages, nextCursor, err := findPage(db, pageOrder[domain.SupportMessage]{
		column:       "created_at",
		isDescending: true,
		getKey:       func(message domain.SupportMessage) pageKey { return pageKey{message.CreatedAt, message.ID} },
	}, cursor)
	if err != nil {
		return domain.AdminSupportMessagePage{}, err
	}
	items, err := attachSenders(db, messages)
	return domain.AdminSupportMessagePage{Items: items, NextCursor: nextCursor}, err
}

// LeaseUnmailedSupportMessage returns the next message to mail, or nil if none is due. No replica
// receives that message again for leaseDuration.
func (s *Store) LeaseUnmailedSupportMessage(
	ctx context.Context, leaseDuration time.Duration,
) (*domain.AdminSupportMessage, error) {
	db := s.db.WithContext(ctx)
	now := db.NowFunc()
	var messages []domain.SupportMessage
	err := db.Raw(`
		UPDATE support_messages SET next_attempt_at = ?
		WHERE id = (
			SELECT id FROM support_messages WHERE mailed_at IS NULL AND next_attempt_at <= ?
			ORDER BY next_attempt_at, created_at LIMIT 1 FOR UPDATE SKIP LOCKED
		)
		RETURNING *`,
		now.Add(leaseDuration), now).Scan(&messages).Error
	if err != nil || len(messages) == 0 {
		return nil, err
	}
	items, err := attachSenders(db, messages)
	return &items[0], err
}

// MarkSupportMessageMailed records that the mail server accepted the message with id.
func (s *Store) MarkSupportMessageMailed(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Model(&domain.SupportMessage{ID: id}).Update("MailedAt", s.db.NowFunc()).Error
}

func attachSenders(db *gorm.DB, messages []domain.SupportMessage) ([]domain.AdminSupportMessage, error) {
	contacts, err := findContacts(db, messages, func(message domain.SupportMessage) uuid.UUID { return message.UserID })
	items := make([]domain.AdminSupportMessage, len(messages))
	for index, message := range messages {
		items[index] = domain.AdminSupportMessage{Message: message, User: contacts[message.UserID]}
	}
	return items, err
}
