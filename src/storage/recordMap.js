/** A small map under one key, so that start-up finds its entries without a scan. */
export function createRecordMap(records, key) {
  function omitEntries(map, ids) {
    if (!map || !ids.some(id => id in map)) {
      return map;
    }
    const entries = Object.entries(map).filter(([id]) => !ids.includes(id));
    return entries.length > 0 ? Object.fromEntries(entries) : null;
  }

  return {
    readEntries: async () =>
      Object.values((await records.readRecord(key)) ?? {}),
    writeEntry: (id, entry) =>
      records.updateRecord(key, map => ({...map, [id]: entry})),
    removeEntries: ids =>
      records.updateRecord(key, map => omitEntries(map, ids)),
  };
}
