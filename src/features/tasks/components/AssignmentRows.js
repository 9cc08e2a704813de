// The rows of the task's detail card that open a picker for those who may edit the task.
import dayjs from 'dayjs';
import Flag from 'lucide-react-native/icons/flag';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListRow, MemberAvatar, OptionSheet } from '../../../components';
import { convertToCalendarDate } from '../../../domain/dates';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../runtime';
import { updateTask, useDirectoryRecord } from '../../../sync';
import { usePerformerOptions, useUnassignedOption } from '../hooks/usePerformerOptions';

/** The state of a picker for the field `name`. `saveValue` closes it and queues the value if it is new. */
function useFieldPicker(task, name) {
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    openPicker: task.canEdit ? () => setIsOpen(true) : undefined,
    closePicker: () => setIsOpen(false),
    saveValue(value) {
      setIsOpen(false);
      if (value !== task[name]) {
        dispatch(updateTask(task, { [name]: value }));
      }
    },
  };
}

export function PerformerRow({ task }) {
  const { t } = useTranslation('tasks');
  const performer = useDirectoryRecord('members', task.performerId);
  const unassignedOption = useUnassignedOption(null);
  const performerOptions = usePerformerOptions(task.performerId);
  const { isOpen, openPicker, closePicker, saveValue } = useFieldPicker(task, 'performerId');
  return (
    <>
      <ListRow
        icon={User}
        title={t('performer')}
        value={performer?.name ?? t('unassigned')}
        trailing={performer && <MemberAvatar memberId={performer.id} size={26} />}
        onPress={openPicker}
      />
      {isOpen && (
        <OptionSheet
          title={t('performer')}
          options={[unassignedOption, ...performerOptions]}
          value={task.performerId}
          onChange={saveValue}
          onClose={closePicker}
        />
      )}
    </>
  );
}

export function DeadlineRow({ task }) {
  const { t } = useTranslation('tasks');
  const { DatePicker } = useServices();
  const { formatWeekdayDate } = useFormat();
  const { isOpen, openPicker, closePicker, saveValue } = useFieldPicker(task, 'deadline');
  return (
    <>
      <ListRow
        icon={Flag}
        title={t('deadline')}
        value={task.deadline ? formatWeekdayDate(task.deadline) : t('noDeadline')}
        onPress={openPicker}
      />
      {isOpen && (
        <DatePicker
          title={t('deadline')}
          mode="date"
          value={dayjs(task.deadline ?? undefined).toDate()}
          onPick={(date) => saveValue(convertToCalendarDate(date))}
          onClose={closePicker}
        />
      )}
    </>
  );
}
