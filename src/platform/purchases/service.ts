import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import { PRO_PRODUCT_ID } from './product';
import { withinTimeout } from './timeout';
import type { Entitlement, Grant, NotePending, PurchaseResult, PurchaseService } from './types';

const isPro = ({ productId }: Purchase): boolean => productId === PRO_PRODUCT_ID;

const isPaid = (purchase: Purchase): boolean =>
  purchase.purchaseState === 'purchased' &&
  !('revocationDateIOS' in purchase && purchase.revocationDateIOS);

const isPending = ({ purchaseState }: Purchase): boolean => purchaseState === 'pending';

const isAcknowledged = (purchase: Purchase): boolean =>
  'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;

/** The App Store or Google Play. Make one only: it listens for as long as the app runs. */
export function createPurchaseService(grant: Grant, notePending: NotePending): PurchaseService {
  // The store answers a purchase by event, by exception or by both. The first answer counts.
  let answer: ((result: PurchaseResult) => void) | undefined;

  async function deliver(purchase: Purchase, source: Entitlement['source']): Promise<void> {
    await grant(source);
    if (isAcknowledged(purchase)) return;
    // Pro is paid for either way, and each catch-up tries again before Google would refund it.
    finishTransaction({ purchase, isConsumable: false }).catch(() => {});
  }

  async function collect(source: Entitlement['source']): Promise<Purchase[]> {
    const purchases = (await getAvailablePurchases()).filter(isPro);
    const paid = purchases.find(isPaid);
    if (paid) await deliver(paid, source);
    // The App Store does not list a purchase that is pending.
    if (Platform.OS === 'android') notePending(purchases.some(isPending));
    return purchases;
  }

  async function resultOnRecord(): Promise<PurchaseResult> {
    const purchases = await withinTimeout(collect('purchase')).catch(() => []);
    if (purchases.some(isPaid)) return 'success';
    return purchases.some(isPending) ? 'pending' : 'failed';
  }

  async function onUpdate(purchase: Purchase): Promise<void> {
    if (!isPro(purchase)) return;
    if (!isPaid(purchase)) return answer?.(isPending(purchase) ? 'pending' : 'failed');
    await deliver(purchase, 'purchase').then(
      () => answer?.('success'),
      () => answer?.('failed'),
    );
  }

  async function onError({ code }: { code?: ErrorCode }): Promise<void> {
    const settle = answer;
    if (code === ErrorCode.UserCancelled) return settle?.('cancelled');
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
      return settle?.('pending');
    settle?.(code === ErrorCode.AlreadyOwned ? await resultOnRecord() : 'failed');
  }

  purchaseUpdatedListener(onUpdate);
  purchaseErrorListener(onError);

  // Connecting again is harmless, and mends a connection that the system has dropped.
  const reach = <T>(ask: () => Promise<T>): Promise<T> => withinTimeout(initConnection().then(ask));

  const listProducts = () => reach(() => fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' }));

  const fetchProduct: PurchaseService['fetchProduct'] = async () => {
    const [product] = (await listProducts()) ?? [];
    if (!product) throw new Error(`The store does not offer ${PRO_PRODUCT_ID}`);
    return { price: product.displayPrice, charges: true };
  };

  return {
    fetchProduct,

    async purchase() {
      // Proves that the store is there, so that no payment sheet opens after the timeout.
      await fetchProduct();
      return new Promise<PurchaseResult>((settle) => {
        answer = settle;
        requestPurchase({
          type: 'in-app',
          request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
        }).then(async () => {
          // iOS sends no event for a product that is already owned.
          if (Platform.OS === 'ios' && answer === settle) settle(await resultOnRecord());
        }, onError);
      }).finally(() => {
        answer = undefined;
      });
    },

    async restorePurchases() {
      // Only the App Store syncs, and may ask for a sign-in. Google Play is simply asked.
      let isSynced = true;
      if (Platform.OS === 'ios') {
        // The sign-in has no timeout, so the store must first show that it is there.
        await listProducts();
        // A cancelled sign-in comes as any of several errors. What the phone knows still counts.
        await restorePurchases().catch(() => (isSynced = false));
      }
      const purchases = await reach(() => collect('restore'));
      if (purchases.some(isPaid)) return [PRO_PRODUCT_ID];
      return isSynced ? [] : null;
    },

    async catchUp() {
      await reach(() => collect('restore'));
    },
  };
}
