import { useState } from 'react';
import { EditBase, useEditContext, type EditBaseProps, type RaRecord } from 'react-admin';

import { Page, type PageProps } from './Page.tsx';
import { QueryPlaceholder } from './QueryPlaceholder.tsx';

/** react-admin's handler reports any failed load as a deleted record, and leaves the page. */
export const RECORD_QUERY_OPTIONS = { onError: () => undefined };

interface EditContentProps<Item extends RaRecord> extends Omit<PageProps, 'title'> {
  getTitle: (record: Item) => string;
}

function EditContent<Item extends RaRecord>({ getTitle, ...page }: EditContentProps<Item>) {
  const query = useEditContext<Item>();
  const { record, isFetching, error } = query;
  // The first record can come from a cached list, and so be out of date.
  const [isFresh, setIsFresh] = useState(false);
  if (!isFresh && !isFetching && !error) {
    setIsFresh(true);
  }
  if (!record || !isFresh) {
    return (
      <Page {...page} title={error ? 'This could not be opened' : 'Loading…'} description="">
        <QueryPlaceholder query={query} />
      </Page>
    );
  }
  return <Page key={record.id} title={getTitle(record)} {...page} />;
}

/** The page around a `RecordForm` for a stored record. */
export function EditPage<Item extends RaRecord>(
  props: EditContentProps<Item> & Pick<EditBaseProps, 'id' | 'redirect'>,
) {
  const { id, redirect, ...content } = props;
  return (
    <EditBase
      id={id}
      redirect={redirect}
      mutationMode="pessimistic"
      queryOptions={RECORD_QUERY_OPTIONS}
      authLoading={null}
    >
      <EditContent {...content} />
    </EditBase>
  );
}
