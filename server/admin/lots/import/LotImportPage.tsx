import { Alert, Button, Step, StepLabel, Stepper } from '@mui/material';
import { useState } from 'react';

import { Page } from '../../components/Page.tsx';
import { ColumnMatchCard } from './ColumnMatchCard.tsx';
import { FileStep } from './FileStep.tsx';
import { ImportButton } from './ImportButton.tsx';
import type { Mapping } from './importRequests.ts';
import { ReviewStep } from './ReviewStep.tsx';
import { StepActions } from './StepActions.tsx';
import { useImportDraft } from './useImportDraft.ts';
import { YesNoCard } from './YesNoCard.tsx';

const STEP_LABELS = { file: 'Choose a file', match: 'Match columns', review: 'Review and import' };

type StepName = keyof typeof STEP_LABELS;

export function LotImportPage() {
  const [step, setStep] = useState<StepName>('file');
  const { draft, fileMutation, mappingMutation } = useImportDraft();
  // A correction shows at once, while its plan is still loading.
  const mapping = mappingMutation.isPending ? mappingMutation.variables.mapping : draft?.mapping;

  function goToStep(name: StepName) {
    setStep(name);
    window.scrollTo({ top: 0 });
  }

  function updatePlan(corrections?: Partial<Mapping>) {
    if (draft && mapping) {
      mappingMutation.mutate({ file: draft.file, mapping: { ...mapping, ...corrections } });
    }
  }

  return (
    <Page
      title="Import lots"
      description="Nothing changes until you have reviewed it."
      parent={{ label: 'Lots', path: '/lots' }}
    >
      <Stepper activeStep={Object.keys(STEP_LABELS).indexOf(step)} sx={{ maxWidth: 680, my: 3 }}>
        {Object.values(STEP_LABELS).map((label) => (
          <Step key={label}>
            <StepLabel>{label}</StepLabel>
          </Step>
        ))}
      </Stepper>

      {step === 'file' && (
        <FileStep
          pendingFile={fileMutation.isPending ? fileMutation.variables : undefined}
          error={fileMutation.error}
          onSelect={(file) => fileMutation.mutate(file, { onSuccess: () => goToStep('match') })}
        />
      )}

      {step === 'match' && draft && mapping && (
        <>
          {mappingMutation.error && (
            <Alert severity="error" sx={{ mb: 2 }}>
              {mappingMutation.error.message}
            </Alert>
          )}
          <ColumnMatchCard
            columns={draft.plan.columns}
            columnIndexes={mapping.columnIndexes}
            onChange={(columnIndexes) => updatePlan({ columnIndexes })}
          />
          <YesNoCard
            values={draft.plan.yesNoValues}
            meanings={mapping.yesNoMeanings}
            onChange={(yesNoMeanings) => updatePlan({ yesNoMeanings })}
          />
          <StepActions fileName={draft.file.name} onBack={() => goToStep('file')}>
            <Button
              variant="contained"
              disabled={draft.plan.missingFields.length > 0}
              loading={mappingMutation.isPending}
              onClick={() => goToStep('review')}
            >
              Review changes
            </Button>
          </StepActions>
        </>
      )}

      {step === 'review' && draft && (
        <>
          <ReviewStep key={draft.plan.checksum} plan={draft.plan} />
          <StepActions fileName={draft.file.name} onBack={() => goToStep('match')}>
            {draft.plan.rejected.length > 0 ? (
              <Button variant="contained" onClick={() => goToStep('file')}>
                Choose a corrected file
              </Button>
            ) : (
              <ImportButton draft={draft} onFailure={() => updatePlan()} />
            )}
          </StepActions>
        </>
      )}
    </Page>
  );
}
