package jobs_test

import (
	"context"
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
	"hirfa/internal/jobs"
)

type recordingMailer struct {
	rejectedSubject string
	mutex           sync.Mutex
	sentSubjects    []string
}

func (m *recordingMailer) SendSupportMessage(_ context.Context, item domain.AdminSupportMessage) error {
	if item.Message.Subject == m.rejectedSubject {
		return errors.New("mail server rejected the message")
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sentSubjects = append(m.sentSubjects, item.Message.Subject)
	return nil
}

func startWithMessages(t *testing.T, mailer jobs.Mailer, subjects ...string) (*testserver.Server, jobs.Runner) {
	t.Helper()
	server := testserver.Start(t)
	sender := server.CreateUser(domain.RoleDonor)
	for _, subject := range subjects {
		testserver.ExecuteOp[domain.SupportMessage](sender, "supportMessage.create",
			domain.SupportMessageCreatePayload{Subject: subject, Body: "Salam"})
	}
	return server, jobs.Runner{Store: server.Store, Mailer: mailer}
}

func TestConcurrentReplicasMailEachMessageOnce(t *testing.T) {
	t.Parallel()
	mailer := &recordingMailer{}
	subjects := []string{"1", "2", "3", "4", "5", "6"}
	_, runner := startWithMessages(t, mailer, subjects...)

	var replicas sync.WaitGroup
	for range 4 {
		replicas.Go(func() { assert.NoError(t, runner.MailSupportMessages(t.Context())) })
	}
	replicas.Wait()

	assert.ElementsMatch(t, subjects, mailer.sentSubjects)
}

func TestMailedMessageIsNotRetried(t *testing.T) {
	t.Parallel()
	mailer := &recordingMailer{}
	server, runner := startWithMessages(t, mailer, "first")
	require.NoError(t, runner.MailSupportMessages(t.Context()))

	server.Clock.SetOffset(jobs.MailRetryDelay)
	require.NoError(t, runner.MailSupportMessages(t.Context()))

	assert.Equal(t, []string{"first"}, mailer.sentSubjects)
}

func TestFailedMessageIsRetriedAfterDelayAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	mailer := &recordingMailer{rejectedSubject: "first"}
	server, runner := startWithMessages(t, mailer, "first", "second")
	require.Error(t, runner.MailSupportMessages(t.Context()))
	mailer.rejectedSubject = ""

	require.NoError(t, runner.MailSupportMessages(t.Context()))
	assert.Equal(t, []string{"second"}, mailer.sentSubjects)

	server.Clock.SetOffset(jobs.MailRetryDelay)
	require.NoError(t, runner.MailSupportMessages(t.Context()))
	assert.Equal(t, []string{"second", "first"}, mailer.sentSubjects)
}
