// Package mail sends support messages to the charity over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"hirfa/internal/config"
	"hirfa/internal/domain"
)

const implicitTLSPort = 465

// SMTP sends through one mail server, always over TLS.
type SMTP struct {
	client   *gomail.Client
	settings config.Mail
}

// NewSMTP returns a sender for settings. It does not connect.
func NewSMTP(settings config.Mail, extraOptions ...gomail.Option) (*SMTP, error) {
	options := []gomail.Option{
		gomail.WithPort(settings.Port),
		gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
		gomail.WithUsername(settings.Username),
		gomail.WithPassword(settings.Password),
	}
	if settings.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	client, err := gomail.NewClient(settings.Host, append(options, extraOptions...)...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTP{client: client, settings: settings}, nil
}

// SendSupportMessage mails item to the charity. Text that the user typed goes only in the body; the
// Reply-To address comes from Google.
func (s *SMTP) SendSupportMessage(ctx context.Context, item domain.AdminSupportMessage) error {
	message := gomail.NewMsg()
	err := errors.Join(
		message.From(s.settings.FromAddress),
		message.To(s.settings.SupportAddress),
		message.ReplyTo(item.User.Email),
	)
	if err != nil {
		// go-mail's error quotes the address, which must not reach the log.
		return errors.New("MAIL_FROM, SUPPORT_EMAIL or the sender's email is not a valid address")
	}
	// A fixed Message-ID lets the mailbox drop the copy that follows a crash after delivery.
	message.SetMessageIDWithValue(item.Message.ID.String() + "@" + s.settings.Host)
	message.Subject("Hirfa support message " + item.Message.ID.String()[:8])
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf("From: %s\nPayment reference: %s\nSubject: %s\n\n%s\n",
		item.User.DisplayName, item.User.PaymentReference, item.Message.Subject, item.Message.Body))
	return s.client.DialAndSendWithContext(ctx, message)
}
