package api_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

var extremeJSONValues = []string{
	`"a\u0000b"`, `["a\u0000b"]`, `"\ud800"`, `""`, `"0000-01-01"`, `"9999-12-31"`, `"2027-02-30"`,
	`99999999999999999999`, `-99999999999999999999`, `9223372036854775808`, `-9223372036854775808`,
	`100000000000000`, `-1`, `0`, `500.0`, `null`, `true`, `[null]`, `{}`,
}

// buildSample returns a value that satisfies schema. Every id in it is recordID.
func buildSample(schema *openapi3.Schema, recordID uuid.UUID) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		object := map[string]any{}
		for name, property := range schema.Properties {
			if !property.Value.Nullable {
				object[name] = buildSample(property.Value, recordID)
			}
		}
		if _, hasPhone := object["phoneE164"]; hasPhone {
			object["phoneE164"] = "+923001234567"
		}
		return object
	case schema.Type.Is("array"):
		return []any{buildSample(schema.Items.Value, recordID)}
	case schema.Type.Is("integer"):
		return 100
	case schema.Type.Is("boolean"):
		return true
	default:
		return map[string]any{
			"uuid": recordID, "date": "2020-01-01", "currency": "USD", "country": "PK", "": "TEXT",
		}[schema.Format]
	}
}

// forEachExtremeObject calls send with a sample of schema, once per property and extreme value.
func forEachExtremeObject(schema *openapi3.Schema, recordID uuid.UUID, send func(object map[string]any)) {
	for _, value := range extremeJSONValues {
		for name := range schema.Properties {
			object := buildSample(schema, recordID).(map[string]any)
			object[name] = json.RawMessage(value)
			send(object)
		}
	}
}

func assertAcceptedOrRejected(t *testing.T, caller *testserver.Caller, path string, body any) {
	t.Helper()
	bodyJSON, err := json.Marshal(body)
	require.NoError(t, err)
	status := caller.Send(http.MethodPost, path, string(bodyJSON)).Status
	assert.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, status, "%s", bodyJSON)
}

func TestNoOpPayloadCausesServerError(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	for op, schema := range loadSpec(t).Components.Schemas["OpPayloads"].Value.Properties {
		caller := giving.CreateUser(
			domain.RoleMember,
			domain.RoleContractor,
			domain.RoleBeneficiary,
			domain.RoleReviewer,
		)
		forEachExtremeObject(schema.Value, giving.Project.ID, func(payload map[string]any) {
			request := map[string]any{"clientId": uuid.New(), "op": op, "payload": payload}
			assertAcceptedOrRejected(t, caller, "/ops", request)
		})
	}
}

func TestNoCheckoutRequestCausesServerError(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	schema := loadSpec(t).Components.Schemas["CheckoutRequest"].Value

	forEachExtremeObject(schema, giving.Project.ID, func(request map[string]any) {
		assertAcceptedOrRejected(t, giving.Donor, "/donations/checkout", request)
	})
}

func TestNoParameterCausesServerError(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)
	fillPath := strings.NewReplacer("{id}", uuid.NewString(), "{dataset}", "deposits")
	values := []string{"", "a\x00b", "\xff", `%_\'`, "99999999999999999999", "0000-01-01", "9999-12-31", "e30"}
	for path, pathItem := range loadSpec(t).Paths.Map() {
		if pathItem.Get == nil {
			continue
		}
		for _, parameter := range pathItem.Get.Parameters {
			for _, value := range values {
				name := parameter.Value.Name
				query := url.Values{"currency": {"USD"}, name: {value}}
				target := fillPath.Replace(strings.ReplaceAll(path, "{"+name+"}", url.PathEscape(value)))

				response := reviewer.Send(http.MethodGet, target+"?"+query.Encode(), "")

				assert.Less(t, response.Status, http.StatusTooManyRequests, "%s with %s=%q", path, name, value)
			}
		}
	}
}

func TestMalformedJSONIsBadRequest(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateUser(domain.RoleMember)
	for _, path := range []string{"/ops", "/auth/google", "/donations/checkout", "/webhooks/stripe"} {
		for _, body := range []string{"", "{", "\x00", strings.Repeat("[", 100_000)} {
			assert.Equal(
				t,
				http.StatusBadRequest,
				member.Send(http.MethodPost, path, body).Status,
				"%s %.9q",
				path,
				body,
			)
		}
	}
}

func TestEveryTextAndListOfOpsHasLimit(t *testing.T) {
	t.Parallel()
	var checkLimits func(path string, schema *openapi3.Schema)
	checkLimits = func(path string, schema *openapi3.Schema) {
		for name, property := range schema.Properties {
			checkLimits(path+" "+name, property.Value)
		}
		if schema.Type.Is("array") {
			isEnumSet := schema.UniqueItems && len(schema.Items.Value.Enum) > 0
			assert.True(t, schema.MaxItems != nil || isEnumSet, "%s has no maxItems", path)
			checkLimits(path, schema.Items.Value)
		}
		if schema.Type.Is("string") {
			hasFixedShape := schema.Format != "" || len(schema.Enum) > 0 || strings.HasSuffix(schema.Pattern, "$")
			assert.True(t, schema.MaxLength != nil || hasFixedShape, "%s has no maxLength", path)
		}
	}

	checkLimits("op", loadSpec(t).Components.Schemas["OpPayloads"].Value)
}
