import { act, screen, within } from '@testing-library/react-native';
import { screen as routed } from 'expo-router/testing-library';
import { Alert, Linking, Platform, Vibration } from 'react-native';

import { MINUTE_MS, momentAt } from '@/domain/time';

import { aBatch } from '../support/batches';
import { find, findText, launch, setAppState, tap, type, wait } from '../support/native/app';
import { centre, deliver, tapNotification } from '../support/native/notifications';
import { phone } from '../support/native/phone';
import { testDisk, testLog, testSetup } from '../support/sqlite';

const IS_IOS = Platform.OS === 'ios';
let alert;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-02T12:00') });
  alert = jest.spyOn(Alert, 'alert').mockClear();
});

async function store(...batches) {
  const log = await testLog(batches, testSetup({ disk: testDisk(phone.databaseFolder) }));
  await log.close();
}

function hoppy(fields) {
  const batch = aBatch({ method: 'extract', ...fields });
  const hop = { id: `hop${batch.id}`, batchId: batch.id, use: 'boil', minutesLeft: 10 };
  return { ...batch, ingredients: [{ ...hop, text: 'Citra <T90> & moss' }] };
}

const waiting = () =>
  [...centre.pending.values()]
    .map(({ trigger }) => momentAt(trigger.timestamp).slice(5, 16))
    .sort();

async function awayFor(minutes) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  deliver();
}

async function goOn() {
  const [[, why, [button]]] = alert.mock.calls;
  expect(why).toMatch(/need notifications/);
  expect(centre.prompts).toBe(0);
  await act(async () => button.onPress());
  await wait(100);
}

test('the first alarm asks, rings once granted, and says so when that is withdrawn', async () => {
  const batch = hoppy();
  await store(batch);
  centre.isExact = false;
  await launch(`/batch/${batch.id}`);
  expect(alert).not.toHaveBeenCalled();
  await tap('Stamp Boil');
  await goOn();
  expect(waiting()).toEqual(['03-02T12:50', '03-02T13:00']);
  const [{ notification }] = centre.pending.values();
  expect(notification).toMatchObject({
    title: IS_IOS ? 'Add Citra <T90> & moss' : 'Add Citra &lt;T90&gt; &amp; moss',
    body: 'Kitchen Pale',
  });
  expect(IS_IOS ? notification.ios.sound : centre.channels.get('alarm').sound).toMatch(/^alarm/);

  // Android has not delivered it, so the open app does.
  const buzz = jest.spyOn(Vibration, 'vibrate');
  jest.setSystemTime(new Date('2026-03-02T12:49:55'));
  await wait(11_000);
  expect(within(await find('Alarm')).getByText('Add Citra <T90> & moss')).toBeVisible();
  expect(buzz).toHaveBeenCalledTimes(1);
  if (!IS_IOS) {
    expect([...centre.shown.keys()]).toEqual([notification.id]);
    await findText('The alarm may not ring on time.');
    await tap('Fix: allow exact alarms');
    expect(centre.opened).toEqual(['alarms']);
  }
  await tap('Added, stop alarm');
  expect(centre.shown.size).toBe(0);
  expect(waiting()).toEqual(['03-02T13:00']);

  await awayFor(1);
  Object.assign(centre, { permission: 'refused', isExact: true });
  await setAppState('active');
  await findText('Notifications are off, so the alarm will not ring.');
  await awayFor(1);
  centre.permission = 'granted';
  await setAppState('active');
  expect(screen.queryByText(/not ring/)).toBeNull();
  expect(waiting()).toEqual(['03-02T13:00']);
  expect([alert.mock.calls.length, centre.prompts]).toEqual([1, 1]);
});

test('a bare countdown asks nothing, and after a refusal the screen still rings', async () => {
  const batch = aBatch();
  await store(batch);
  centre.answer = 'refused';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
  await launch(`/batch/${batch.id}`);
  await tap('Stamp Mash');
  expect([alert.mock.calls.length, centre.prompts]).toEqual([0, 0]);

  await tap('Allow notifications');
  await tap('Open notification settings');
  expect(IS_IOS ? openSettings.mock.calls : centre.opened).toHaveLength(1);
  expect(waiting()).toEqual([]);
  await awayFor(61);
  await setAppState('active');
  expect(within(await find('Alarm')).getByText('The mash is done')).toBeVisible();
});

test('a reminder opens its batch from a cold start, once, and from behind', async () => {
  const [batch, other] = ['Stout', 'Mild'].map((name, index) =>
    aBatch({ name, stamps: { pitch: momentAt(Date.now() - index * 24 * 60 * MINUTE_MS) } }),
  );
  await store(batch, other);
  await launch(`/batch/${batch.id}`);
  await tap('Remind me');
  await type('What', 'Dry hop');
  await type('Day', '4');
  await tap('Save');
  await goOn();
  expect(waiting()).toEqual(['03-06T09:00', '03-22T09:00', '03-23T09:00']);

  screen.unmount();
  jest.setSystemTime(new Date('2026-03-06T09:05'));
  deliver();
  const [delivered] = centre.shown.values();
  tapNotification(delivered.id, 'closed');
  await launch();
  await wait(100);
  expect(routed.getPathname()).toBe(`/batch/${batch.id}`);
  await tap('Back');
  expect(routed.getPathname()).toBe('/');

  centre.shown.set(delivered.id, delivered);
  await launch();
  await wait(100);
  expect(centre.shown.size).toBe(1);
  await tap('Done: Dry hop');
  await wait(100);
  expect(centre.shown.size).toBe(0);
  expect(routed.getPathname()).toBe('/');
  await awayFor(16 * 24 * 60);
  tapNotification([...centre.shown.keys()][0], 'behind');
  await setAppState('active');
  expect(routed.getPathname()).toBe(`/batch/${other.id}`);
});
