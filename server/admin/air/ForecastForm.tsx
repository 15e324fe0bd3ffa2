import { Alert, Box, Button, Stack } from '@mui/material';
import {
  BooleanInput,
  DateInput,
  maxValue,
  minValue,
  NumberInput,
  RadioButtonGroupInput,
  required,
  SelectInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { Link } from 'react-router-dom';

import {
  AIR_CATEGORIES,
  CATEGORY_NAMES,
  getCategory,
  MAX_AQI,
  POLLUTANTS,
} from '../../src/air/category.ts';
import { useRecipientPhrase } from '../alerts/useRecipientPhrase.ts';
import type { Schemas } from '../api/client.ts';
import { DeleteRecordButton } from '../components/DeleteRecordButton.tsx';
import { EnterKeyGuard } from '../components/EnterKeyGuard.tsx';
import { RecordForm } from '../components/RecordForm.tsx';
import { useProgramTime } from '../lib/useProgramTime.ts';
import { CategoryChip } from './CategoryChip.tsx';

type Forecast = Schemas['AdminForecast'];

const CATEGORY_CHOICES = AIR_CATEGORIES.map((id) => ({ id, name: CATEGORY_NAMES[id] }));
const POLLUTANT_CHOICES = POLLUTANTS.map((id) => ({ id, name: id }));

function LevelInputs() {
  const aqi = useWatch<Forecast, 'aqi'>({ name: 'aqi' });
  return (
    <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2, '& > *': { flex: '1 1 0' } }}>
      <NumberInput
        source="aqi"
        label="AQI"
        min={0}
        validate={[minValue(0), maxValue(MAX_AQI)]}
        helperText="Leave empty if the agency gave only a category"
      />
      {typeof aqi === 'number' ? (
        <Box sx={{ pt: 1.5, pb: 2 }}>
          <CategoryChip aqi={aqi} category={getCategory(aqi)} />
        </Box>
      ) : (
        <SelectInput source="category" choices={CATEGORY_CHOICES} validate={required()} />
      )}
    </Stack>
  );
}

function SaveNotice({ takenDates }: { takenDates: string[] }) {
  const { forecastDate, alertedCategory } = useWatch<Forecast>();
  const isTomorrow = forecastDate === useProgramTime().tomorrow;
  const recipients = useRecipientPhrase('air');

  if (forecastDate && takenDates.includes(forecastDate)) {
    const correctButton = (
      <Button component={Link} to={`/forecasts/${forecastDate}`} color="inherit">
        Correct it
      </Button>
    );
    return (
      <Alert severity="warning" action={correctButton}>
        This date already has a forecast.
      </Alert>
    );
  }

  function describeAlert(): string {
    if (alertedCategory) {
      return `Riders were told “${CATEGORY_NAMES[alertedCategory]}”. Saving updates the app and sends nothing. You can then send a correction from the list.`;
    }
    return isTomorrow
      ? `Saving sends tomorrow’s alert to ${recipients} with air quality alerts turned on, unless it has already gone out.`
      : 'Saving updates the app and sends no alert.';
  }

  return <Alert severity="info">{describeAlert()}</Alert>;
}

interface ForecastFormProps {
  defaultValues?: Partial<Forecast>;
  /** Recent dates that a new forecast cannot have. */
  takenDates?: string[];
}

export function ForecastForm({ defaultValues, takenDates = [] }: ForecastFormProps) {
  const isSaved = useRecordContext<Forecast>()?.id !== undefined;
  const { tomorrow } = useProgramTime();
  const deleteButton = (
    <DeleteRecordButton recordName="forecast">
      It disappears from the app. If the agency has a forecast for this date, the next fetch brings
      that one in.
    </DeleteRecordButton>
  );

  return (
    <EnterKeyGuard>
      <RecordForm
        defaultValues={defaultValues}
        saveLabel="Save forecast"
        secondaryActions={isSaved && deleteButton}
      >
        {!isSaved && (
          <DateInput
            source="forecastDate"
            label="Date"
            validate={required()}
            slotProps={{ htmlInput: { max: tomorrow } }}
          />
        )}
        <LevelInputs />
        <RadioButtonGroupInput
          source="pollutant"
          label="Main pollutant"
          choices={POLLUTANT_CHOICES}
          helperText={false}
        />
        <BooleanInput source="actionDay" label="The agency has called an action day" />
        <TextInput
          source="agency"
          validate={required()}
          helperText="Credited in the app as the source"
        />
        <TextInput source="region" label="Area" validate={required()} />
        <SaveNotice takenDates={takenDates} />
      </RecordForm>
    </EnterKeyGuard>
  );
}
