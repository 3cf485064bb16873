package systemtest

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

var (
	// unauditedOps append no audit entry. A setMilestone that changes nothing appends none either.
	unauditedOps = []string{
		"user.update", "user.addRole", "user.removeRole", "bankAccount.create", "bankAccount.delete",
		"contractor.register", "contractor.update", "program.create", "program.update", "application.submit",
		"application.claim", "volunteerSignup.create", "supportMessage.create", "enrollment.setMilestone",
	}
	// auditActions lists the ops and decisions whose audit action is not the op's own verb.
	auditActions = map[any]string{
		"disbursement.create": "pay", "donation.record": "create", "approved": "approve", "rejected": "reject",
	}
	// indirectEntries can outnumber their ops. violationQueries counts those that other ops cause.
	indirectEntries = []string{
		"allocation.return", "enrollment.withdraw", "program.close", "program.cancel",
		"enrollment.completeMilestone", "enrollment.reopenMilestone",
	}
)

func (op *randomOp) getRecordID() string {
	switch {
	case isCreation(op.name):
		return op.clientID.String()
	case strings.HasPrefix(op.name, "user."):
		return op.sender.session.User.ID.String()
	default:
		return op.payload["id"].(string)
	}
}

func (s *simulation) queryStrings(query string) []string {
	var valuesJSON []byte
	require.NoError(s.t, s.replicas[0].DB.QueryRow("SELECT to_json(ARRAY("+query+"))").Scan(&valuesJSON))
	var values []string
	require.NoError(s.t, json.Unmarshal(valuesJSON, &values))
	return values
}

// checkCommittedOps requires that exactly the accepted ops are committed.
func (s *simulation) checkCommittedOps() {
	var expected []string
	for _, op := range s.acceptedOps {
		// testserver.CreateUser sends user.update too, and account deletion has no clientId.
		if op.name != "user.update" && op.name != deleteAccountOp {
			expected = append(expected, op.name+" "+op.clientID.String())
		}
	}
	assert.ElementsMatch(s.t, expected,
		s.queryStrings("SELECT op || ' ' || client_id FROM idempotency_keys WHERE op <> 'user.update'"))
}

// checkAmounts requires that no amount is lost, doubled or changed.
func (s *simulation) checkAmounts() {
	amountsByID := map[string]any{}
	for _, op := range s.acceptedOps {
		if amountMinor, ok := op.payload["amountMinor"]; ok && op.payload["decision"] != "rejected" {
			amountsByID[op.getRecordID()] = amountMinor
		}
		if op.name == "deposit.delete" {
			delete(amountsByID, op.getRecordID())
		}
	}

	var expected, stored []string
	for id, amountMinor := range amountsByID {
		expected = append(expected, fmt.Sprintf("%s %d", id, amountMinor))
	}
	for _, table := range []string{"deposits", "allocations", "disbursements", "donations"} {
		stored = append(stored, s.queryStrings("SELECT id || ' ' || amount_minor FROM "+table)...)
	}
	assert.ElementsMatch(s.t, expected, stored)
}

// checkAuditTrail requires one entry for each audited op, by its sender, and no unexplained entry.
func (s *simulation) checkAuditTrail() {
	surplusCounts := map[string]int{}
	for _, entry := range s.queryStrings(
		"SELECT format('%s.%s %s by %s', entity, action, entity_id, actor_id) FROM audit_entries") {
		surplusCounts[entry]++
	}
	for _, op := range s.acceptedOps {
		if slices.Contains(unauditedOps, op.name) {
			continue
		}
		entity, verb, _ := strings.Cut(op.name, ".")
		action := cmp.Or(auditActions[op.name], auditActions[op.payload["decision"]], verb)
		surplusCounts[fmt.Sprintf("%s.%s %s by %s", entity, action, op.getRecordID(), op.sender.session.User.ID)]--
	}

	for entry, surplusCount := range surplusCounts {
		if kind, _, _ := strings.Cut(entry, " "); surplusCount < 0 || !slices.Contains(indirectEntries, kind) {
			assert.Zero(s.t, surplusCount, "audit entries less accepted ops, for %s", entry)
		}
	}
}

// checkPhones compares each synced copy with a first sync. That leaves out closed programs and
// projects in which the user has no record, so those are compared with what a reviewer sees.
func (s *simulation) checkPhones() {
	closedRecords := s.findClosedRecords()
	for _, p := range s.phones {
		require.NoError(s.t, p.syncRecords(s.t.Context(), s.replicas[0]))
		expected := syncNewPhone(s.t, s.replicas[1], p.session).records
		for key := range p.records {
			if recordJSON, isClosed := closedRecords[key]; isClosed {
				expected[key] = recordJSON
			}
		}
		assert.Equal(s.t, expected, p.records)
	}
}

func (s *simulation) findClosedRecords() map[recordKey]string {
	reviewerCaller := s.replicas[0].CreateUser(reviewer)
	records := map[recordKey]string{}
	for entity, firstPath := range map[string]string{
		"programs": "/admin/programs?status=closed",
		"projects": "/admin/projects?queue=decided",
	} {
		for path, hasMore := firstPath, true; hasMore; {
			page := testserver.Get[struct {
				Items      []json.RawMessage
				NextCursor string
			}](reviewerCaller, path)
			for _, recordJSON := range page.Items {
				var record struct {
					domain.RecordIDPayload
					Status string
				}
				require.NoError(s.t, json.Unmarshal(recordJSON, &record))
				if record.Status == "closed" {
					records[recordKey{entity, record.ID}] = string(recordJSON)
				}
			}
			path, hasMore = firstPath+"&cursor="+page.NextCursor, page.NextCursor != ""
		}
	}
	return records
}
