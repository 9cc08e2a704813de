import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText, Card, CheckMark, Row, Touchable } from '../../../components';
import { updateTask } from '../../../sync';
import { MIN_TOUCH_SIZE } from '../../../theme';

function ChecklistRow({ item, onToggle }) {
  const Container = onToggle ? Touchable : View;
  return (
    <Container
      accessible
      role="checkbox"
      aria-checked={item.done}
      aria-disabled={!onToggle}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckMark isChecked={item.done} />
      <AppText
        variant="message"
        color={item.done ? 'muted' : 'title'}
        style={[styles.fill, item.done && styles.done]}
      >
        {item.title}
      </AppText>
    </Container>
  );
}

export function ChecklistCard({ task }) {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const doneCount = task.checklist.filter((item) => item.done).length;

  function toggleItem(toggledIndex) {
    const checklist = task.checklist.map((item, index) =>
      index === toggledIndex ? { ...item, done: !item.done } : item,
    );
    dispatch(updateTask(task, { checklist }));
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <AppText role="heading" variant="cardTitle" style={styles.fill}>
          {t('checklist.title')}
        </AppText>
        <AppText variant="meta">
          {t('partOfTotal', { part: doneCount, total: task.checklist.length })}
        </AppText>
      </Row>
      {task.checklist.map((item, index) => (
        <ChecklistRow key={index} item={item} onToggle={task.canEdit ? () => toggleItem(index) : undefined} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 6 },
  header: { marginBottom: 4 },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  fill: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});
