import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Row, Touchable } from '../../../components';
import { openTab } from '../../../lib/openScreen';
import { selectRunningEntry } from '../../../sync';
import { createStyles, radii } from '../../../theme';
import { ElapsedTime } from './ElapsedTime';
import { TimerButton } from './TimerButton';

export function TimerStrip() {
  const styles = useStyles();
  const { t } = useTranslation('timer');
  const navigation = useNavigation();
  const entry = useSelector(selectRunningEntry);

  if (!entry) {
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
          {entry.taskTitle}
        </AppText>
        <ElapsedTime startedAt={entry.startedAt} variant="cardTitle" color="onFill" />
      </Touchable>
      <TimerButton task={{ id: entry.taskId, title: entry.taskTitle }} variant="strip" size={34} />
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
