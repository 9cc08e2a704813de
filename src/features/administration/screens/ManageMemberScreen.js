import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildRules,
  FormLoader,
  FormScreen,
  ListRow,
  MemberAvatar,
  showToast,
  TextField,
  useConfirm,
} from '../../../components';
import { useMembership } from '../../../store';
import { useMemberForEditing } from '../../people';
import { DepartmentField, RoleField } from '../components/fields';
import { MemberAccess } from '../components/MemberAccess';
import { useUpdateMember } from '../hooks/useAdministration';

function MemberForm({ member }) {
  const { t } = useTranslation('administration');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOwnRecord = useMembership().memberId === member.id;
  const updateMember = useUpdateMember(member.id);
  const { role, departmentId, position } = member;
  const form = useForm({ defaultValues: { role, departmentId, position: position ?? '' } });
  const [version, setVersion] = useState(member.updatedAt);

  function confirmDemotion() {
    return confirm({
      title: t('demotion.title'),
      message: t('demotion.message'),
      confirmLabel: t('demotion.confirm'),
    });
  }

  async function saveMember(values) {
    if (isOwnRecord && values.role !== 'admin' && !(await confirmDemotion())) {
      return;
    }
    await updateMember.mutateAsync({
      ...values,
      position: values.position.trim() || null,
      updatedAt: version,
    });
    showToast(t('saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('people:manage')} form={form} onSubmit={saveMember}>
      <ListRow
        leading={<MemberAvatar memberId={member.id} name={member.name} size={52} />}
        title={member.name}
        subtitle={member.active ? member.email : `${t('people:deactivated')} · ${member.email}`}
      />
      <RoleField control={form.control} />
      <DepartmentField control={form.control} />
      <TextField
        control={form.control}
        name="position"
        rules={buildRules('MemberUpdate', 'position')}
        label={t('people:position')}
      />
      {!isOwnRecord && (
        <MemberAccess member={member} version={version} onSaved={({ updatedAt }) => setVersion(updatedAt)} />
      )}
    </FormScreen>
  );
}

export function ManageMemberScreen({ route }) {
  const { t } = useTranslation('people');
  const query = useMemberForEditing(route.params.memberId);
  return (
    <FormLoader title={t('manage')} query={query}>
      {(member) => <MemberForm member={member} />}
    </FormLoader>
  );
}
