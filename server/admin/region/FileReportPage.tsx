import { Stack } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router-dom';

import { api, getData } from '../api/client.ts';
import { Page } from '../components/Page.tsx';
import { QueryPlaceholder } from '../components/QueryPlaceholder.tsx';
import { formatFileSize } from '../lib/formats.ts';
import { useProgramTime } from '../lib/useProgramTime.ts';
import { CautionAlert } from './CautionAlert.tsx';
import { FileActions } from './FileActions.tsx';
import { FILE_KINDS, getKindPath, type RegionFileDetail } from './fileKinds.ts';
import { FileStatusChip } from './FileStatusChip.tsx';
import { listCautions } from './listCautions.ts';
import { ContentsSection, CoverageSection, WarningsSection } from './ReportSections.tsx';

function FileReport({ file }: { file: RegionFileDetail }) {
  const { timeZone, today, formatInstant } = useProgramTime();
  const cautions = listCautions(file, today, timeZone);

  return (
    <Page
      title={file.fileName}
      description={`Added ${formatInstant(file.importedAt)} · ${file.importedBy} · ${formatFileSize(file.byteCount)}`}
      parent={{ label: FILE_KINDS[file.kind].title, path: getKindPath(file.kind) }}
      actions={<FileActions file={file} cautions={cautions} />}
      maxWidth={960}
    >
      <Stack sx={{ gap: 2 }}>
        <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
          <FileStatusChip file={file} coverage={file.coverageWithFile} />
          {file.status !== 'active' && 'Riders do not get this file until you choose Activate.'}
        </Stack>
        <CautionAlert cautions={cautions} />
        <ContentsSection file={file} />
        {file.schedule && <CoverageSection file={file} />}
        <WarningsSection warnings={file.warnings} />
      </Stack>
    </Page>
  );
}

export function FileReportPage() {
  const id = Number(useParams().id);
  const query = useQuery({
    queryKey: ['region', id],
    queryFn: () => getData(api.GET('/admin/api/region/{id}', { params: { path: { id } } })),
  });

  if (!query.data) {
    return (
      <Page
        title="File report"
        parent={{ label: 'Schedules and maps', path: '/region' }}
        maxWidth={960}
      >
        <QueryPlaceholder query={query} />
      </Page>
    );
  }
  return <FileReport file={query.data} />;
}
