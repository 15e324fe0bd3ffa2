import ChevronRightIcon from '@mui/icons-material/ChevronRight';
import { Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import { useNavigate } from 'react-router-dom';

import { formatCount } from '../../src/lib/formatNumbers.ts';
import type { Schemas } from '../api/client.ts';
import { InstantText } from '../components/InstantText.tsx';
import { RecordLink } from '../components/RecordLink.tsx';
import { formatDateRange, formatFileSize } from '../lib/formats.ts';
import { COUNT_LABELS, getReportPath, type RegionFile } from './fileKinds.ts';
import { FileStatusChip } from './FileStatusChip.tsx';

interface VersionTableProps {
  files: RegionFile[];
  coverage: Schemas['CoveragePeriod'][];
}

function describeContents({ schedule, counts: [{ name, count }] }: RegionFile): string {
  return schedule
    ? formatDateRange(schedule.firstServiceDate, schedule.lastServiceDate)
    : `${COUNT_LABELS[name]}: ${formatCount(count)}`;
}

export function VersionTable({ files, coverage }: VersionTableProps) {
  const navigate = useNavigate();
  return (
    <Table size="small" aria-label="Versions" sx={{ minWidth: 640 }}>
      <TableHead>
        <TableRow>
          <TableCell>File</TableCell>
          <TableCell>Status</TableCell>
          <TableCell>{files[0].schedule ? 'Service dates' : 'Contents'}</TableCell>
          <TableCell colSpan={2}>Added</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {files.map((file) => (
          <TableRow
            key={file.id}
            hover
            onClick={() => navigate(getReportPath(file))}
            sx={{ cursor: 'pointer' }}
          >
            <TableCell sx={{ minWidth: 180, overflowWrap: 'anywhere' }}>
              <strong>
                <RecordLink path={getReportPath(file)}>{file.fileName}</RecordLink>
              </strong>
              <Typography variant="body2" color="textSecondary">
                {formatFileSize(file.byteCount)}
              </Typography>
            </TableCell>
            <TableCell>
              <FileStatusChip file={file} coverage={coverage} />
            </TableCell>
            <TableCell>{describeContents(file)}</TableCell>
            <TableCell>
              <InstantText instant={file.importedAt} />
              <Typography variant="body2" color="textSecondary">
                {file.importedBy}
              </Typography>
            </TableCell>
            <TableCell align="right" sx={{ width: 0 }}>
              <ChevronRightIcon color="action" sx={{ display: 'block' }} />
            </TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
