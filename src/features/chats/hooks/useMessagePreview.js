import { useTranslation } from 'react-i18next';

import { useDirectory } from '../../../sync';

/** Returns `getPreview(message)`: one line of text for a message or a quote of one. */
export function useMessagePreview() {
  const { t } = useTranslation('chats');
  const { members } = useDirectory();
  const getName = (memberId) => members.find(({ id }) => id === memberId)?.name ?? '';

  return function getPreview({ kind, senderId, text, file, details, deletedAt }) {
    if (deletedAt) {
      return t('deletedMessage');
    }
    if (kind === 'system') {
      const names = details.memberIds?.map(getName).join(', ');
      return t(`systemLine.${details.action}`, { actor: getName(senderId), names, title: details.title });
    }
    if (file && text === '') {
      return file.isImage ? t('photo') : file.name;
    }
    return text.replace(/\s+/g, ' ');
  };
}
