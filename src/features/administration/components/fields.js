import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { LANGUAGE_NAMES } from '../../../i18n';
import { useDirectory } from '../../../sync';

const ROLES = ['member', 'manager', 'admin'];
const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function RoleField({ control }) {
  const { t } = useTranslation('administration');
  const selectedRole = useWatch({ control, name: 'role' });
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    subtitle: t(`roleDescriptions.${role}`),
  }));
  return (
    <SelectField
      control={control}
      name="role"
      label={t('role')}
      hint={t(`roleDescriptions.${selectedRole}`)}
      options={options}
    />
  );
}

export function DepartmentField({ control }) {
  const { t } = useTranslation('administration');
  const options = useDirectory().departments.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      isClearable
      control={control}
      name="departmentId"
      label={t('people:department')}
      placeholder={t('noDepartment')}
      options={options}
    />
  );
}

export function LanguageField(fieldProps) {
  return <SelectField options={LANGUAGE_OPTIONS} {...fieldProps} />;
}
