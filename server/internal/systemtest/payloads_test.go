package systemtest

import (
	"maps"
	"strings"
)

// object is a JSON object: a payload, or a row's columns.
type object map[string]any

const (
	pastDate  = "2026-03-01"
	phoneE164 = "+923012345678"
)

// milestones are shared by all programs, each of which has the first one or two.
var milestones = []object{
	{"id": "00000000-0000-4000-8000-000000000001", "title": "Safety"},
	{"id": "00000000-0000-4000-8000-000000000002", "title": "Wiring"},
}

// drawPayload returns a payload that passes op's schema, though maybe not its rules.
func (s *simulation) drawPayload(op string, row object) object {
	payload := object{}
	if !isCreation(op) && !strings.HasPrefix(op, "user.") {
		payload["id"] = row["id"]
	}
	if strings.HasSuffix(op, ".review") {
		payload["decision"], payload["reviewNote"] = drawElement(s, "approved", "approved", "rejected"), "Checked."
	}
	maps.Copy(payload, s.drawMoneyProperties(op, row))
	maps.Copy(payload, s.drawOtherProperties(op, row))
	return payload
}

// isCreation reports whether op creates a record, whose id is then the op's clientId.
func isCreation(op string) bool {
	_, verb, _ := strings.Cut(op, ".")
	return verb == "create" || verb == "register" || verb == "submit" || verb == "request" || verb == "record"
}

func (s *simulation) drawMoneyProperties(op string, row object) object {
	// Few, round amounts often meet a balance or a goal exactly.
	amountMinor, currency := 10_00*(1+s.random.IntN(8)), s.drawCurrency(row)
	switch op {
	case "deposit.create":
		return object{
			"kind": drawElement(s, "zakat", "sadaqah"), "amountMinor": amountMinor, "currency": currency,
			"date": pastDate, "bankAccountId": row["id"],
		}
	case "deposit.review":
		return drawElement(s, nil, object{"amountMinor": amountMinor})
	case "allocation.create":
		return object{"programId": row["id"], "amountMinor": amountMinor / 2, "currency": currency}
	case "disbursement.create":
		return object{"programId": row["id"], "amountMinor": amountMinor / 4, "currency": currency, "date": pastDate}
	case "disbursement.reverse":
		return object{"reversalNote": "Typo"}
	case "donation.record":
		return object{
			"projectId":   row["id"],
			"amountMinor": amountMinor,
			"currency":    currency,
			"method":      "cash",
			"date":        pastDate,
		}
	case "bankAccount.create":
		return object{"holderName": s.drawName(), "bankName": "Bank", "country": "PK", "last4": "3000"}
	case "paymentInstruction.create":
		return object{"currency": currency, "holderName": s.drawName(), "bankName": "Bank", "accountNumber": "1"}
	case "paymentInstruction.update":
		return object{"holderName": s.drawName(), "bankName": "Bank", "accountNumber": "2"}
	}
	return nil
}

func (s *simulation) drawOtherProperties(op string, row object) object {
	switch op {
	case "user.update":
		return object{"displayName": s.drawName()}
	case "user.addRole", "user.removeRole":
		return object{"role": donor}
	case "contractor.register", "contractor.update":
		return object{
			"orgName": s.drawName(), "trades": []string{"solar"}, "city": "Lahore", "country": "PK",
			"phoneE164": phoneE164, "description": "",
		}
	case "program.create", "program.update":
		return object{
			"title": s.drawName(), "description": "", "trade": "solar", "location": "Lahore",
			"startDate": pastDate, "endDate": pastDate, "seats": 1 + s.random.IntN(3),
			"fundingGoalMinor": 50_00 * (1 + s.random.IntN(3)), "currency": s.drawCurrency(row),
			"milestones": milestones[:1+s.random.IntN(len(milestones))],
		}
	case "application.submit":
		return object{
			"householdSize": 5, "monthlyIncomeMinor": 15000_00, "currency": "PKR", "dependants": 3,
			"circumstances": "The factory closed.", "desiredTrade": "solar", "phoneE164": phoneE164,
		}
	case "enrollment.request":
		return object{"programId": row["id"]}
	case "enrollment.setMilestone":
		return object{"milestoneId": drawElement(s, milestones...)["id"], "completed": s.drawChance(0.85)}
	case "project.create", "project.update":
		return object{
			"title": s.drawName(), "description": "", "goalMinor": 100_00, "currency": s.drawCurrency(row),
			"imageUrl": "", "paypalUrl": "",
		}
	case "volunteerSignup.create":
		return object{
			"kind":         "volunteer",
			"skills":       []string{},
			"availability": "Fridays",
			"phoneE164":    phoneE164,
			"country":      "PK",
		}
	case "supportMessage.create":
		return object{"subject": "Receipt", "body": "Please send one."}
	}
	return nil
}

// drawCurrency usually returns the currency of row, if it has one.
func (s *simulation) drawCurrency(row object) string {
	if currency, ok := row["currency"].(string); ok && !s.drawChance(mistakeProbability) {
		return currency
	}
	return drawElement(s, "USD", "USD", "USD", "PKR")
}

func (s *simulation) drawName() string {
	return drawElement(s, "Amal", "Noor", "Barakah", "أمل", "Işık")
}
