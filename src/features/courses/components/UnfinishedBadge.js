import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';
import { useCourses } from '../hooks/courseQueries';
import { countUnfinishedCourses } from '../lib/courseProgress';

export function UnfinishedBadge() {
  const { t } = useTranslation('courses');
  const number = countUnfinishedCourses(useCourses().data ?? []);
  return number > 0 && <Pill tone="amber" label={t('toFinish', { number })} />;
}
