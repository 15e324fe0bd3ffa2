import { formatCount } from '../lib/formatNumbers.ts';
import type { CountName } from './files/regionFile.ts';
import type { RegionImportResult } from './importRegionDirectory.ts';

const COUNT_LABELS: Record<CountName, string> = {
  routes: 'routes',
  stops: 'stops',
  trips: 'trips',
  stopTimes: 'stop times',
  streets: 'streets',
  areas: 'parks and waters',
  addresses: 'addresses',
  intersections: 'intersections',
  skippedRows: 'skipped rows',
};

const OTHER_AREA_WARNING =
  'This file covers a different area than the other region files. Check for swapped coordinates or missing minus signs.';

function formatWarning(warning: string): string {
  return `  Warning: ${warning}`;
}

export function formatImportSummary({ files, lots }: RegionImportResult): string {
  const lines = files.flatMap(({ file: { fileName, report }, isChanged, isInOtherArea }) => {
    const facts = report.counts.map(
      ({ name, count }) => `${COUNT_LABELS[name]}: ${formatCount(count)}`,
    );
    if (report.schedule) {
      facts.push(
        `service from ${report.schedule.firstServiceDate} to ${report.schedule.lastServiceDate}`,
      );
    }
    const outcome = isChanged ? 'activated' : 'unchanged';
    const warnings = isInOtherArea ? [OTHER_AREA_WARNING, ...report.warnings] : report.warnings;
    return [`${fileName}: ${outcome} (${facts.join(', ')})`, ...warnings.map(formatWarning)];
  });
  if (lots) {
    lines.push(
      `Lots: ${lots.addedCount} added, ${lots.changedCount} changed, ${lots.unchangedCount} unchanged`,
      ...lots.warnings.map(formatWarning),
    );
  }
  return lines.join('\n');
}
