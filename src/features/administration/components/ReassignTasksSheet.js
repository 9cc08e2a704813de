import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { IconTile, OptionSheet, showErrorToast, showToast, useMemberOptions } from '../../../components';
import { useReassignOpenTasks } from '../hooks/useAdministration';

export function ReassignTasksSheet({ member, onClose }) {
  const { t } = useTranslation('administration');
  const reassign = useReassignOpenTasks(member.id);
  const colleagueOptions = useMemberOptions().filter((option) => option.value !== member.id);

  function reassignTasks(performerId) {
    reassign.mutateAsync(performerId).then(() => showToast(t('reassignment.done')), showErrorToast);
  }

  return (
    <OptionSheet
      title={t('reassignment.title', { count: member.openTaskCount })}
      options={[
        ...colleagueOptions,
        { value: null, label: t('reassignment.nobody'), leading: <IconTile icon={UserX} tone="grey" /> },
      ]}
      onChange={reassignTasks}
      onClose={onClose}
    />
  );
}
