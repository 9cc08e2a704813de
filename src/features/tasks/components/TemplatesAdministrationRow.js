import { useNavigation } from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';

export function TemplatesAdministrationRow() {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={LayoutTemplate}
      tone="violet"
      title={t('templates.title')}
      subtitle={t('templates.purpose')}
      onPress={() => navigation.navigate('TaskTemplates')}
    />
  );
}
