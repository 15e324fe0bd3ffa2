import { Alert, Card, Stack, Tab, Tabs, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Link, useSearchParams } from 'react-router-dom';

import { api, getData, type Schemas } from '../api/client.ts';
import { Page } from '../components/Page.tsx';
import { QueryPlaceholder } from '../components/QueryPlaceholder.tsx';
import { CoverageTimeline } from './CoverageTimeline.tsx';
import { FILE_KINDS, getKindPath, type FileKind } from './fileKinds.ts';
import { UploadCard } from './UploadCard.tsx';
import { VersionTable } from './VersionTable.tsx';

const KINDS = Object.keys(FILE_KINDS) as FileKind[];

function KindPanel({ kind, overview }: { kind: FileKind; overview: Schemas['RegionOverview'] }) {
  const files = overview.files.filter((file) => file.kind === kind);
  const hasActiveFile = files.some((file) => file.status === 'active');
  return (
    <Stack role="tabpanel" aria-label={FILE_KINDS[kind].title} sx={{ gap: 2 }}>
      {!hasActiveFile && (
        <Alert severity="warning">No file is in use. {FILE_KINDS[kind].absenceEffect}</Alert>
      )}
      {hasActiveFile && kind === 'schedule' && (
        <Card sx={{ p: 3 }}>
          <Typography variant="h2" sx={{ mb: 2 }}>
            What riders get from today
          </Typography>
          <CoverageTimeline periods={overview.coverage} />
        </Card>
      )}
      <UploadCard kind={kind} maxFileBytes={overview.maxFileBytes} />
      {files.length > 0 && (
        <Card sx={{ overflowX: 'auto' }}>
          <VersionTable files={files} coverage={overview.coverage} />
        </Card>
      )}
    </Stack>
  );
}

export function RegionPage() {
  const [searchParams] = useSearchParams();
  const selectedKind = KINDS.find((kind) => kind === searchParams.get('kind')) ?? 'schedule';
  const query = useQuery({
    queryKey: ['region', 'overview'],
    queryFn: () => getData(api.GET('/admin/api/region')),
  });

  return (
    <Page
      title="Schedules and maps"
      description="The files behind trip planning and place search. Earlier versions are kept, so you can always go back."
    >
      <Tabs value={selectedKind} sx={{ mb: 2, borderBottom: 1, borderColor: 'divider' }}>
        {KINDS.map((kind) => (
          <Tab
            key={kind}
            value={kind}
            label={FILE_KINDS[kind].title}
            component={Link}
            to={getKindPath(kind)}
          />
        ))}
      </Tabs>
      {query.data ? (
        <KindPanel key={selectedKind} kind={selectedKind} overview={query.data} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Page>
  );
}
