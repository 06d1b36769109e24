import { sentRequests } from '../../lib/db/schema';
import { useStored } from '../runtime/hooks';
import { readSentLog, type SentRequest } from './sentLogSql';

export function useSentLog(): SentRequest[] | undefined {
  return useStored({ key: ['sent'], tables: [sentRequests], read: readSentLog });
}
