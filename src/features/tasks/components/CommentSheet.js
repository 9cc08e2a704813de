import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  AppText,
  buildRules,
  ListRow,
  Sheet,
  SubmitButton,
  TextField,
  useConfirm,
} from '../../../components';
import { deleteComment, updateComment } from '../../../sync';

/** The author edits the comment here; a Manager can only delete it. */
export function CommentSheet({ task, comment, onClose }) {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const form = useForm({ defaultValues: { text: comment.text } });

  function saveComment({ text }) {
    if (text.trim() !== comment.text) {
      dispatch(updateComment(task, comment, text.trim()));
    }
    onClose();
  }

  async function confirmDeletion() {
    onClose();
    const message = comment.text.slice(0, 200);
    if (await confirm({ title: t('comments.deletePrompt'), message, confirmLabel: t('delete') })) {
      dispatch(deleteComment(task, comment));
    }
  }

  return (
    <Sheet title={t('comments.one')} onClose={onClose}>
      {comment.canEdit ? (
        <>
          <TextField
            control={form.control}
            name="text"
            rules={buildRules('CommentUpdate', 'text')}
            label={t('comments.text')}
            multiline
          />
          <SubmitButton form={form} onSubmit={saveComment} label={t('save')} />
        </>
      ) : (
        <AppText numberOfLines={4}>{comment.text}</AppText>
      )}
      <ListRow
        icon={Trash}
        tone="red"
        title={t('comments.delete')}
        titleColor="danger"
        trailing={null}
        onPress={confirmDeletion}
      />
    </Sheet>
  );
}
