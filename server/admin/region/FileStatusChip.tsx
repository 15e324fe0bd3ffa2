import type { Schemas } from '../api/client.ts';
import { useProgramTime } from '../components/programTime.tsx';
import { StatusChip, type Tone } from '../components/StatusChip.tsx';
import type { RegionFile } from './fileKinds.ts';
import { formatDate } from './formats.ts';

type Coverage = Schemas['CoveragePeriod'][];
type Status = { label: string; tone: Tone };

const STATUSES: Record<RegionFile['status'], Status> = {
  new: { label: 'Not activated', tone: 'warning' },
  active: { label: 'In use', tone: 'success' },
  replaced: { label: 'Replaced', tone: 'neutral' },
  rolledBack: { label: 'Rolled back', tone: 'neutral' },
};

function getStatus(file: RegionFile, coverage: Coverage, today: string): Status {
  if (file.status !== 'active' || !file.schedule) {
    return STATUSES[file.status];
  }
  if (file.schedule.lastServiceDate < today) {
    return { label: 'Ended', tone: 'neutral' };
  }
  const period = coverage.find((candidate) => candidate.file?.id === file.id);
  if (!period) {
    return STATUSES.replaced;
  }
  return period.firstDate > today
    ? { label: `Starts ${formatDate(period.firstDate)}`, tone: 'info' }
    : STATUSES.active;
}

export function FileStatusChip({ file, coverage }: { file: RegionFile; coverage: Coverage }) {
  const today = useProgramTime().getNow().toPlainDate().toString();
  return <StatusChip {...getStatus(file, coverage, today)} />;
}
