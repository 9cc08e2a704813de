import openApiDocument from '../../../../server/openapi.json';
import { assignField, COLUMN_FIELDS } from './columnFields';

const columns = [{ field: 'client' }, { field: 'contact' }, { field: 'ignored' }];
const listFields = (assignedColumns) => assignedColumns.map((column) => column.field);

test('the client field moves to the column that it is assigned to', () => {
  expect(listFields(assignField(columns, 2, 'client'))).toEqual(['ignored', 'contact', 'client']);
});

test('two columns can both hold the contact name', () => {
  expect(listFields(assignField(columns, 2, 'contact'))).toEqual(['client', 'contact', 'contact']);
});

test('the app offers every field that the server accepts', () => {
  expect(new Set(COLUMN_FIELDS)).toEqual(new Set(openApiDocument.components.schemas.ColumnField.enum));
});
