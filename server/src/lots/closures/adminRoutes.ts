import { desc, eq } from 'drizzle-orm';

import { createAdminRouter } from '../../admin/router.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { lotClosures } from '../tables.ts';
import {
  createClosureRoute,
  deleteClosureRoute,
  listClosuresRoute,
  updateClosureRoute,
} from './adminContract.ts';
import { createClosure, deleteClosure, updateClosure } from './closureEdits.ts';

export function createClosureAdminRoutes(dependencies: AppDependencies) {
  const router = createAdminRouter();

  router.openapi(listClosuresRoute, async (context) => {
    const closures = await dependencies.database
      .select()
      .from(lotClosures)
      .where(eq(lotClosures.lotId, context.req.valid('param').id))
      .orderBy(desc(lotClosures.startDate));
    return context.json(closures, 200);
  });

  router.openapi(createClosureRoute, async (context) => {
    const { id } = context.req.valid('param');
    const values = context.req.valid('json');
    return context.json(await createClosure(dependencies, context.var.staff, id, values), 200);
  });

  router.openapi(updateClosureRoute, async (context) => {
    const { id } = context.req.valid('param');
    const edit = context.req.valid('json');
    return context.json(await updateClosure(dependencies, context.var.staff, id, edit), 200);
  });

  router.openapi(deleteClosureRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await deleteClosure(dependencies, context.var.staff, id), 200);
  });

  return router;
}
