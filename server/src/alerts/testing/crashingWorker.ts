// A process that takes the alert job and is killed in the middle of it.
// Arguments: the database URL, the clock's instant, and `before` or `after` the messages are queued.

import { readDevConfig } from '../../../dev/devConfig.ts';
import { createTestClock } from '../../../test/createTestClock.ts';
import { openDependencies } from '../../dependencies.ts';
import { startJobs } from '../../jobs/startJobs.ts';
import { createLogger } from '../../logger.ts';

const [databaseUrl, now, crashPoint] = process.argv.slice(2);

const dependencies = await openDependencies({
  config: readDevConfig({ DATABASE_URL: databaseUrl }),
  clock: createTestClock(now),
  logger: createLogger('error'),
});

startJobs({
  ...dependencies,
  pushSender: {
    async send(pushTokens, message) {
      if (crashPoint === 'after') await dependencies.pushSender.send(pushTokens, message);
      process.kill(process.pid, 'SIGKILL');
    },
  },
});
