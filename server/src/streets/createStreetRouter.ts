import type { StreetRouter, TravelProfile } from './router.ts';
import { BarrierIndex } from './routing/BarrierIndex.ts';
import { EstimateRouter } from './routing/EstimateRouter.ts';
import { GraphSearch } from './routing/GraphSearch.ts';
import { ProfileRouter } from './routing/ProfileRouter.ts';
import { Snapper } from './routing/Snapper.ts';
import { StreetGraph } from './routing/StreetGraph.ts';
import type { StreetData } from './streetData.ts';

/** Without `streets`, every cost is a straight-line estimate. */
export function createStreetRouter(streets: StreetData | undefined): StreetRouter {
  if (!streets) {
    return new EstimateRouter();
  }
  const graph = new StreetGraph(streets);
  const barriers = new BarrierIndex(streets);
  const context = {
    graph,
    barriers,
    snapper: new Snapper(streets, barriers),
    search: new GraphSearch(graph),
  };
  const routers: Record<TravelProfile, ProfileRouter> = {
    walk: new ProfileRouter(context, 'walk'),
    wheelchair: new ProfileRouter(context, 'wheelchair'),
    bike: new ProfileRouter(context, 'bike'),
    drive: new ProfileRouter(context, 'drive'),
  };
  return {
    createTargetSet: (profile, targets) => routers[profile].createTargetSet(targets),
    findPath: (profile, from, to, maxDurationSeconds) =>
      routers[profile].findPath(from, to, maxDurationSeconds),
  };
}
