import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryView,
  RecordMenu,
  Screen,
  ScrollBody,
  Segments,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { radii } from '../../../theme';
import { CourseCard } from '../components/CourseCard';
import { LessonList } from '../components/LessonList';
import { ReorderSheet } from '../components/ReorderSheet';
import { TeamProgress } from '../components/TeamProgress';
import { useCourse, useDeleteCourse, useReorderLessons } from '../hooks/courseQueries';
import { isStarted } from '../lib/courseProgress';

const SKELETON = (
  <SkeletonList rowCount={3}>
    <Skeleton height={120} radius={radii.card} />
  </SkeletonList>
);

function CourseContent({ course, onRefresh }) {
  const { t } = useTranslation('courses');
  const [view, setView] = useState('lessons');
  const hasTeamView = course.canViewTeamProgress && course.lessonCount > 0;

  const header = (
    <>
      <CourseCard course={course} />
      {hasTeamView && (
        <Segments
          options={[
            { value: 'lessons', label: t('lessons') },
            { value: 'team', label: t('team.title') },
          ]}
          value={view}
          onChange={setView}
        />
      )}
    </>
  );
  if (hasTeamView && view === 'team') {
    return <TeamProgress course={course} header={header} />;
  }
  return (
    <ScrollBody onRefresh={onRefresh}>
      {header}
      <LessonList course={course} />
    </ScrollBody>
  );
}

export function CourseScreen({ navigation, route }) {
  const { courseId } = route.params;
  const { t } = useTranslation('courses');
  const query = useCourse(courseId);
  const deleteCourse = useDeleteCourse();
  const reorderLessons = useReorderLessons();
  const [isReordering, setIsReordering] = useState(false);
  const course = query.data;

  const menu = course?.canEdit && (
    <RecordMenu
      name={course.title}
      onEdit={() => navigation.navigate('CourseForm', { courseId })}
      actions={[
        course.lessonCount > 1 && {
          icon: ArrowUpDown,
          label: t('lesson.reorder'),
          onPress: () => setIsReordering(true),
        },
      ]}
      deleteMessage={t('course.deleteMessage')}
      onDelete={() => deleteCourse.mutateAsync(courseId).then(() => navigation.goBack())}
    />
  );
  const resumeButton = course?.resumeLessonId && (
    <Button
      label={t(isStarted(course) ? 'continue' : 'start')}
      onPress={() => navigation.navigate('Lesson', { lessonId: course.resumeLessonId })}
    />
  );

  return (
    <Screen title={t('course.title')} actions={menu} footer={resumeButton}>
      <QueryView query={query} skeleton={SKELETON}>
        {() => <CourseContent course={course} onRefresh={query.refetch} />}
      </QueryView>
      {isReordering && (
        <ReorderSheet
          title={t('lesson.reorder')}
          records={course.lessons}
          onSave={(ids) => reorderLessons.mutateAsync({ courseId, ids })}
          onClose={() => setIsReordering(false)}
        />
      )}
    </Screen>
  );
}
