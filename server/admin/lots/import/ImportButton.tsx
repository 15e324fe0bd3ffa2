import { Button } from '@mui/material';
import { useNavigate } from 'react-router-dom';

import { formatQuantity } from '../../../src/lib/formatNumbers.ts';
import { useAction } from '../../lib/useAction.ts';
import { importLots } from './importRequests.ts';
import type { ImportDraft } from './useImportDraft.ts';

interface ImportButtonProps {
  draft: ImportDraft;
  onFailure: () => void;
}

export function ImportButton({ draft: { file, mapping, plan }, onFailure }: ImportButtonProps) {
  const navigate = useNavigate();
  const lotCount = plan.added.length + plan.changed.length;
  const action = useAction(
    () => importLots(file, mapping, plan.checksum),
    `Import complete: ${plan.added.length} added, ${plan.changed.length} changed`,
  );
  const openList = () => navigate('/lots');

  if (lotCount === 0) {
    return (
      <Button variant="contained" onClick={openList}>
        Done
      </Button>
    );
  }
  return (
    <Button
      variant="contained"
      loading={action.isPending}
      onClick={() => action.mutate(undefined, { onSuccess: openList, onError: onFailure })}
    >
      Import {formatQuantity(lotCount, 'lot')}
    </Button>
  );
}
