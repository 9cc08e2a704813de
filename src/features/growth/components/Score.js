import Star from 'lucide-react-native/icons/star';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, FieldFrame, Row, Touchable } from '../../../components';
import { useTheme } from '../../../theme';

const SCORES = [1, 2, 3, 4, 5];

function ScoreStar({ isFilled, size }) {
  const { colors } = useTheme();
  return (
    <Star
      size={size}
      strokeWidth={1.6}
      color={isFilled ? colors.brand : colors.control}
      fill={isFilled ? colors.brand : 'none'}
    />
  );
}

export function ScoreSummary({ score }) {
  const { t } = useTranslation('growth');
  return (
    <Row wrap>
      <Row gap={2} accessible role="img" aria-label={t('partOfTotal', { part: score, total: SCORES.length })}>
        {SCORES.map((value) => (
          <ScoreStar key={value} isFilled={value <= score} size={16} />
        ))}
      </Row>
      <AppText variant="label">{t(`scores.${score}`)}</AppText>
    </Row>
  );
}

export function ScoreField({ control, name }) {
  const { t } = useTranslation('growth');
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('assessments.scoreRequired') },
  });
  const describeScore = (score) => `${score} · ${t(`scores.${score}`)}`;
  return (
    <FieldFrame
      label={t('assessments.score')}
      hint={field.value ? describeScore(field.value) : t('assessments.scoreRequired')}
      errorMessage={fieldState.error?.message}
    >
      <Row role="radiogroup" aria-label={t('assessments.score')}>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-label={describeScore(score)}
            aria-checked={score === field.value}
            onPress={() => field.onChange(score)}
            style={styles.option}
          >
            <ScoreStar isFilled={score <= field.value} size={36} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ option: { padding: 6 } });
