import { Link } from '@mui/material';
import type { ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';

/** Opens a table row's record from the keyboard or in a new tab, which a row click cannot. */
export function RecordLink({ path, children }: { path: string; children: ReactNode }) {
  return (
    <Link
      component={RouterLink}
      to={path}
      color="inherit"
      underline="hover"
      onClick={(event) => event.stopPropagation()}
    >
      {children}
    </Link>
  );
}
