import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppServicesContext } from '@/context';

import { FakeDevice } from '../../../../test/fakes';
import { DatePicker } from '../components/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the library receives: from the dialog on Android, inline on iOS. */
async function openPicker(onChange = jest.fn()) {
  render(
    <AppServicesContext value={await new FakeDevice().launchApp()}>
      <DatePicker value="2026-05-03" onChange={onChange} accessibilityLabel="Date" />
    </AppServicesContext>,
  );
  if (Platform.OS === 'ios') return (await screen.findByLabelText('Date')).props;
  fireEvent.press(await screen.findByLabelText('Date, Sun, 3 May 2026'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('reads and writes local calendar dates', async () => {
  const onChange = jest.fn();
  const pickerProps = await openPicker(onChange);
  pickerProps.onValueChange({}, new Date(2026, 4, 1, 0, 30));
  pickerProps.onValueChange({}, new Date(2026, 4, 1, 23, 30));

  expect(pickerProps).toMatchObject({ mode: 'date', value: new Date(2026, 4, 3) });
  expect(onChange.mock.calls.flat()).toEqual(['2026-05-01', '2026-05-01']);
});

test('allows a future date, so that the form can explain the error', async () => {
  expect(await openPicker()).not.toHaveProperty('maximumDate');
});
