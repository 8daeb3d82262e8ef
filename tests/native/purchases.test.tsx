import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { newQueryClient } from '@/features/log/query-client';
import { ProProvider, usePro } from '@/features/pro/ProProvider';
import { useCheckout, useProduct } from '@/features/pro/use-checkout';
import { useStoreCatchUp } from '@/features/pro/use-store-catch-up';

import { fake } from '../support/fake-billing';

const UNREACHABLE = 'Store not reachable, try later';
const isIos = Platform.OS === 'ios';
const wait = (milliseconds = 10) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const saved = () => JSON.parse(fake.savedValues.get('entitlement') ?? 'null');

async function does(action) {
  await act(async () => void action());
  await wait();
}

let running;

async function launch({ isBoardShown = true, useScreen = useCheckout } = {}) {
  running?.unmount();
  fake.billing.closeApp();
  const client = newQueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>
      <ProProvider>{children}</ProProvider>
    </QueryClientProvider>
  );
  running = renderHook(
    () => {
      useStoreCatchUp(isBoardShown);
      return { ...usePro(), ...useScreen() };
    },
    { wrapper },
  );
  await wait(2000);
  return running.result;
}

async function openPaymentSheet() {
  const app = await launch();
  await does(() => app.current.start('buy'));
  expect(fake.billing.isSheetOpen).toBe(true);
  return app;
}

async function buyPro() {
  const app = await openPaymentSheet();
  await does(fake.billing.pay);
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('no billing code runs until the board shows, and then it listens before it connects', async () => {
  await launch({ isBoardShown: false });
  expect(fake.billing.calls).toEqual([]);
  await launch();
  expect(fake.billing.calls).toEqual([
    'addListener',
    'addListener',
    'initConnection',
    'getAvailableItems',
  ]);
});

test("the price is the store's, and a product that the store lacks is an error", async () => {
  expect((await launch({ useScreen: useProduct })).current.data.price).toBe('7,99 €');
  fake.billing.isOnSale = false;
  expect((await launch({ useScreen: useProduct })).current.isError).toBe(true);
});

test('a purchase unlocks Pro, is saved and is finished', async () => {
  const app = await buyPro();
  expect(app.current).toMatchObject({ isPro: true, busyWith: null, outcome: null });
  expect(saved()).toEqual({ pro: true, source: 'purchase', verifiedAt: expect.any(String) });
  expect(fake.billing.finished).toContain(fake.billing.purchases[0].id);
  await launch();
  expect(saved().source).toBe('purchase');
});

test('a double tap opens one payment sheet', async () => {
  const app = await launch();
  await does(() => [app.current.start('buy'), app.current.start('buy')]);
  expect(fake.billing.calls.filter((call) => call === 'requestPurchase')).toHaveLength(1);
});

test('a cancel says nothing, and Buy works again', async () => {
  const app = await openPaymentSheet();
  await does(() => fake.billing.refuse('user-cancelled'));
  expect(app.current).toMatchObject({ isPro: false, busyWith: null, outcome: null });
  await does(() => app.current.start('buy'));
  await does(fake.billing.pay);
  expect(app.current.isPro).toBe(true);
});

test('a failure says so and leaves the tier', async () => {
  const app = await openPaymentSheet();
  await does(() => fake.billing.refuse('purchase-error'));
  expect(app.current.outcome.text).toMatch('did not go through');
  expect([app.current.isPro, saved()]).toEqual([false, null]);
});

async function buyPending() {
  const app = await openPaymentSheet();
  await does(() =>
    isIos
      ? fake.billing.refuse('deferred-payment')
      : fake.billing.pay({ purchaseState: 'pending' }),
  );
  expect(app.current.outcome.text).toMatch('pending');
}

test('a purchase stays pending through Restore purchase and a restart, until it is approved', async () => {
  await buyPending();
  const app = await launch();
  expect(app.current.outcome.text).toMatch('pending');
  await does(() => app.current.start('restore'));
  expect(app.current.outcome.text).toMatch('pending');
  expect([app.current.isPro, fake.billing.finished]).toEqual([false, []]);
  await does(fake.billing.pay);
  expect(app.current).toMatchObject({ isPro: true, outcome: null });
});

test('a pending purchase that is declined is forgotten', async () => {
  await buyPending();
  fake.billing.purchases = [];
  // Google Play stops listing it. The App Store never tells, but a request lapses after a day.
  if (isIos) jest.setSystemTime(Date.now() + 24 * 3_600_000);
  expect((await launch()).current.outcome).toBeNull();
});

if (isIos) {
  test('with the sign-in cancelled, Restore purchase still asks what the phone knows', async () => {
    const app = await launch();
    fake.billing.cancelsSignIn = true;
    await does(() => app.current.start('restore'));
    expect(app.current.outcome).toEqual({
      text: expect.stringMatching('sign in'),
      isProblem: false,
    });
    fake.billing.record();
    await does(() => app.current.start('restore'));
    expect(app.current.isPro).toBe(true);
  });
}

test('buying what is already owned unlocks it', async () => {
  const app = await launch();
  fake.billing.record();
  await does(() => app.current.start('buy'));
  expect(app.current).toMatchObject({ isPro: true, busyWith: null, outcome: null });
});

test('a person may take longer than the timeout in the payment sheet', async () => {
  const app = await openPaymentSheet();
  await wait(300_000);
  expect(app.current).toMatchObject({ busyWith: 'buy', outcome: null });
  await does(fake.billing.pay);
  expect(app.current.isPro).toBe(true);
});

test('a slow store times out at 30 seconds, opens no late sheet, and a late purchase counts', async () => {
  const app = await launch();
  let reply;
  fake.billing.network = new Promise((resolve) => (reply = resolve));
  await does(() => app.current.start('buy'));
  await wait(29_900);
  expect(app.current).toMatchObject({ busyWith: 'buy', outcome: null });
  await wait(200);
  expect(app.current).toMatchObject({ busyWith: null, outcome: { text: UNREACHABLE } });
  await does(reply);
  expect([app.current.isPro, fake.billing.isSheetOpen]).toEqual([false, false]);
  await does(fake.billing.pay);
  expect(app.current.isPro).toBe(true);
});

test('a purchase that landed while the app was closed is picked up with no sign-in', async () => {
  const { id } = fake.billing.record();
  expect((await launch()).current.isPro).toBe(true);
  expect(fake.billing.finished).toEqual([id]);
  expect(fake.billing.calls).not.toContain('syncIOS');
});

test('a purchase that landed in the background is picked up on return', async () => {
  const app = await launch();
  fake.billing.record();
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  await does(() => onChange('active'));
  expect(app.current.isPro).toBe(true);
});

test.each([
  ['pending', { purchaseState: 'pending' }],
  ['of unknown state', { purchaseState: 'unknown' }],
  ['refunded', { revocationDateIOS: 1 }],
  ['of something else', { productId: 'other' }],
])('a purchase that is %s unlocks nothing', async (_, fields) => {
  fake.billing.record(fields);
  const app = await launch();
  await does(() => fake.billing.pay(fields));
  await does(() => app.current.start('restore'));
  expect([app.current.isPro, fake.billing.finished]).toEqual([false, []]);
});

if (!isIos) {
  test('a failed acknowledgement is retried at each launch until it takes', async () => {
    fake.billing.acknowledges = false;
    expect((await buyPro()).current.isPro).toBe(true);
    expect(fake.billing.finished).toEqual([]);
    fake.billing.acknowledges = true;
    await launch();
    await launch();
    expect(fake.billing.finished).toHaveLength(1);
  });
}

test('a purchase that could not be saved stays unfinished, and is saved at the next launch', async () => {
  fake.isDiskFull = true;
  expect((await buyPro()).current.isPro).toBe(true);
  expect([saved(), fake.billing.finished]).toEqual([null, []]);
  fake.isDiskFull = false;
  await launch();
  expect(saved().pro).toBe(true);
  expect(fake.billing.finished).toHaveLength(1);
});

test.each([
  ['is offline', () => ({ network: 'offline' })],
  ['never replies', () => ({ network: new Promise(() => {}) })],
  ['lists nothing', () => ({ purchases: [] })],
])('Pro stays when the store %s', async (_, fault) => {
  await buyPro();
  Object.assign(fake.billing, fault());
  const app = await launch();
  expect(app.current.isPro).toBe(true);
  await does(() => app.current.start('restore'));
  await wait(60_000);
  expect([app.current.isPro, app.current.busyWith, saved().pro]).toEqual([true, null, true]);
});

test('Restore purchase says when there is none or no store, and finds one that there is', async () => {
  const app = await launch();
  await does(() => app.current.start('restore'));
  expect(app.current.outcome.text).toMatch('no purchase');
  expect(fake.billing.calls.includes('syncIOS')).toBe(isIos);

  fake.billing.record();
  fake.billing.network = 'offline';
  await does(() => app.current.start('restore'));
  expect(app.current).toMatchObject({ isPro: false, outcome: { text: UNREACHABLE } });

  fake.billing.network = 'online';
  await does(() => app.current.start('restore'));
  expect([app.current.isPro, saved().source]).toEqual([true, 'restore']);
});
