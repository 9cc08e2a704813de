import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import {
  AppText,
  DateTimeField,
  ErrorState,
  FormScreen,
  IconButton,
  Screen,
  SwitchField,
  useConfirm,
} from '../../../components';
import { calculateMinutes } from '../../../domain/minutes';
import { useFormat } from '../../../i18n/useFormat';
import { pickChangedFields } from '../../../lib/pickChangedFields';
import { createEntry, deleteEntry, selectWorkspaceData, updateEntry } from '../../../sync';
import { TaskLoader } from '../components/TaskLoader';

function buildDefaultValues(entry) {
  const now = dayjs().startOf('minute');
  const lastHour = {
    startedAt: now.subtract(1, 'hour').toISOString(),
    stoppedAt: now.toISOString(),
    billable: true,
  };
  const { startedAt, stoppedAt, billable } = entry ?? lastHour;
  return { startedAt, stoppedAt, billable };
}

/** Edits `entry`, or adds time to `task`. */
function TimeEntryForm({ task, entry }) {
  const { t } = useTranslation('tasks');
  const { formatDuration } = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const taskTitle = entry?.taskTitle ?? task.title;
  const form = useForm({ defaultValues: buildDefaultValues(entry) });
  const { control } = form;
  const [startedAt, stoppedAt] = useWatch({ control, name: ['startedAt', 'stoppedAt'] });
  const duration = formatDuration(calculateMinutes(Date.parse(startedAt), Date.parse(stoppedAt)));
  const validateEnd = (value, values) =>
    Date.parse(value) >= Date.parse(values.startedAt) || t('errors:before_start');

  function saveEntry(values) {
    if (!entry) {
      dispatch(createEntry(task, values));
    } else if (Object.keys(pickChangedFields(values, entry)).length > 0) {
      dispatch(updateEntry(entry, pickChangedFields(values, entry)));
    }
    navigation.goBack();
  }

  async function confirmDeletion() {
    const message = t('time.deleteMessage', { duration: formatDuration(entry.minutes), title: taskTitle });
    if (await confirm({ title: t('time.deletePrompt'), message, confirmLabel: t('delete') })) {
      dispatch(deleteEntry(entry));
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      form={form}
      worksOffline
      title={entry ? t('time.edit') : t('time.add')}
      actions={
        entry && <IconButton icon={Trash} color="danger" label={t('time.delete')} onPress={confirmDeletion} />
      }
      onSubmit={saveEntry}
    >
      <AppText variant="title">{taskTitle}</AppText>
      <DateTimeField
        control={control}
        name="startedAt"
        rules={{ deps: ['stoppedAt'] }}
        label={t('time.start')}
      />
      <DateTimeField
        control={control}
        name="stoppedAt"
        rules={{ validate: validateEnd }}
        label={t('time.end')}
        hint={t('time.duration', { duration })}
      />
      <SwitchField
        control={control}
        name="billable"
        label={t('time.billable')}
        hint={t('time.billableHint')}
      />
    </FormScreen>
  );
}

/** Params: `taskId`, and the `entryId` to edit, if any. */
export function TimeEntryFormScreen({ route }) {
  const { t } = useTranslation('tasks');
  const store = useStore();
  const { taskId, entryId } = route.params;
  // An entry needs no task, so that time on a deleted one can be corrected too.
  const [entry] = useState(() => selectWorkspaceData(store.getState()).timeEntries[entryId]);

  if (entry) {
    return <TimeEntryForm entry={entry} />;
  }
  if (entryId) {
    return (
      <Screen title={t('time.edit')}>
        <ErrorState error={{ code: 'not_found' }} />
      </Screen>
    );
  }
  return (
    <TaskLoader taskId={taskId} title={t('time.title')}>
      {(task) => <TimeEntryForm task={task} />}
    </TaskLoader>
  );
}
