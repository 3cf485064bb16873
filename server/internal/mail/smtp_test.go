package mail_test

import (
	"io"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/internal/domain"
)

func newSupportMessage(subject, body string) domain.AdminSupportMessage {
	return domain.AdminSupportMessage{
		Message: domain.SupportMessage{ID: uuid.New(), Subject: subject, Body: body},
		User:    domain.Contact{DisplayName: "Omar Farouk", Email: "omar@example.org"},
	}
}

func TestMessageReachesCharityWithSenderAsReplyTo(t *testing.T) {
	server := startSMTPServer(t, true)

	require.NoError(t, server.sendMessage(t, newSupportMessage("Receipt", "السلام عليكم")))

	delivery := <-server.deliveries
	message, err := netmail.ReadMessage(strings.NewReader(delivery.content))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, []string{"support@example.org"}, delivery.recipients)
	assert.Equal(t, "<omar@example.org>", message.Header.Get("Reply-To"))
	assert.Contains(t, string(body), "Subject: Receipt\r\n\r\nالسلام عليكم")
}

func TestUserTextStaysOutOfHeaders(t *testing.T) {
	server := startSMTPServer(t, true)
	item := newSupportMessage("Receipt\r\nBcc: injected@example.org", "Salam")
	item.User.DisplayName = item.Message.Subject

	require.NoError(t, server.sendMessage(t, item))

	header, _, _ := strings.Cut((<-server.deliveries).content, "\r\n\r\n")
	assert.NotContains(t, header, "injected")
}

func TestWrongPasswordIsAnError(t *testing.T) {
	server := startSMTPServer(t, true)
	server.settings.Password = "wrong"

	assert.ErrorContains(t, server.sendMessage(t, newSupportMessage("Receipt", "Salam")), "Authentication failed")
}

func TestServerWithoutTLSIsRejected(t *testing.T) {
	server := startSMTPServer(t, false)

	assert.ErrorContains(t, server.sendMessage(t, newSupportMessage("Receipt", "Salam")), "STARTTLS")
}
