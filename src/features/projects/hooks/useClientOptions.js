import { Avatar } from '../../../components';
import { useDirectory } from '../../../sync';

/** Returns the clients that are not archived as options, and `keptId` even if it is. */
export function useClientOptions(keptId) {
  return useDirectory()
    .clients.filter((client) => !client.isArchived || client.id === keptId)
    .map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} size={36} /> }));
}
