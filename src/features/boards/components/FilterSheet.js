import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Row, SelectField, Sheet, useMemberOptions } from '../../../components';
import { useMembership } from '../../../store';
import { useDirectory } from '../../../sync';
import { useTaskFilters } from '../hooks/useTaskFilters';
import { NO_FILTERS, UNASSIGNED } from '../lib/filters';

const convertToOption = ({ id, name }) => ({ value: id, label: name });

function useFilterOptions(filters) {
  const { t } = useTranslation('tasks');
  const { memberId } = useMembership();
  const { departments, boards } = useDirectory();
  const memberOptions = useMemberOptions([filters.performerId]);
  return {
    performerId: [
      ...memberOptions.filter(({ value }) => value === memberId),
      ...memberOptions.filter(({ value }) => value !== memberId),
      { value: UNASSIGNED, label: t('unassigned') },
    ],
    departmentId: departments.map(convertToOption),
    boardId: boards
      .filter(({ id, archivedAt }) => !archivedAt || id === filters.boardId)
      .map(convertToOption),
  };
}

/** Edits the stored filters called `names`. */
export function FilterSheet({ names, onClose }) {
  const { t } = useTranslation('boards');
  const [filters, setFilters] = useTaskFilters();
  const options = useFilterOptions(filters);
  const form = useForm({ defaultValues: filters });

  function applyFilters(values) {
    setFilters({ ...filters, ...Object.fromEntries(names.map((name) => [name, values[name]])) });
    onClose();
  }

  return (
    <Sheet title={t('filters.title')} subtitle={t('filters.subtitle')} onClose={onClose}>
      {names.map((name) => (
        <SelectField
          key={name}
          control={form.control}
          name={name}
          label={t(`filters.labels.${name}`)}
          placeholder={t(`filters.placeholders.${name}`)}
          options={options[name]}
          isClearable
        />
      ))}
      <Row gap={10}>
        <Button variant="neutral" label={t('filters.reset')} onPress={() => applyFilters(NO_FILTERS)} />
        <Button
          label={t('filters.apply')}
          onPress={() => applyFilters(form.getValues())}
          style={{ flex: 1 }}
        />
      </Row>
    </Sheet>
  );
}
