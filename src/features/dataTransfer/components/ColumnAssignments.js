import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader, SwitchRow } from '../../../components';
import { assignField, COLUMN_FIELDS } from '../lib/columnFields';
import { ChoiceRow } from './ChoiceRow';

/** `layout` is `{columns, hasHeader}`, and `onChange` receives the one that changed. */
export function ColumnAssignments({ layout: { columns, hasHeader }, disabled, onChange }) {
  const { t } = useTranslation('dataTransfer');
  const options = COLUMN_FIELDS.map((field) => ({ value: field, label: t(`clients.fields.${field}`) }));
  const filledColumns = columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ heading, example }) => heading || example);
  return (
    <>
      <SectionHeader title={t('clients.columns')} />
      <RowGroup>
        <SwitchRow
          title={t('clients.hasHeader')}
          subtitle={t('clients.hasHeaderHint')}
          value={hasHeader}
          disabled={disabled}
          onChange={(value) => onChange({ hasHeader: value })}
        />
        {filledColumns.map(({ heading, example, field, index }) => (
          <ChoiceRow
            key={index}
            title={heading || t('clients.columnNumber', { number: index + 1 })}
            subtitle={example}
            options={options}
            value={field}
            isUnset={field === 'ignored'}
            disabled={disabled}
            onChange={(newField) => onChange({ columns: assignField(columns, index, newField) })}
          />
        ))}
      </RowGroup>
    </>
  );
}
