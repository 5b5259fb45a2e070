import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => DateTimePickerAndroid.open.mockClear());

/** Returns the props that the system picker of the current platform received. */
async function openPicker(value) {
  const onChange = jest.fn();
  render(
    <DatePicker isOpen title="Term ends" value={value} onChange={onChange} onClose={jest.fn()} />,
  );
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : (await screen.findByTestId('date-picker')).props;
  return { pickerProps, onChange };
}

function confirmDate(pickerProps, date) {
  if (Platform.OS === 'android') return pickerProps.onValueChange({}, date);
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

it('opens on local midnight of the value', async () => {
  const { pickerProps } = await openPicker('2027-03-01');

  expect(pickerProps.value).toEqual(new Date(2027, 2, 1));
});

it.each([0, 23])('reports the local date of a selection at hour %i', async (hour) => {
  const { pickerProps, onChange } = await openPicker('2027-03-01');

  confirmDate(pickerProps, new Date(2027, 2, 31, hour, 30));

  expect(onChange).toHaveBeenCalledWith('2027-03-31');
});
