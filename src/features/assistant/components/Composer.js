import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import fieldLimits from '../../../api/fieldLimits.json';
import { IconButton, Input, Row } from '../../../components';
import { useIsOnline, useMemberValue } from '../../../store';
import { createStyles } from '../../../theme';

const SAVE_DELAY_MS = 400;

export function Composer({ disabled, onSend }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [storedDraft, setStoredDraft] = useMemberValue('assistantDraft', '');
  const [text, setText] = useState(storedDraft);
  const saveDraft = useDebouncedCallback(setStoredDraft, SAVE_DELAY_MS, { flushOnExit: true });

  function changeText(newText) {
    setText(newText);
    saveDraft(newText);
  }

  function submitText() {
    onSend(text.trim());
    changeText('');
  }

  return (
    <Row style={styles.row}>
      <Input
        isRound
        multiline
        aria-label={t('placeholder')}
        placeholder={t(isOnline ? 'placeholder' : 'offlinePlaceholder')}
        maxLength={fieldLimits.AssistantMessageCreate.text.maxLength}
        value={text}
        onChangeText={changeText}
        style={styles.frame}
        inputStyle={styles.input}
      />
      <IconButton
        icon={SendHorizontal}
        size={20}
        color="onFill"
        label={t('send')}
        disabled={disabled || text.trim() === ''}
        onPress={submitText}
        style={styles.send}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-end' },
  frame: { flex: 1, minHeight: 44 },
  input: { minHeight: 44, maxHeight: 110, paddingVertical: 11, textAlignVertical: 'center' },
  send: { backgroundColor: colors.brandFill },
}));
