import { createForecastSource } from '../src/air/createForecastSource.ts';
import type { AppDependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { runProcess, waitForStopSignal } from '../src/runProcess.ts';
import { startServer } from '../src/startServer.ts';
import { createDevApp } from './createDevApp.ts';
import { createDatabaseIfAbsent } from './databases.ts';
import { createDevClock, readDevConfig } from './devConfig.ts';
import { seedRegion } from './seedRegion.ts';
import { createSampleForecastSource } from './sample-content/forecasts.ts';
import { seedContent } from './seedContent.ts';
import { seedProgram } from './seedProgram.ts';
import { seedTestLogin, TEST_LOGIN } from './testLogin.ts';

async function seedDatabase(dependencies: AppDependencies): Promise<void> {
  await seedTestLogin(dependencies);
  if (!process.env.REGION_DIRECTORY) {
    await seedContent(dependencies);
    await seedProgram(dependencies);
  }
  await seedRegion(dependencies, process.env.REGION_DIRECTORY);
}

await runProcess(async () => {
  const config = readDevConfig(process.env);
  await createDatabaseIfAbsent(config.databaseUrl);
  const clock = createDevClock(process.env.DEV_NOW);
  const server = await startServer({
    config,
    clock,
    forecastSource: process.env.AIR_FORECAST_URL
      ? createForecastSource(config)
      : createSampleForecastSource(clock, config.timeZone),
    logger: createLogger(config.logLevel),
    buildApp: createDevApp,
    initialize: seedDatabase,
  });
  console.log(`Server:      ${config.publicUrl}`);
  console.log(`Admin tool:  ${config.publicUrl}/admin/`);
  console.log(`Test login:  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);

  await waitForStopSignal();
  await server.stop();
});
