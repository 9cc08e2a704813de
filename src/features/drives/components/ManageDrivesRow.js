import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';

export function ManageDrivesRow() {
  const { t } = useTranslation('drives');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={HardDrive}
      tone="sky"
      title={t('title')}
      subtitle={t('manage.summary')}
      onPress={() => navigation.navigate('ManageDrives')}
    />
  );
}
