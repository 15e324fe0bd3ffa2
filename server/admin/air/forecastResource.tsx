import AirIcon from '@mui/icons-material/Air';
import { Skeleton, Stack, Typography } from '@mui/material';
import { DataTable, useGetList, type ResourceProps } from 'react-admin';

import { SendAlertButton } from '../alerts/SendAlertButton.tsx';
import type { Schemas } from '../api/client.ts';
import { CreatePage } from '../components/CreatePage.tsx';
import { EditPage } from '../components/EditPage.tsx';
import { InstantText } from '../components/InstantText.tsx';
import { ListPage } from '../components/ListPage.tsx';
import { RecordLink } from '../components/RecordLink.tsx';
import { StatusChip } from '../components/StatusChip.tsx';
import { formatDateWithWeekday } from '../lib/formats.ts';
import { useProgramTime } from '../lib/useProgramTime.ts';
import { CategoryChip } from './CategoryChip.tsx';
import { FetchStatusCard } from './FetchStatusCard.tsx';
import { ForecastForm } from './ForecastForm.tsx';

type Forecast = Schemas['AdminForecast'];

const PARENT = { label: 'Air quality', path: '/forecasts' };
const NEWEST_FIRST = { field: 'forecastDate', order: 'DESC' } as const;
const FORM_DESCRIPTION = 'A fetch from the agency never overwrites what you save here.';

function ForecastList() {
  const { today, tomorrow } = useProgramTime();
  const relativeNames = { [today]: 'Today', [tomorrow]: 'Tomorrow' };

  return (
    <ListPage
      title="Air quality"
      description="The forecasts that riders see. Select one to correct it."
      sort={NEWEST_FIRST}
      createLabel="Enter a forecast"
      summary={<FetchStatusCard />}
      empty={{ title: 'No forecasts yet', hint: 'Each day’s forecast is listed here.' }}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col<Forecast>
          source="forecastDate"
          label="Date"
          render={({ id, forecastDate }) => (
            <Typography sx={{ fontWeight: 700, whiteSpace: 'nowrap' }}>
              <RecordLink path={id}>
                {relativeNames[forecastDate] ?? formatDateWithWeekday(forecastDate)}
              </RecordLink>
            </Typography>
          )}
        />
        <DataTable.Col<Forecast>
          label="Forecast"
          render={({ aqi, category, actionDay }) => (
            <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
              <CategoryChip aqi={aqi} category={category} />
              {actionDay && <StatusChip label="Action day" tone="warning" />}
            </Stack>
          )}
        />
        <DataTable.Col source="pollutant" disableSort />
        <DataTable.Col<Forecast>
          label="Source"
          render={({ issueDate, fetchedAt }) => (
            <>
              {issueDate ? 'Agency' : 'Entered by staff'}
              <Typography variant="body2" color="textSecondary">
                <InstantText instant={fetchedAt} />
              </Typography>
            </>
          )}
        />
        <DataTable.Col<Forecast>
          label="Actions"
          align="right"
          render={({ id, forecastDate, alertedCategory }) =>
            forecastDate >= today && (
              <SendAlertButton
                type="air"
                contentId={id}
                label={alertedCategory ? 'Send correction' : 'Send alert'}
              />
            )
          }
        />
      </DataTable>
    </ListPage>
  );
}

function ForecastCreate() {
  const forecastDate = useProgramTime().tomorrow;
  const { data: forecasts, isPending } = useGetList<Forecast>('forecasts', {
    pagination: { page: 1, perPage: 7 },
    sort: NEWEST_FIRST,
  });
  const { agency, region } = forecasts?.at(0) ?? {};

  return (
    <CreatePage
      title="Enter a forecast"
      description={FORM_DESCRIPTION}
      parent={PARENT}
      maxWidth={720}
    >
      {isPending ? (
        <Skeleton variant="rounded" height={400} />
      ) : (
        <ForecastForm
          takenDates={forecasts?.map((forecast) => forecast.forecastDate)}
          defaultValues={{ forecastDate, agency, region, pollutant: 'Ozone', actionDay: false }}
        />
      )}
    </CreatePage>
  );
}

function ForecastEdit() {
  return (
    <EditPage<Forecast>
      getTitle={(forecast) => `Forecast for ${formatDateWithWeekday(forecast.forecastDate)}`}
      description={FORM_DESCRIPTION}
      parent={PARENT}
      maxWidth={720}
    >
      <ForecastForm />
    </EditPage>
  );
}

export const forecastResource: ResourceProps = {
  name: 'forecasts',
  options: { label: 'Air quality' },
  icon: AirIcon,
  list: ForecastList,
  create: ForecastCreate,
  edit: ForecastEdit,
};
