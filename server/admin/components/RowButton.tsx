import { Button, type ButtonProps } from '@mui/material';
import type { MouseEvent } from 'react';

/** A button that does not open the table row that holds it. */
export function RowButton({ onClick, ...buttonProps }: ButtonProps) {
  function handleClick(event: MouseEvent<HTMLButtonElement>): void {
    event.stopPropagation();
    onClick?.(event);
  }

  return <Button {...buttonProps} onClick={handleClick} />;
}
