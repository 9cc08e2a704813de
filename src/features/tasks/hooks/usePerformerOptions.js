import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { IconTile, useMemberOptions } from '../../../components';
import { useMembership } from '../../../store';

/** Returns the members as options, the signed-in one first. `performerId` stays even if deactivated. */
export function usePerformerOptions(performerId) {
  const { t } = useTranslation('tasks');
  const { memberId } = useMembership();
  const options = useMemberOptions([performerId]);
  return [
    ...options.filter(({ value }) => value === memberId).map((option) => ({ ...option, subtitle: t('you') })),
    ...options.filter(({ value }) => value !== memberId),
  ];
}

/** Returns the option that stands for no performer, with `value`. */
export function useUnassignedOption(value) {
  const { t } = useTranslation('tasks');
  return { value, label: t('unassigned'), leading: <IconTile icon={UserX} tone="grey" /> };
}
