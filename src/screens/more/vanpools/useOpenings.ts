import { useCachedResource } from '../../../hooks/useCachedResource';
import { useNow } from '../../../hooks/useNow';
import { vanpoolsResource } from '../../../store/cache/resources';

/** The cached openings, without those that have expired since they were fetched. */
export function useOpenings() {
  const resource = useCachedResource(vanpoolsResource);
  const nowMs = useNow();
  return {
    ...resource,
    data: resource.data?.filter(({ expiresAt }) => Date.parse(expiresAt) > nowMs),
  };
}
