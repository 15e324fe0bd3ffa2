import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { DateInput, Form, HttpError, required } from 'react-admin';
import type { FieldValues } from 'react-hook-form';

import { CLOSURE_REASON_MAX_LENGTH } from '../../../src/lots/lotFields.ts';
import { api, type Schemas } from '../../api/client.ts';
import { CountedTextInput } from '../../components/CountedTextInput.tsx';
import { useAction } from '../../lib/useAction.ts';

type Closure = Schemas['AdminLotClosure'];

/** A stored closure, or the start of a new one. */
export type ClosureDraft = Pick<Closure, 'lotId' | 'startDate'> & Partial<Closure>;

function saveClosure({ id, lotId, ...body }: Closure) {
  return id
    ? api.PUT('/admin/api/lot-closures/{id}', { params: { path: { id } }, body })
    : api.POST('/admin/api/lots/{id}/closures', { params: { path: { id: lotId } }, body });
}

export function ClosureDialog({ draft, onClose }: { draft: ClosureDraft; onClose: () => void }) {
  const save = useAction(saveClosure, 'Closure saved');

  /** Resolves to the server's field errors, which the form shows beside the fields. */
  function submit(values: FieldValues) {
    return save
      .mutateAsync(values as Closure)
      .then(onClose, (error) => (error instanceof HttpError ? error.body.errors : undefined));
  }

  return (
    <Dialog open onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()} fullWidth>
      <Form record={draft} onSubmit={submit} disableInvalidFormNotification noValidate>
        <DialogTitle>{draft.id ? 'Edit closure' : 'Add a closure'}</DialogTitle>
        <DialogContent sx={{ pt: 0, pb: 1 }}>
          <Stack direction="row" sx={{ gap: 2, py: 1 }}>
            <DateInput source="startDate" label="First day closed" validate={required()} />
            <DateInput source="endDate" label="Last day closed" validate={required()} />
          </Stack>
          <CountedTextInput
            source="reason"
            limit={CLOSURE_REASON_MAX_LENGTH}
            hint="Riders see this, such as “Repaving”"
          />
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant="contained" loading={save.isPending}>
            Save closure
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
