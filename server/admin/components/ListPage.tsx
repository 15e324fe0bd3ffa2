import AddIcon from '@mui/icons-material/Add';
import { Box, Button, Card } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  FilterForm,
  ListBase,
  Pagination,
  useListContext,
  useResourceContext,
  type ListBaseProps,
} from 'react-admin';
import { Link } from 'react-router-dom';

import { EmptyMessage } from './EmptyMessage.tsx';
import { Page, type PageProps } from './Page.tsx';
import { QueryPlaceholder } from './QueryPlaceholder.tsx';

interface ListContentProps {
  empty: { title: string; hint: string };
  /** A `DataTable`. */
  children: ReactNode;
}

function ListContent({ empty, children }: ListContentProps) {
  const query = useListContext();
  const { data, filterValues } = query;
  if (!data || query.error) {
    return <QueryPlaceholder query={query} />;
  }
  if (data.length === 0) {
    const isFiltered = Object.keys(filterValues).length > 0;
    const noMatch = { title: 'Nothing matches', hint: 'Change the search or the filters.' };
    return (
      <Card>
        <EmptyMessage {...(isFiltered ? noMatch : empty)} />
      </Card>
    );
  }
  return (
    <>
      <Card sx={{ overflowX: 'auto' }}>{children}</Card>
      <Pagination rowsPerPageOptions={[25, 50, 100]} />
    </>
  );
}

interface ListPageProps
  extends PageProps, ListContentProps, Pick<ListBaseProps, 'sort' | 'queryOptions'> {
  /** Inputs with `alwaysOn`. */
  filters?: ReactElement[];
  createLabel?: string;
  /** Shown between the title and the filters. */
  summary?: ReactNode;
}

export function ListPage(props: ListPageProps) {
  const { sort, queryOptions, filters, createLabel, summary, empty, actions, children, ...page } =
    props;
  const resource = useResourceContext();
  const createButton = createLabel && (
    <Button component={Link} to={`/${resource}/create`} variant="contained" startIcon={<AddIcon />}>
      {createLabel}
    </Button>
  );

  return (
    <ListBase sort={sort} perPage={25} queryOptions={queryOptions}>
      <Page
        {...page}
        actions={
          <>
            {actions}
            {createButton}
          </>
        }
      >
        {summary}
        {filters && (
          <Box sx={{ mb: 1.5 }}>
            <FilterForm filters={filters} />
          </Box>
        )}
        <ListContent empty={empty}>{children}</ListContent>
      </Page>
    </ListBase>
  );
}
