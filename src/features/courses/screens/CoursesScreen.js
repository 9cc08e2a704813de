import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, IconButton, QueryView, Screen } from '../../../components';
import { useIsOnline, useRole } from '../../../store';
import { ContinueHero } from '../components/ContinueHero';
import { CourseCard } from '../components/CourseCard';
import { ReorderSheet } from '../components/ReorderSheet';
import { useCourses, useReorderCourses } from '../hooks/courseQueries';
import { findCourseToContinue } from '../lib/courseProgress';

export function CoursesScreen({ navigation }) {
  const { t } = useTranslation('courses');
  const { isAdmin } = useRole();
  const isOnline = useIsOnline();
  const query = useCourses();
  const reorderCourses = useReorderCourses();
  const [isReordering, setIsReordering] = useState(false);
  const courseToContinue = findCourseToContinue(query.data ?? []);
  const openForm = () => navigation.navigate('CourseForm');

  const actions = isAdmin && (
    <>
      {query.data?.length > 1 && (
        <IconButton
          icon={ArrowUpDown}
          label={t('course.reorder')}
          disabled={!isOnline}
          onPress={() => setIsReordering(true)}
        />
      )}
      <IconButton icon={Plus} label={t('course.new')} disabled={!isOnline} onPress={openForm} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={GraduationCap}
      title={t('course.emptyTitle')}
      message={t(isAdmin ? 'course.emptyEditor' : 'course.emptyReader')}
      actionLabel={t('course.create')}
      onAction={isAdmin ? openForm : undefined}
    />
  );

  return (
    <Screen title={t('title')} actions={actions}>
      <QueryView query={query}>
        {(courses) => (
          <CardList
            data={courses}
            query={query}
            header={courseToContinue && <ContinueHero course={courseToContinue} />}
            emptyState={emptyState}
            renderItem={({ item }) => (
              <CourseCard
                course={item}
                onPress={() => navigation.navigate('Course', { courseId: item.id })}
              />
            )}
          />
        )}
      </QueryView>
      {isReordering && (
        <ReorderSheet
          title={t('course.reorder')}
          subtitle={t('course.reorderHint')}
          records={query.data}
          onSave={reorderCourses.mutateAsync}
          onClose={() => setIsReordering(false)}
        />
      )}
    </Screen>
  );
}
