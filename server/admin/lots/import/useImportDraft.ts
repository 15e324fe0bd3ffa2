import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { LOT_FILE_LIMITS } from '../../../src/lots/import/importFields.ts';
import { formatFileSize } from '../../lib/formats.ts';
import { previewImport, type ImportPlan, type Mapping } from './importRequests.ts';

/** A file, how it is read, and what importing it that way would do. */
export interface ImportDraft {
  file: File;
  mapping: Mapping;
  plan: ImportPlan;
}

function listColumnNames(plan: ImportPlan): string {
  return plan.columns.map((column) => column.name).join('\n');
}

async function createDraft(file: File, mapping: Mapping): Promise<ImportDraft> {
  return { file, mapping, plan: await previewImport(file, mapping) };
}

/** A corrected copy of the previous file keeps the corrections that staff made to the match. */
async function openDraft(selectedFile: File, previous?: ImportDraft): Promise<ImportDraft> {
  if (selectedFile.size > LOT_FILE_LIMITS.maxBytes) {
    const limit = formatFileSize(LOT_FILE_LIMITS.maxBytes);
    throw new Error(`${selectedFile.name}: the file is larger than the limit of ${limit}.`);
  }
  // The browser refuses to send a file that changed on disk after it was chosen.
  const file = new File([await selectedFile.arrayBuffer()], selectedFile.name);
  const plan = await previewImport(file);
  if (previous && listColumnNames(previous.plan) === listColumnNames(plan)) {
    return createDraft(file, previous.mapping);
  }
  return { file, mapping: { columnIndexes: plan.columnIndexes, yesNoMeanings: [] }, plan };
}

export function useImportDraft() {
  const [draft, setDraft] = useState<ImportDraft>();
  const fileMutation = useMutation({
    mutationFn: (file: File) => openDraft(file, draft),
    onSuccess: setDraft,
  });
  const mappingMutation = useMutation({
    mutationFn: ({ file, mapping }: Omit<ImportDraft, 'plan'>) => createDraft(file, mapping),
    onSuccess: setDraft,
    // Applies quick successive corrections in order.
    scope: { id: 'lotImportMapping' },
  });
  return { draft, fileMutation, mappingMutation };
}
