import { TextInput } from 'react-native';

import type { DateTimeFieldProps } from '../../src/services/datePicker';
import { applyFieldText, formatFieldText } from './dateTimeText';

/** Accepts `yyyy-MM-dd` or `HH:mm` through `fireEvent.changeText`. */
export function TextDateTimeField(field: DateTimeFieldProps) {
  return (
    <TextInput
      accessibilityLabel={field.accessibilityLabel}
      value={formatFieldText(field)}
      onChangeText={(text) => applyFieldText(field, text)}
    />
  );
}
