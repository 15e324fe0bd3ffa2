import { Alert, Stack } from '@mui/material';
import {
  BooleanInput,
  maxValue,
  minValue,
  NumberInput,
  required,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';

import {
  getOpeningAlertText,
  MAX_SEAT_COUNT,
  VANPOOL_MAX_LENGTHS,
} from '../../src/vanpools/fields.ts';
import { NotificationPreview } from '../alerts/NotificationPreview.tsx';
import { useRecipientPhrase } from '../alerts/useRecipientPhrase.ts';
import type { Schemas } from '../api/client.ts';
import { CountedTextInput } from '../components/CountedTextInput.tsx';
import { DeleteRecordButton } from '../components/DeleteRecordButton.tsx';
import { EnterKeyGuard } from '../components/EnterKeyGuard.tsx';
import { InstantInput } from '../components/InstantInput.tsx';
import { PreviewSection } from '../components/PreviewSection.tsx';
import { RecordForm } from '../components/RecordForm.tsx';

type Opening = Schemas['AdminVanpoolOpening'];

function OpeningAlertPreview({ isSaved }: { isSaved: boolean }) {
  const opening = useWatch<Opening>();
  const recipients = useRecipientPhrase('vanpool');
  const alertText = getOpeningAlertText({
    originArea: opening.originArea || 'Starting area',
    destinationArea: opening.destinationArea || 'destination',
    schedule: opening.schedule ?? '',
    seatsOpen: opening.seatsOpen || 1,
  });
  return (
    <PreviewSection label="The alert">
      <NotificationPreview {...alertText} />
      <Alert severity="info" sx={{ mt: 1.5 }}>
        {isSaved
          ? 'Saving sends no alert. To send one, use “Send alert again” in the list of openings.'
          : `Publishing sends it to ${recipients} with vanpool alerts turned on.`}
      </Alert>
    </PreviewSection>
  );
}

export function OpeningForm({ defaultValues }: { defaultValues?: Partial<Opening> }) {
  const isSaved = useRecordContext<Opening>()?.id !== undefined;
  const deleteButton = (
    <DeleteRecordButton recordName="opening">
      It disappears from the app and cannot be restored. To keep a record, mark it filled instead.
    </DeleteRecordButton>
  );

  return (
    <EnterKeyGuard>
      <RecordForm
        defaultValues={defaultValues}
        aside={<OpeningAlertPreview isSaved={isSaved} />}
        saveLabel={isSaved ? 'Save changes' : 'Publish opening'}
        secondaryActions={isSaved && deleteButton}
      >
        <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2 }}>
          <CountedTextInput source="originArea" label="From" limit={VANPOOL_MAX_LENGTHS.area} />
          <CountedTextInput source="destinationArea" label="To" limit={VANPOOL_MAX_LENGTHS.area} />
        </Stack>
        <CountedTextInput
          source="schedule"
          limit={VANPOOL_MAX_LENGTHS.schedule}
          hint="The days, and when the van leaves and returns"
          multiline
        />
        <CountedTextInput
          source="contactNote"
          label="How to get in touch"
          limit={VANPOOL_MAX_LENGTHS.contactNote}
          hint="Riders can tap phone numbers and email addresses"
          multiline
          minRows={2}
        />
        <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2 }}>
          <NumberInput
            source="seatsOpen"
            label="Open seats"
            min={1}
            validate={[required(), minValue(1), maxValue(MAX_SEAT_COUNT)]}
          />
          <InstantInput source="expiresAt" label="Listed until" validate={required()} />
        </Stack>
        {isSaved && (
          <BooleanInput
            source="isFilled"
            label="Filled"
            helperText="A filled opening is hidden from riders."
          />
        )}
      </RecordForm>
    </EnterKeyGuard>
  );
}
