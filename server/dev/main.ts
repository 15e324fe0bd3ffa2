import type { AppDependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { runProcess, waitForStopSignal } from '../src/runProcess.ts';
import { startServer } from '../src/startServer.ts';
import { createDevApp } from './createDevApp.ts';
import { createDatabaseIfAbsent } from './databases.ts';
import { createDevClock, readDevConfig } from './devConfig.ts';

async function seedDatabase(dependencies: AppDependencies): Promise<void> {
  void dependencies;
}

await runProcess(async () => {
  const config = readDevConfig(process.env);
  await createDatabaseIfAbsent(config.databaseUrl);
  const server = await startServer({
    config,
    clock: createDevClock(process.env.DEV_NOW),
    logger: createLogger(config.logLevel),
    buildApp: createDevApp,
    initialize: seedDatabase,
  });
  console.log(`Server:      ${config.publicUrl}`);

  await waitForStopSignal();
  await server.stop();
});
