import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { deviceDatePicker } from './deviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function createPicker(onChange) {
  const { Component } = deviceDatePicker;
  return (
    <Component
      value="2026-03-08"
      language="en"
      colorScheme="light"
      onChange={onChange}
      onCancel={jest.fn()}
    />
  );
}

const getNativeProps = () => DateTimePicker.mock.lastCall[0];

test('the picker opens at local noon of the given day', () => {
  render(createPicker(jest.fn()));
  expect(getNativeProps().value).toEqual(new Date(2026, 2, 8, 12));
});

test.each([0, 23])('a day picked at %i:30 local time keeps its date', (hour) => {
  const onChange = jest.fn();
  render(createPicker(onChange));
  getNativeProps().onValueChange({}, new Date(2026, 1, 1, hour, 30));
  expect(onChange).toHaveBeenCalledWith('2026-02-01');
});

test('a new onChange is used without changing the callback that would reopen the dialog', () => {
  const { rerender } = render(createPicker(jest.fn()));
  const { onValueChange } = getNativeProps();
  const onChange = jest.fn();
  rerender(createPicker(onChange));
  onValueChange({}, new Date(2026, 1, 1));
  expect(getNativeProps().onValueChange).toBe(onValueChange);
  expect(onChange).toHaveBeenCalled();
});
