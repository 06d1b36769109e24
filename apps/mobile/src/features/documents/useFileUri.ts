import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/runtime';

/** The address at which a view can load a stored original. */
export function useFileUri(path: string): UseQueryResult<string> {
  const { files } = useRuntime();
  return useQuery({ queryKey: ['file', path], queryFn: () => files.uriOf(path) });
}
