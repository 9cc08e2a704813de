import { useQuery } from '@tanstack/react-query';

import { useServices } from '../runtime/RuntimeContext';
import { downloadFile } from './transfers';

/** A query whose `data` is the local URI of a picture's thumbnail. */
export function useThumbnailUri(fileKey) {
  const { fileSystem } = useServices();
  const source = { path: `/files/${fileKey}/thumbnail`, name: 'thumbnail.webp' };
  return useQuery({
    queryKey: ['thumbnails', fileKey],
    queryFn: ({ signal }) => downloadFile(fileSystem, source, { signal }),
    staleTime: Infinity,
    // The system may empty the cache directory between starts.
    meta: { isPersisted: false },
  });
}
