import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, Chip } from '../../../components';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';

const SUGGESTION_KEYS = ['planDay', 'digest', 'overdue', 'meetings', 'loggedTime', 'away'];

/** The answers to the assistant's question, or without one, common requests. */
export function Suggestions({ lastMessage, disabled, onSend }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const renderChip = (text) => (
    <Chip key={text} label={text} disabled={disabled} onPress={() => onSend(text)} style={styles.chip} />
  );
  // Unlike a chip, a button wraps: two choices can differ only in their last words.
  const renderChoice = (text) => (
    <Button
      key={text}
      variant="soft"
      label={text}
      disabled={disabled}
      onPress={() => onSend(text)}
      style={styles.choice}
    />
  );

  if (lastMessage.expectsAnswer) {
    return <View style={styles.choices}>{lastMessage.choices.map(renderChoice)}</View>;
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

const useStyles = createStyles(({ colors }) => ({
  chip: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  barContent: { gap: 8, paddingHorizontal: spacing.gutter },
}));
