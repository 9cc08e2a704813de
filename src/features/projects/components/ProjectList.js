import { useNavigation } from '@react-navigation/native';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, FloatingButton, NoMatchState, QueryView } from '../../../components';
import { useRole } from '../../../store';
import { useProjects } from '../hooks/useProjects';
import { ProjectCard } from './ProjectCard';

/** Lists active projects and then closed ones: those of `clientId`, or those that match `searchText`. */
export function ProjectList({ clientId, searchText = '' }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { isAdmin } = useRole();
  const query = useProjects({ clientId, query: searchText });
  const openForm = () => navigation.navigate('ProjectForm', { clientId });

  const emptyState = searchText ? (
    <NoMatchState query={searchText} />
  ) : (
    <EmptyState
      icon={FolderKanban}
      title={t('empty.title')}
      message={isAdmin ? t('empty.message') : t('empty.askAdmin')}
      actionLabel={t('newProject')}
      onAction={isAdmin && openForm}
    />
  );
  return (
    <QueryView query={query}>
      {(projects) => (
        <>
          <CardList
            data={projects}
            query={query}
            renderItem={({ item }) => <ProjectCard project={item} hasClientName={!clientId} />}
            emptyState={emptyState}
          />
          {isAdmin && projects.length > 0 && (
            <FloatingButton icon={Plus} label={t('newProject')} onPress={openForm} />
          )}
        </>
      )}
    </QueryView>
  );
}
