/** Returns records ordered by the RFC 3339 timestamp in timeField, newest first. */
export function sortNewestFirst(records, timeField = 'createdAt') {
  return records
    .map((record) => ({ record, time: Date.parse(record[timeField]) }))
    .sort((first, second) => second.time - first.time)
    .map(({ record }) => record);
}
