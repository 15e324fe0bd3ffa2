import CheckIcon from '@mui/icons-material/CheckCircleOutlined';
import InfoIcon from '@mui/icons-material/InfoOutlined';
import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

import { formatCount } from '../../src/lib/formatNumbers.ts';
import { formatDateRange } from '../lib/formats.ts';
import { CoverageTimeline } from './CoverageTimeline.tsx';
import { COUNT_LABELS, type RegionFileDetail } from './fileKinds.ts';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card component="section" aria-label={title} sx={{ p: 3, display: 'grid', gap: 2 }}>
      <Typography variant="h2">{title}</Typography>
      {children}
    </Card>
  );
}

function Note({ icon, children }: { icon: ReactNode; children: ReactNode }) {
  return (
    <Stack direction="row" sx={{ gap: 1.25 }}>
      {icon}
      <Typography sx={{ overflowWrap: 'anywhere' }}>{children}</Typography>
    </Stack>
  );
}

export function ContentsSection({ file }: { file: RegionFileDetail }) {
  const { schedule, alternative } = file;
  const currentCounts = file.status === 'active' ? undefined : alternative?.counts;
  return (
    <Section title="Contents">
      {schedule && (
        <Typography>
          <strong>{formatDateRange(schedule.firstServiceDate, schedule.lastServiceDate)}</strong>
          {` · ${schedule.agencyNames.join(', ')}`}
        </Typography>
      )}
      <Box
        component="dl"
        sx={{
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fit, minmax(140px, 1fr))',
          gap: 1.5,
          m: 0,
        }}
      >
        {file.counts.map(({ name, count }, index) => (
          <Box key={name} sx={{ p: 2, borderRadius: 1, bgcolor: 'background.default' }}>
            <Typography component="dt" variant="body2" color="textSecondary">
              {COUNT_LABELS[name]}
            </Typography>
            <Typography component="dd" sx={{ fontSize: 24, fontWeight: 800 }}>
              {formatCount(count)}
            </Typography>
            {currentCounts && (
              <Typography component="dd" variant="body2" color="textSecondary">
                {formatCount(currentCounts[index].count)} in the current file
              </Typography>
            )}
          </Box>
        ))}
      </Box>
    </Section>
  );
}

export function CoverageSection({ file }: { file: RegionFileDetail }) {
  const isActive = file.status === 'active';
  return (
    <Section title={isActive ? 'What riders get from today' : 'What riders get if you activate it'}>
      <CoverageTimeline periods={file.coverageWithFile} currentFileId={file.id} />
      {file.overlaps.map((overlap) => (
        <Note key={overlap.file.id} icon={<InfoIcon color="info" />}>
          Overlaps {overlap.file.fileName} from{' '}
          {formatDateRange(overlap.firstDate, overlap.lastDate)}. On those dates, only the schedule
          activated last is used.
        </Note>
      ))}
    </Section>
  );
}

export function WarningsSection({ warnings }: { warnings: string[] }) {
  return (
    <Section title="File check">
      <Note icon={<CheckIcon color="success" />}>
        {warnings.length === 0
          ? 'No problems were found in the file.'
          : 'The file can be used. Its publisher may want to know about the following.'}
      </Note>
      {warnings.map((warning) => (
        <Note key={warning} icon={<InfoIcon color="warning" />}>
          {warning}
        </Note>
      ))}
    </Section>
  );
}
