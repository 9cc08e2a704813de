import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  buildRules,
  Button,
  FormScreen,
  REQUIRED,
  SelectField,
  showToast,
  TextField,
} from '../../../components';
import { FIRST_COLUMN_KEY, LAST_COLUMN_KEY } from '../../../domain/columns';
import { useMembership } from '../../../store';
import { createBoard, updateBoard, useDirectory, useDirectoryRecord } from '../../../sync';
import { ColumnsField } from '../components/ColumnsField';
import { selectBoardTasks, selectLoadedBoard } from '../lib/selectors';

const DEFAULT_COLUMN_KEYS = [FIRST_COLUMN_KEY, 'in_progress', 'review', LAST_COLUMN_KEY];

function ArchiveButton({ board, onDone }) {
  const { t } = useTranslation('boards');
  const dispatch = useDispatch();
  const isArchived = Boolean(board.archivedAt);
  const setArchived = (value) => dispatch(updateBoard(board, { isArchived: value }));

  function toggleArchived() {
    setArchived(!isArchived);
    showToast(isArchived ? t('restored') : t('archived'), {
      action: { label: t('undo'), onPress: () => setArchived(isArchived) },
    });
    onDone();
  }

  return (
    <Button
      variant="neutral"
      icon={isArchived ? ArchiveRestore : Archive}
      label={isArchived ? t('restore') : t('archive')}
      onPress={toggleArchived}
    />
  );
}

/** Params: the `boardId` to edit, if any. */
export function BoardFormScreen({ navigation, route }) {
  const { t } = useTranslation('boards');
  const dispatch = useDispatch();
  const { departmentId } = useMembership();
  const { departments } = useDirectory();
  const [board] = useState(useDirectoryRecord('boards', route.params?.boardId));
  const tasks = useSelector((state) => selectBoardTasks(state, board?.id));
  const isLoaded = useSelector((state) => !board || selectLoadedBoard(state, board.id) !== undefined);
  const form = useForm({
    defaultValues: {
      name: board?.name ?? '',
      departmentId: board?.departmentId ?? departmentId,
      columns:
        board?.columns ?? DEFAULT_COLUMN_KEYS.map((key) => ({ key, title: t(`defaultColumns.${key}`) })),
      taskDestinations: {},
    },
  });

  function saveBoard({ taskDestinations, ...values }) {
    const columns = values.columns.map(({ key, title }) => ({ key, title: title.trim() }));
    const fields = { ...values, name: values.name.trim(), columns };
    if (board) {
      dispatch(updateBoard(board, { ...fields, taskDestinations }));
    } else {
      dispatch(createBoard(fields));
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      worksOffline
      title={board ? t('editBoard') : t('newBoard')}
      submitLabel={board ? t('save') : t('createBoard')}
      onSubmit={saveBoard}
    >
      <TextField
        control={form.control}
        name="name"
        rules={buildRules('BoardCreate', 'name')}
        label={t('name')}
      />
      <SelectField
        control={form.control}
        name="departmentId"
        rules={REQUIRED}
        label={t('filters.labels.departmentId')}
        hint={departments.length === 0 && t('noDepartment')}
        options={departments.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ColumnsField form={form} hasTasks={(key) => !isLoaded || tasks.some((task) => task.status === key)} />
      {board && <ArchiveButton board={board} onDone={() => navigation.goBack()} />}
    </FormScreen>
  );
}
