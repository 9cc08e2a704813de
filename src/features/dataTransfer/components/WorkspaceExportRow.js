import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';

export function WorkspaceExportRow() {
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={FileArchive}
      tone="violet"
      title={t('export.title')}
      subtitle={t('export.description')}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
