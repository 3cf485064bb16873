package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func getProjectPage(giving testserver.GivingFixture) string {
	return string(giving.NewAnonymousCaller().Send(http.MethodGet, "/projects/"+giving.Project.ID.String(), "").Body)
}

func TestProjectPageShowsProgressAndLinks(t *testing.T) {
	t.Parallel()
	payload := testserver.NewProjectPayload()
	payload.PaypalURL = "https://paypal.me/charity"
	giving := testserver.Start(t).CreateGivingFixture(payload)
	giving.RecordDonation(2_000_00)

	page := getProjectPage(giving)

	assert.Contains(t, page, "USD\u00a02,000.00")
	assert.Contains(t, page, "<strong>25%</strong>")
	assert.Contains(t, page, `href="hirfa://projects/`+giving.Project.ID.String()+`"`)
	assert.Contains(t, page, `href="https://paypal.me/charity"`)
}

func TestProjectTitleStaysTextOnPageAndAtStripe(t *testing.T) {
	t.Parallel()
	payload := testserver.NewProjectPayload()
	payload.Title = `Wells & "pumps" #1 بئر 💧 <script>alert(1)</script>`
	giving := testserver.Start(t).CreateGivingFixture(payload)

	page := getProjectPage(giving)

	const escapedTitle = `Wells &amp; &#34;pumps&#34; #1 بئر 💧 &lt;script&gt;alert(1)&lt;/script&gt;`
	assert.Contains(t, page, `<h1 dir="auto">`+escapedTitle+`</h1>`)
	assert.Contains(t, page, `<meta property="og:title" content="`+escapedTitle+`" />`)
	assert.NotContains(t, page, "<script>")
	assert.Equal(t, payload.Title, giving.CreateCheckoutSession(25_00).ProductName)
}

func TestClosedProjectPageOffersNoPayment(t *testing.T) {
	t.Parallel()
	payload := testserver.NewProjectPayload()
	payload.PaypalURL = "https://paypal.me/charity"
	giving := testserver.Start(t).CreateGivingFixture(payload)
	giving.Reviewer.TryOp("project.close", domain.RecordIDPayload{ID: giving.Project.ID})

	page := getProjectPage(giving)

	assert.Contains(t, page, "Closed to new gifts")
	assert.NotContains(t, page, payload.PaypalURL)
}

func TestUnverifiedOrUnknownProjectHasNoPage(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)
	draft := testserver.ExecuteOp[domain.Project](reviewer, "project.create", testserver.NewProjectPayload())

	for _, id := range []string{draft.ID.String(), uuid.NewString(), "truncated"} {
		response := reviewer.Send(http.MethodGet, "/projects/"+id, "")

		assert.Equal(t, http.StatusNotFound, response.Status, id)
		assert.Contains(t, string(response.Body), "<h1>Project not found</h1>", id)
	}
}

func TestPolicyPagesArePublic(t *testing.T) {
	t.Parallel()
	visitor := testserver.Start(t).NewAnonymousCaller()
	for path, heading := range map[string]string{
		"/privacy":          "<h1>Privacy policy</h1>",
		"/account-deletion": "<h1>Deleting your account</h1>",
	} {
		assert.Contains(t, string(visitor.Send(http.MethodGet, path, "").Body), heading)
	}
}
