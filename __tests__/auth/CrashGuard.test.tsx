import {ThemeProvider} from '@rneui/themed';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {CrashGuard} from '../../src/components/CrashGuard';
import {themes} from '../../src/theme/themes';

const Flaky = ({fault}) => {
  if (fault.isPresent) {
    throw new Error('Cannot draw');
  }
  return <Text>A screen</Text>;
};

const drawGuarded = fault =>
  render(
    <ThemeProvider theme={themes.light}>
      <CrashGuard>
        <Flaky fault={fault} />
      </CrashGuard>
    </ThemeProvider>,
  );

// React reports each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

it('shows a screen that draws', () => {
  drawGuarded({isPresent: false});
  expect(screen.getByText('A screen')).toBeVisible();
});

it('says that saved work is safe when a screen fails to draw', () => {
  drawGuarded({isPresent: true});
  expect(screen.getByText(/What you have saved is safe/)).toBeVisible();
});

it('draws the screen anew on Start again', () => {
  const fault = {isPresent: true};
  drawGuarded(fault);
  fault.isPresent = false;
  fireEvent.press(screen.getByText('Start again'));
  expect(screen.getByText('A screen')).toBeVisible();
});

it('offers another start if the fault is still there', () => {
  drawGuarded({isPresent: true});
  fireEvent.press(screen.getByText('Start again'));
  expect(screen.getByText('Start again')).toBeVisible();
});
