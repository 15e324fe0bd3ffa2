import { ToggleButton, ToggleButtonGroup } from '@mui/material';

import { formatLotValue } from './formatLotValue.ts';

const OPTIONS = [true, false, null];

interface YesNoToggleProps {
  label: string;
  /** Null is unknown. */
  value: boolean | null;
  onChange: (value: boolean | null) => void;
}

export function YesNoToggle({ label, value, onChange }: YesNoToggleProps) {
  return (
    <ToggleButtonGroup
      aria-label={label}
      value={String(value)}
      color="secondary"
      size="small"
      exclusive
    >
      {OPTIONS.map((option) => (
        <ToggleButton
          key={String(option)}
          value={String(option)}
          onClick={() => onChange(option)}
          sx={{ px: 2, whiteSpace: 'nowrap' }}
        >
          {formatLotValue(option)}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
