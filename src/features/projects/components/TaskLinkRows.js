import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow } from '../../../components';
import { useDirectoryRecord } from '../../../sync';

function LinkRow({ icon, title, record, onPress }) {
  return (
    record && (
      <>
        <Divider />
        <ListRow icon={icon} title={title} value={record.name} onPress={onPress} />
      </>
    )
  );
}

/** The client and project rows of the task's detail card. */
export function TaskLinkRows({ task }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { clientId, projectId } = task;
  const client = useDirectoryRecord('clients', clientId);
  const project = useDirectoryRecord('projects', projectId);
  return (
    <>
      <LinkRow
        icon={Briefcase}
        title={t('client')}
        record={client}
        onPress={() => navigation.navigate('Client', { clientId })}
      />
      <LinkRow
        icon={FolderKanban}
        title={t('project')}
        record={project}
        onPress={() => navigation.navigate('Project', { projectId })}
      />
    </>
  );
}
