import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { phone } from './phone';

const PATIENCE = { timeout: 10_000 };

/** Starts the whole app, or restarts it, on this test's database. Timers are fake from here on. */
export async function launch(initialUrl = '/') {
  if (screen.isDetached !== true) screen.unmount();
  renderRouter('./src/app', { initialUrl });
  await screen.findAllByRole('heading', {}, PATIENCE);
}

export const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** A control or a figure, by the name that a screen reader gives it. */
export const find = (name) => screen.findByLabelText(name, {}, PATIENCE);
export const findText = (text) => screen.findByText(text, {}, PATIENCE);

export async function tap(name) {
  const control = await find(name);
  await waitFor(() => expect(control).toBeEnabled(), PATIENCE);
  fireEvent.press(control);
  // Long enough for a write to commit and a sheet to slide away.
  await wait(300);
}

export async function type(name, text) {
  const isInput = (node) => node.type === 'TextInput';
  const input = (await screen.findAllByLabelText(name, {}, PATIENCE)).find(isInput);
  await act(async () => fireEvent.changeText(input, text));
}

/** Chooses a local date and time with the platform's own picker. */
export async function pick(name, clock) {
  await tap(name);
  const date = new Date(clock);
  if (Platform.OS === 'ios') {
    await act(async () => screen.getByTestId('date-wheels').props.onValueChange({}, date));
    return tap(name);
  }
  // Each of Android's dialogs changes only its own half of the value.
  while (phone.dialogs.length > 0) {
    const { mode, value, onValueChange } = phone.dialogs.shift();
    const [day, time] = mode === 'date' ? [date, value] : [value, date];
    const chosen = new Date(day);
    chosen.setHours(time.getHours(), time.getMinutes());
    await act(async () => onValueChange({}, chosen));
  }
}
