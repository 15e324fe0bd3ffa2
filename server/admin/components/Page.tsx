import ArrowBackIcon from '@mui/icons-material/ArrowBack';
import { Box, Button, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';

export interface PageProps {
  title: string;
  description?: ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
  parent?: { label: string; path: string };
  maxWidth?: number;
  children: ReactNode;
}

export function Page({
  title,
  description,
  actions,
  parent,
  maxWidth = 1200,
  children,
}: PageProps) {
  return (
    <Box component="section" sx={{ maxWidth }}>
      <title>{`${title} · Lotline admin`}</title>
      {parent && (
        <Button
          component={Link}
          to={parent.path}
          color="secondary"
          startIcon={<ArrowBackIcon />}
          sx={{ ml: -1.5, mt: -1, px: 1.5 }}
        >
          {parent.label}
        </Button>
      )}
      <Stack direction="row" sx={{ alignItems: 'flex-start', flexWrap: 'wrap', gap: 2, mb: 2 }}>
        <Box sx={{ flex: '1 1 320px' }}>
          <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
            {title}
          </Typography>
          {description && (
            <Typography color="textSecondary" sx={{ mt: 0.5 }}>
              {description}
            </Typography>
          )}
        </Box>
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
          {actions}
        </Stack>
      </Stack>
      {children}
    </Box>
  );
}
