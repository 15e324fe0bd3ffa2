import type { DateTimeFieldProps } from '../../src/services/datePicker';
import { useTheme } from '../../src/theme';
import { applyFieldText, formatFieldText } from '../fakes/dateTimeText';

export function BrowserDateTimeField(field: DateTimeFieldProps) {
  const { colors, colorScheme } = useTheme();
  const { mode, minimumDate } = field;
  return (
    <input
      className="date-time-field"
      type={mode}
      aria-label={field.accessibilityLabel}
      value={formatFieldText(field)}
      min={
        mode === 'date' && minimumDate
          ? formatFieldText({ ...field, value: minimumDate })
          : undefined
      }
      onChange={(event) => applyFieldText(field, event.target.value)}
      style={{ colorScheme, color: colors.text, background: colors.fill }}
    />
  );
}
