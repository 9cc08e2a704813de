import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton, Screen, ScrollBody, Segments } from '../../../components';
import {
  fetchTaskComments,
  fetchTaskEntries,
  getCommentsFetchName,
  getEntriesFetchName,
} from '../../../sync';
import { CommentComposer } from '../components/CommentComposer';
import { CommentList } from '../components/CommentList';
import { TaskActionSheet } from '../components/TaskActionSheet';
import { TaskDetails } from '../components/TaskDetails';
import { TaskFooter } from '../components/TaskFooter';
import { TaskLoader } from '../components/TaskLoader';
import { TaskSummary } from '../components/TaskSummary';
import { TimeEntryList } from '../components/TimeEntryList';
import { useTaskFetch } from '../hooks/useTaskFetch';
import { selectTaskEntries } from '../lib/selectors';

const appendCount = (label, count) => (count > 0 ? `${label} · ${count}` : label);

function LoadedTask({ task, initialTab = 'details', refetchTask }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const [tab, setTab] = useState(initialTab);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const entries = useSelector((state) => selectTaskEntries(state, task.id));
  const entriesFetch = useTaskFetch(task.id, fetchTaskEntries, getEntriesFetchName(task.id));
  const commentsFetch = useTaskFetch(task.id, fetchTaskComments, getCommentsFetchName(task.id));

  const actions = (
    <>
      {task.canEdit && (
        <IconButton
          icon={Pencil}
          label={t('editTask')}
          onPress={() => navigation.push('TaskForm', { taskId: task.id })}
        />
      )}
      <IconButton icon={EllipsisVertical} label={t('moreActions')} onPress={() => setIsMenuOpen(true)} />
    </>
  );
  const tabs = [
    { value: 'details', label: t('details') },
    { value: 'time', label: appendCount(t('time.title'), entries.length) },
    { value: 'comments', label: appendCount(t('comments.title'), task.commentCount) },
  ];

  return (
    <Screen
      title={t('task')}
      actions={actions}
      footer={tab === 'comments' ? <CommentComposer task={task} /> : <TaskFooter task={task} />}
    >
      <ScrollBody
        keyboardDismissMode="on-drag"
        onRefresh={() => Promise.all([refetchTask(), entriesFetch.refetch(), commentsFetch.refetch()])}
      >
        <TaskSummary task={task} showsDescription={tab === 'details'} />
        <Segments options={tabs} value={tab} onChange={setTab} />
        {tab === 'details' && <TaskDetails task={task} />}
        {tab === 'time' && <TimeEntryList task={task} entries={entries} entriesFetch={entriesFetch} />}
        {tab === 'comments' && <CommentList task={task} commentsFetch={commentsFetch} />}
      </ScrollBody>
      {isMenuOpen && <TaskActionSheet task={task} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

/** Params: `taskId`, and optionally the `tab` to show: "details", "time" or "comments". */
export function TaskScreen({ route }) {
  const { t } = useTranslation('tasks');
  const { taskId, tab } = route.params;
  return (
    <TaskLoader taskId={taskId} title={t('task')}>
      {(task, refetch) => (
        <LoadedTask key={`${taskId}:${tab}`} task={task} initialTab={tab} refetchTask={refetch} />
      )}
    </TaskLoader>
  );
}
