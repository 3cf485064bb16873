package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"hirfa/internal/domain"
)

func (tx *transaction) registerContractor(payload domain.ContractorRegisterPayload) (*domain.Contractor, error) {
	contractor := &domain.Contractor{ID: tx.clientID, UserID: tx.actor.ID}
	if err := contractor.SetDetails(payload, tx.now); err != nil {
		return nil, err
	}
	result := tx.db.Clauses(clause.OnConflict{DoNothing: true}).Create(contractor)
	if result.Error == nil && result.RowsAffected == 0 {
		return nil, domain.Errorf(domain.ErrorCodeAlreadyRegistered, "user %s has a registration", tx.actor.ID)
	}
	return contractor, result.Error
}

func (tx *transaction) updateContractor(payload domain.ContractorUpdatePayload) (*domain.Contractor, error) {
	contractor, err := lockOwnRecord[domain.Contractor](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	if err := contractor.SetDetails(payload.GetDetails(), tx.now); err != nil {
		return nil, err
	}
	if err := tx.updateRecord(contractor); err != nil {
		return nil, err
	}
	return contractor, tx.copyOrgNameToPrograms(contractor)
}

func (tx *transaction) reviewContractor(payload domain.ContractorReviewPayload) (*domain.Contractor, error) {
	contractor, err := lockRecord[domain.Contractor](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	wasApproved := contractor.Status == domain.ContractorStatusApproved
	if err := contractor.ApplyReview(payload, tx.actor.ID, tx.now); err != nil {
		return nil, err
	}
	if err := tx.updateRecord(contractor); err != nil {
		return nil, err
	}

	if wasApproved {
		err = tx.endContractorPrograms(contractor.UserID)
	} else {
		err = tx.copyOrgNameToPrograms(contractor)
	}
	if err != nil {
		return nil, err
	}
	return contractor, tx.appendAuditEntry(domain.AuditEntry{
		OwnerID:  &contractor.UserID,
		Entity:   "contractor",
		EntityID: contractor.ID,
		Action:   payload.Decision.GetAuditAction(),
	})
}

// copyOrgNameToPrograms skips published programs unless the contractor is approved, so a rejected
// contractor cannot change public text.
func (tx *transaction) copyOrgNameToPrograms(contractor *domain.Contractor) error {
	return tx.db.Exec(`
		UPDATE programs SET org_name = ?
		WHERE contractor_user_id = ? AND org_name <> ? AND (published_at IS NULL OR ?)`,
		contractor.OrgName, contractor.UserID, contractor.OrgName,
		contractor.Status == domain.ContractorStatusApproved).Error
}

// checkContractorApproved needs no row lock: an approval is revoked only under exclusiveLock.
func (tx *transaction) checkContractorApproved(id uuid.UUID) error {
	contractor, err := findRecord[domain.Contractor](tx.db.Select("id, status"), id)
	if err != nil {
		return err
	}
	return contractor.CheckApproved()
}
