import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { IconButton, showErrorToast, useConfirm } from '../../../components';
import { useIsOnline } from '../../../store';
import { useDeleteProject } from '../hooks/useProjects';

export function DeleteProjectButton({ project }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { mutate: deleteProject } = useDeleteProject();

  async function confirmDeletion() {
    if (await confirm({ title: t('deleteTitle', { name: project.name }), confirmLabel: t('delete') })) {
      deleteProject(project.id, { onSuccess: () => navigation.goBack(), onError: showErrorToast });
    }
  }

  return (
    <IconButton icon={Trash2} label={t('deleteProject')} disabled={!isOnline} onPress={confirmDeletion} />
  );
}
