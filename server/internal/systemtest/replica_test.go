package systemtest

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
	"hirfa/internal/jobs"
	"hirfa/internal/store"
)

// startReplicas returns first and a second server on its database.
func startReplicas(t *testing.T, first *testserver.Server) []*testserver.Server {
	t.Helper()
	return []*testserver.Server{first, testserver.StartOnDatabase(t, first.DatabaseURL)}
}

func runOnEachReplica(t *testing.T, replicas []*testserver.Server, run func(*testserver.Server) error) {
	t.Helper()
	var group sync.WaitGroup
	for _, replica := range replicas {
		group.Go(func() { assert.NoError(t, run(replica)) })
	}
	group.Wait()
}

func TestReplicasStartingTogetherApplyEachMigrationOnce(t *testing.T) {
	t.Parallel()
	databaseURL := testserver.CreateDatabase(t)

	var group sync.WaitGroup
	for range 2 {
		group.Go(func() { assert.NoError(t, store.Migrate(t.Context(), databaseURL)) })
	}
	group.Wait()

	server := testserver.StartOnDatabase(t, databaseURL)
	assert.Zero(t, server.QueryInt("SELECT count(*) - count(DISTINCT version_id) FROM goose_db_version"))
}

func TestOpSentToBothReplicasCommitsOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member, clientID := server.CreateUser(domain.RoleMember), uuid.New()

	runOnEachReplica(t, startReplicas(t, server), func(replica *testserver.Server) error {
		return newCaller(replica, member.Session).
			SendOp(t.Context(), clientID, "deposit.create", testserver.NewDepositPayload(500_00), nil)
	})

	assert.Equal(t, 500_00, server.GetBalance(member))
}

func TestAllocationsThroughBothReplicasNeverOverdrawBalance(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	replicas := startReplicas(t, server.Server)
	member := server.CreateMember(550_00)

	outcomes := testserver.RunConcurrently(12, func(index int) domain.ErrorCode {
		return newCaller(replicas[index%2], member.Session).
			TryOp("allocation.create", testserver.NewAllocationPayload(server.Program, 100_00))
	})

	assert.Equal(t, map[domain.ErrorCode]int{testserver.Accepted: 5, domain.ErrorCodeInsufficientBalance: 7}, outcomes)
}

func TestCursorFromOneReplicaContinuesOnTheOther(t *testing.T) {
	t.Parallel()
	replicas := startReplicas(t, testserver.Start(t))
	member := replicas[0].CreateUser(domain.RoleMember)
	cursor := member.SyncNextPage().Cursor
	deposit := member.CreateDeposit(500_00)

	page := testserver.Get[domain.SyncPage](newCaller(replicas[1], member.Session), "/sync?since="+cursor)

	assert.False(t, page.ResetRequired)
	assert.Equal(t, []domain.Deposit{deposit}, page.Records.Deposits)
}

type countingMailer struct {
	sentCount atomic.Int64
}

func (m *countingMailer) SendSupportMessage(context.Context, domain.AdminSupportMessage) error {
	m.sentCount.Add(1)
	return nil
}

func TestJobsOnBothReplicasProcessEachRecordOnce(t *testing.T) {
	t.Parallel()
	const recordCount = 10
	giving := testserver.Start(t).CreateGivingFixture(testserver.NewProjectPayload())
	for range recordCount {
		giving.Stripe.PaySession(giving.CreateCheckoutSession(1_00).ID)
		giving.Donor.RequireOp(
			"supportMessage.create",
			domain.SupportMessageCreatePayload{Subject: "Receipt", Body: "Salam"},
		)
	}
	var mailer countingMailer

	runOnEachReplica(t, startReplicas(t, giving.Server), func(replica *testserver.Server) error {
		replica.Clock.SetOffset(24 * time.Hour)
		runner := jobs.Runner{
			Store:    replica.Store,
			Payments: giving.Stripe.NewClient(),
			Mailer:   &mailer,
			Logger:   slog.New(slog.DiscardHandler),
		}
		if err := runner.MailSupportMessages(t.Context()); err != nil {
			return err
		}
		return runner.SweepPendingDonations(t.Context())
	})

	require.Zero(t, giving.QueryInt("SELECT count(*) FROM support_messages WHERE mailed_at IS NULL"))
	assert.EqualValues(t, recordCount, mailer.sentCount.Load())
	assert.Equal(t, recordCount*1_00, giving.GetRaisedMinor())
}
