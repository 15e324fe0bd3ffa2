import { Box, Button, Card, Stack } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { Form, useRecordContext, type FormProps } from 'react-admin';
import { useFormState } from 'react-hook-form';

import { CardActionRow } from './CardActionRow.tsx';
import { SaveErrorAlert } from './SaveErrorAlert.tsx';

interface RecordFormProps extends Pick<FormProps, 'defaultValues'> {
  /** The inputs. */
  children: ReactNode;
  /** Shown beside the inputs, inside the form, so it can watch their values. */
  aside?: ReactNode;
  saveLabel?: string;
  /** Shown at the far end of the Save row. */
  secondaryActions?: ReactNode;
}

/** Stays disabled from a submit until the page closes, so that a form is saved once. */
function SaveButton({ label }: { label: string }) {
  const { isSubmitting, isSubmitSuccessful } = useFormState();
  return (
    <Button type="submit" variant="contained" loading={isSubmitting || isSubmitSuccessful}>
      {label}
    </Button>
  );
}

export function RecordForm(props: RecordFormProps) {
  const { children, aside, saveLabel = 'Save', secondaryActions, defaultValues } = props;
  // The form keeps the record that it opened with. A background refresh would otherwise replace
  // its version, and a save would then overwrite a colleague's edit unnoticed.
  const [openedRecord] = useState(useRecordContext());
  return (
    <Form
      record={openedRecord}
      defaultValues={defaultValues}
      warnWhenUnsavedChanges
      disableInvalidFormNotification
      noValidate
    >
      <Stack direction="row" sx={{ alignItems: 'flex-start', flexWrap: 'wrap', gap: 3 }}>
        <Card sx={{ flex: '3 1 420px', minWidth: 0 }}>
          <Box sx={{ p: 3, pb: 2 }}>
            {children}
            <SaveErrorAlert />
          </Box>
          <CardActionRow secondaryActions={secondaryActions}>
            <SaveButton label={saveLabel} />
          </CardActionRow>
        </Card>
        {aside && <Box sx={{ flex: '2 1 300px', minWidth: 0 }}>{aside}</Box>}
      </Stack>
    </Form>
  );
}
