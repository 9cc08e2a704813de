import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, Row } from '../../../components';
import { createStyles, radii, useTheme } from '../../../theme';

export function AssistantTitle() {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Row gap={12} style={styles.title}>
      <View style={styles.avatar}>
        <Sparkles size={19} color={tones.brand.text} />
      </View>
      <Column fill>
        <AppText role="heading" variant="header" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('title')}
        </AppText>
        <AppText variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('subtitle')}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  title: { marginLeft: -4 },
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.brand.fill,
  },
}));
