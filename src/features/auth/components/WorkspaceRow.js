import Building2 from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListRow, Pill } from '../../../components';
import { workspaceSelected } from '../../../store';
import { findRunningEntry, selectDataOfWorkspace } from '../../../sync';
import { useTheme } from '../../../theme';

function selectRunningTaskTitle(state, { id, memberId }) {
  const entries = Object.values(selectDataOfWorkspace(state, id).timeEntries);
  return findRunningEntry(entries.filter((entry) => entry.memberId === memberId))?.taskTitle;
}

export function WorkspaceRow({ membership, onSelect }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isCurrent = useSelector((state) => state.session.workspaceId === membership.id);
  const runningTaskTitle = useSelector((state) => selectRunningTaskTitle(state, membership));

  function selectWorkspace() {
    onSelect?.();
    dispatch(workspaceSelected(membership.id));
  }

  return (
    <ListRow
      icon={Building2}
      tone="brand"
      title={membership.name}
      subtitle={[t(`roles.${membership.role}`), runningTaskTitle].filter(Boolean).join(' · ')}
      aria-selected={isCurrent}
      trailing={
        isCurrent || runningTaskTitle ? (
          <>
            {runningTaskTitle && <Pill tone="brand" icon={Timer} label={t('timerRunning')} />}
            {isCurrent && <Check size={20} color={colors.brandText} />}
          </>
        ) : undefined
      }
      onPress={selectWorkspace}
    />
  );
}
