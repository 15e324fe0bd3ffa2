import type { AlertPayload } from '../services/push';
import type { RootStackParamList, TabParamList } from './routes';

export interface AlertRoute {
  tab: keyof TabParamList;
  /** Opens above `tab`, so that going back leads there. */
  detail?:
    | { name: 'Vanpools'; params?: undefined }
    | { name: 'NewsDetail'; params: RootStackParamList['NewsDetail'] };
}

export function getAlertRoute(payload: AlertPayload): AlertRoute {
  switch (payload.type) {
    case 'air':
      return { tab: 'Air' };
    case 'vanpool':
      return { tab: 'More', detail: { name: 'Vanpools' } };
    case 'news':
      return payload.id
        ? { tab: 'News', detail: { name: 'NewsDetail', params: { postId: payload.id } } }
        : { tab: 'News' };
  }
}
