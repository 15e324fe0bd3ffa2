import { useQuery } from '@tanstack/react-query';

import type { AlertType } from '../../src/alerts/PushSender.ts';
import { formatQuantity } from '../../src/lib/formatNumbers.ts';
import { api, getData } from '../api/client.ts';

/** Returns a phrase such as "1,204 phones", or a general one until the count has loaded. */
export function useRecipientPhrase(type: AlertType): string {
  const { data: counts } = useQuery({
    queryKey: ['subscribers'],
    queryFn: () => getData(api.GET('/admin/api/subscribers')),
  });
  return counts ? formatQuantity(counts[type], 'phone') : 'subscribed phones';
}
