/** Returns the distinct currencies of records, in alphabetical order. */
export function listCurrencies(records) {
  return [...new Set(records.map((record) => record.currency))].sort();
}

/** Sums `amountMinor` over the records that are in currency. */
export function sumAmounts(records, currency) {
  return records
    .filter((record) => record.currency === currency)
    .reduce((totalMinor, record) => totalMinor + record.amountMinor, 0);
}
