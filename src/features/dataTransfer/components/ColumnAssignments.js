import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '../../../components';
import { assignField, COLUMN_FIELDS } from '../lib/columnFields';
import { ChoiceRow } from './ChoiceRow';

export function ColumnAssignments({ columns, disabled, onChange }) {
  const { t } = useTranslation('dataTransfer');
  const options = COLUMN_FIELDS.map((field) => ({ value: field, label: t(`clients.fields.${field}`) }));
  const filledColumns = columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ heading, example }) => heading || example);
  return (
    <>
      <SectionHeader title={t('clients.columns')} />
      <RowGroup>
        {filledColumns.map(({ heading, example, field, index }) => (
          <ChoiceRow
            key={index}
            title={heading || t('clients.columnNumber', { number: index + 1 })}
            subtitle={example}
            options={options}
            value={field}
            isUnset={field === 'ignored'}
            disabled={disabled}
            onChange={(newField) => onChange(assignField(columns, index, newField))}
          />
        ))}
      </RowGroup>
    </>
  );
}
