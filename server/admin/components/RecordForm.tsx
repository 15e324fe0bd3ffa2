import { Alert, Box, Button, Card, Skeleton, Stack } from '@mui/material';
import { useState, type ReactNode } from 'react';
import {
  CreateBase,
  EditBase,
  Form,
  HttpError,
  SaveButton,
  useEditContext,
  useNotify,
  useRecordContext,
  type EditBaseProps,
  type FormProps,
  type RaRecord,
  type TransformData,
} from 'react-admin';

import { Page, type PageProps } from './Page.tsx';

interface RecordFormProps extends Pick<FormProps, 'defaultValues' | 'validate'> {
  /** The inputs. */
  children: ReactNode;
  /** Shown beside the inputs, inside the form, so it can watch their values. */
  aside?: ReactNode;
  saveLabel?: string;
  /** Shown at the far end of the Save row. */
  secondaryActions?: ReactNode;
}

export function RecordForm(props: RecordFormProps & Pick<FormProps, 'onSubmit'>) {
  const { children, aside, saveLabel = 'Save', secondaryActions, ...formProps } = props;
  // The form keeps the record that it opened with. A background refresh would otherwise replace
  // its version, and a save would then overwrite a colleague's edit unnoticed.
  const [openedRecord] = useState(useRecordContext());
  return (
    <Form {...formProps} record={openedRecord} warnWhenUnsavedChanges noValidate>
      <Stack direction={{ md: 'row' }} sx={{ alignItems: { md: 'flex-start' }, gap: 3 }}>
        <Card sx={{ flex: '3 1 0', minWidth: 0 }}>
          <Box sx={{ p: 3, pb: 2 }}>{children}</Box>
          <Stack
            direction="row"
            sx={{ gap: 1, px: 3, py: 2, borderTop: 1, borderColor: 'divider' }}
          >
            <SaveButton label={saveLabel} icon={<></>} alwaysEnable />
            <Box sx={{ flex: 1 }} />
            {secondaryActions}
          </Stack>
        </Card>
        {aside && <Box sx={{ flex: '2 1 0', minWidth: 0 }}>{aside}</Box>}
      </Stack>
    </Form>
  );
}

interface FormPageProps extends Omit<PageProps, 'children'> {
  /** A `RecordForm`, and any further sections. */
  children: ReactNode;
  transform?: TransformData;
}

export function CreatePage({ transform, ...page }: FormPageProps) {
  return (
    <CreateBase redirect="list" transform={transform}>
      <Page {...page} />
    </CreateBase>
  );
}

function ConflictAlert({ message }: { message: string }) {
  const openButton = (
    <Button
      href={window.location.href}
      target="_blank"
      color="inherit"
      sx={{ whiteSpace: 'nowrap' }}
    >
      Open their version
    </Button>
  );
  return (
    <Alert severity="warning" action={openButton} sx={{ mb: 2, alignItems: 'center' }}>
      {message} Your text is still here: copy it into their version.
    </Alert>
  );
}

interface EditPageProps<Item extends RaRecord> extends Omit<FormPageProps, 'title'> {
  getTitle: (record: Item) => string;
}

function EditContent<Item extends RaRecord>({ getTitle, ...page }: EditPageProps<Item>) {
  const { record, isFetching } = useEditContext<Item>();
  // The first record can come from a cached list, and so be out of date.
  const [isFresh, setIsFresh] = useState(false);
  if (!isFetching && !isFresh) {
    setIsFresh(true);
  }
  if (!record || !isFresh) {
    return <Skeleton variant="rounded" height={400} />;
  }
  return <Page key={record.id} title={getTitle(record)} {...page} />;
}

export function EditPage<Item extends RaRecord>(
  props: EditPageProps<Item> & Pick<EditBaseProps, 'id' | 'redirect'>,
) {
  const { id, redirect, transform, children, ...page } = props;
  const notify = useNotify();
  const [conflictMessage, setConflictMessage] = useState<string>();

  function showError(error: Error): void {
    if (error instanceof HttpError && error.body.code === 'editConflict') {
      setConflictMessage(error.message);
      window.scrollTo({ top: 0 });
    } else {
      notify(error.message, { type: 'error' });
    }
  }

  return (
    <EditBase
      id={id}
      redirect={redirect}
      mutationMode="pessimistic"
      mutationOptions={{ onError: showError }}
      transform={transform}
    >
      <EditContent {...page}>
        {conflictMessage && <ConflictAlert message={conflictMessage} />}
        {children}
      </EditContent>
    </EditBase>
  );
}
