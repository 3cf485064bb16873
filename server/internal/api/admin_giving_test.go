package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func newSignupPayload() domain.VolunteerSignupCreatePayload {
	return domain.VolunteerSignupCreatePayload{
		Kind:         domain.VolunteerKindWorker,
		Skills:       []string{"Teaching"},
		Availability: "Weekends",
		PhoneE164:    "+923001234567",
		Country:      "PK",
	}
}

func TestVolunteerSignupReachesOwnerAndReviewer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	volunteer := server.CreateUser(domain.RoleBeneficiary)

	signup := testserver.ExecuteOp[domain.VolunteerSignup](volunteer, "volunteerSignup.create", newSignupPayload())

	assert.Equal(t, []domain.VolunteerSignup{signup}, volunteer.SyncNextPage().Records.VolunteerSignups)
	page := testserver.Get[domain.AdminVolunteerPage](server.CreateUser(domain.RoleReviewer), "/admin/volunteers")
	require.Len(t, page.Items, 1)
	assert.Equal(t, signup, page.Items[0].Signup)
	assert.Equal(t, volunteer.User.Email, page.Items[0].User.Email)
}

func TestVolunteerPhoneMustMatchCountry(t *testing.T) {
	t.Parallel()
	volunteer := testserver.Start(t).CreateUser(domain.RoleDonor)
	payload := newSignupPayload()
	payload.Country = "GB"

	assert.Equal(t, domain.ErrorCodeInvalidPhone, volunteer.TryOp("volunteerSignup.create", payload))
}

func TestSupportMessageReachesReviewer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sender := server.CreateUser(domain.RoleDonor)
	reviewer := server.CreateUser(domain.RoleReviewer)

	message := testserver.ExecuteOp[domain.SupportMessage](sender, "supportMessage.create",
		domain.SupportMessageCreatePayload{Subject: "Receipt", Body: "Please send one."})

	page := testserver.Get[domain.AdminSupportMessagePage](reviewer, "/admin/support-messages")
	require.Len(t, page.Items, 1)
	assert.Equal(t, message, page.Items[0].Message)
	assert.Equal(t, sender.User.Email, page.Items[0].User.Email)
}
