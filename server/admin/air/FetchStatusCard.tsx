import SyncIcon from '@mui/icons-material/Sync';
import { Alert, Button, Card, Skeleton, Stack } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router-dom';

import { SendAlertButton } from '../alerts/SendAlertButton.tsx';
import { api, getData, type Schemas } from '../api/client.ts';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { formatDateWithWeekday } from '../lib/formats.ts';
import { useAction } from '../lib/useAction.ts';
import { useProgramTime } from '../lib/useProgramTime.ts';

type ForecastStatus = Schemas['ForecastStatus'];

function SourceCard({ attemptedAt, succeededAt, fetchError }: ForecastStatus) {
  const { formatInstant } = useProgramTime();
  const fetchNow = useAction(() => api.POST('/admin/api/forecast-fetches'), 'Fetch finished');
  const title = succeededAt ? `Last fetched ${formatInstant(succeededAt)}` : 'Nothing fetched yet';

  return (
    <Card sx={{ px: 2.5, py: 2 }}>
      <Stack
        direction="row"
        sx={{ alignItems: 'center', justifyContent: 'space-between', flexWrap: 'wrap', gap: 2 }}
      >
        <TwoLineText
          title={title}
          detail="Lotline checks for the agency’s forecast every 30 minutes from 7 am to 10 pm."
        />
        <Button
          variant="outlined"
          startIcon={<SyncIcon />}
          loading={fetchNow.isPending}
          onClick={() => fetchNow.mutate()}
        >
          Fetch now
        </Button>
      </Stack>
      {fetchError && attemptedAt && (
        <Alert severity="error" sx={{ mt: 2 }}>
          The fetch on {formatInstant(attemptedAt)} failed, so riders still see the forecasts below.{' '}
          {fetchError}
        </Alert>
      )}
    </Card>
  );
}

function MissingForecastAlert({ date }: { date: string }) {
  const enterButton = (
    <Button
      component={Link}
      to="/forecasts/create"
      state={{ record: { forecastDate: date } }}
      color="inherit"
    >
      Enter it
    </Button>
  );
  return (
    <Alert severity="warning" action={enterButton}>
      There is no forecast for {formatDateWithWeekday(date)}.
    </Alert>
  );
}

function WorsenedForecastAlert({ date }: { date: string }) {
  const sendButton = (
    <SendAlertButton type="air" contentId={date} label="Send correction" color="inherit" />
  );
  return (
    <Alert severity="warning" action={sendButton}>
      The forecast for {formatDateWithWeekday(date)} is now worse than riders were told.
    </Alert>
  );
}

export function FetchStatusCard() {
  const { data: status, error } = useQuery({
    queryKey: ['forecastStatus'],
    queryFn: () => getData(api.GET('/admin/api/forecast-status')),
  });
  // The list below reports a failure, and offers to retry.
  if (!status) return error ? null : <Skeleton variant="rounded" height={76} sx={{ mb: 2 }} />;

  return (
    <Stack sx={{ gap: 1.5, mb: 2 }}>
      {status.worsenedDates.map((date) => (
        <WorsenedForecastAlert key={date} date={date} />
      ))}
      {status.missingDates.map((date) => (
        <MissingForecastAlert key={date} date={date} />
      ))}
      {status.isSourceConfigured ? (
        <SourceCard {...status} />
      ) : (
        <Alert severity="info">
          Automatic forecasts are off. Enter each forecast here, or ask your IT contact to set the
          reporting area.
        </Alert>
      )}
    </Stack>
  );
}
