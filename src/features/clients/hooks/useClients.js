// A client's counts change with its projects and tasks, so it is refetched whenever it is shown.
import { useQuery } from '@tanstack/react-query';

import { useApiMutation, usePagedQuery } from '../../../api';
import {
  createClient,
  createContact,
  deleteClient,
  deleteContact,
  fetchClient,
  fetchClients,
  fetchContacts,
  updateClient,
  updateContact,
} from '../api/clientsApi';
import { clientKeys } from '../api/queryKeys';

export function useClients(filter) {
  return usePagedQuery({
    queryKey: clientKeys.list(filter),
    fetchPage: (cursor) => fetchClients({ ...filter, cursor }),
    staleTime: 0,
    // The previous list stays while a search is typed, but not when the archive replaces it.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey.at(-1).isArchived === filter.isArchived ? previousData : undefined,
    meta: { isPersisted: !filter.query },
  });
}

export function useClient(clientId) {
  return useQuery({
    queryKey: clientKeys.detail(clientId),
    queryFn: () => fetchClient(clientId),
    staleTime: 0,
    enabled: Boolean(clientId),
  });
}

/** Values with `updatedAt` change an existing client. */
export function useSaveClient() {
  return useApiMutation(
    (values) => (values.updatedAt ? updateClient(values) : createClient(values)),
    [clientKeys.all],
  );
}

export function useDeleteClient() {
  return useApiMutation(deleteClient, [clientKeys.lists]);
}

export function useContacts(clientId) {
  return useQuery({ queryKey: clientKeys.contacts(clientId), queryFn: () => fetchContacts(clientId) });
}

/** Values with `updatedAt` change an existing contact. */
export function useSaveContact() {
  return useApiMutation(
    (values) => (values.updatedAt ? updateContact(values) : createContact(values)),
    [clientKeys.all],
  );
}

export function useDeleteContact() {
  return useApiMutation(deleteContact, [clientKeys.all]);
}
