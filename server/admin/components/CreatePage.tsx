import { CreateBase, type TransformData } from 'react-admin';

import { Page, type PageProps } from './Page.tsx';

/** The page around a `RecordForm` for a new record. */
export function CreatePage({ transform, ...page }: PageProps & { transform?: TransformData }) {
  return (
    <CreateBase redirect="list" transform={transform}>
      <Page {...page} />
    </CreateBase>
  );
}
