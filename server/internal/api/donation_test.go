package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func TestRecordedDonationsMayExceedGoal(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)

	giving.RecordDonation(giving.Project.GoalMinor)
	giving.RecordDonation(1_00)

	assert.EqualValues(t, giving.Project.GoalMinor+1_00, giving.GetRaisedMinor())
}

func TestInvalidDonationIsRejected(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	draft := testserver.ExecuteOp[domain.Project](giving.Reviewer, "project.create", testserver.NewProjectPayload())
	for expected, change := range map[domain.ErrorCode]func(*domain.DonationRecordPayload){
		domain.ErrorCodeAmountTooSmall:   func(p *domain.DonationRecordPayload) { p.AmountMinor = 99 },
		domain.ErrorCodeAmountTooLarge:   func(p *domain.DonationRecordPayload) { p.AmountMinor = 10_000_000_01 },
		domain.ErrorCodeCurrencyMismatch: func(p *domain.DonationRecordPayload) { p.Currency = "EUR" },
		domain.ErrorCodeDateInFuture:     func(p *domain.DonationRecordPayload) { p.Date = p.Date.AddDays(2) },
		domain.ErrorCodeInvalidInput:     func(p *domain.DonationRecordPayload) { p.Method = domain.DonationMethodCard },
		domain.ErrorCodeNotFound:         func(p *domain.DonationRecordPayload) { p.ProjectID = uuid.New() },
		domain.ErrorCodeProjectNotLive:   func(p *domain.DonationRecordPayload) { p.ProjectID = draft.ID },
	} {
		payload := giving.NewDonationPayload(25_00)
		change(&payload)

		assert.Equal(t, expected, giving.Donor.TryOp("donation.record", payload))
	}
	assert.Zero(t, giving.QueryInt("SELECT count(*) FROM donations"))
}

func TestConcurrentVoidsSubtractOnce(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	giving.RecordDonation(100_00)
	donation := giving.RecordDonation(25_00)

	outcomes := testserver.RunConcurrently(4, func(int) domain.ErrorCode {
		return giving.Donor.TryOp("donation.void", domain.RecordIDPayload{ID: donation.ID})
	})

	assert.Equal(t, map[domain.ErrorCode]int{testserver.Accepted: 1, domain.ErrorCodeInvalidTransition: 3}, outcomes)
	assert.Equal(t, 100_00, giving.GetRaisedMinor())
}

func TestCardDonationCannotBeVoided(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	checkout, _ := giving.Donor.TryCheckout(giving.NewCheckoutRequest(25_00))

	code := giving.Reviewer.TryOp("donation.void", domain.RecordIDPayload{ID: checkout.DonationID})

	assert.Equal(t, domain.ErrorCodeInvalidTransition, code)
}

func TestRaisedAmountSurvivesConcurrentDonationsAndProjectEdits(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)

	outcomes := testserver.RunConcurrently(40, func(index int) domain.ErrorCode {
		if index%2 == 0 {
			return giving.Reviewer.TryOp("project.update", newProjectUpdate(giving.Project))
		}
		return giving.Donor.TryOp("donation.record", giving.NewDonationPayload(1_00))
	})

	assert.Equal(t, map[domain.ErrorCode]int{testserver.Accepted: 40}, outcomes)
	assert.Equal(t, 20_00, giving.GetRaisedMinor())
}

func TestDonationSyncsOnlyToItsDonor(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)

	donation := giving.RecordDonation(25_00)

	assert.Equal(t, []domain.Donation{donation}, giving.Donor.SyncNextPage().Records.Donations)
	assert.Empty(t, giving.Reviewer.SyncNextPage().Records.Donations)
}

func TestAdminDonationListPagesRecordedDonationsNewestFirst(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	oldest := giving.RecordDonation(25_00)
	giving.CreateCheckoutSession(25_00)
	for range 30 {
		giving.RecordDonation(1_00)
	}

	firstPage := testserver.Get[domain.AdminDonationPage](giving.Reviewer, "/admin/donations")
	lastPage := testserver.Get[domain.AdminDonationPage](
		giving.Reviewer,
		"/admin/donations?cursor="+firstPage.NextCursor,
	)

	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, oldest, lastPage.Items[0].Donation)
	assert.Equal(t, giving.Project.Title, lastPage.Items[0].ProjectTitle)
	assert.Equal(t, giving.Donor.User.Email, lastPage.Items[0].User.Email)
}
