import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, Screen, SearchField, Segments } from '../../../components';
import { useSearchText } from '../../../lib/useSearchText';
import { MemberList } from '../../people';

export function MembersScreen({ navigation }) {
  const { t } = useTranslation('administration');
  const [status, setStatus] = useState('active');
  const { searchText: query, fieldProps } = useSearchText();
  const options = ['active', 'deactivated'].map((value) => ({ value, label: t(`members.${value}`) }));

  return (
    <Screen
      title={t('members.title')}
      actions={
        <IconButton
          icon={UserPlus}
          label={t('people:invite')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
      headerContent={
        <>
          <SearchField {...fieldProps} placeholder={t('people:searchPlaceholder')} />
          <Segments options={options} value={status} onChange={setStatus} />
        </>
      }
    >
      <MemberList
        key={status}
        filter={{ query, active: status === 'active' }}
        onOpen={(memberId) => navigation.navigate('ManageMember', { memberId })}
        emptyState={
          <EmptyState icon={UserX} title={t('members.emptyTitle')} message={t('members.emptyMessage')} />
        }
      />
    </Screen>
  );
}
