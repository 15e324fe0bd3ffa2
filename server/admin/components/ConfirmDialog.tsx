import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  type ButtonProps,
} from '@mui/material';
import type { ReactNode } from 'react';

import { useAction } from '../lib/useAction.ts';

export interface ConfirmDialogProps extends Pick<ButtonProps, 'color'> {
  title: string;
  children: ReactNode;
  confirmLabel: string;
  successMessage: string;
  /** Without it, the confirming button is disabled. */
  onConfirm?: () => Promise<unknown>;
  onClose: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, children, confirmLabel, successMessage, onConfirm, onClose, color } = props;
  const action = useAction(async () => onConfirm?.(), successMessage);

  return (
    <Dialog
      open
      // The second click of a double click on the opening button lands on the backdrop.
      onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()}
      // React passes a portal's clicks up to the table row that holds the opening button.
      onClick={(event) => event.stopPropagation()}
      maxWidth="xs"
      fullWidth
    >
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>{children}</DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Cancel</Button>
        <Button
          color={color}
          disabled={!onConfirm}
          variant="contained"
          loading={action.isPending}
          onClick={() => action.mutate(undefined, { onSuccess: onClose })}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
