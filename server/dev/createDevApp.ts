import { Hono, type Env } from 'hono';

import { createApp } from '../src/app.ts';
import type { AppDependencies } from '../src/dependencies.ts';
import { buildAdminOnDemand } from './adminBuild.ts';
import { createScenarioRoutes } from './scenarioRoutes.ts';

/** The production app, behind the routes that exist only in development. */
export function createDevApp(dependencies: AppDependencies): Hono<Env> {
  const { config, lifecycle } = dependencies;
  const app = createApp(dependencies);
  const devApp = new Hono<Env>();
  devApp.get('/admin/', buildAdminOnDemand(config.adminDirectory, lifecycle.shutdown.signal));
  devApp.route('/dev', createScenarioRoutes(dependencies));
  devApp.all('*', (context) => app.fetch(context.req.raw, context.env));
  return devApp;
}
