package testserver

import (
	"path"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hirfa/dev/fakestripe"
	"hirfa/internal/domain"
)

// GivingFixture is a server with one live project, its reviewer and a donor.
type GivingFixture struct {
	*Server
	Reviewer *Caller
	Donor    *Caller
	Project  domain.Project
}

// NewProjectPayload returns a valid project in USD.
func NewProjectPayload() domain.ProjectCreatePayload {
	return domain.ProjectCreatePayload{Title: "Village water well", GoalMinor: 8_000_00, Currency: "USD"}
}

// CreateGivingFixture creates a live project from payload.
func (s *Server) CreateGivingFixture(payload domain.ProjectCreatePayload) GivingFixture {
	s.t.Helper()
	reviewer := s.CreateUser(domain.RoleReviewer)
	draft := ExecuteOp[domain.Project](reviewer, "project.create", payload)
	approval := domain.ReviewPayload{ID: draft.ID, Decision: domain.DecisionApproved}
	return GivingFixture{
		Server:   s,
		Reviewer: reviewer,
		Donor:    s.CreateUser(domain.RoleDonor),
		Project:  ExecuteOp[domain.Project](reviewer, "project.review", approval),
	}
}

// NewDonationPayload returns a cash donation to the project, dated today.
func (f GivingFixture) NewDonationPayload(amountMinor int64) domain.DonationRecordPayload {
	return domain.DonationRecordPayload{
		ProjectID:   f.Project.ID,
		AmountMinor: amountMinor,
		Currency:    f.Project.Currency,
		Method:      domain.DonationMethodCash,
		Date:        civil.DateOf(time.Now().UTC()),
	}
}

// RecordDonation records a cash donation by the donor.
func (f GivingFixture) RecordDonation(amountMinor int64) domain.Donation {
	f.t.Helper()
	return ExecuteOp[domain.Donation](f.Donor, "donation.record", f.NewDonationPayload(amountMinor))
}

// NewCheckoutRequest returns a request for the project, with a new clientId.
func (f GivingFixture) NewCheckoutRequest(amountMinor int64) domain.CheckoutRequest {
	return domain.CheckoutRequest{
		ClientID:    uuid.New(),
		ProjectID:   f.Project.ID,
		AmountMinor: amountMinor,
		Currency:    f.Project.Currency,
	}
}

// TryCheckout sends request and returns its checkout and error code. It is safe for concurrent use.
func (c *Caller) TryCheckout(request domain.CheckoutRequest) (domain.Checkout, domain.ErrorCode) {
	c.t.Helper()
	var checkout domain.Checkout
	err := c.PostJSON(c.t.Context(), "/donations/checkout", request, &checkout)
	return checkout, c.getOutcome(err)
}

// CreateCheckoutSession starts a card donation by the donor and returns its open session.
func (f GivingFixture) CreateCheckoutSession(amountMinor int64) fakestripe.Session {
	f.t.Helper()
	checkout, code := f.Donor.TryCheckout(f.NewCheckoutRequest(amountMinor))
	require.Equal(f.t, Accepted, code)
	return f.Stripe.GetSession(path.Base(checkout.URL))
}

// GetDonationStatus returns the stored status of the session's donation.
func (f GivingFixture) GetDonationStatus(session fakestripe.Session) domain.DonationStatus {
	f.t.Helper()
	var status domain.DonationStatus
	row := f.DB.QueryRowContext(
		f.t.Context(),
		"SELECT status FROM donations WHERE checkout_session_id = $1",
		session.ID,
	)
	require.NoError(f.t, row.Scan(&status))
	return status
}

// GetRaisedMinor returns the project's stored total. It fails the test unless that equals its
// definition: paid and recorded donations, less refunds.
func (f GivingFixture) GetRaisedMinor() int {
	f.t.Helper()
	raisedMinor := f.QueryInt("SELECT raised_minor FROM projects WHERE id = $1", f.Project.ID)
	expectedMinor := f.QueryInt(`SELECT coalesce(sum(amount_minor - refunded_minor), 0) FROM donations
		WHERE project_id = $1 AND status IN ('paid', 'recorded')`, f.Project.ID)
	require.Equal(f.t, expectedMinor, raisedMinor, "raised_minor differs from the sum of its donations")
	return raisedMinor
}
