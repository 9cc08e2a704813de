import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showToast } from '../../../components';
import { pickChangedFields } from '../../../lib/pickChangedFields';
import { useMembership } from '../../../store';
import { createTask, updateTask, useDirectory, useTask } from '../../../sync';
import { TaskForm } from '../components/TaskForm';
import { TaskLoader } from '../components/TaskLoader';
import { TemplateChips } from '../components/TemplateChips';
import { convertToFormValues, normalizeFormValues } from '../lib/taskValues';

/** Prefers `boardId`, then a board of the member's department. */
function useInitialBoardId(boardId) {
  const { departmentId } = useMembership();
  const boards = useDirectory().boards.filter((board) => !board.archivedAt);
  const board =
    boards.find(({ id }) => id === boardId) ?? boards.find((other) => other.departmentId === departmentId);
  return (board ?? boards[0])?.id;
}

function NewTaskForm({ boardId, initialValues }) {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const initialBoardId = useInitialBoardId(boardId);
  const form = useForm({ defaultValues: convertToFormValues({ ...initialValues, boardId: initialBoardId }) });

  function saveTask(values) {
    const taskId = dispatch(createTask(normalizeFormValues(values)));
    navigation.goBack();
    showToast(t('created'), {
      action: { label: t('open'), onPress: () => navigation.navigate('Task', { taskId }) },
    });
  }

  return (
    <TaskForm form={form} title={t('newTask')} submitLabel={t('createTask')} onSubmit={saveTask}>
      {!initialValues?.title && <TemplateChips form={form} />}
    </TaskForm>
  );
}

/** `task` stays the version that the form was opened with, so a colleague's edit meanwhile conflicts. */
function EditTaskForm({ task }) {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: convertToFormValues(task) });

  function saveTask(values) {
    const changes = pickChangedFields(normalizeFormValues(values), task);
    if (Object.keys(changes).length > 0) {
      dispatch(updateTask(task, changes));
    }
    navigation.goBack();
  }

  return <TaskForm form={form} task={task} title={t('editTask')} onSubmit={saveTask} />;
}

/** Params: `taskId` to edit; otherwise an optional `boardId` and `initialValues` with any task fields. */
export function TaskFormScreen({ route }) {
  const { t } = useTranslation('tasks');
  const { taskId, boardId, initialValues } = route.params ?? {};
  const task = useTask(taskId);
  // Kept even if the task is deleted meanwhile, so that the typed text reaches "Not saved".
  const [openedTask, setOpenedTask] = useState(task);
  if (task && !openedTask) {
    setOpenedTask(task);
  }

  if (!taskId) {
    return <NewTaskForm boardId={boardId} initialValues={initialValues} />;
  }
  return openedTask ? (
    <EditTaskForm task={openedTask} />
  ) : (
    <TaskLoader taskId={taskId} title={t('editTask')}>
      {() => null}
    </TaskLoader>
  );
}
