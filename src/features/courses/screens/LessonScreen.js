import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  Markdown,
  Pill,
  ProgressBar,
  QueryView,
  RecordMenu,
  Row,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { createStyles } from '../../../theme';
import { LessonFooter } from '../components/LessonFooter';
import { useBookmarkLesson, useCourse, useDeleteLesson, useLesson } from '../hooks/courseQueries';
import { calculateProgress, isFinished } from '../lib/courseProgress';

function ReaderSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="70%" height={26} />
      {['100%', '95%', '100%', '60%', '100%', '85%'].map((width, index) => (
        <Skeleton key={index} width={width} />
      ))}
    </SkeletonGroup>
  );
}

/** `course` is undefined, and `lessonIndex` -1, until the course has loaded. */
function Reader({ lesson, course, lessonIndex, onRefresh }) {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  const details = [
    lessonIndex >= 0 && t('lessonPosition', { number: lessonIndex + 1, total: course.lessonCount }),
    t('readingTime', { minutes: lesson.readingMinutes }),
  ];
  return (
    <ScrollBody onRefresh={onRefresh} style={styles.page} contentContainerStyle={styles.content}>
      <Column gap={6}>
        <Row justify="space-between" wrap style={styles.details}>
          <AppText variant="overline">{details.filter(Boolean).join(' · ')}</AppText>
          {Boolean(course?.lessons[lessonIndex]?.completedAt) && (
            <Pill tone="green" icon={Check} label={t('completed')} />
          )}
        </Row>
        <AppText role="heading" variant="display">
          {lesson.title}
        </AppText>
      </Column>
      <Markdown text={lesson.body} />
    </ScrollBody>
  );
}

export function LessonScreen({ navigation, route }) {
  const { lessonId } = route.params;
  const { t } = useTranslation('courses');
  const query = useLesson(lessonId);
  const { data: course } = useCourse(query.data?.courseId);
  const deleteLesson = useDeleteLesson();
  const { mutate: bookmarkLesson } = useBookmarkLesson();
  const lessonIndex = course?.lessons.findIndex(({ id }) => id === lessonId) ?? -1;

  // A failure, as when offline, only leaves the previous bookmark in place.
  useEffect(() => bookmarkLesson(lessonId), [bookmarkLesson, lessonId]);

  const menu = query.data?.canEdit && (
    <RecordMenu
      name={query.data.title}
      onEdit={() => navigation.navigate('LessonForm', { lessonId })}
      deleteMessage={t('lesson.deleteMessage')}
      onDelete={() => deleteLesson.mutateAsync(lessonId).then(() => navigation.goBack())}
    />
  );
  const progressBar = course && (
    <ProgressBar
      progress={calculateProgress(course)}
      color={isFinished(course) ? 'success' : 'brand'}
      label={course.title}
    />
  );

  return (
    <Screen
      title={course?.title ?? t('lesson.title')}
      actions={menu}
      headerContent={progressBar}
      footer={lessonIndex >= 0 && <LessonFooter course={course} lessonIndex={lessonIndex} />}
    >
      <QueryView query={query} skeleton={<ReaderSkeleton />}>
        {(lesson) => (
          <Reader
            key={lesson.id}
            lesson={lesson}
            course={course}
            lessonIndex={lessonIndex}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { backgroundColor: colors.surface },
  content: { gap: 16, paddingHorizontal: 20, paddingBottom: 40 },
  details: { minHeight: 24 },
}));
