import Building2 from 'lucide-react-native/icons/building-2';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Network from 'lucide-react-native/icons/network';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Divider,
  FeatureSlot,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  Hero,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
} from '../../../components';
import { useMembership } from '../../../store';
import { useDirectory } from '../../../sync';
import { DeleteWorkspaceSheet } from '../components/DeleteWorkspaceSheet';
import { useInvitations } from '../hooks/useAdministration';

export function AdministrationScreen({ navigation }) {
  const { t } = useTranslation('administration');
  const workspace = useMembership();
  const { members, departments } = useDirectory();
  const invitationCount = useInvitations().data?.length;
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const summary = [
    t('memberCount', { count: members.filter((member) => member.active).length }),
    t('departmentCount', { count: departments.length }),
  ];

  return (
    <Screen
      title={t('title')}
      floatingButton={
        <FloatingButton
          icon={UserPlus}
          label={t('people:invite')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      <ScrollBody contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}>
        <Hero>
          <AppText variant="display" color="onFill" numberOfLines={2}>
            {workspace.name}
          </AppText>
          {members.length > 0 && (
            <AppText variant="item" color="onFill">
              {summary.join(' · ')}
            </AppText>
          )}
        </Hero>
        <SectionHeader variant="overline" title={t('team')} />
        <RowGroup>
          <ListRow
            icon={Users}
            tone="violet"
            title={t('members.title')}
            subtitle={t('members.description')}
            onPress={() => navigation.navigate('Members')}
          />
          <ListRow
            icon={MailPlus}
            tone="amber"
            title={t('invitations.title')}
            subtitle={t('invitations.description')}
            value={invitationCount}
            onPress={() => navigation.navigate('Invitations')}
          />
          <ListRow
            icon={Network}
            tone="sky"
            title={t('departments.title')}
            subtitle={t('departments.description')}
            onPress={() => navigation.navigate('Departments')}
          />
        </RowGroup>
        <SectionHeader variant="overline" title={t('drawer.company')} />
        <RowGroup>
          <>
            <ListRow
              icon={Building2}
              tone="brand"
              title={t('workspace.title')}
              subtitle={t('workspace.description')}
              onPress={() => navigation.navigate('EditWorkspace')}
            />
            <FeatureSlot name="administrationRows" separator={<Divider />} />
          </>
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={Trash2}
            tone="red"
            title={t('deletion.open')}
            titleColor="danger"
            onPress={() => setIsDeletionOpen(true)}
          />
        </RowGroup>
      </ScrollBody>
      {isDeletionOpen && <DeleteWorkspaceSheet onClose={() => setIsDeletionOpen(false)} />}
    </Screen>
  );
}
