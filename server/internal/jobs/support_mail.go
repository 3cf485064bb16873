package jobs

import (
	"context"
	"fmt"
	"time"

	"hirfa/internal/domain"
)

const (
	// MailRetryDelay is the lease on a message that is being mailed, and so the wait after a failure.
	MailRetryDelay = 5 * time.Minute
	mailTimeout    = 30 * time.Second
)

// MailSupportMessages mails every message that is due, and stops at the first failure.
func (r Runner) MailSupportMessages(ctx context.Context) error {
	for {
		item, err := r.Store.LeaseUnmailedSupportMessage(ctx, MailRetryDelay)
		if err != nil || item == nil {
			return err
		}
		if err := r.mailSupportMessage(ctx, *item); err != nil {
			return fmt.Errorf("mail support message %s: %w", item.Message.ID, err)
		}
	}
}

// mailSupportMessage outlasts a shutdown, so a delivered message is also marked as mailed.
func (r Runner) mailSupportMessage(ctx context.Context, item domain.AdminSupportMessage) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), mailTimeout)
	defer cancel()
	if err := r.Mailer.SendSupportMessage(ctx, item); err != nil {
		return err
	}
	return r.Store.MarkSupportMessageMailed(ctx, item.Message.ID)
}
