import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

export const ConfirmContext = createContext(null);

/** Returns `confirm({title, message, confirmLabel, cancelLabel?, isDestructive?})`, a promise of a boolean. */
export function useConfirm() {
  return use(ConfirmContext);
}

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardPrompt.title'),
      message: t('discardPrompt.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('discardPrompt.keepEditing'),
    });
}
