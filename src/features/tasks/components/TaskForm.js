import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FeatureSlot, FormScreen, REQUIRED, SelectField } from '../../../components';
import { FIRST_COLUMN_KEY } from '../../../domain/columns';
import { useDirectory, useDirectoryRecord } from '../../../sync';
import { usePerformerOptions } from '../hooks/usePerformerOptions';
import { ChecklistField, EstimateField, TitleAndDescriptionFields } from './ContentFields';

function BoardAndColumnFields({ form, currentBoardId }) {
  const { t } = useTranslation('tasks');
  const { control, getValues, setValue } = form;
  const { boards, departments } = useDirectory();
  const columns = useDirectoryRecord('boards', useWatch({ control, name: 'boardId' }))?.columns;
  const boardOptions = boards
    .filter((board) => !board.archivedAt || board.id === currentBoardId)
    .map((board) => ({
      value: board.id,
      label: board.name,
      subtitle: departments.find(({ id }) => id === board.departmentId)?.name,
    }));

  useEffect(() => {
    if (columns && !columns.some(({ key }) => key === getValues('status'))) {
      setValue('status', FIRST_COLUMN_KEY);
    }
  }, [columns, getValues, setValue]);

  return (
    <>
      <SelectField
        control={control}
        name="boardId"
        rules={REQUIRED}
        label={t('board')}
        hint={boardOptions.length === 0 && t('form.noBoard')}
        options={boardOptions}
      />
      <SelectField
        control={control}
        name="status"
        label={t('column')}
        options={columns?.map(({ key, title }) => ({ value: key, label: title })) ?? []}
        disabled={!columns}
      />
    </>
  );
}

/** `task` is the task being edited, if any. `children` go above the fields. */
export function TaskForm({ form, task, children, ...screenProps }) {
  const { t } = useTranslation('tasks');
  const { control } = form;
  const performerOptions = usePerformerOptions(task?.performerId);

  return (
    <FormScreen form={form} worksOffline {...screenProps}>
      {children}
      <TitleAndDescriptionFields control={control} autoFocus={form.formState.defaultValues.title === ''} />
      <BoardAndColumnFields form={form} currentBoardId={task?.boardId} />
      <SelectField
        control={control}
        name="performerId"
        label={t('performer')}
        placeholder={t('unassigned')}
        options={performerOptions}
        isClearable
      />
      <DateField
        control={control}
        name="deadline"
        label={t('deadline')}
        placeholder={t('noDeadline')}
        isClearable
      />
      <EstimateField control={control} />
      <FeatureSlot name="taskFormFields" form={form} task={task} />
      <ChecklistField control={control} />
    </FormScreen>
  );
}
