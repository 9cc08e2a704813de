import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, Sheet, SubmitButton, TextField } from '../../../../components';
import { useRenameChat } from '../../hooks/useChatMutations';

export function RenameChatSheet({ chat, onClose }) {
  const { t } = useTranslation('chats');
  const [updatedAt] = useState(chat.updatedAt);
  const form = useForm({ defaultValues: { title: chat.title } });
  const rename = useRenameChat();

  async function saveTitle({ title }) {
    await rename.mutateAsync({ chatId: chat.id, title, updatedAt });
    onClose();
  }

  return (
    <Sheet title={t('rename')} onClose={onClose}>
      <TextField
        control={form.control}
        name="title"
        rules={buildRules('ChatUpdate', 'title')}
        label={t('form.name')}
      />
      <SubmitButton form={form} label={t('save')} onSubmit={saveTitle} />
    </Sheet>
  );
}
