import { resolve } from 'node:path';

import cliProgress from 'cli-progress';
import { Command } from 'commander';

import { readDatabaseUrl, readInvocationDirectory } from '../config.ts';
import { openDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { systemClock } from '../lib/clock.ts';
import { runProcess } from '../runProcess.ts';
import { createFileParser } from './files/createFileParser.ts';
import { formatImportSummary } from './formatImportSummary.ts';
import { importRegionDirectory } from './importRegionDirectory.ts';
import { listRegionDirectory } from './listRegionDirectory.ts';

const command = new Command('region:import')
  .description('Imports and activates a region. Running servers pick it up without a restart.')
  .argument('<directory>', 'holds any of gtfs.zip, streets.osm.pbf, addresses.csv and lots.csv')
  .showHelpAfterError()
  .parse();

await runProcess(async () => {
  const entries = await listRegionDirectory(resolve(readInvocationDirectory(), command.args[0]));
  const databaseUrl = readDatabaseUrl();
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  const dependencies = { database, clock: systemClock, fileParser: createFileParser() };
  const progressBar = new cliProgress.SingleBar(
    { format: '{bar} {value}/{total} files  {duration_formatted}  {step}', noTTYOutput: true },
    cliProgress.Presets.shades_classic,
  );

  progressBar.start(entries.length, 0, { step: entries[0].fileName });
  try {
    const result = await importRegionDirectory(dependencies, entries, (entry, entryIndex) =>
      progressBar.update(entryIndex, { step: entry.fileName }),
    );
    progressBar.update(entries.length, { step: 'done' });
    progressBar.stop();
    console.log(formatImportSummary(result));
  } finally {
    progressBar.stop();
    await database.$client.end();
  }
});
