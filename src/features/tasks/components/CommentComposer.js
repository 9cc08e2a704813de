import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import fieldLimits from '../../../api/fieldLimits.json';
import { IconButton, Input, Row } from '../../../components';
import { useMemberValue } from '../../../store';
import { createComment } from '../../../sync';

/** The draft is stored per task, so leaving the screen or restarting loses nothing. */
export function CommentComposer({ task }) {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const [draft, setDraft] = useMemberValue(`commentDraft:${task.id}`, '');

  function sendComment() {
    dispatch(createComment(task, draft.trim()));
    setDraft(undefined);
    Keyboard.dismiss();
  }

  return (
    <Row style={styles.row}>
      <Input
        multiline
        isRound
        aria-label={t('comments.placeholder')}
        placeholder={t('comments.placeholder')}
        maxLength={fieldLimits.CommentCreate.text.maxLength}
        value={draft}
        onChangeText={(text) => setDraft(text || undefined)}
        style={styles.frame}
        inputStyle={styles.input}
      />
      <IconButton
        icon={SendHorizontal}
        tone="active"
        label={t('comments.send')}
        disabled={draft.trim() === ''}
        onPress={sendComment}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  frame: { flex: 1 },
  input: { minHeight: 46, maxHeight: 130 },
  button: { width: 48, height: 48 },
});
