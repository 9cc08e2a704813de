import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ActionSheet, showErrorToast, showToast, useConfirm } from '../../../components';
import { useIsOnline } from '../../../store';
import { useDeleteProject, useSaveProject } from '../hooks/useProjects';

export function ProjectActionSheet({ project, onClose }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const disabled = !useIsOnline();
  const { mutateAsync: saveProject } = useSaveProject();
  const { mutateAsync: deleteProject } = useDeleteProject();
  const { clientId, name } = project;
  const isClosed = project.status === 'closed';
  const isUnused = project.taskCount === 0 && project.loggedMinutes === 0;

  function toggleClosed({ id, updatedAt, status }) {
    const newStatus = status === 'closed' ? 'active' : 'closed';
    const announceChange = (savedProject) =>
      showToast(newStatus === 'closed' ? t('closed') : t('reopened'), {
        action: { label: t('undo'), onPress: () => toggleClosed(savedProject) },
      });
    saveProject({ id, updatedAt, status: newStatus }).then(announceChange, showErrorToast);
  }

  async function confirmDeletion() {
    if (await confirm({ title: t('deleteTitle', { name }), confirmLabel: t('delete') })) {
      deleteProject(project.id).then(() => navigation.goBack(), showErrorToast);
    }
  }

  const actions = [
    clientId && {
      icon: Briefcase,
      label: t('openClient'),
      onPress: () => navigation.navigate('Client', { clientId }),
    },
    {
      icon: isClosed ? ArchiveRestore : Archive,
      label: isClosed ? t('reopenProject') : t('closeProject'),
      disabled,
      onPress: () => toggleClosed(project),
    },
    isUnused && {
      icon: Trash2,
      label: t('deleteProject'),
      isDestructive: true,
      disabled,
      onPress: confirmDeletion,
    },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
