import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  buildRules,
  ChipBar,
  createSubmitHandler,
  Divider,
  DurationField,
  FeatureSlot,
  ListRow,
  Sheet,
  showToast,
  SubmitButton,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { planTask, unplanTask, useDirectoryRecord, useTask } from '../../../sync';

const PRESET_MINUTES = [15, 30, 60, 120, 240];

export function PlanItemSheet({ item, onClose }) {
  const { t } = useTranslation('myDay');
  const { formatDuration } = useFormat();
  const dispatch = useDispatch();
  const task = useTask(item.taskId);
  const board = useDirectoryRecord('boards', task.boardId);
  const form = useForm({ defaultValues: { plannedMin: item.plannedMin } });

  function savePlannedTime({ plannedMin }) {
    dispatch(planTask(task, plannedMin));
    onClose();
  }

  function removeFromToday() {
    onClose();
    dispatch(unplanTask(task));
    showToast(t('removed'), {
      action: { label: t('undo'), onPress: () => dispatch(planTask(task, item.plannedMin)) },
    });
  }

  return (
    <Sheet title={task.title} subtitle={board?.name} onClose={onClose}>
      <DurationField
        control={form.control}
        name="plannedMin"
        rules={buildRules('DayPlanItemUpdate', 'plannedMin', {
          isRequired: true,
          formatLimit: formatDuration,
        })}
        label={t('plannedTime')}
        onSubmitEditing={createSubmitHandler(form, savePlannedTime)}
      />
      <ChipBar
        isOnSurface
        options={PRESET_MINUTES.map((minutes) => ({ value: minutes, label: formatDuration(minutes) }))}
        value={item.plannedMin}
        onChange={(plannedMin) => savePlannedTime({ plannedMin })}
      />
      <SubmitButton form={form} onSubmit={savePlannedTime} label={t('save')} />
      <Divider />
      <View>
        <FeatureSlot name="planItemActions" taskId={task.id} onClose={onClose} />
        <ListRow
          icon={CalendarMinus}
          tone="red"
          title={t('removeFromToday')}
          titleColor="danger"
          trailing={null}
          onPress={removeFromToday}
        />
      </View>
    </Sheet>
  );
}
