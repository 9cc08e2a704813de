import { useNavigation } from '@react-navigation/native';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ActionSheet, showToast } from '../../../components';
import { deleteTask, planTask, restoreTask, selectIsPlannedToday, unplanTask } from '../../../sync';

export function TaskActionSheet({ task, onClose }) {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isPlanned = useSelector((state) => selectIsPlannedToday(state, task.id));

  function deleteWithUndo() {
    navigation.goBack();
    dispatch(deleteTask(task));
    showToast(t('deleted'), { action: { label: t('undo'), onPress: () => dispatch(restoreTask(task)) } });
  }

  return (
    <ActionSheet
      title={task.title}
      onClose={onClose}
      actions={[
        isPlanned
          ? { icon: CalendarMinus, label: t('removeFromToday'), onPress: () => dispatch(unplanTask(task)) }
          : { icon: Sun, label: t('addToToday'), onPress: () => dispatch(planTask(task)) },
        {
          icon: LayoutTemplate,
          label: t('templates.createTask'),
          onPress: () => navigation.navigate('TaskTemplates', { boardId: task.boardId }),
        },
        task.canDelete && {
          icon: Trash,
          label: t('deleteTask'),
          isDestructive: true,
          onPress: deleteWithUndo,
        },
      ]}
    />
  );
}
