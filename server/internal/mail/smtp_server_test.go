package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"hirfa/internal/config"
	"hirfa/internal/domain"
	"hirfa/internal/mail"
)

const smtpUsername, smtpPassword = "hirfa", "password"

type delivery struct {
	recipients []string
	content    string
}

type smtpServer struct {
	settings   config.Mail
	rootCAs    *x509.CertPool
	deliveries chan delivery
}

// startSMTPServer runs go-smtp on loopback until the test ends.
func startSMTPServer(t *testing.T, hasTLS bool) *smtpServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	deliveries := make(chan delivery, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{deliveries: deliveries}, nil
	}))
	// httptest has a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())
	if hasTLS {
		server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, server.Close()) })

	return &smtpServer{rootCAs: rootCAs, deliveries: deliveries, settings: config.Mail{
		Host:           "127.0.0.1",
		Port:           listener.Addr().(*net.TCPAddr).Port,
		Username:       smtpUsername,
		Password:       smtpPassword,
		FromAddress:    "hirfa@example.org",
		SupportAddress: "support@example.org",
	}}
}

// sendMessage sends item to s through the production adapter.
func (s *smtpServer) sendMessage(t *testing.T, item domain.AdminSupportMessage) error {
	t.Helper()
	tlsConfig := &tls.Config{RootCAs: s.rootCAs, ServerName: s.settings.Host}
	mailer, err := mail.NewSMTP(s.settings, gomail.WithTLSConfig(tlsConfig))
	require.NoError(t, err)
	return mailer.SendSupportMessage(t.Context(), item)
}

type smtpSession struct {
	recipients []string
	deliveries chan<- delivery
}

func (*smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (*smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.deliveries <- delivery{recipients: s.recipients, content: string(content)}
	return err
}
