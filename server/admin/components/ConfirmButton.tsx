import type { ButtonProps } from '@mui/material';
import { useState } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog.tsx';
import { RowButton } from './RowButton.tsx';

interface ConfirmButtonProps
  extends
    Pick<ButtonProps, 'color' | 'variant'>,
    Pick<ConfirmDialogProps, 'title' | 'children' | 'successMessage' | 'onConfirm'> {
  label: string;
}

/** A button that asks before it changes something on the server. */
export function ConfirmButton({ label, color, variant, ...dialogProps }: ConfirmButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowButton color={color} variant={variant} onClick={() => setIsOpen(true)}>
        {label}
      </RowButton>
      {isOpen && (
        <ConfirmDialog
          {...dialogProps}
          confirmLabel={label}
          color={color === 'error' ? 'error' : 'primary'}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
