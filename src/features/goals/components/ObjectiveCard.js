import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, ProgressBar, ProgressRing, Row } from '../../../components';
import { useGoalFormat } from '../hooks/useGoalFormat';

export const getKeyResultColor = (keyResult) => (keyResult.progress >= 1 ? 'success' : 'brand');

export function KeyResultProgress({ keyResult, variant = 'body' }) {
  const { formatKeyResult } = useGoalFormat();
  return (
    <Column gap={6}>
      <Row>
        <AppText variant={variant} color="title" style={styles.title}>
          {keyResult.title}
        </AppText>
        <AppText variant="meta" align="right" isTabular style={styles.values}>
          {formatKeyResult(keyResult)}
        </AppText>
      </Row>
      <ProgressBar
        progress={keyResult.progress}
        color={getKeyResultColor(keyResult)}
        label={keyResult.title}
      />
    </Column>
  );
}

export function ObjectiveCard({ objective }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Objective', { objectiveId: objective.id })} style={styles.card}>
      <Row gap={12}>
        <ProgressRing progress={objective.progress} />
        <AppText variant="cardTitle" style={styles.title}>
          {objective.title}
        </AppText>
      </Row>
      {objective.keyResults.map((keyResult) => (
        <KeyResultProgress key={keyResult.id} keyResult={keyResult} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingBottom: 16 },
  title: { flex: 1 },
  values: { maxWidth: '50%', fontWeight: '700' },
});
