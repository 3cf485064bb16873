package api_test

import (
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

// listDepositIDs returns the ids on every page of the deposit list that query selects.
func listDepositIDs(reviewer *testserver.Caller, query url.Values) (ids []uuid.UUID) {
	for {
		page := testserver.Get[domain.AdminDepositPage](reviewer, "/admin/deposits?"+query.Encode())
		for _, item := range page.Items {
			ids = append(ids, item.Deposit.ID)
		}
		if page.NextCursor == "" {
			return ids
		}
		query.Set("cursor", page.NextCursor)
	}
}

func TestDepositQueuePagesInOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	reviewer, member := server.CreateUser(domain.RoleReviewer), server.CreateUser(domain.RoleMember)
	var oldestFirst, latestDecidedFirst []uuid.UUID
	for range 31 {
		oldestFirst = append(oldestFirst, member.CreateDeposit(1_00).ID)
		approval := testserver.NewReviewPayload(member.CreateDeposit(1_00).ID, domain.DecisionApproved)
		latestDecidedFirst = slices.Insert(latestDecidedFirst, 0, reviewer.RequireOp("deposit.review", approval))
	}

	assert.Equal(t, oldestFirst, listDepositIDs(reviewer, url.Values{}))
	assert.Equal(t, latestDecidedFirst, listDepositIDs(reviewer, url.Values{"queue": {"decided"}}))
}

func TestDepositSearchMatchesReferenceNameOrAmount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	reviewer := server.CreateUser(domain.RoleReviewer)
	leyla, omar := server.CreateUser(domain.RoleMember), server.CreateUser(domain.RoleMember)
	leyla.RequireOp("user.update", domain.UserUpdatePayload{DisplayName: "Leyla Şahin"})
	omar.RequireOp("user.update", domain.UserUpdatePayload{DisplayName: "عُمَر الحربي"})
	dollarID := leyla.CreateDeposit(1250_75).ID
	decidedID := leyla.CreateDeposit(1250_75).ID
	reviewer.RequireOp("deposit.review", testserver.NewReviewPayload(decidedID, domain.DecisionApproved))
	yen := testserver.NewDepositPayload(125075)
	yen.Currency = "JPY"
	yenID := omar.RequireOp("deposit.create", yen)

	for search, expected := range map[string][]uuid.UUID{
		" ":                         {dollarID, yenID},
		leyla.User.PaymentReference: {dollarID},
		strings.Replace(omar.User.PaymentReference, "HF", "hf ", 1): {yenID},
		"SAHIN ley":  {dollarID},
		"عمر":        {yenID},
		"1,250.75":   {dollarID},
		"١٢٥٠٫٧٥":    {dollarID},
		"125,075":    {yenID},
		"leyla omar": nil,
		"%":          nil,
	} {
		assert.Equal(t, expected, listDepositIDs(reviewer, url.Values{"search": {search}}), search)
	}
}

func TestDepositQueueShowsMemberAndBankAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)
	account := testserver.ExecuteOp[domain.BankAccount](
		member,
		"bankAccount.create",
		testserver.NewBankAccountPayload(),
	)
	payload := testserver.NewDepositPayload(500_00)
	payload.BankAccountID = &account.ID
	member.RequireOp("deposit.create", payload)

	page := testserver.Get[domain.AdminDepositPage](server.CreateUser(domain.RoleReviewer), "/admin/deposits")

	require.Len(t, page.Items, 1)
	assert.Equal(t, &account, page.Items[0].BankAccount)
	assert.Equal(t, member.User.PaymentReference, page.Items[0].User.PaymentReference)
}
