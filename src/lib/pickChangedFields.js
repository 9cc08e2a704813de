/** Returns the entries of `values` that differ from those of `record`, for a PATCH. */
export function pickChangedFields(values, record) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name])),
  );
}
