package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

func (tx *transaction) recordDonation(payload domain.DonationRecordPayload) (*domain.Donation, error) {
	if _, err := findProjectForDonation(tx.db, payload.ProjectID, payload.AmountMinor, payload.Currency); err != nil {
		return nil, err
	}
	if err := domain.CheckDateNotInFuture(payload.Date, tx.now); err != nil {
		return nil, err
	}
	return tx.insertDonation(&domain.Donation{
		ProjectID:   payload.ProjectID,
		AmountMinor: payload.AmountMinor,
		Currency:    payload.Currency,
		Method:      payload.Method,
		Status:      domain.DonationStatusRecorded,
		Date:        payload.Date,
		Note:        payload.Note,
	})
}

// findProjectForDonation returns the project with id, unless it cannot take the amount.
func findProjectForDonation(db *gorm.DB, id uuid.UUID, amountMinor int64, currency string) (*domain.Project, error) {
	project, err := findRecord[domain.Project](db, id)
	if err != nil {
		return nil, err
	}
	return project, project.CheckDonation(amountMinor, currency)
}

// insertDonation completes donation with its id, owner and time, and inserts it.
func (tx *transaction) insertDonation(donation *domain.Donation) (*domain.Donation, error) {
	donation.ID = tx.clientID
	donation.UserID = tx.actor.ID
	donation.CreatedAt = tx.now
	if err := tx.db.Create(donation).Error; err != nil {
		return nil, err
	}
	if err := tx.auditDonation(donation, "create", donation.AmountMinor); err != nil {
		return nil, err
	}
	return donation, tx.changeRaisedAmount(donation.ProjectID, donation.GetRaisedMinor())
}

func (tx *transaction) voidDonation(payload domain.RecordIDPayload) (*domain.Donation, error) {
	query := tx.db.Clauses(forUpdate)
	if !tx.actor.HasRole(domain.RoleReviewer) {
		query = query.Where("user_id = ?", tx.actor.ID)
	}
	donation, err := findRecord[domain.Donation](query, payload.ID)
	if err != nil {
		return nil, err
	}
	return donation, tx.changeDonation(donation, donation.Void)
}

var auditActionByDonationStatus = map[domain.DonationStatus]string{
	domain.DonationStatusPaid:   "pay",
	domain.DonationStatusFailed: "fail",
	domain.DonationStatusVoided: "void",
}

// changeDonation applies change to a locked donation, audits the difference and adds it to the
// project's total. If change changes nothing, it writes nothing.
func (tx *transaction) changeDonation(donation *domain.Donation, change func() error) error {
	previous := *donation
	if err := change(); err != nil || *donation == previous {
		return err
	}
	if err := tx.db.Select("Status", "RefundedMinor").Updates(donation).Error; err != nil {
		return err
	}
	if donation.Status != previous.Status {
		action := auditActionByDonationStatus[donation.Status]
		if err := tx.auditDonation(donation, action, donation.AmountMinor); err != nil {
			return err
		}
	}
	if refundMinor := donation.RefundedMinor - previous.RefundedMinor; refundMinor > 0 {
		if err := tx.auditDonation(donation, "refund", refundMinor); err != nil {
			return err
		}
	}
	return tx.changeRaisedAmount(donation.ProjectID, donation.GetRaisedMinor()-previous.GetRaisedMinor())
}

func (tx *transaction) auditDonation(donation *domain.Donation, action string, amountMinor int64) error {
	return tx.appendAuditEntry(domain.AuditEntry{
		OwnerID:     &donation.UserID,
		Entity:      "donation",
		EntityID:    donation.ID,
		Action:      action,
		AmountMinor: &amountMinor,
		Currency:    &donation.Currency,
	})
}

// ListRecordedDonations returns a page of recorded and voided donations, newest first.
func (s *Store) ListRecordedDonations(ctx context.Context, cursor string) (domain.AdminDonationPage, error) {
	type donationRow struct {
		domain.Donation
		ProjectTitle string
	}
	db := s.db.WithContext(ctx)
	query := db.Table("donations").
		Select("*, (SELECT title FROM projects WHERE projects.id = project_id) AS project_title").
		Where("status IN ('recorded', 'voided')")
	rows, nextCursor, err := findPage(query, pageOrder[donationRow]{
		column:       "created_at",
		isDescending: true,
		getKey:       func(row donationRow) pageKey { return pageKey{row.CreatedAt, row.ID} },
	}, cursor)
	if err != nil {
		return domain.AdminDonationPage{}, err
	}

	contacts, err := findContacts(db, rows, func(row donationRow) uuid.UUID { return row.UserID })
	items := make([]domain.AdminDonation, len(rows))
	for index, row := range rows {
		items[index] = domain.AdminDonation{
			Donation:     row.Donation,
			ProjectTitle: row.ProjectTitle,
			User:         contacts[row.UserID],
		}
	}
	return domain.AdminDonationPage{Items: items, NextCursor: nextCursor}, err
}
