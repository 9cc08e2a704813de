import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ChipBar, EmptyState, IconButton, Screen, SearchField } from '../../../components';
import { useSearchText } from '../../../lib/useSearchText';
import { useRole } from '../../../store';
import { useDirectory } from '../../../sync';
import { MemberList } from '../components/MemberList';

export function PeopleScreen({ navigation, route }) {
  const { t } = useTranslation('people');
  const { isAdmin } = useRole();
  const { departments } = useDirectory();
  const { searchText: query, fieldProps } = useSearchText();
  const departmentId = departments.find(({ id }) => id === route.params?.departmentId)?.id;
  const openInvitationForm = () => navigation.navigate('Invite', { departmentId });

  return (
    <Screen
      title={t('title')}
      actions={isAdmin && <IconButton icon={UserPlus} label={t('invite')} onPress={openInvitationForm} />}
      headerContent={
        <>
          <SearchField {...fieldProps} placeholder={t('searchPlaceholder')} />
          <ChipBar
            isOnSurface
            options={[
              { label: t('all') },
              ...departments.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={departmentId}
            onChange={(value) => navigation.setParams({ departmentId: value })}
          />
        </>
      }
    >
      <MemberList
        filter={{ query, departmentId }}
        onOpen={(memberId) => navigation.navigate('Profile', { memberId })}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('empty.title')}
            message={isAdmin ? t('empty.forAdmin') : t('empty.forMember')}
            actionLabel={t('invite')}
            onAction={isAdmin ? openInvitationForm : undefined}
          />
        }
      />
    </Screen>
  );
}
