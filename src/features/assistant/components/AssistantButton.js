import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';

export function AssistantButton() {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  return <IconButton icon={Sparkles} label={t('open')} onPress={() => navigation.navigate('Assistant')} />;
}
