import type { KeyboardEvent, ReactNode } from 'react';

function preventSubmit(event: KeyboardEvent): void {
  if (event.key === 'Enter' && event.target instanceof HTMLInputElement) {
    event.preventDefault();
  }
}

/** Keeps Enter in a field from submitting a form whose alert cannot be taken back. */
export function EnterKeyGuard({ children }: { children: ReactNode }) {
  return <div onKeyDown={preventSubmit}>{children}</div>;
}
