package store

import (
	"context"
	"database/sql"
	"slices"
	"time"

	"gorm.io/gorm"

	"hirfa/internal/domain"
)

// maxConcurrentExports keeps slow downloads, which each hold a connection, from emptying the pool.
const maxConcurrentExports = 2

// ExportDataset calls writeRow with the header, then with each row as PostgreSQL sends it, so its
// memory use is constant. writeRow must not keep cells. An empty currency selects all of them.
func (s *Store) ExportDataset(
	ctx context.Context,
	dataset domain.ExportDataset,
	currency string,
	period domain.Period,
	writeRow func(cells []string) error,
) error {
	select {
	case s.exportSemaphore <- struct{}{}:
		defer func() { <-s.exportSemaphore }()
	case <-ctx.Done():
		return ctx.Err()
	}

	return s.runReport(ctx, func(db *gorm.DB) error {
		// The statement lasts as long as the download, which the HTTP write timeout bounds.
		if err := db.Exec("SET LOCAL statement_timeout = 0").Error; err != nil {
			return err
		}
		rows, err := db.Raw(exportQueries[dataset], buildReportArgs(currency, period)).Rows()
		if err != nil {
			return err
		}
		defer rows.Close()
		return writeExportRows(rows, writeRow)
	})
}

func writeExportRows(rows *sql.Rows, writeRow func(cells []string) error) error {
	columns, err := rows.Columns()
	if err != nil {
		return err
	}
	currencyIndex := slices.Index(columns, "currency")
	cells := slices.Clone(columns)
	if err := writeRow(cells); err != nil {
		return err
	}

	values, destinations := make([]any, len(columns)), make([]any, len(columns))
	for index := range values {
		destinations[index] = &values[index]
	}
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		currency, _ := values[currencyIndex].(string)
		for index, value := range values {
			cells[index] = formatExportValue(value, currency)
		}
		if err := writeRow(cells); err != nil {
			return err
		}
	}
	return rows.Err()
}

// formatExportValue formats the column types that exportQueries select. NULL becomes "".
func formatExportValue(value any, currency string) string {
	switch value := value.(type) {
	case string:
		return value
	case int64:
		return domain.FormatDecimalAmount(value, currency)
	case time.Time:
		return value.Format(time.DateOnly)
	}
	return ""
}
