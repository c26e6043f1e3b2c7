import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceTimePicker } from '@/services/timePicker';

const EVENING = new Date('2027-01-10T19:05');

const getHourAndMinute = (date) => [date.getHours(), date.getMinutes()];

if (Platform.OS === 'android') {
  function openDialog(onChange) {
    deviceTimePicker.openDialog({ time: '08:30', onChange });
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('the dialog opens in time mode at the given time', () => {
    const { mode, value } = openDialog(jest.fn());
    expect([mode, getHourAndMinute(value)]).toEqual(['time', [8, 30]]);
  });

  test('a confirmed time is reported in 24-hour form', () => {
    const onChange = jest.fn();
    openDialog(onChange).onValueChange({}, EVENING);
    expect(onChange).toHaveBeenCalledWith('19:05');
  });

  test('the deprecated onChange, which also fires on cancel, is not passed', () => {
    expect(openDialog(jest.fn())).not.toHaveProperty('onChange');
  });
} else {
  function renderSpinner(onChange) {
    render(<deviceTimePicker.TimeInput time="08:30" onChange={onChange} />);
    return screen.root;
  }

  test('the picker is a dark time spinner', () => {
    expect(renderSpinner(jest.fn()).props).toMatchObject({
      mode: 'time',
      display: 'spinner',
      themeVariant: 'dark',
    });
  });

  test('the spinner shows the given time', () => {
    expect(getHourAndMinute(renderSpinner(jest.fn()).props.value)).toEqual([8, 30]);
  });

  test('a changed time is reported in 24-hour form', () => {
    const onChange = jest.fn();
    fireEvent(renderSpinner(onChange), 'valueChange', {}, EVENING);
    expect(onChange).toHaveBeenCalledWith('19:05');
  });
}
