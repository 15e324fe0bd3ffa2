import type { ReactNode } from 'react';
import { useDataProvider, useGetRecordId, useRedirect, useResourceContext } from 'react-admin';

import { ConfirmButton } from './ConfirmButton.tsx';

interface DeleteRecordButtonProps {
  /** In lower case, such as `post`. */
  recordName: string;
  /** What the deletion means for riders. */
  children: ReactNode;
}

/** Deletes the record that is being edited, and returns to its list. */
export function DeleteRecordButton({ recordName, children }: DeleteRecordButtonProps) {
  const dataProvider = useDataProvider();
  const resource = String(useResourceContext());
  const id = useGetRecordId();
  const redirect = useRedirect();

  async function deleteRecord() {
    await dataProvider.delete(resource, { id });
    redirect('list', resource);
  }

  return (
    <ConfirmButton
      label="Delete"
      color="error"
      title={`Delete this ${recordName}?`}
      successMessage="Deleted"
      onConfirm={deleteRecord}
    >
      {children}
    </ConfirmButton>
  );
}
