import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, EmptyState, ListRow, RowGroup, SectionHeader } from '../../../components';
import { useTheme } from '../../../theme';

const MARKER_STYLE = {
  width: 32,
  height: 32,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 16,
};

function LessonRow({ lesson, number, isNext }) {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const { tones } = useTheme();
  const openTone = isNext ? tones.active : tones.grey;
  const tone = lesson.completedAt ? tones.green : openTone;
  const details = [
    t('readingTime', { minutes: lesson.readingMinutes }),
    lesson.completedAt && t('completed'),
  ];

  const marker = (
    <View style={[MARKER_STYLE, { backgroundColor: tone.fill }]}>
      {lesson.completedAt ? (
        <Check size={16} strokeWidth={3} color={tone.text} />
      ) : (
        <AppText variant="label" allowFontScaling={false} style={{ color: tone.text }}>
          {number}
        </AppText>
      )}
    </View>
  );
  return (
    <ListRow
      leading={marker}
      title={lesson.title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}

export function LessonList({ course }) {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('LessonForm', { courseId: course.id });

  if (course.lessons.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t('noLessons')}
        message={t(course.canEdit ? 'lesson.emptyEditor' : 'lesson.emptyReader')}
        actionLabel={t('lesson.add')}
        onAction={course.canEdit ? openForm : undefined}
      />
    );
  }
  return (
    <>
      <SectionHeader
        variant="overline"
        title={t('lessons')}
        actionLabel={course.canEdit && t('lesson.add')}
        onAction={openForm}
      />
      <RowGroup>
        {course.lessons.map((lesson, index) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            number={index + 1}
            isNext={lesson.id === course.resumeLessonId}
          />
        ))}
      </RowGroup>
    </>
  );
}
