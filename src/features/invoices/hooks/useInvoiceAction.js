import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../../components';
import { playSuccessHaptic } from '../../../lib/haptics';
import { useInvoiceMutation } from './useInvoices';

/** Returns the `isLoading` and `onPress` of a button that sends `invoice` to `requestFunction`. */
export function useInvoiceAction(invoice, requestFunction, successKey, toastOptions) {
  const { t } = useTranslation('invoices');
  const { mutateAsync, isPending } = useInvoiceMutation(requestFunction);

  function announceSuccess({ number }) {
    playSuccessHaptic();
    showToast(t(successKey, { number }), toastOptions);
  }

  return { isLoading: isPending, onPress: () => mutateAsync(invoice).then(announceSuccess, showErrorToast) };
}
