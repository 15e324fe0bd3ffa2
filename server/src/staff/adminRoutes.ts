import { selectPage } from '../admin/list.ts';
import { createAdminRouter } from '../admin/router.ts';
import type { AppDependencies } from '../dependencies.ts';
import {
  createStaffMemberRoute,
  getSessionRoute,
  getStaffMemberRoute,
  listStaffRoute,
  resetPasswordRoute,
  updateStaffMemberRoute,
} from './adminContract.ts';
import { requireAdministrator } from './authRoutes.ts';
import { createStaffMember, getStaffMember, resetPassword, updateStaffMember } from './members.ts';
import { staffMembers } from './tables.ts';

export function createStaffAdminRoutes(dependencies: AppDependencies) {
  const { clock, config, database } = dependencies;
  const router = createAdminRouter();

  router.openapi(getSessionRoute, (context) => {
    const now = new Date(clock.now());
    return context.json({ ...context.var.staff, timeZone: config.timeZone, now }, 200);
  });

  router.use('/staff/*', requireAdministrator);

  router.openapi(listStaffRoute, async (context) => {
    const { rows: members, headers } = await selectPage(context.req.valid('query'), {
      matches: database.select().from(staffMembers),
      matchCount: database.$count(staffMembers),
      sortColumns: staffMembers,
    });
    return context.json(members, 200, headers);
  });

  router.openapi(getStaffMemberRoute, async (context) => {
    return context.json(await getStaffMember(database, context.req.valid('param').id), 200);
  });

  router.openapi(createStaffMemberRoute, async (context) => {
    const input = context.req.valid('json');
    return context.json(await createStaffMember(dependencies, context.var.staff, input), 200);
  });

  router.openapi(updateStaffMemberRoute, async (context) => {
    const { id } = context.req.valid('param');
    const edit = context.req.valid('json');
    return context.json(await updateStaffMember(dependencies, context.var.staff, id, edit), 200);
  });

  router.openapi(resetPasswordRoute, async (context) => {
    const { id } = context.req.valid('param');
    await resetPassword(dependencies, context.var.staff, id, context.req.valid('json').password);
    return context.body(null, 204);
  });

  return router;
}
