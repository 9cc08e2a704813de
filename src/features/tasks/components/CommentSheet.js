import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import fieldLimits from '../../../api/fieldLimits.json';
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

  /** A sheet that was swiped away cannot stay open, so the question offers to save. */
  async function closeSheet() {
    const text = form.getValues('text').trim();
    const prompt = { title: t('comments.savePrompt'), confirmLabel: t('save'), cancelLabel: t('discard') };
    onClose();
    if (text !== '' && text !== comment.text && (await confirm({ ...prompt, isDestructive: false }))) {
      dispatch(updateComment(task, comment, text));
    }
  }

  async function confirmDeletion() {
    onClose();
    const message = comment.text.slice(0, 200);
    if (await confirm({ title: t('comments.deletePrompt'), message, confirmLabel: t('delete') })) {
      dispatch(deleteComment(task, comment));
    }
  }

  return (
    <Sheet title={t('comments.one')} onClose={closeSheet}>
      {comment.canEdit ? (
        <>
          <TextField
            control={form.control}
            name="text"
            rules={buildRules('CommentUpdate', 'text')}
            label={t('comments.text')}
            maxLength={fieldLimits.CommentUpdate.text.maxLength}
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
