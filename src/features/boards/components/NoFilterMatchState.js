import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useTaskFilters } from '../hooks/useTaskFilters';
import { NO_FILTERS } from '../lib/filters';

export function NoFilterMatchState() {
  const { t } = useTranslation('boards');
  const [, setFilters] = useTaskFilters();
  return (
    <EmptyState
      icon={SlidersHorizontal}
      title={t('noMatch.title')}
      message={t('filters.noMatch')}
      actionLabel={t('filters.resetAll')}
      actionIcon={X}
      onAction={() => setFilters(NO_FILTERS)}
    />
  );
}
