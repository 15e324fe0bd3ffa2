import { Stack, Typography } from '@mui/material';
import { useNavigate } from 'react-router-dom';

import { api } from '../api/client.ts';
import { ConfirmButton } from '../components/ConfirmButton.tsx';
import { formatDateRange } from '../lib/formats.ts';
import { useProgramTime } from '../lib/useProgramTime.ts';
import { CautionAlert } from './CautionAlert.tsx';
import { CoverageTimeline } from './CoverageTimeline.tsx';
import { FILE_KINDS, getKindPath, type RegionFileDetail } from './fileKinds.ts';

function describeActivation({ schedule, alternative }: RegionFileDetail): string {
  if (schedule) {
    return `Trips from ${formatDateRange(schedule.firstServiceDate, schedule.lastServiceDate)} will use this schedule.`;
  }
  return alternative
    ? `Riders will get this file in place of the current one, ${alternative.fileName}.`
    : 'Riders will get this file right away.';
}

function RollbackEffect({ file }: { file: RegionFileDetail }) {
  const { formatInstant } = useProgramTime();
  if (file.schedule) {
    return (
      <Stack sx={{ gap: 2 }}>
        <Typography>Without this schedule, riders will get:</Typography>
        <CoverageTimeline periods={file.coverageWithoutFile} />
      </Stack>
    );
  }
  return file.alternative
    ? `Riders will get the previous version again: ${file.alternative.fileName}, added ${formatInstant(file.alternative.importedAt)}.`
    : `There is no previous version. ${FILE_KINDS[file.kind].absenceEffect}`;
}

export function FileActions({ file, cautions }: { file: RegionFileDetail; cautions: string[] }) {
  const navigate = useNavigate();
  const request = { params: { path: { id: file.id } } };

  async function deleteFile(): Promise<void> {
    await api.DELETE('/admin/api/region/{id}', request);
    await navigate(getKindPath(file.kind));
  }

  if (file.status === 'active') {
    return (
      <ConfirmButton
        key="rollback"
        label="Roll back"
        variant="outlined"
        title="Stop using this file?"
        successMessage="Rolled back"
        onConfirm={() => api.POST('/admin/api/region/{id}/rollback', request)}
      >
        <RollbackEffect file={file} />
      </ConfirmButton>
    );
  }
  return (
    <>
      <ConfirmButton
        label="Delete"
        color="error"
        title="Delete this file?"
        successMessage="Deleted"
        onConfirm={deleteFile}
      >
        It is not in use, so nothing changes for riders. To get it back, you must upload it again.
      </ConfirmButton>
      <ConfirmButton
        label="Activate"
        variant="contained"
        title="Activate this file?"
        successMessage="Activated"
        onConfirm={() => api.POST('/admin/api/region/{id}/activate', request)}
      >
        <Stack sx={{ gap: 1.5 }}>
          <Typography>{describeActivation(file)} You can roll it back at any time.</Typography>
          <CautionAlert cautions={cautions} />
        </Stack>
      </ConfirmButton>
    </>
  );
}
