import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidDatePicker} from '../../src/services/device/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const monday = new Date(2027, 0, 4);
const tuesday = new Date(2027, 0, 5);

const picker = props => (
  <AndroidDatePicker
    mode="date"
    value={monday}
    onPick={() => {}}
    onCancel={() => {}}
    {...props}
  />
);

const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('opens on the given day, with the given limit', () => {
  render(picker({maximumDate: tuesday}));

  expect(dialog()).toMatchObject({value: monday, maximumDate: tuesday});
});

test('leaves the open dialog alone when its screen is drawn again', () => {
  render(picker());

  screen.rerender(picker({value: tuesday}));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('reports the pick to the newest handler', () => {
  const onPick = jest.fn();
  render(picker());
  screen.rerender(picker({onPick}));

  dialog().onValueChange({}, tuesday);

  expect(onPick).toHaveBeenCalledWith(tuesday);
});

test.each([
  ['is dismissed', 'onDismiss'],
  ['cannot open', 'onError'],
])('cancels when the dialog %s', (_, event) => {
  const onCancel = jest.fn();
  render(picker({onCancel}));

  dialog()[event]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it is unmounted', () => {
  render(picker({mode: 'time'}));

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
