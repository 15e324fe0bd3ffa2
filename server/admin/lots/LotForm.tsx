import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { BooleanInput, NumberInput, useInput } from 'react-admin';

import { formatCount } from '../../src/lib/formatNumbers.ts';
import {
  LOT_FIELD_LABELS,
  LOT_TEXT_MAX_LENGTHS,
  MAX_SPACES,
  NEW_LOT_DEFAULTS,
} from '../../src/lots/lotFields.ts';
import { CountedTextInput } from '../components/CountedTextInput.tsx';
import { RecordForm } from '../components/RecordForm.tsx';
import { LocationCard } from './LocationCard.tsx';
import { YesNoToggle } from './YesNoToggle.tsx';

function validateSpaces(spaces: number | null): string | undefined {
  const isValid =
    spaces === null || (Number.isInteger(spaces) && spaces >= 0 && spaces <= MAX_SPACES);
  return isValid ? undefined : `Use a whole number from 0 to ${formatCount(MAX_SPACES)}`;
}

function getTextProps(source: 'name' | 'intersection' | 'bikeNotes' | 'notes') {
  return {
    source,
    label: LOT_FIELD_LABELS[source],
    limit: LOT_TEXT_MAX_LENGTHS[source],
    sx: { mb: 1.5 },
  };
}

function AmenityInput({ source }: { source: 'lighted' | 'bikeRacks' | 'bikeLockers' }) {
  const { field } = useInput({ source, format: (value) => value ?? null });
  const label = LOT_FIELD_LABELS[source];
  return (
    <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between', mb: 1.5 }}>
      <Typography sx={{ fontWeight: 600 }}>{label}</Typography>
      <YesNoToggle label={label} value={field.value} onChange={field.onChange} />
    </Stack>
  );
}

export function LotForm({ secondaryActions }: { secondaryActions?: ReactNode }) {
  return (
    <RecordForm
      defaultValues={NEW_LOT_DEFAULTS}
      aside={<LocationCard />}
      secondaryActions={secondaryActions}
    >
      <CountedTextInput {...getTextProps('name')} />
      <CountedTextInput {...getTextProps('intersection')} hint="Such as Main St & 5th Ave" />
      <NumberInput
        source="spaces"
        helperText="Leave empty if you don’t know. Riders then see “Not listed”."
        validate={validateSpaces}
        sx={{ mb: 2 }}
      />
      <AmenityInput source="lighted" />
      <AmenityInput source="bikeRacks" />
      <AmenityInput source="bikeLockers" />
      <CountedTextInput {...getTextProps('bikeNotes')} isOptional multiline />
      <CountedTextInput
        {...getTextProps('notes')}
        hint="Rules, fees or directions for riders"
        isOptional
        multiline
        minRows={2}
      />
      <BooleanInput
        source="active"
        helperText="Turn this off to hide the lot from riders. For a few days or weeks, add a closure instead."
        sx={{ mt: 1 }}
      />
    </RecordForm>
  );
}
