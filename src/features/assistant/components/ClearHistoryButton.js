import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton, showErrorToast, useConfirm } from '../../../components';
import { useDeleteMessages } from '../hooks/useConversation';

export function ClearHistoryButton({ disabled }) {
  const { t } = useTranslation('assistant');
  const confirm = useConfirm();
  const deletion = useDeleteMessages();

  async function clearHistory() {
    if (
      await confirm({
        title: t('clear.title'),
        message: t('clear.message'),
        confirmLabel: t('clear.confirm'),
      })
    ) {
      deletion.mutate(undefined, { onError: showErrorToast });
    }
  }

  return (
    <IconButton
      icon={Trash}
      size={20}
      label={t('clear.label')}
      disabled={disabled || deletion.isPending}
      onPress={clearHistory}
    />
  );
}
