package store

import (
	"cmp"
	"context"
	"time"

	"gorm.io/gorm"

	"hirfa/internal/domain"
)

// A period covers the date that was entered for a record. An allocation or application has no
// such date, so it counts on the UTC date of its creation. The exports filter in the same way.
const (
	// The two largest tables are each read once. Both queries include the days before the period,
	// which count in the unallocated total.
	dailyDepositsQuery = `
		SELECT date, kind, status, sum(amount_minor) AS amount_minor FROM deposits
		WHERE currency = @currency AND date <= @to AND status <> 'rejected' GROUP BY 1, 2, 3 ORDER BY 1`

	allocatedTotalsQuery = `
		SELECT coalesce(sum(amount_minor), 0) AS cumulative_minor,
			coalesce(sum(amount_minor) FILTER (WHERE created_at >= @start), 0) AS period_minor
		FROM allocations WHERE currency = @currency AND created_at < @end AND status = 'active'`

	disbursedTotalQuery = `
		SELECT coalesce(sum(amount_minor), 0) FROM disbursements
		WHERE currency = @currency AND date BETWEEN @from AND @to AND status = 'paid'`

	donatedTotalQuery = `
		SELECT coalesce(sum(amount_minor - refunded_minor), 0) FROM donations
		WHERE currency = @currency AND date BETWEEN @from AND @to AND status IN ('paid', 'recorded')`

	funnelQuery = `
		WITH applicants AS (
			SELECT user_id, bool_or(status = 'approved') AS is_eligible FROM applications
			GROUP BY 1 HAVING bool_or(created_at >= @start AND created_at < @end)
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
	var dailyDeposits []domain.DepositTotal
	var allocated struct{ CumulativeMinor, PeriodMinor int64 }
	args := buildReportArgs(currency, period)
	err := s.runReport(ctx, func(db *gorm.DB) error {
		return cmp.Or(
			db.Raw(currenciesQuery).Scan(&overview.Currencies).Error,
			db.Raw(dailyDepositsQuery, args).Scan(&dailyDeposits).Error,
			db.Raw(allocatedTotalsQuery, args).Scan(&allocated).Error,
			db.Raw(disbursedTotalQuery, args).Scan(&overview.DisbursedMinor).Error,
			db.Raw(donatedTotalQuery, args).Scan(&overview.DonatedMinor).Error,
			db.Raw(funnelQuery, args).Scan(&overview.Funnel).Error,
		)
	})

	overview.AllocatedMinor = allocated.PeriodMinor
	overview.UnallocatedMinor = -allocated.CumulativeMinor
	for _, total := range dailyDeposits {
		overview.UnallocatedMinor += total.AmountMinor
		if !total.Date.Before(period.From) {
			overview.AddDeposits(total)
		}
	}
	return overview, err
}

// buildReportArgs gives the period as the dates @from to @to, and as the instants from @start until
// before @end, so that no query converts each row's timestamp.
func buildReportArgs(currency string, period domain.Period) map[string]any {
	return map[string]any{
		"currency": currency,
		"from":     period.From,
		"to":       period.To,
		"start":    period.From.In(time.UTC),
		"end":      period.To.AddDays(1).In(time.UTC),
	}
}
