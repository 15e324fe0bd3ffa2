import { createForecastSource } from './air/createForecastSource.ts';
import { readConfig } from './config.ts';
import { systemClock } from './lib/clock.ts';
import { createLogger } from './logger.ts';
import { runProcess, waitForStopSignal } from './runProcess.ts';
import { startServer } from './startServer.ts';

await runProcess(async () => {
  const config = readConfig();
  const logger = createLogger(config.logLevel);
  const forecastSource = createForecastSource(config);
  const server = await startServer({ config, logger, forecastSource, clock: systemClock });
  logger.info({ port: server.port }, 'Server started');

  await waitForStopSignal();
  await server.stop();
  logger.info('Server stopped');
});
