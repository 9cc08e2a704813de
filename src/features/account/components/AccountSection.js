import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListRow, RowGroup, SectionHeader } from '../../../components';
import { useMembership } from '../../../store';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { memberId } = useMembership();
  const email = useSelector((state) => state.session.email);
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  return (
    <>
      <SectionHeader variant="overline" title={t('title')} />
      <RowGroup>
        <ListRow
          icon={UserRound}
          tone="sky"
          title={t('myProfile')}
          subtitle={email}
          onPress={() => navigation.navigate('Profile', { memberId })}
        />
        <ListRow
          icon={KeyRound}
          tone="amber"
          title={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={UserX}
          tone="red"
          title={t('deletion.open')}
          titleColor="danger"
          onPress={() => setIsDeletionOpen(true)}
        />
      </RowGroup>
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </>
  );
}
