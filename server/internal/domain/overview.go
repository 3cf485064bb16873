package domain

import "cloud.google.com/go/civil"

// DepositTotal sums the deposits of one date, kind and status.
type DepositTotal struct {
	Date        civil.Date
	Kind        DepositKind
	Status      DepositStatus
	AmountMinor int64
}

// AddDeposits adds deposits that are not rejected. Call it in ascending order of Date.
func (o *Overview) AddDeposits(total DepositTotal) {
	month := o.extendMonths(civil.Date{Year: total.Date.Year, Month: total.Date.Month, Day: 1})
	month.RecordedMinor += total.AmountMinor
	o.Recorded.addDeposits(total)
	if total.Status == DepositStatusReceived {
		month.ReceivedMinor += total.AmountMinor
		o.Received.addDeposits(total)
	}
}

// extendMonths appends every missing month up to lastMonth, and returns the totals of lastMonth.
func (o *Overview) extendMonths(lastMonth civil.Date) *MonthTotals {
	month := lastMonth
	if len(o.Months) > 0 {
		month = o.Months[len(o.Months)-1].Month.AddMonths(1)
	}
	for ; !month.After(lastMonth); month = month.AddMonths(1) {
		o.Months = append(o.Months, MonthTotals{Month: month})
	}
	return &o.Months[len(o.Months)-1]
}

func (t *KindTotals) addDeposits(total DepositTotal) {
	if total.Kind == DepositKindZakat {
		t.ZakatMinor += total.AmountMinor
	} else {
		t.SadaqahMinor += total.AmountMinor
	}
}
