import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  type ButtonProps,
} from '@mui/material';
import { useState, type ReactNode } from 'react';

import { useAction } from './useAction.ts';

interface ConfirmButtonProps extends Pick<
  ButtonProps,
  'color' | 'variant' | 'startIcon' | 'disabled'
> {
  label: string;
  title: string;
  /** Mounted only while the dialog is open. */
  children: ReactNode;
  confirmLabel?: string;
  successMessage: string;
  onConfirm: () => Promise<unknown>;
}

/** A button that asks before it changes something on the server. */
export function ConfirmButton(props: ConfirmButtonProps) {
  const { label, title, children, confirmLabel, successMessage, onConfirm, ...buttonProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  const action = useAction(onConfirm, successMessage);
  const close = () => setIsOpen(false);

  return (
    // Keeps a click from opening the table row that holds the button.
    <span onClick={(event) => event.stopPropagation()}>
      <Button {...buttonProps} onClick={() => setIsOpen(true)} sx={{ whiteSpace: 'nowrap' }}>
        {label}
      </Button>
      <Dialog open={isOpen} onClose={close} maxWidth="xs" fullWidth>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>{children}</DialogContent>
        <DialogActions sx={{ px: 3, pb: 2.5 }}>
          <Button onClick={close}>Cancel</Button>
          <Button
            variant="contained"
            color={buttonProps.color === 'error' ? 'error' : 'primary'}
            loading={action.isPending}
            onClick={() => action.mutate(undefined, { onSuccess: close })}
          >
            {confirmLabel ?? label}
          </Button>
        </DialogActions>
      </Dialog>
    </span>
  );
}
