import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
// Before its test renderer, which would cut it off from the addresses that the system hands over.
import 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { handOver } from './dialogs';
import { phone } from './phone';

Linking.getInitialURL.mockImplementation(async () => phone.launchAddress);

const PATIENCE = { timeout: 10_000 };

/** Sends an event to whoever still listens to one of React Native's mocked modules. */
function tell({ addEventListener }, event, payload) {
  const { calls, results } = addEventListener.mock;
  const listening = calls.filter(
    ([name], at) => name === event && results[at].value.remove.mock.calls.length === 0,
  );
  return act(async () => listening.forEach(([, listener]) => listener(payload)));
}

/** Starts the whole app, or restarts it, on this test's database. Timers are fake from here on. */
export async function launch(initialUrl = '/') {
  if (screen.isDetached !== true) screen.unmount();
  AppState.currentState = 'active';
  renderRouter('./src/app', { initialUrl });
  await screen.findAllByRole('heading', {}, PATIENCE);
}

/** Another app opens a file in this one, which is running or is started for it. */
export async function openWith(file, { isRunning }) {
  const url = handOver(file);
  if (isRunning) await tell(Linking, 'url', { url });
  else {
    phone.launchAddress = url;
    await launch(null);
  }
  await wait(300);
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

export const wheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

/** Chooses a local date and time with the platform's own picker. */
export async function pick(name, clock) {
  await tap(name);
  const date = new Date(clock);
  if (Platform.OS === 'ios') {
    await act(async () => wheels().props.onChange({ nativeEvent: { timestamp: +date } }));
    return tap(name);
  }
  // Each of Android's dialogs changes only its own half of the value.
  while (phone.dialogs.length > 0) {
    const { mode, value, answer } = phone.dialogs.shift();
    const [day, time] = mode === 'date' ? [date, new Date(value)] : [new Date(value), date];
    await act(async () => answer(new Date(day).setHours(time.getHours(), time.getMinutes(), 0, 0)));
  }
}

/** Sends the app to the 'background', or makes it 'active' again. */
export async function setAppState(state) {
  AppState.currentState = state;
  await tell(AppState, 'change', state);
  await wait(300);
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait(300);
}
