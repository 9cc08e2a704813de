import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, FieldError, IconButton, Input, Row } from '../../../../components';
import { useFormat } from '../../../../i18n/useFormat';
import { createStyles } from '../../../../theme';
import { useComposer } from '../../hooks/useComposer';
import { completeMention, findMentionQuery, MAX_MESSAGE_LENGTH } from '../../lib/messageText';
import { Quote } from '../messages/Quote';
import { AttachButton, UploadList } from './Attachments';
import { ComposerBar } from './ComposerBar';
import { MentionSuggestions } from './MentionSuggestions';

/** `ref` gives `startReply(message)` and `startEditing(message)`. Typing re-renders nothing outside it. */
export function Composer({ ref, chat }) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const composer = useComposer(chat);
  const { text, draft, changeDraft, isEditing, excessLength } = composer;
  const inputRef = useRef(null);
  // Infinity stands for the end of the text, until the input reports its selection.
  const [cursorIndex, setCursorIndex] = useState(Infinity);
  const mentionQuery = chat.kind === 'personal' ? null : findMentionQuery(text, cursorIndex);

  useImperativeHandle(ref, () => ({
    startReply(message) {
      composer.startReply(message);
      inputRef.current.focus();
    },
    startEditing(message) {
      composer.startEditing(message);
      inputRef.current.focus();
    },
  }));

  function insertMention(member) {
    composer.changeText(completeMention(text, cursorIndex, member.name));
    setCursorIndex(Infinity);
    inputRef.current.focus();
  }

  return (
    <>
      {composer.uploads.length > 0 && <UploadList uploads={composer.uploads} />}
      {mentionQuery !== null && (
        <MentionSuggestions chat={chat} query={mentionQuery} onSelect={insertMention} />
      )}
      {isEditing && (
        <ComposerBar icon={Pencil} cancelLabel={t('cancelEditing')} onCancel={composer.stopEditing}>
          <AppText variant="label" color="brandText">
            {t('editing')}
          </AppText>
        </ComposerBar>
      )}
      {!isEditing && draft.replyTo && (
        <ComposerBar
          icon={Reply}
          cancelLabel={t('cancelReply')}
          onCancel={() => changeDraft({ replyTo: null })}
        >
          <Quote quote={draft.replyTo} />
        </ComposerBar>
      )}
      {excessLength > 0 && (
        <FieldError
          message={t('tooLong', { count: excessLength, limit: formatNumber(MAX_MESSAGE_LENGTH) })}
        />
      )}
      <Row style={styles.row}>
        <AttachButton disabled={isEditing} onPick={composer.sendFiles} />
        <Input
          ref={inputRef}
          isRound
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          value={text}
          hasError={excessLength > 0}
          onChangeText={composer.changeText}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
          style={styles.frame}
          inputStyle={styles.input}
        />
        <IconButton
          icon={isEditing ? Check : SendHorizontal}
          size={20}
          color="onFill"
          label={isEditing ? t('save') : t('send')}
          disabled={!composer.canSubmit}
          onPress={composer.submit}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-end' },
  frame: { flex: 1, minHeight: 44 },
  input: { minHeight: 44, maxHeight: 132, paddingVertical: 11, textAlignVertical: 'center' },
  send: { backgroundColor: colors.brandFill },
}));
