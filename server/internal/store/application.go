package store

import "hirfa/internal/domain"

func (tx *transaction) submitApplication(payload domain.ApplicationSubmitPayload) (*domain.Application, error) {
	if err := payload.Validate(); err != nil {
		return nil, err
	}
	if err := tx.checkEarlierApplications(); err != nil {
		return nil, err
	}
	application := &domain.Application{
		ID:                 tx.clientID,
		UserID:             tx.actor.ID,
		HouseholdSize:      payload.HouseholdSize,
		MonthlyIncomeMinor: payload.MonthlyIncomeMinor,
		Currency:           payload.Currency,
		Dependants:         payload.Dependants,
		Circumstances:      payload.Circumstances,
		CircumstanceTags:   append([]domain.CircumstanceTag{}, payload.CircumstanceTags...),
		DesiredTrade:       payload.DesiredTrade,
		PhoneE164:          payload.PhoneE164,
		Status:             domain.ApplicationStatusSubmitted,
		CreatedAt:          tx.now,
	}
	return application, tx.db.Create(application).Error
}

// checkEarlierApplications locks the actor's row, which serializes their concurrent submissions.
func (tx *transaction) checkEarlierApplications() error {
	if _, err := lockRecord[domain.User](tx, tx.actor.ID); err != nil {
		return err
	}
	var applications []domain.Application
	if err := tx.db.Find(&applications, "user_id = ?", tx.actor.ID).Error; err != nil {
		return err
	}
	for _, application := range applications {
		if err := application.CheckReapplication(tx.now); err != nil {
			return err
		}
	}
	return nil
}

func (tx *transaction) claimApplication(payload domain.RecordIDPayload) (*domain.Application, error) {
	application, err := lockRecord[domain.Application](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	if err := domain.CheckNotSelfReview(tx.actor.ID, application.UserID); err != nil {
		return nil, err
	}
	if err := application.Claim(); err != nil {
		return nil, err
	}
	return application, tx.updateRecord(application)
}

func (tx *transaction) reviewApplication(payload domain.ApplicationReviewPayload) (*domain.Application, error) {
	application, err := lockRecord[domain.Application](tx, payload.ID)
	if err != nil {
		return nil, err
	}
	if err := application.ApplyReview(payload, tx.actor.ID, tx.now); err != nil {
		return nil, err
	}
	if err := tx.updateRecord(application); err != nil {
		return nil, err
	}
	return application, tx.appendAuditEntry(domain.AuditEntry{
		OwnerID:  &application.UserID,
		Entity:   "application",
		EntityID: application.ID,
		Action:   payload.Decision.GetAuditAction(),
	})
}
