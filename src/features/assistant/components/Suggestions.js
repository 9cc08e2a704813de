import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';

const SUGGESTION_KEYS = ['planDay', 'digest', 'overdue', 'meetings', 'loggedTime', 'away'];

/** The answers to the assistant's question, or without one, common requests. */
export function Suggestions({ lastMessage, disabled, onSend }) {
  const { t } = useTranslation('assistant');
  const renderChip = (text) => (
    <Chip key={text} label={text} disabled={disabled} onPress={() => onSend(text)} style={styles.chip} />
  );

  if (lastMessage.expectsAnswer) {
    return <View style={styles.choices}>{lastMessage.choices.map(renderChip)}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {SUGGESTION_KEYS.map((key) => renderChip(t(`suggestions.${key}`)))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  bar: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  barContent: { gap: 8, paddingHorizontal: spacing.gutter },
});
