import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiMutation, usePagedQuery } from '../../../api';
import {
  deleteDraft,
  fetchBillingSettings,
  fetchInvoice,
  fetchInvoiceEntries,
  fetchInvoices,
  fetchUnbilledReport,
  updateBillingSettings,
} from '../api/invoicesApi';
import { invoiceKeys } from '../api/queryKeys';

const UNCACHED = { gcTime: 0, meta: { isPersisted: false } };

export function useInvoices(filter) {
  return usePagedQuery({
    queryKey: invoiceKeys.list(filter),
    fetchPage: (cursor) => fetchInvoices({ ...filter, cursor }),
  });
}

export function useInvoice(invoiceId) {
  return useQuery({
    queryKey: invoiceKeys.detail(invoiceId),
    queryFn: () => fetchInvoice(invoiceId),
    staleTime: 0,
  });
}

export function useInvoiceEntries(invoiceId) {
  return usePagedQuery({
    queryKey: invoiceKeys.entries(invoiceId),
    fetchPage: (cursor) => fetchInvoiceEntries(invoiceId, { cursor }),
    ...UNCACHED,
  });
}

export function useUnbilledReport() {
  return useQuery({ queryKey: invoiceKeys.unbilled, queryFn: () => fetchUnbilledReport(), staleTime: 0 });
}

/** A write that returns the invoice. Amounts are never guessed: the screen changes when the server answers. */
export function useInvoiceMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (invoice) => queryClient.setQueryData(invoiceKeys.detail(invoice.id), invoice),
    // Also after a refusal: the refetched draft then says that it is out of date.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: invoiceKeys.all });
    },
  });
}

export function useDeleteDraft() {
  return useApiMutation(deleteDraft, [invoiceKeys.lists]);
}

export function useBillingSettings() {
  return useQuery({ queryKey: invoiceKeys.settings, queryFn: fetchBillingSettings, ...UNCACHED });
}

export function useUpdateBillingSettings() {
  return useApiMutation(updateBillingSettings, [invoiceKeys.all]);
}
