package api_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

const utf8ByteOrderMark = "\xef\xbb\xbf"

// downloadExport returns the rows of a dataset, each as a map from column name to cell.
func downloadExport(t *testing.T, reviewer *testserver.Caller, dataset string, query url.Values) []map[string]string {
	t.Helper()
	response := reviewer.Send(http.MethodGet, "/admin/exports/"+dataset+"?"+query.Encode(), "")
	require.Equal(t, http.StatusOK, response.Status, string(response.Body))
	lines, err := csv.NewReader(bytes.NewReader(response.Body[len(utf8ByteOrderMark):])).ReadAll()
	require.NoError(t, err)

	var rows []map[string]string
	for _, cells := range lines[1:] {
		row := map[string]string{}
		for index, column := range lines[0] {
			row[column] = cells[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func TestExportIsUTF8AttachmentWithByteOrderMark(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)

	for _, dataset := range []string{"deposits", "allocations", "disbursements", "donations", "audit"} {
		response := reviewer.Send(http.MethodGet, "/admin/exports/"+dataset, "")

		assert.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
		assert.Equal(t, `attachment; filename="hirfa-`+dataset+`.csv"`, response.Header.Get("Content-Disposition"))
		assert.Regexp(t, "^"+utf8ByteOrderMark+"id,", string(response.Body))
	}
}

func TestExportKeepsNotesAsText(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser(domain.RoleMember, domain.RoleReviewer)

	for note, expected := range map[string]string{
		"زكاة المال":          "زكاة المال",
		"a, \"b\"\nc - d = e": "a, \"b\"\nc - d = e",
		"=1+1":                "'=1+1",
		"+1":                  "'+1",
		"-1":                  "'-1",
		"@SUM(A1)":            "'@SUM(A1)",
		"  =1+1":              "'  =1+1",
		"＝1+1":                "'＝1+1",
		"a;=1+1":              "a;'=1+1",
		"a\n=1+1":             "a\n'=1+1",
	} {
		payload := testserver.NewDepositPayload(1_00)
		payload.Note = note
		user.RequireOp("deposit.create", payload)

		rows := downloadExport(t, user, "deposits", nil)

		assert.Equal(t, expected, rows[len(rows)-1]["note"])
	}
}

func TestExportWritesExactAmountsInMajorUnits(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser(domain.RoleMember, domain.RoleReviewer)

	for currency, expected := range map[string]string{"USD": "90000.07", "JPY": "9000007", "KWD": "9000.007"} {
		payload := testserver.NewDepositPayload(9000007)
		payload.Currency = currency
		user.RequireOp("deposit.create", payload)

		for _, dataset := range []string{"deposits", "audit"} {
			rows := downloadExport(t, user, dataset, url.Values{"currency": {currency}})

			require.Len(t, rows, 1, dataset)
			assert.Equal(t, expected, rows[0]["amount"], dataset)
		}
	}
}

func TestAuditExportOfOneCurrencyKeepsEntriesWithoutCurrency(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)

	rows := downloadExport(t, server.Reviewer, "audit", url.Values{"currency": {"USD"}})

	require.Len(t, rows, 2)
	assert.Equal(t, []string{"approve", "publish"}, []string{rows[0]["action"], rows[1]["action"]})
}

func TestFailedExportAnswersWithJSONError(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	reviewer := server.CreateUser(domain.RoleReviewer)
	server.ExecuteSQL("DROP TABLE disbursements")

	response := reviewer.Send(http.MethodGet, "/admin/exports/disbursements", "")

	assert.Equal(t, domain.ErrorCodeInternalError, domain.GetErrorCode(response.Decode(nil)))
	assert.Equal(t, "application/json", response.Header.Get("Content-Type"))
	assert.Empty(t, response.Header.Get("Content-Disposition"))
}
