import CircleCheck from 'lucide-react-native/icons/circle-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Rocket from 'lucide-react-native/icons/rocket';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, IconTile, Pill, ProgressBar, Row } from '../../../components';
import { calculateProgress, isFinished } from '../lib/courseProgress';

export function CourseCard({ course, onPress }) {
  const { t } = useTranslation('courses');
  const { title, description, isOnboarding, lessonCount, completedLessonCount } = course;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={12}>
        <IconTile
          icon={isOnboarding ? Rocket : GraduationCap}
          tone={isOnboarding ? 'violet' : 'sky'}
          size={44}
        />
        <Column fill gap={2}>
          <AppText variant="cardTitle">{title}</AppText>
          {Boolean(description) && <AppText variant="meta">{description}</AppText>}
        </Column>
      </Row>
      <Row wrap gap={6}>
        <AppText variant="meta" style={styles.count}>
          {lessonCount === 0
            ? t('noLessons')
            : t('progress', { part: completedLessonCount, count: lessonCount })}
        </AppText>
        {isOnboarding && <Pill tone="violet" label={t('onboarding')} />}
        {isFinished(course) && <Pill tone="green" icon={CircleCheck} label={t('finished')} />}
      </Row>
      <ProgressBar
        progress={calculateProgress(course)}
        color={isFinished(course) ? 'success' : 'brand'}
        label={title}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 16 }, count: { flexGrow: 1, fontWeight: '700' } });
