import EventIcon from '@mui/icons-material/EventOutlined';
import OpenInNewIcon from '@mui/icons-material/OpenInNew';
import { Card, Chip, Stack, Typography } from '@mui/material';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { isWebAddress } from '../../src/news/fields.ts';
import { NotificationPreview } from '../alerts/NotificationPreview.tsx';
import type { Schemas } from '../api/client.ts';
import { PreviewSection } from '../components/PreviewSection.tsx';
import { formatDateWithWeekday } from '../lib/formats.ts';

const ROW_STYLE = { alignItems: 'center', gap: 1, px: 1.5, py: 1.25, borderRadius: 1 };

/** Follows the surrounding form as staff type. */
export function PostPreview() {
  const post = useWatch<Schemas['AdminNewsPost']>();
  const title = post.title?.trim() || 'Your title';
  const summary = post.summary?.trim() || 'Your summary';
  const paragraphs = (post.body?.trim() || 'The full text appears here.').split(/\n\s*\n/);
  // The date input also yields years of more than four digits.
  const eventDate = z.iso.date().safeParse(post.eventDate).data;

  return (
    <>
      <PreviewSection label="The alert">
        <NotificationPreview title={title} body={summary} />
      </PreviewSection>
      <PreviewSection label="The post in the app">
        <Card sx={{ p: 2.5, overflowWrap: 'anywhere' }}>
          <Stack sx={{ gap: 1.5 }}>
            <Chip
              label={post.category}
              size="small"
              sx={{ alignSelf: 'flex-start', color: 'secondary.main', bgcolor: 'action.selected' }}
            />
            <Typography sx={{ fontSize: 22, fontWeight: 800, lineHeight: 1.25 }}>
              {title}
            </Typography>
            <Typography color="textSecondary">{summary}</Typography>
            {eventDate && (
              <Stack direction="row" sx={{ ...ROW_STYLE, bgcolor: 'action.hover' }}>
                <EventIcon color="secondary" fontSize="small" />
                <Typography sx={{ fontWeight: 600 }}>{formatDateWithWeekday(eventDate)}</Typography>
              </Stack>
            )}
            {paragraphs.map((paragraph, index) => (
              <Typography key={index} sx={{ whiteSpace: 'pre-line' }}>
                {paragraph}
              </Typography>
            ))}
            {post.link && isWebAddress(post.link.trim()) && (
              <Stack
                direction="row"
                sx={{
                  ...ROW_STYLE,
                  justifyContent: 'center',
                  bgcolor: 'primary.main',
                  color: 'primary.contrastText',
                }}
              >
                <OpenInNewIcon fontSize="small" />
                <Typography sx={{ fontWeight: 700 }}>Open link</Typography>
              </Stack>
            )}
          </Stack>
        </Card>
      </PreviewSection>
    </>
  );
}
