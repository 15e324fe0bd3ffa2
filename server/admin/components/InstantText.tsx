import { useProgramTime } from '../lib/useProgramTime.ts';

export function InstantText({ instant }: { instant: string }) {
  const { formatInstant } = useProgramTime();
  return (
    <time dateTime={instant} style={{ whiteSpace: 'nowrap' }}>
      {formatInstant(instant)}
    </time>
  );
}
