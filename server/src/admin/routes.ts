import type { MiddlewareHandler } from 'hono';
import { csrf } from 'hono/csrf';
import { secureHeaders } from 'hono/secure-headers';

import { createForecastAdminRoutes } from '../air/adminRoutes.ts';
import { createAlertAdminRoutes } from '../alerts/adminRoutes.ts';
import { createDashboardAdminRoutes } from '../dashboard/adminRoutes.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createFeedbackAdminRoutes } from '../feedback/adminRoutes.ts';
import { limitBodySize } from '../http/limits.ts';
import { createRouter } from '../http/router.ts';
import { createLotAdminRoutes } from '../lots/adminRoutes.ts';
import { createRegionAdminRoutes } from '../region/adminRoutes.ts';
import { createNewsAdminRoutes } from '../news/adminRoutes.ts';
import { createProgramAdminRoutes } from '../program/adminRoutes.ts';
import { createStaffAdminRoutes } from '../staff/adminRoutes.ts';
import { createAuditAdminRoutes } from '../staff/auditRoutes.ts';
import { createAuth } from '../staff/auth.ts';
import { createAuthRoutes, requireStaff } from '../staff/authRoutes.ts';
import { createVanpoolAdminRoutes } from '../vanpools/adminRoutes.ts';
import { createAdminRouter } from './router.ts';
import { createStaticRoutes } from './staticFiles.ts';

const limitJsonSize = limitBodySize(1_000_000);

/** A route that takes a file sets its own limit. */
const limitJsonBody: MiddlewareHandler = (context, next) =>
  /json/i.test(context.req.header('Content-Type') ?? '') ? limitJsonSize(context, next) : next();

const disableCaching: MiddlewareHandler = async (context, next) => {
  await next();
  context.header('Cache-Control', 'no-store');
};

/** Everything under /admin: the tool's files, sign-in, and the API for signed-in staff. */
export function createAdminRoutes(dependencies: AppDependencies) {
  const { config } = dependencies;
  const auth = createAuth(dependencies);

  const api = createAdminRouter();
  api.use(
    requireStaff(auth),
    csrf({ origin: config.trustedOrigins }),
    limitJsonBody,
    disableCaching,
  );
  api.route('/', createLotAdminRoutes(dependencies));
  api.route('/', createRegionAdminRoutes(dependencies));
  api.route('/', createNewsAdminRoutes(dependencies));
  api.route('/', createForecastAdminRoutes(dependencies));
  api.route('/', createVanpoolAdminRoutes(dependencies));
  api.route('/', createAlertAdminRoutes(dependencies));
  api.route('/', createDashboardAdminRoutes(dependencies));
  api.route('/', createFeedbackAdminRoutes(dependencies));
  api.route('/', createProgramAdminRoutes(dependencies));
  api.route('/', createStaffAdminRoutes(dependencies));
  api.route('/', createAuditAdminRoutes(dependencies));

  const router = createRouter();
  router.use('/admin/*', secureHeaders({ strictTransportSecurity: false, xFrameOptions: 'DENY' }));
  router.route('/admin/api', api);
  router.route('/admin/auth', createAuthRoutes(auth, dependencies));
  router.route('/', createStaticRoutes(config.adminDirectory));
  return router;
}
