import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, FloatingButton, QueryView, Screen } from '../../../components';
import { InvitationCard } from '../components/InvitationCard';
import { InvitationSheet } from '../components/InvitationSheet';
import { useInvitations } from '../hooks/useAdministration';

export function InvitationsScreen({ navigation }) {
  const { t } = useTranslation('administration');
  const query = useInvitations();
  const [editedInvitation, setEditedInvitation] = useState(null);
  const openForm = () => navigation.navigate('Invite');

  return (
    <Screen
      title={t('invitations.title')}
      floatingButton={
        query.data?.length > 0 && (
          <FloatingButton icon={UserPlus} label={t('people:invite')} onPress={openForm} />
        )
      }
    >
      <QueryView query={query}>
        {(invitations) => (
          <CardList
            data={invitations}
            query={query}
            renderItem={({ item }) => (
              <InvitationCard key={item.id} invitation={item} onEdit={() => setEditedInvitation(item)} />
            )}
            emptyState={
              <EmptyState
                icon={MailPlus}
                title={t('invitations.emptyTitle')}
                message={t('invitations.emptyMessage')}
                actionLabel={t('people:invite')}
                onAction={openForm}
              />
            }
          />
        )}
      </QueryView>
      {editedInvitation && (
        <InvitationSheet invitation={editedInvitation} onClose={() => setEditedInvitation(null)} />
      )}
    </Screen>
  );
}
