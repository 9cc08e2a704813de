export const COLUMN_FIELDS = [
  'ignored',
  'client',
  'contact',
  'phone',
  'email',
  'position',
  'notes',
  'legal_name',
  'tax_id',
  'address',
  'archived',
];

// The server joins the values of several columns with one of these fields.
const JOINABLE_FIELDS = ['contact', 'phone', 'notes'];

/** Assigns `field` to the column at `columnIndex`, and takes it from any other unless it is joinable. */
export function assignField(columns, columnIndex, field) {
  return columns.map((column, index) => {
    if (index === columnIndex) {
      return { ...column, field };
    }
    const isReplaced = column.field === field && !JOINABLE_FIELDS.includes(field);
    return isReplaced ? { ...column, field: 'ignored' } : column;
  });
}
