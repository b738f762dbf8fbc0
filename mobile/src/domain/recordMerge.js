/** Returns `records` with `changedRecords` replacing those of the same id; `isDeleted` removes one. */
export const mergeRecords = (records, changedRecords) => {
  const changedIds = new Set(changedRecords.map(record => record.id));
  return [
    ...records.filter(record => !changedIds.has(record.id)),
    ...changedRecords.filter(record => !record.isDeleted),
  ];
};
