package store

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hirfa/internal/domain"
)

const adminPageSize = 30

// pageKey is the sort key of a row in an Admin list.
type pageKey struct {
	Time time.Time
	ID   uuid.UUID
}

// pageOrder sorts an Admin list by (column, id), which an index must cover.
type pageOrder[Record any] struct {
	column       string
	isDescending bool
	getKey       func(Record) pageKey
}

// findPage returns the page of query that follows cursor, and the next cursor ("" after the last).
func findPage[Record any](query *gorm.DB, order pageOrder[Record], cursor string) ([]Record, string, error) {
	direction, comparison := "ASC", ">"
	if order.isDescending {
		direction, comparison = "DESC", "<"
	}
	if cursor != "" {
		var lastKey pageKey
		if err := decodeCursor(cursor, &lastKey); err != nil {
			return nil, "", domain.FieldErrorf(domain.ErrorCodeInvalidInput, "cursor", "is malformed")
		}
		query = query.Where(fmt.Sprintf("(%s, id) %s (?, ?)", order.column, comparison), lastKey.Time, lastKey.ID)
	}

	records := []Record{}
	err := query.Order(order.column + " " + direction).Order("id " + direction).
		Limit(adminPageSize + 1).Find(&records).Error
	if err != nil || len(records) <= adminPageSize {
		return records, "", err
	}
	nextCursor, err := encodeCursor(order.getKey(records[adminPageSize-1]))
	return records[:adminPageSize], nextCursor, err
}

// findContacts returns the contacts of the users who own records, by user id.
func findContacts[Record any](
	db *gorm.DB, records []Record, getUserID func(Record) uuid.UUID,
) (map[uuid.UUID]domain.Contact, error) {
	userIDs := make([]uuid.UUID, len(records))
	for index, record := range records {
		userIDs[index] = getUserID(record)
	}
	var contacts []domain.Contact
	err := db.Table("users").
		Select("id, display_name, email, country, payment_reference, deleted_at IS NOT NULL AS is_deleted").
		Where("id IN ?", userIDs).Find(&contacts).Error

	contactsByID := make(map[uuid.UUID]domain.Contact, len(contacts))
	for _, contact := range contacts {
		contactsByID[contact.ID] = contact
	}
	return contactsByID, err
}
