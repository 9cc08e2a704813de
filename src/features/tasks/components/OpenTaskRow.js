import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';

export function OpenTaskRow({ taskId, onClose }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();

  function openTask() {
    onClose();
    navigation.navigate('Task', { taskId });
  }

  return <ListRow icon={FileText} tone="grey" title={t('openTask')} onPress={openTask} />;
}
