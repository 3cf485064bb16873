package systemtest

import (
	"cmp"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"github.com/stretchr/testify/require"

	"hirfa/internal/domain"
)

const (
	member      = domain.RoleMember
	donor       = domain.RoleDonor
	contractor  = domain.RoleContractor
	beneficiary = domain.RoleBeneficiary
	reviewer    = domain.RoleReviewer

	// mistakeProbability is the chance of a target in any status, and that of any user as the sender.
	mistakeProbability = 0.05
	maxWeight          = 16
)

// generator draws one kind of op.
type generator struct {
	op     string
	weight int
	// table and condition select the row that the op refers to, if it refers to one.
	table, condition string
	drawSender       senderDraw
}

type senderDraw func(s *simulation, row object) *phone

var generators = []generator{
	{"user.update", 3, "", "", drawHolder(beneficiary)},
	{"user.addRole", 2, "", "", drawHolder(member)},
	{"user.removeRole", 2, "", "", drawHolder(member)},
	{deleteAccountOp, 1, "", "", func(s *simulation, _ object) *phone { return drawElement(s, s.phones...) }},

	{"bankAccount.create", 2, "", "", drawHolder(member)},
	{"bankAccount.delete", 2, "bank_accounts", "true", findOwner("user_id")},
	{"deposit.create", 8, "", "", drawHolder(member)},
	{"deposit.create", 3, "bank_accounts", "true", findOwner("user_id")},
	{"deposit.delete", 3, "deposits", "status = 'recorded'", findOwner("user_id")},
	{"deposit.review", 6, "deposits", "status = 'recorded'", drawHolder(reviewer)},
	{"allocation.create", 16, "programs", "status = 'open'", drawHolder(member)},
	{"allocation.return", 4, "allocations", "status = 'active'", findOwner("user_id")},
	{"disbursement.create", 4, "programs", "funded_minor > disbursed_minor", drawHolder(reviewer)},
	{"disbursement.reverse", 2, "disbursements", "status = 'paid'", drawHolder(reviewer)},
	{"paymentInstruction.create", 2, "", "", drawHolder(reviewer)},
	{"paymentInstruction.update", 2, "payment_instructions", "true", drawHolder(reviewer)},
	{"paymentInstruction.delete", 2, "payment_instructions", "true", drawHolder(reviewer)},

	{"contractor.register", 3, "", "", drawNewOrExistingHolder(contractor)},
	{"contractor.update", 2, "contractors", "true", findOwner("user_id")},
	{"contractor.review", 8, "contractors", "status = 'pending'", drawHolder(reviewer)},
	{"contractor.review", 1, "contractors", "status = 'approved'", drawHolder(reviewer)},
	{"program.create", 5, "contractors", "status = 'approved'", findOwner("user_id")},
	{"program.update", 4, "programs", "status <> 'closed'", findOwner("contractor_user_id")},
	{"program.publish", 8, "programs", "status = 'draft'", findOwner("contractor_user_id")},
	{"program.start", 2, "programs", "status = 'open'", findOwner("contractor_user_id")},
	{"program.close", 2, "programs", "status = 'running'", findOwner("contractor_user_id")},
	{"program.cancel", 2, "programs", "status <> 'closed' AND funded_minor > 0", drawHolder(reviewer)},

	{"application.submit", 3, "", "", drawNewOrExistingHolder(beneficiary)},
	{"application.claim", 6, "applications", "status = 'submitted'", drawHolder(reviewer)},
	{"application.review", 6, "applications", "status IN ('submitted', 'under_review')", drawHolder(reviewer)},
	{"enrollment.request", 16, "programs", "status = 'open'", drawHolder(beneficiary)},
	{"enrollment.accept", 10, "enrollments", "status = 'requested'", findOwner("contractor_user_id")},
	{"enrollment.reject", 3, "enrollments", "status = 'requested'", findOwner("contractor_user_id")},
	{"enrollment.withdraw", 2, "enrollments", isSeated, findOwner("beneficiary_id")},
	{"enrollment.setMilestone", 16, "enrollments", isSeated, findOwner("contractor_user_id")},
	{"enrollment.graduate", 10, "enrollments", "status = 'in_training'", findOwner("contractor_user_id")},
	{"enrollment.markIndependent", 3, "enrollments", "status = 'graduated'", findOwner("contractor_user_id")},

	{"project.create", 3, "", "", drawHolder(reviewer)},
	{"project.update", 2, "projects", "status <> 'closed'", drawHolder(reviewer)},
	{"project.review", 4, "projects", "decided_at IS NULL", drawHolder(reviewer)},
	{"project.close", 2, "projects", "status = 'live'", drawHolder(reviewer)},
	{"donation.record", 6, "projects", "status = 'live'", drawHolder(donor)},
	{"donation.void", 2, "donations", "status = 'recorded'", findOwner("user_id")},
	{"volunteerSignup.create", 2, "", "", drawHolder(donor)},
	{"supportMessage.create", 2, "", "", drawHolder(donor)},
}

const isSeated = "status IN ('accepted', 'in_training')"

// drawOp draws generators by weight until one has a row to refer to and a sender.
func (s *simulation) drawOp() *randomOp {
	for {
		g := drawElement(s, generators...)
		if s.random.IntN(maxWeight) >= g.weight {
			continue
		}
		row := s.drawRow(g)
		if row == nil {
			continue
		}
		sender := g.drawSender(s, row)
		if s.drawChance(mistakeProbability) {
			sender = drawElement(s, s.phones...)
		}
		if sender != nil {
			return &randomOp{name: g.op, sender: sender, clientID: s.drawID(), payload: s.drawPayload(g.op, row)}
		}
	}
}

// drawRow returns the columns of a row that g selects, or nil if there is none.
func (s *simulation) drawRow(g generator) object {
	row := object{}
	if g.table == "" {
		return row
	}
	query := fmt.Sprintf(
		"SELECT to_jsonb(candidate) FROM %s candidate WHERE $1 OR (%s) ORDER BY md5($2 || id) LIMIT 1",
		g.table,
		g.condition,
	)
	var rowJSON []byte
	err := s.replicas[0].DB.QueryRowContext(s.t.Context(), query, s.drawChance(mistakeProbability), s.drawID().String()).
		Scan(&rowJSON)
	if errors.Is(err, sql.ErrNoRows) {
		return nil
	}
	require.NoError(s.t, cmp.Or(err, json.Unmarshal(rowJSON, &row)))
	return row
}

// drawHolder draws a user who started with role.
func drawHolder(role domain.Role) senderDraw {
	return func(s *simulation, _ object) *phone {
		lacksRole := func(p *phone) bool { return !p.session.User.HasRole(role) }
		return drawElement(s, slices.DeleteFunc(slices.Clone(s.phones), lacksRole)...)
	}
}

// drawNewOrExistingHolder serves the ops that succeed only once per user.
func drawNewOrExistingHolder(role domain.Role) senderDraw {
	return func(s *simulation, row object) *phone {
		if s.drawChance(0.5) {
			return s.addUser(role)
		}
		return drawHolder(role)(s, row)
	}
}

// findOwner returns the user whose id is in the row's column, or nil if that account is deleted.
func findOwner(column string) senderDraw {
	return func(s *simulation, row object) *phone {
		for _, p := range s.phones {
			if p.session.User.ID.String() == row[column] {
				return p
			}
		}
		return nil
	}
}
