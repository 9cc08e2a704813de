import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Row, SelectField, Sheet } from '../../../components';
import { useDirectory } from '../../../sync';
import { usePerformerOptions, useUnassignedOption } from '../../tasks';
import { useTaskFilters } from '../hooks/useTaskFilters';
import { NO_FILTERS, UNASSIGNED } from '../lib/filters';

const convertToOption = ({ id, name }) => ({ value: id, label: name });

function useFilterOptions(filters) {
  const unassignedOption = useUnassignedOption(UNASSIGNED);
  const { departments, boards } = useDirectory();
  const performerOptions = usePerformerOptions(filters.performerId);
  return {
    performerId: [...performerOptions, unassignedOption],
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
