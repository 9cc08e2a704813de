import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Row, Touchable } from '../../../components';
import { openTab } from '../../../lib/openScreen';
import { createStyles, radii } from '../../../theme';
import { useRunningTimer } from '../hooks/useRunningTimer';
import { ElapsedTime } from './ElapsedTime';
import { TimerButton } from './TimerButton';

export function TimerStrip() {
  const styles = useStyles();
  const { t } = useTranslation('timer');
  const navigation = useNavigation();
  const timer = useRunningTimer();

  if (!timer) {
    return null;
  }
  return (
    <Row gap={4} style={styles.strip}>
      <Touchable
        accessibilityHint={t('opensMyDay')}
        onPress={() => openTab(navigation, 'MyDay')}
        style={styles.summary}
      >
        <View style={styles.dot} />
        <AppText variant="item" color="onFill" numberOfLines={1} style={styles.title}>
          {timer.task.title}
        </AppText>
        <ElapsedTime startedAt={timer.entry.startedAt} variant="cardTitle" color="onFill" />
      </Touchable>
      <TimerButton task={timer.task} variant="strip" size={34} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    margin: 10,
    marginTop: 6,
    marginBottom: 8,
    paddingRight: 4,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  summary: { flex: 1, minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 14 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.brand },
  title: { flex: 1, fontSize: 14 },
}));
