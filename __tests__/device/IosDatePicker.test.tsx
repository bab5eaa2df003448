import {ThemeProvider} from '@rneui/themed';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {IosDatePicker} from '../../src/services/device/IosDatePicker';

const monday = new Date(2027, 0, 4);
const tuesday = new Date(2027, 0, 5);

const openOn = value => {
  const handlers = {onPick: jest.fn(), onCancel: jest.fn()};
  render(<IosDatePicker mode="date" value={value} {...handlers} />, {
    wrapper: ThemeProvider,
  });
  return handlers;
};

const choose = date =>
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: {timestamp: date.getTime()},
  });

const press = name => fireEvent.press(screen.getByText(name));

test('reports the chosen day once, on Done', () => {
  const {onPick} = openOn(monday);

  choose(tuesday);
  press('Done');

  expect(onPick.mock.calls).toEqual([[tuesday]]);
});

test('reports the day it opened on when nothing was changed', () => {
  const {onPick} = openOn(monday);

  press('Done');

  expect(onPick).toHaveBeenCalledWith(monday);
});

test('drops the chosen day on Cancel', () => {
  const {onPick, onCancel} = openOn(monday);

  choose(tuesday);
  press('Cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});
