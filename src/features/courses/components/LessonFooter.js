import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Button, Row, showErrorToast, showToast } from '../../../components';
import { playSuccessHaptic } from '../../../lib/haptics';
import { useIsOnline } from '../../../store';
import { useSetLessonCompletion } from '../hooks/courseQueries';
import { isFinished } from '../lib/courseProgress';

export function LessonFooter({ course, lessonIndex }) {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const setCompletion = useSetLessonCompletion();
  const lesson = course.lessons[lessonIndex];
  const nextLessonId = course.lessons[lessonIndex + 1]?.id ?? course.resumeLessonId;

  function announceProgress(updatedCourse) {
    playSuccessHaptic();
    if (isFinished(updatedCourse)) {
      showToast(t('finishedToast', { title: course.title }));
    }
  }

  function buildCompletionProps(isCompleted, onSuccess) {
    return {
      disabled: !isOnline,
      isLoading: setCompletion.isPending,
      onPress: () =>
        setCompletion.mutate({ lessonId: lesson.id, isCompleted }, { onSuccess, onError: showErrorToast }),
    };
  }

  function goForward() {
    if (nextLessonId) {
      navigation.setParams({ lessonId: nextLessonId });
    } else {
      navigation.popTo('Course', { courseId: course.id });
    }
  }

  if (!lesson.completedAt) {
    return (
      <Button icon={Check} label={t('markComplete')} {...buildCompletionProps(true, announceProgress)} />
    );
  }
  return (
    <Row gap={10}>
      <Button variant="neutral" icon={Undo2} label={t('markIncomplete')} {...buildCompletionProps(false)} />
      <Button
        label={t(nextLessonId ? 'nextLesson' : 'backToCourse')}
        onPress={goForward}
        style={{ flex: 1 }}
      />
    </Row>
  );
}
