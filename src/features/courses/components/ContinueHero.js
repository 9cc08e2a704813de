import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, Hero, Row, Touchable } from '../../../components';
import { createStyles, radii, useTheme } from '../../../theme';

export function ContinueHero({ course }) {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Lesson', { lessonId: course.resumeLessonId })}>
      <Hero>
        <Row gap={12}>
          <Column fill gap={4}>
            <AppText color="onFill">{t('continueHeading')}</AppText>
            <AppText variant="title" color="onFill" numberOfLines={2}>
              {course.title}
            </AppText>
            <AppText variant="label" color="onFill">
              {t('lessonsLeft', { count: course.lessonCount - course.completedLessonCount })}
            </AppText>
          </Column>
          <View style={styles.arrow}>
            <ArrowRight size={24} color={colors.brandFill} />
          </View>
        </Row>
      </Hero>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  arrow: { padding: 15, borderRadius: radii.round, backgroundColor: colors.onFill },
}));
