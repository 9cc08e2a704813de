import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { showToast } from '../../../components';
import { pickChangedFields } from '../../../lib/pickChangedFields';
import { useMembership } from '../../../store';
import { createTask, selectRejections, updateTask, useDirectory, useTask } from '../../../sync';
import { DirectoryLoader } from '../components/DirectoryLoader';
import { TaskForm } from '../components/TaskForm';
import { TaskLoader } from '../components/TaskLoader';
import { TemplateChips } from '../components/TemplateChips';
import { filterTaskRejections, mergeRejectedFields, recreateTask } from '../lib/rejectedTask';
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

/** Creates a task from "Not saved" again, with whatever it referred to that is gone left empty. */
function RejectedTaskForm({ taskId }) {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { members, clients, projects } = useDirectory();
  const taskRejections = filterTaskRejections(useSelector(selectRejections), taskId);
  const fields = mergeRejectedFields(taskRejections);
  const boardId = useInitialBoardId(fields.boardId);
  const form = useForm({
    defaultValues: convertToFormValues({
      ...fields,
      boardId,
      performerId: members.find(({ id, active }) => active && id === fields.performerId)?.id,
      clientId: clients.find(({ id }) => id === fields.clientId)?.id,
      projectId: projects.find(({ id }) => id === fields.projectId)?.id,
    }),
  });

  function saveTask(values) {
    dispatch(recreateTask(taskId, taskRejections, normalizeFormValues(values)));
    navigation.goBack();
  }

  return <TaskForm form={form} title={t('newTask')} submitLabel={t('createTask')} onSubmit={saveTask} />;
}

/** `task` stays the version that the form was opened with, so a colleague's edit meanwhile conflicts. */
function EditTaskForm({ task }) {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: convertToFormValues(task) });

  function saveTask(values) {
    const changes = pickChangedFields(
      normalizeFormValues(values),
      normalizeFormValues(convertToFormValues(task)),
    );
    if (Object.keys(changes).length > 0) {
      dispatch(updateTask(task, changes));
    }
    navigation.goBack();
  }

  return <TaskForm form={form} task={task} title={t('editTask')} onSubmit={saveTask} />;
}

/**
 * Params: `taskId` to edit, or the `rejectedTaskId` of a creation in "Not saved";
 * otherwise an optional `boardId` and `initialValues` with any task fields.
 */
export function TaskFormScreen({ route }) {
  const { t } = useTranslation('tasks');
  const { taskId, rejectedTaskId, boardId, initialValues } = route.params ?? {};
  const task = useTask(taskId);
  // Kept even if the task is deleted meanwhile, so that the typed text reaches "Not saved".
  const [openedTask, setOpenedTask] = useState(task);
  if (task && !openedTask) {
    setOpenedTask(task);
  }

  if (rejectedTaskId) {
    return <RejectedTaskForm taskId={rejectedTaskId} />;
  }
  if (!taskId) {
    return (
      <DirectoryLoader title={t('newTask')}>
        <NewTaskForm boardId={boardId} initialValues={initialValues} />
      </DirectoryLoader>
    );
  }
  return openedTask ? (
    <EditTaskForm task={openedTask} />
  ) : (
    <TaskLoader taskId={taskId} title={t('editTask')}>
      {() => null}
    </TaskLoader>
  );
}
