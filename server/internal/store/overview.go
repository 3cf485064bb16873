package store

import (
	"cmp"
	"context"

	"gorm.io/gorm"

	"hirfa/internal/domain"
)

// A period covers the date that was entered for a record. An allocation or application has no
// such date, so it counts on the UTC date of its creation. The exports filter in the same way.
const (
	depositsInPeriod = `deposits WHERE currency = @currency AND date BETWEEN @from AND @to AND status <> 'rejected'`

	recordedTotalsQuery = `
		SELECT coalesce(sum(amount_minor) FILTER (WHERE kind = 'zakat'), 0) AS zakat_minor,
			coalesce(sum(amount_minor) FILTER (WHERE kind = 'sadaqah'), 0) AS sadaqah_minor
		FROM ` + depositsInPeriod

	receivedTotalsQuery = recordedTotalsQuery + ` AND status = 'received'`

	unallocatedTotalQuery = `
		SELECT (
			SELECT coalesce(sum(amount_minor), 0) FROM deposits
			WHERE currency = @currency AND date <= @to AND status <> 'rejected'
		) - (
			SELECT coalesce(sum(amount_minor), 0) FROM allocations
			WHERE currency = @currency AND CAST(created_at AS date) <= @to AND status = 'active'
		)`

	allocatedTotalQuery = `
		SELECT coalesce(sum(amount_minor), 0) FROM allocations
		WHERE currency = @currency AND CAST(created_at AS date) BETWEEN @from AND @to AND status = 'active'`

	disbursedTotalQuery = `
		SELECT coalesce(sum(amount_minor), 0) FROM disbursements
		WHERE currency = @currency AND date BETWEEN @from AND @to AND status = 'paid'`

	donatedTotalQuery = `
		SELECT coalesce(sum(amount_minor - refunded_minor), 0) FROM donations
		WHERE currency = @currency AND date BETWEEN @from AND @to AND status IN ('paid', 'recorded')`

	monthTotalsQuery = `
		WITH totals AS (
			SELECT date_trunc('month', CAST(date AS timestamp)) AS month, sum(amount_minor) AS recorded_minor,
				sum(amount_minor) FILTER (WHERE status = 'received') AS received_minor
			FROM ` + depositsInPeriod + ` GROUP BY 1
		), months AS (
			SELECT generate_series(min(month), max(month), interval '1 month') AS month FROM totals
		)
		SELECT CAST(month AS date) AS month,
			coalesce(recorded_minor, 0) AS recorded_minor, coalesce(received_minor, 0) AS received_minor
		FROM months LEFT JOIN totals USING (month) ORDER BY 1`

	funnelQuery = `
		WITH applicants AS (
			SELECT user_id, bool_or(status = 'approved') AS is_eligible FROM applications
			GROUP BY 1 HAVING bool_or(CAST(created_at AS date) BETWEEN @from AND @to)
		), trainees AS (
			SELECT beneficiary_id, bool_or(graduated_at IS NOT NULL) AS is_graduate,
				bool_or(status = 'independent') AS is_independent
			FROM enrollments WHERE status = 'accepted' OR training_started_at IS NOT NULL GROUP BY 1
		)
		SELECT count(*) AS applicant_count,
			count(*) FILTER (WHERE is_eligible) AS eligible_count,
			count(beneficiary_id) AS enrolled_count,
			count(*) FILTER (WHERE is_graduate) AS graduate_count,
			count(*) FILTER (WHERE is_independent) AS independent_count
		FROM applicants LEFT JOIN trainees ON beneficiary_id = user_id`

	currenciesQuery = `SELECT DISTINCT currency FROM wallets UNION SELECT DISTINCT currency FROM donations ORDER BY 1`
)

// GetOverview returns the totals of one currency and period, all read from one snapshot.
func (s *Store) GetOverview(ctx context.Context, currency string, period domain.Period) (domain.Overview, error) {
	overview := domain.Overview{Currency: currency, Currencies: []string{}, Months: []domain.MonthTotals{}}
	args := buildReportArgs(currency, period)
	err := s.runReport(ctx, func(db *gorm.DB) error {
		return cmp.Or(
			db.Raw(currenciesQuery).Scan(&overview.Currencies).Error,
			db.Raw(recordedTotalsQuery, args).Scan(&overview.Recorded).Error,
			db.Raw(receivedTotalsQuery, args).Scan(&overview.Received).Error,
			db.Raw(unallocatedTotalQuery, args).Scan(&overview.UnallocatedMinor).Error,
			db.Raw(allocatedTotalQuery, args).Scan(&overview.AllocatedMinor).Error,
			db.Raw(disbursedTotalQuery, args).Scan(&overview.DisbursedMinor).Error,
			db.Raw(donatedTotalQuery, args).Scan(&overview.DonatedMinor).Error,
			db.Raw(monthTotalsQuery, args).Scan(&overview.Months).Error,
			db.Raw(funnelQuery, args).Scan(&overview.Funnel).Error,
		)
	})
	return overview, err
}

func buildReportArgs(currency string, period domain.Period) map[string]any {
	return map[string]any{"currency": currency, "from": period.From, "to": period.To}
}
