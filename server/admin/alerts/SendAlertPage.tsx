import { Box, Card, List, ListItem, Typography } from '@mui/material';
import { useGetList, type RaRecord, type UseGetListHookValue } from 'react-admin';

import { describeLevel } from '../../src/air/category.ts';
import type { AlertType } from '../../src/alerts/PushSender.ts';
import type { Schemas } from '../api/client.ts';
import { Page } from '../components/Page.tsx';
import { QueryPlaceholder } from '../components/QueryPlaceholder.tsx';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { formatDateWithWeekday } from '../lib/formats.ts';
import { useProgramTime } from '../lib/useProgramTime.ts';
import { SendAlertButton } from './SendAlertButton.tsx';

const FIRST_PAGE = { page: 1, perPage: 5 };

interface SubjectCardProps<Item extends RaRecord> {
  type: AlertType;
  heading: string;
  emptyText: string;
  list: Pick<UseGetListHookValue<Item>, 'data' | 'error' | 'refetch'>;
  describe: (item: Item) => { title: string; detail: string };
}

function SubjectCard<Item extends RaRecord>(props: SubjectCardProps<Item>) {
  const { type, heading, emptyText, list, describe } = props;
  return (
    <Card component="section" aria-label={heading} sx={{ px: 3, pt: 2.5, pb: 1, mb: 2 }}>
      <Typography variant="h2">{heading}</Typography>
      {!list.data && (
        <Box sx={{ py: 1.5 }}>
          <QueryPlaceholder query={list} height={56} />
        </Box>
      )}
      {list.data?.length === 0 && (
        <Typography color="textSecondary" sx={{ py: 1.5 }}>
          {emptyText}
        </Typography>
      )}
      <List disablePadding>
        {list.data?.map((item, index, items) => (
          <ListItem
            key={item.id}
            disableGutters
            divider={index < items.length - 1}
            sx={{ py: 1.5, gap: 2, justifyContent: 'space-between' }}
          >
            <TwoLineText {...describe(item)} />
            <SendAlertButton type={type} contentId={String(item.id)} variant="outlined" />
          </ListItem>
        ))}
      </List>
    </Card>
  );
}

export function SendAlertPage() {
  const { today, formatInstant } = useProgramTime();
  const forecasts = useGetList<Schemas['AdminForecast']>('forecasts', {
    pagination: FIRST_PAGE,
    sort: { field: 'forecastDate', order: 'DESC' },
  });
  const posts = useGetList<Schemas['NewsPost']>('news', {
    pagination: FIRST_PAGE,
    sort: { field: 'publishedAt', order: 'DESC' },
    filter: { status: 'published' },
  });
  const openings = useGetList<Schemas['AdminVanpoolOpening']>('vanpools', {
    pagination: FIRST_PAGE,
    sort: { field: 'postedAt', order: 'DESC' },
    filter: { status: 'open' },
  });

  return (
    <Page
      title="Send an alert"
      description="Choose what it is about. You will see the message and who gets it before it is sent. Older posts and openings have the same button in their own lists."
      parent={{ label: 'Alerts', path: '/alerts' }}
      maxWidth={760}
    >
      <SubjectCard
        type="air"
        heading="Forecasts"
        emptyText="There is no forecast for today or tomorrow."
        list={{
          ...forecasts,
          data: forecasts.data?.filter((forecast) => forecast.forecastDate >= today),
        }}
        describe={(forecast) => ({
          title: formatDateWithWeekday(forecast.forecastDate),
          detail: describeLevel(forecast),
        })}
      />
      <SubjectCard
        type="news"
        heading="Latest posts"
        emptyText="No post is published."
        list={posts}
        describe={(post) => ({ title: post.title, detail: formatInstant(post.publishedAt) })}
      />
      <SubjectCard
        type="vanpool"
        heading="Latest vanpool openings"
        emptyText="No opening is listed."
        list={openings}
        describe={(opening) => ({
          title: `${opening.originArea} to ${opening.destinationArea}`,
          detail: opening.schedule,
        })}
      />
    </Page>
  );
}
