import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { buildRules, FormScreen, REQUIRED, SelectField, TextField } from '../../../components';
import { FIRST_COLUMN_KEY, LAST_COLUMN_KEY } from '../../../domain/columns';
import { useMembership } from '../../../store';
import { createBoard, updateBoard, useDirectory } from '../../../sync';
import { DirectoryLoader } from '../../tasks';
import { BoardLoader } from '../components/BoardLoader';
import { ColumnsField } from '../components/ColumnsField';
import { selectBoardTasks, selectLoadedBoard } from '../lib/selectors';

const DEFAULT_COLUMN_KEYS = [FIRST_COLUMN_KEY, 'in_progress', 'review', LAST_COLUMN_KEY];

function BoardForm({ currentBoard }) {
  const { t } = useTranslation('boards');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { departmentId } = useMembership();
  const { departments } = useDirectory();
  // The version that the form was opened with, so that a colleague's edit meanwhile conflicts.
  const [board] = useState(currentBoard);
  const tasks = useSelector((state) => selectBoardTasks(state, board?.id));
  const isLoaded = useSelector((state) => !board || selectLoadedBoard(state, board.id) !== undefined);
  const form = useForm({
    defaultValues: {
      name: board?.name ?? '',
      departmentId:
        board?.departmentId ?? departmentId ?? (departments.length === 1 ? departments[0].id : null),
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
        autoFocus={!board}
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
    </FormScreen>
  );
}

/** Params: the `boardId` to edit, if any. */
export function BoardFormScreen({ route }) {
  const { t } = useTranslation('boards');
  const boardId = route.params?.boardId;
  return boardId ? (
    <BoardLoader boardId={boardId} title={t('editBoard')}>
      {(board) => <BoardForm currentBoard={board} />}
    </BoardLoader>
  ) : (
    <DirectoryLoader title={t('newBoard')}>
      <BoardForm />
    </DirectoryLoader>
  );
}
