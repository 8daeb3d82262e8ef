import { Platform } from 'react-native';

import { proProductId } from '../../app-ids.json';

/**
 * The App Store or Google Play, faked below expo-iap at its native module, so that expo-iap's own
 * checks of requests and replies still run. Written from its Swift and Kotlin source.
 */
function createBilling() {
  const isIos = Platform.OS === 'ios';
  const listeners = [];
  const emit = (event, payload) =>
    listeners.filter(({ name }) => name === event).forEach(({ listener }) => listener(payload));
  const failure = (code) => Object.assign(new Error(code), { code });
  let sheet;

  const store = {
    /** Every native call, in order. */
    calls: [],
    /** 'online', 'offline', or a promise that replies wait for. */
    network: 'online',
    isOnSale: true,
    /** Whether Google's acknowledgement takes. Its call resolves either way. */
    acknowledges: true,
    /** Whether the brewer closes the App Store's sign-in. */
    cancelsSignIn: false,
    purchases: [],
    finished: [],

    get isSheetOpen() {
      return sheet !== undefined;
    },

    /** Puts a purchase on the account without telling the app. */
    record(fields = {}) {
      const id = `order-${Math.random()}`;
      const purchase = {
        id,
        transactionId: id,
        purchaseToken: id,
        productId: proProductId,
        purchaseState: 'purchased',
        store: isIos ? 'apple' : 'google',
        transactionDate: 1,
        quantity: 1,
        isAutoRenewing: false,
        ...(isIos ? {} : { isAcknowledgedAndroid: false }),
        ...fields,
      };
      store.purchases = [purchase];
      return purchase;
    },

    /** A purchase goes through, in the payment sheet or outside it. */
    pay(fields) {
      const purchase = store.record(fields);
      emit('purchase-updated', { ...purchase });
      sheet?.resolve(isIos ? purchase : [purchase]);
      sheet = undefined;
    },

    /** The sheet ends in an error, which comes as an event and as an exception. */
    refuse(code) {
      emit('purchase-error', { code, message: code });
      sheet?.reject(failure(code));
      sheet = undefined;
    },

    /** The account and its purchases stay. */
    closeApp() {
      listeners.length = 0;
      store.calls = [];
      sheet = undefined;
    },
  };

  const replies = {
    initConnection: () => true,
    syncIOS() {
      if (store.cancelsSignIn) throw failure('sync-error');
      return true;
    },
    fetchProducts: () =>
      store.isOnSale ? [{ id: proProductId, platform: Platform.OS, displayPrice: '7,99 €' }] : [],
    getAvailableItems: () => store.purchases.map((purchase) => ({ ...purchase })),
    requestPurchase() {
      const owned = store.purchases.find(({ purchaseState }) => purchaseState === 'purchased');
      if (owned && isIos) return owned;
      return new Promise((resolve, reject) => {
        sheet = { resolve, reject };
        if (owned) store.refuse('already-owned');
      });
    },
    finishTransaction: ({ id }) => store.finished.push(id),
    acknowledgePurchaseAndroid(token) {
      if (!store.acknowledges) return;
      store.finished.push(token);
      store.purchases.find(({ id }) => id === token).isAcknowledgedAndroid = true;
    },
  };

  store.nativeModule = {
    addListener(name, listener) {
      store.calls.push('addListener');
      listeners.push({ name, listener });
    },
  };
  for (const [name, reply] of Object.entries(replies)) {
    store.nativeModule[name] = async (...args) => {
      store.calls.push(name);
      if ((await store.network) === 'offline') throw failure('network-error');
      return reply(...args);
    };
  }
  return store;
}

export const fake = { billing: createBilling(), savedValues: new Map(), isDiskFull: false };

export function resetPurchases() {
  Object.assign(fake, { billing: createBilling(), savedValues: new Map(), isDiskFull: false });
}

/** Stands in for `expo-iap/build/ExpoIapModule`. */
export const iapModule = {
  __esModule: true,
  default: new Proxy({}, { get: (_, name) => fake.billing.nativeModule[name] }),
  getNativeModule: () => fake.billing.nativeModule,
  NATIVE_ERROR_CODES: {},
};

/** Stands in for `expo-sqlite/kv-store`. */
export const keyValueModule = {
  __esModule: true,
  default: {
    getItem: async (key) => fake.savedValues.get(key) ?? null,
    async setItem(key, value) {
      if (fake.isDiskFull) throw new Error('database or disk is full');
      fake.savedValues.set(key, value);
    },
  },
};
