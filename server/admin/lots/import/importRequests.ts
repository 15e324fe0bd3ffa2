import { sendRequest, type Schemas } from '../../api/client.ts';

export type ImportPlan = Schemas['LotImportPlan'];
export type YesNoValue = ImportPlan['yesNoValues'][number];

export interface Mapping {
  columnIndexes: ImportPlan['columnIndexes'];
  yesNoMeanings: Pick<YesNoValue, 'field' | 'text' | 'meaning'>[];
}

async function postFile(path: string, file: File, mapping?: Mapping, checksum?: string) {
  const body = new FormData();
  body.set('file', file);
  body.set('mapping', JSON.stringify(mapping ?? {}));
  body.set('checksum', checksum ?? '');
  return (await sendRequest(path, { method: 'POST', body })).json();
}

export function previewImport(file: File, mapping?: Mapping): Promise<ImportPlan> {
  return postFile('/admin/api/lot-imports/preview', file, mapping);
}

export function importLots(
  file: File,
  mapping: Mapping,
  checksum: string,
): Promise<Schemas['LotImportResult']> {
  return postFile('/admin/api/lot-imports', file, mapping, checksum);
}
