import { useTranslation } from 'react-i18next';

import { Screen, SearchField } from '../../../components';
import { useSearchText } from '../../../lib/useSearchText';
import { ProjectList } from '../components/ProjectList';

export function ProjectsScreen() {
  const { t } = useTranslation('projects');
  const { searchText, fieldProps } = useSearchText();
  return (
    <Screen
      title={t('title')}
      headerContent={<SearchField {...fieldProps} placeholder={t('searchPlaceholder')} />}
    >
      <ProjectList searchText={searchText} />
    </Screen>
  );
}
