import { parseDate } from '@internationalized/date';
import * as fc from 'fast-check';

import { getZakatYear, listAnniversaryDates } from './zakatYear';

const FIRST_OF_RAMADAN = { month: 9, day: 1 };

describe('listAnniversaryDates', () => {
  test.each([
    [FIRST_OF_RAMADAN, '2025-01-01', '2025-03-01'],
    [{ month: 10, day: 1 }, '2026-01-01', '2026-03-20'],
    [FIRST_OF_RAMADAN, '2027-01-01', '2027-02-08'],
  ])('%j after %s is %s', (anniversary, fromDate, expectedDate) => {
    expect(listAnniversaryDates(anniversary, fromDate, 1)).toEqual([expectedDate]);
  });

  test('uses day 29 in the short Ramadan of 1446, and day 30 again in 1447', () => {
    expect(listAnniversaryDates({ month: 9, day: 30 }, '2025-01-01', 2)).toEqual([
      '2025-03-29',
      '2026-03-19',
    ]);
  });
});

describe('getZakatYear', () => {
  test.each([
    ['2027-02-07', 1],
    ['2027-02-08', 0],
    ['2027-02-09', 353],
  ])('on %s the next anniversary is %i days away', (today, expectedDayCount) => {
    expect(getZakatYear(FIRST_OF_RAMADAN, today).remainingDayCount).toBe(expectedDayCount);
  });

  test.each(['2026-09-01', '2027-02-07', '2027-02-09', '2027-07-01'])(
    '%s belongs to the nearest anniversary',
    (today) => {
      expect(getZakatYear(FIRST_OF_RAMADAN, today).dueDate).toBe('2027-02-08');
    },
  );

  test('puts every date in exactly one year', () => {
    const anniversaries = fc.record({
      month: fc.integer({ min: 1, max: 12 }),
      day: fc.integer({ min: 1, max: 30 }),
    });
    const addDays = (date, days) => parseDate(date).add({ days }).toString();

    fc.assert(
      fc.property(anniversaries, fc.nat(10_000), (anniversary, dayOffset) => {
        const date = addDays('2025-01-01', dayOffset);
        const { startDate, endDate } = getZakatYear(anniversary, date);
        const nextStartDate = addDays(endDate, 1);

        expect(startDate <= date && date <= endDate).toBe(true);
        expect(getZakatYear(anniversary, nextStartDate).startDate).toBe(nextStartDate);
      }),
    );
  });
});
