import SystemPicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

afterEach(() => jest.restoreAllMocks());

function chooseDate(platform, date) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { Picker } = createDateTimePicker();
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<Picker mode="date" label="Birthday" value={new Date()} {...handlers} />);
  fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', {}, date);
  return handlers;
}

test.each(['ios', 'android'])('the %s picker reports the chosen date', (platform) => {
  const date = new Date(1961, 5, 14);

  expect(chooseDate(platform, date).onChange).toHaveBeenCalledWith(date);
});

test.each([
  ['ios', 0],
  ['android', 1],
])('a choice on %s closes the picker %i times', (platform, expectedCount) => {
  expect(chooseDate(platform, new Date()).onClose).toHaveBeenCalledTimes(expectedCount);
});
