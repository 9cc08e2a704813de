import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Column, IconTile, Row } from '../../../components';
import { createStyles, radii } from '../../../theme';

const STEP_KEYS = ['step1', 'step2', 'step3'];

/** How to prepare a file. `source` is "clients" or "trello". */
export function ImportGuide({ source, icon, tone }) {
  const styles = useStyles();
  const { t } = useTranslation('dataTransfer', { keyPrefix: `${source}.guide` });
  return (
    <>
      <Column gap={8} style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={72} />
        <AppText role="heading" variant="title" align="center">
          {t('title')}
        </AppText>
        <AppText color="muted" align="center">
          {t('message')}
        </AppText>
      </Column>
      <Card style={styles.steps}>
        {STEP_KEYS.map((key, index) => (
          <Row key={key} gap={12} style={styles.step}>
            <View style={styles.number}>
              <AppText variant="label" color="brandText" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </AppText>
            </View>
            <Column fill gap={2}>
              <AppText variant="cardTitle">{t(`${key}.title`)}</AppText>
              <AppText color="muted">{t(`${key}.message`)}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
      <AppText variant="meta" align="center">
        {t('limits')}
      </AppText>
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  heading: { alignItems: 'center', padding: 16 },
  steps: { gap: 16 },
  step: { alignItems: 'flex-start' },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.brand.fill,
  },
}));
