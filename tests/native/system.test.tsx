import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { onZoneChange } from '@/platform/time-zone';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { SheetHost, useSheets } from '@/ui/sheet/SheetHost';

import {
  find,
  findText,
  launch,
  pick,
  pressAndroidBack,
  setAppState,
  tap,
  type,
  wait,
  wheels,
} from '../support/native/app';
import { phone } from '../support/native/phone';

const isIos = Platform.OS === 'ios';

async function startBatch() {
  await launch();
  await tap('New batch');
  await type('Name', 'Porter');
  await tap('Save');
}

async function startReading() {
  await tap('Gravity');
  await tap('Add reading');
  await type('SG', '1050');
  await tap('More');
}

/** Opens the picker for a field, and leaves it again. Gives what it was opened with. */
async function lookAtPicker(name) {
  await tap(name);
  if (isIos) {
    const { date, locale } = wheels().props;
    await tap(name);
    return {
      instant: date,
      is24Hour: { 'en_GB@hours=h23': true, 'en_GB@hours=h12': false }[locale],
    };
  }
  const day = phone.dialogs.shift();
  await act(async () => day.answer(day.value + 86_400_000));
  const time = phone.dialogs.shift();
  await act(async () => time.answer(null));
  return { instant: day.value, is24Hour: time.is24Hour };
}

test('after a change of zone, stamps and pickers are on the new clock', async () => {
  await startBatch();
  const heard = jest.fn();
  const stop = onZoneChange(heard);
  await setAppState('background');
  jest.setSystemTime(new Date('2030-03-02T19:40:00Z'));
  phone.timeZone = 'Asia/Kathmandu';
  await setAppState('active');
  stop();
  expect(heard).toHaveBeenCalledTimes(1);

  await tap('Stamp Boil');
  await screen.findAllByText(/01:25/);
  await startReading();
  expect(await lookAtPicker('Time')).toEqual({
    instant: Date.parse('2030-03-02T19:40:00Z'),
    is24Hour: true,
  });
  expect(await find('Time')).toHaveAccessibilityValue({ text: '3 Mar 2030, 01:25' });
  await pick('Time', '2030-03-01T08:15+05:45');
  expect(await find('Time')).toHaveAccessibilityValue({ text: '1 Mar 2030, 08:15' });
});

test('the time picker has the app’s clock, and Back asks before it closes the sheet', async () => {
  phone.uses24hourClock = false;
  await startBatch();
  await startReading();
  expect((await lookAtPicker('Time')).is24Hour).toBe(false);
  if (isIos) return;

  await pressAndroidBack();
  await tap('Discard');
  await pressAndroidBack();
  await find('New batch');
});

test('a sheet that is pulled down closes, but asks first if anything was typed', async () => {
  const sheet = () => screen.root.findAll(({ props }) => props.role === 'dialog')[0];
  async function pullDown(points) {
    const at = (pageY) => ({ nativeEvent: { pageY } });
    const grip = () => sheet().findAll(({ props }) => props.onResponderMove)[0].props;
    await act(async () => grip().onResponderGrant(at(300)));
    await act(async () => grip().onResponderMove(at(300 + points)));
    await act(async () => grip().onResponderRelease(at(300 + points)));
    await wait(300);
  }
  await launch();
  await tap('New batch');
  await pullDown(30);
  expect(sheet()).toBeDefined();
  await pullDown(120);
  expect(sheet()).toBeUndefined();

  await tap('New batch');
  await type('Name', 'Porter');
  await pullDown(120);
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Porter')).toBeVisible();
});

test('a screen reader’s focus moves into a sheet, and back to what opened it', async () => {
  const moves = AccessibilityInfo.sendAccessibilityEvent;
  await launch();
  const menu = await find('Menu');
  moves.mockClear();
  fireEvent.press(menu, { currentTarget: 'the Menu button', nativeEvent: {} });
  await wait(300);
  expect(moves.mock.calls.map(([view, event]) => [view.props.role, event])).toEqual([
    ['dialog', 'focus'],
  ]);
  await (isIos ? tap('Close') : pressAndroidBack());
  await wait(300);
  expect(moves).toHaveBeenLastCalledWith('the Menu button', 'focus');
});

test('a slow save does not close a sheet that was opened after it', async () => {
  let finish;
  let sheets;
  const saving = new Promise((resolve) => (finish = resolve));
  function Opener() {
    sheets = useSheets();
    return null;
  }
  jest.useFakeTimers();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SheetHost>
        <Opener />
      </SheetHost>
    </SafeAreaInsetsContext>,
  );
  const confirm = (text, onConfirm) =>
    act(async () =>
      sheets.open(
        <ConfirmSheet title="Sure?" text={text} confirmLabel="Yes" onConfirm={onConfirm} />,
      ),
    );
  await confirm('First', () => saving);
  await tap('Yes');
  await confirm('Second', () => {});
  await act(async () => finish());
  await wait(1000);
  await findText('Second');
  await tap('Yes');
  expect(screen.queryByText('Second')).toBeNull();
});
