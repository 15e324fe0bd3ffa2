import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Chip } from '../../components/Chip';
import { createFormatter, getCalendarDate } from '../../i18n/formatter';
import { useTheme } from '../../theme';
import type { DateTimeFieldProps } from '../datePicker';
import { useServices } from '../ServicesContext';

function toPickerProps({ mode, value, minimumDate, timeZone, onChange }: DateTimeFieldProps) {
  return {
    mode,
    value,
    minimumDate,
    timeZoneName: timeZone,
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) => onChange(date),
  };
}

function IosDateTimeField(props: DateTimeFieldProps) {
  const { colors, colorScheme } = useTheme();

  return (
    <DateTimePicker
      {...toPickerProps(props)}
      accentColor={colors.accent}
      accessibilityLabel={props.accessibilityLabel}
      display="compact"
      themeVariant={colorScheme}
    />
  );
}

/** Android's pickers are dialogs only, so the app draws the control that opens them. */
function AndroidDateTimeField(props: DateTimeFieldProps) {
  const { mode, value, timeZone, accessibilityLabel } = props;
  const today = getCalendarDate(useServices().clock.now(), timeZone);
  const formatter = createFormatter(timeZone, today);
  const label =
    mode === 'date'
      ? formatter.formatRelativeDate(formatter.getCalendarDate(value.getTime()), 'weekday')
      : formatter.formatTime(value.getTime());

  return (
    <Chip
      label={label}
      accessibilityLabel={`${accessibilityLabel}, ${label}`}
      trailingIcon="chevron-down"
      onPress={() => DateTimePickerAndroid.open(toPickerProps(props))}
    />
  );
}

export function DateTimeField(props: DateTimeFieldProps) {
  return Platform.OS === 'ios' ? (
    <IosDateTimeField {...props} />
  ) : (
    <AndroidDateTimeField {...props} />
  );
}
