import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { ThemeContext, themes } from '../../theme/theme';
import type { DateTimeFieldProps } from '../datePicker';
import { ServicesContext } from '../ServicesContext';
import { DateTimeField } from './DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const TIME_ZONE = 'America/Los_Angeles';
/** 11:30 PM on October 28 in `TIME_ZONE`, and already October 29 on the device. */
const VALUE = new Date('2026-10-29T06:30:00Z');
const SELECTED_VALUE = new Date('2026-10-30T14:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_VALUE.getTime(), utcOffset: -420 } };
const onChange = jest.fn();

function renderField(platform: 'ios' | 'android', mode: DateTimeFieldProps['mode']) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <ServicesContext value={createTestDevice().services}>
      <ThemeContext value={themes.dark}>
        <DateTimeField
          mode={mode}
          accessibilityLabel="Departure"
          value={VALUE}
          timeZone={TIME_ZONE}
          onChange={onChange}
        />
      </ThemeContext>
    </ServicesContext>,
  );
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  function openDialog() {
    fireEvent.press(screen.getByRole('button'));
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  }

  test.each([
    ['date', 'Departure, Wed, Oct 28'],
    ['time', 'Departure, 11:30 PM PDT'],
  ] as const)('shows the %s in timeZone', (mode, name) => {
    renderField('android', mode);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('opens the dialog in timeZone', () => {
    renderField('android', 'time');

    expect(openDialog()).toMatchObject({ mode: 'time', value: VALUE, timeZoneName: TIME_ZONE });
  });

  test('reports the selected value', () => {
    renderField('android', 'date');

    openDialog()?.onValueChange?.(CHANGE_EVENT, SELECTED_VALUE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_VALUE);
  });
});

describe('on iOS', () => {
  function getPickerProps() {
    return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  }

  test("uses timeZone and the app's theme", () => {
    renderField('ios', 'time');

    expect(getPickerProps()).toMatchObject({ timeZoneName: TIME_ZONE, themeVariant: 'dark' });
  });

  test('reports the selected value', () => {
    renderField('ios', 'date');

    getPickerProps()?.onValueChange?.(CHANGE_EVENT, SELECTED_VALUE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_VALUE);
  });
});
