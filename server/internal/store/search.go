package store

import (
	"strings"

	"gorm.io/gorm"
)

// matchWords narrows query to the rows whose search_text contains every word of search.
func matchWords(query *gorm.DB, search string) *gorm.DB {
	for word := range strings.FieldsSeq(search) {
		query = query.Where("search_text LIKE build_search_pattern(?)", word)
	}
	return query
}
