import { useTranslation } from 'react-i18next';

import { Button, showErrorToast, useConfirm } from '../../../components';
import { useIsOnline } from '../../../store';

/** Runs `mutation`, which empties the trash of `name`, after a confirmation. */
export function EmptyTrashButton({ name, mutation }) {
  const { t } = useTranslation('trash');
  const confirm = useConfirm();
  const isOnline = useIsOnline();

  async function confirmEmptying() {
    const isConfirmed = await confirm({
      title: t('emptying.title', { name }),
      message: t('emptying.message'),
      confirmLabel: t('emptying.confirm'),
    });
    if (isConfirmed) {
      mutation.mutate(undefined, { onError: showErrorToast });
    }
  }

  return (
    <Button
      variant="neutral"
      label={t('emptying.action')}
      isLoading={mutation.isPending}
      disabled={!isOnline}
      onPress={confirmEmptying}
    />
  );
}
