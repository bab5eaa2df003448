import {fireEvent, screen, waitFor} from '@testing-library/react-native';

// What a user does, by the words they see. Each waits for its target. Where a
// dialog or a sheet repeats a word, the one on top, drawn last, is meant.

const topmost = async found => (await found).at(-1);

/** Taps the enabled control that has this label or shows this text. */
export const tap = async name => {
  const controls = /button|radio|checkbox|tab|link/;
  fireEvent.press(
    await topmost(
      screen.findAllByRole(controls, {name, disabled: false, busy: false}),
    ),
  );
};

export const type = async (label, text) =>
  fireEvent.changeText(await topmost(screen.findAllByLabelText(label)), text);

/** Opens a field's list and taps one of its rows. */
export const pick = async (label, row) => {
  await tap(label);
  await tap(row);
};

export const pickDate = async (label, date) => {
  await tap(label);
  fireEvent(await screen.findByTestId('date-picker'), 'pick', date);
};

// Compares a count, because printing the elements at each failed try starves the app.
export const untilGone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
