import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  FeatureSlot,
  Notice,
  QueryView,
  RowGroup,
  ScrollBody,
  SectionHeader,
  SkeletonGroup,
  Skeleton,
} from '../../../components';
import { radii } from '../../../theme';
import { ProjectCard, useProjects } from '../../projects';
import { useContacts } from '../hooks/useClients';
import { ContactRow } from './ContactRow';

function TextCard({ text, placeholder }) {
  return (
    <Card>
      <AppText selectable color={text ? 'body' : 'muted'}>
        {text || placeholder}
      </AppText>
    </Card>
  );
}

export function ClientOverview({ client, onRefresh }) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const clientId = client.id;
  const contactsQuery = useContacts(clientId);
  const projectsQuery = useProjects({ clientId, status: 'active' });
  const billingLines = [
    client.legalName,
    client.address,
    client.taxId && `${t('invoices:party.taxId')}: ${client.taxId}`,
  ];
  const editAction = client.canEdit && {
    actionLabel: t('edit'),
    actionIcon: Pencil,
    onAction: () => navigation.navigate('ClientForm', { clientId }),
  };
  const contactsSkeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={76} radius={radii.card} />
    </SkeletonGroup>
  );

  const renderContacts = (contacts) =>
    contacts.length === 0 ? (
      <TextCard placeholder={t('contacts.empty')} />
    ) : (
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowGroup>
    );
  const renderProjects = (projects) =>
    projects.length > 0 && (
      <>
        <SectionHeader title={t('activeProjects')} />
        {projects.map((project) => (
          <ProjectCard key={project.id} project={project} />
        ))}
      </>
    );

  return (
    <ScrollBody
      contentContainerStyle={styles.content}
      onRefresh={() => Promise.all([onRefresh(), contactsQuery.refetch(), projectsQuery.refetch()])}
    >
      {client.isArchived && (
        <Notice icon={Archive} title={t('archivedNotice.title')} message={t('archivedNotice.message')} />
      )}
      <SectionHeader
        title={t('contacts.title')}
        actionLabel={t('contacts.add')}
        onAction={() => navigation.navigate('ContactForm', { clientId })}
      />
      <QueryView query={contactsQuery} skeleton={contactsSkeleton}>
        {renderContacts}
      </QueryView>
      <FeatureSlot name="clientActions" clientId={clientId} />
      <SectionHeader title={t('notes')} {...editAction} />
      <TextCard text={client.notes} placeholder={client.canEdit ? t('noNotes') : t('noNotesAskAdmin')} />
      <QueryView query={projectsQuery} skeleton={null}>
        {renderProjects}
      </QueryView>
      <SectionHeader title={t('billingDetails')} {...editAction} />
      <TextCard text={billingLines.filter(Boolean).join('\n')} placeholder={t('noBillingDetails')} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 6 }, skeleton: { padding: 0, paddingTop: 0 } });
