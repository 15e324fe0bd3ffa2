import { Alert, Button } from '@mui/material';
import { useFormState } from 'react-hook-form';

function ConflictAlert({ message }: { message: string }) {
  const openButton = (
    <Button href={window.location.href} target="_blank" color="inherit">
      Open their version
    </Button>
  );
  return (
    <Alert severity="warning" action={openButton} sx={{ mt: 2 }}>
      {message} Your text is still here: copy it into their version.
    </Alert>
  );
}

/** Explains why the surrounding form's last save failed. See `toHttpError` for `errors.root`. */
export function SaveErrorAlert() {
  const { errors, submitCount } = useFormState();
  if (submitCount === 0 || Object.keys(errors).length === 0) {
    return null;
  }
  const code = errors.root?.code?.message;
  const message = errors.root?.cause?.message ?? 'Correct the marked fields, then save again.';
  if (code === 'editConflict') {
    return <ConflictAlert message={message} />;
  }
  return (
    <Alert severity="error" sx={{ mt: 2 }}>
      Not saved. {code === 'signedOut' ? 'You had been signed out. Please save again.' : message}
    </Alert>
  );
}
