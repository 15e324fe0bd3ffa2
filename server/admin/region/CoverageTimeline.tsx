import { alpha, Box, Link, Stack, Typography } from '@mui/material';
import { Link as RouterLink } from 'react-router-dom';
import { Temporal } from 'temporal-polyfill';

import type { Schemas } from '../api/client.ts';
import { formatDateRange } from '../lib/formats.ts';
import { FILE_KINDS, getReportPath } from './fileKinds.ts';

type Period = Schemas['CoveragePeriod'];

interface CoverageTimelineProps {
  periods: Period[];
  /** The schedule that the page is about. */
  currentFileId?: number;
}

function countDays({ firstDate, lastDate }: Period): number {
  return Temporal.PlainDate.from(firstDate).until(lastDate).days + 1;
}

function PeriodLabel({ file, isCurrent }: { file: Period['file']; isCurrent: boolean }) {
  if (!file) {
    return (
      <Typography color="error" sx={{ fontWeight: 700 }}>
        No schedule, so no trips
      </Typography>
    );
  }
  if (isCurrent) {
    return <Typography sx={{ fontWeight: 700 }}>This schedule</Typography>;
  }
  return (
    <Link
      component={RouterLink}
      to={getReportPath(file)}
      color="secondary"
      variant="body1"
      underline="hover"
    >
      {file.fileName}
    </Link>
  );
}

/** Shows which schedule applies on each date from today on. */
export function CoverageTimeline({ periods, currentFileId }: CoverageTimelineProps) {
  if (periods.length === 0) {
    return (
      <Typography color="error">
        No schedule covers today or any later date. {FILE_KINDS.schedule.absenceEffect}
      </Typography>
    );
  }
  return (
    <Box component="ol" sx={{ display: 'flex', flexWrap: 'wrap', gap: '16px 4px', m: 0, p: 0 }}>
      {periods.map((period, index) => {
        const isCurrent = period.file !== null && period.file.id === currentFileId;
        const isEmphasized = currentFileId === undefined ? index === 0 : isCurrent;
        return (
          <Stack
            component="li"
            key={period.firstDate}
            sx={{ flex: `${countDays(period)} 1 220px`, minWidth: 0, overflowWrap: 'anywhere' }}
          >
            <Box
              sx={({ palette }) => ({
                height: 10,
                mb: 1,
                borderRadius: 5,
                background: period.file
                  ? alpha(palette.secondary.main, isEmphasized ? 1 : 0.35)
                  : `repeating-linear-gradient(120deg, ${palette.error.main} 0 4px, transparent 4px 8px)`,
              })}
            />
            <PeriodLabel file={period.file} isCurrent={isCurrent} />
            <Typography variant="body2" color="textSecondary">
              {formatDateRange(period.firstDate, period.lastDate)}
            </Typography>
          </Stack>
        );
      })}
    </Box>
  );
}
