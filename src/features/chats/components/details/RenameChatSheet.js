import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRules, TextPromptSheet } from '../../../../components';
import { useRenameChat } from '../../hooks/useChatMutations';

export function RenameChatSheet({ chat, onClose }) {
  const { t } = useTranslation('chats');
  const [updatedAt] = useState(chat.updatedAt);
  const rename = useRenameChat();
  return (
    <TextPromptSheet
      title={t('rename')}
      name="title"
      label={t('form.name')}
      initialText={chat.title}
      rules={buildRules('ChatUpdate', 'title')}
      onSubmit={(title) => rename.mutateAsync({ chatId: chat.id, title, updatedAt })}
      onClose={onClose}
    />
  );
}
