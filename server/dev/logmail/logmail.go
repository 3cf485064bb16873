// Package logmail stands in for the mail server.
package logmail

import (
	"context"
	"log/slog"

	"hirfa/internal/domain"
)

// Mailer writes each mail to the default log.
type Mailer struct{}

// SendSupportMessage logs item.
func (Mailer) SendSupportMessage(ctx context.Context, item domain.AdminSupportMessage) error {
	slog.InfoContext(ctx, "support mail",
		"replyTo", item.User.Email, "subject", item.Message.Subject, "body", item.Message.Body)
	return nil
}
