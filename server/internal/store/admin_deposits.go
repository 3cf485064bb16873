package store

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

// referenceSeparatorRemover drops the characters that banks insert into a payment reference.
var referenceSeparatorRemover = strings.NewReplacer(" ", "", "-", "")

// ListDeposits returns a page of deposits with their owners and bank accounts.
func (s *Store) ListDeposits(ctx context.Context, params domain.ListDepositsParams) (domain.AdminDepositPage, error) {
	var page domain.AdminDepositPage
	err := s.runReport(ctx, func(db *gorm.DB) error {
		deposits, nextCursor, err := depositQueue.findPage(
			matchDeposits(db, params.Search),
			params.Queue,
			params.Cursor,
		)
		if err != nil {
			return err
		}
		page.NextCursor = nextCursor
		page.Items, err = buildAdminDeposits(db, deposits)
		return err
	})
	return page, err
}

// matchDeposits reads search as an amount if it is a number, and otherwise as a whole payment
// reference or the words of a name.
func matchDeposits(db *gorm.DB, search string) *gorm.DB {
	if strings.TrimSpace(search) == "" {
		return db
	}
	if currenciesByAmount := domain.ParseAmountSearch(search); len(currenciesByAmount) > 0 {
		hasAmount := db.Where("false")
		for amountMinor, currencies := range currenciesByAmount {
			hasAmount = hasAmount.Or("amount_minor = ? AND currency IN ?", amountMinor, currencies)
		}
		return db.Where(hasAmount)
	}
	userIDs := matchWords(db.Table("users").Select("id"), search).
		Or("payment_reference = upper(?)", referenceSeparatorRemover.Replace(search))
	return db.Where("user_id IN (?)", userIDs)
}

func buildAdminDeposits(db *gorm.DB, deposits []domain.Deposit) ([]domain.AdminDeposit, error) {
	contacts, err := findContacts(db, deposits, func(d domain.Deposit) uuid.UUID { return d.UserID })
	if err != nil {
		return nil, err
	}
	accounts, err := findLinkedBankAccounts(db, deposits)
	if err != nil {
		return nil, err
	}
	items := make([]domain.AdminDeposit, len(deposits))
	for index, deposit := range deposits {
		items[index] = domain.AdminDeposit{Deposit: deposit, User: contacts[deposit.UserID]}
		if deposit.BankAccountID != nil {
			items[index].BankAccount = accounts[*deposit.BankAccountID]
		}
	}
	return items, nil
}

func findLinkedBankAccounts(db *gorm.DB, deposits []domain.Deposit) (map[uuid.UUID]*domain.BankAccount, error) {
	var accountIDs []uuid.UUID
	for _, deposit := range deposits {
		if deposit.BankAccountID != nil {
			accountIDs = append(accountIDs, *deposit.BankAccountID)
		}
	}
	var accounts []*domain.BankAccount
	err := db.Find(&accounts, "id IN ?", accountIDs).Error

	accountsByID := make(map[uuid.UUID]*domain.BankAccount, len(accounts))
	for _, account := range accounts {
		accountsByID[account.ID] = account
	}
	return accountsByID, err
}
