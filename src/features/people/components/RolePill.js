import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';

export const ROLE_TONES = { member: 'grey', manager: 'blue', admin: 'violet' };

export function RolePill({ member }) {
  const { t } = useTranslation('people');
  return member.active ? (
    <Pill tone={ROLE_TONES[member.role]} label={t(`roles.${member.role}`)} />
  ) : (
    <Pill tone="red" label={t('deactivated')} />
  );
}
