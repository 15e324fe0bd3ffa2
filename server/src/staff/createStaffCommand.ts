import { randomBytes } from 'node:crypto';

import { Command, Option } from 'commander';
import { z } from 'zod';

import { readDatabaseUrl } from '../config.ts';
import { openDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { systemClock } from '../lib/clock.ts';
import { runProcess } from '../runProcess.ts';
import { newStaffMemberSchema } from './adminContract.ts';
import { COMMAND_LINE_ACTOR } from './audit.ts';
import { createStaffMember } from './members.ts';
import { STAFF_ROLES } from './tables.ts';

const command = new Command('staff:create')
  .description('Creates a staff account with a random password, and prints the password once.')
  .requiredOption('--email <address>', 'the address to sign in with')
  .requiredOption('--name <name>', 'the name shown in the audit log')
  .addOption(new Option('--role <role>').choices(STAFF_ROLES).default('administrator'))
  .showHelpAfterError()
  .parse();

await runProcess(async () => {
  const password = randomBytes(15).toString('base64url');
  const input = newStaffMemberSchema.safeParse({ ...command.opts(), password });
  if (!input.success) {
    return command.error(z.prettifyError(input.error));
  }
  const databaseUrl = readDatabaseUrl();
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  await createStaffMember({ database, clock: systemClock }, COMMAND_LINE_ACTOR, input.data);
  await database.$client.end();
  console.log(`Created ${input.data.role} ${input.data.email} with the password: ${password}`);
});
