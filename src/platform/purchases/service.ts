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
import type { Entitlement, Grant, PurchaseResult, PurchaseService } from './types';

const isPro = ({ productId }: Purchase): boolean => productId === PRO_PRODUCT_ID;

const isPaid = (purchase: Purchase): boolean =>
  purchase.purchaseState === 'purchased' &&
  !('revocationDateIOS' in purchase && purchase.revocationDateIOS);

const isAcknowledged = (purchase: Purchase): boolean =>
  'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;

/** The App Store or Google Play. Make one only: it listens for as long as the app runs. */
export function createPurchaseService(grant: Grant): PurchaseService {
  // The store answers a purchase by event, by exception or by both. The first answer counts.
  let answer: ((result: PurchaseResult) => void) | undefined;

  async function deliver(purchase: Purchase, source: Entitlement['source']): Promise<void> {
    await grant(source);
    if (isAcknowledged(purchase)) return;
    // Pro is paid for either way, and each catch-up tries again before Google would refund it.
    finishTransaction({ purchase, isConsumable: false }).catch(() => {});
  }

  async function collect(source: Entitlement['source']): Promise<Purchase[]> {
    const purchases = await getAvailablePurchases();
    const paid = purchases.filter(isPro).find(isPaid);
    if (paid) await deliver(paid, source);
    return purchases;
  }

  async function resultOnRecord(): Promise<PurchaseResult> {
    const purchases = (await withinTimeout(collect('purchase')).catch(() => [])).filter(isPro);
    if (purchases.some(isPaid)) return 'success';
    const isPending = purchases.some(({ purchaseState }) => purchaseState === 'pending');
    return isPending ? 'pending' : 'failed';
  }

  async function onUpdate(purchase: Purchase): Promise<void> {
    if (!isPro(purchase)) return;
    if (!isPaid(purchase)) {
      return answer?.(purchase.purchaseState === 'pending' ? 'pending' : 'failed');
    }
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
      if (Platform.OS === 'ios') {
        // The sign-in has no timeout, so the store must first show that it is there.
        await listProducts();
        await restorePurchases().catch((error: { code?: ErrorCode }) => {
          if (error.code !== ErrorCode.UserCancelled) throw error;
        });
      }
      const purchases = await reach(() => collect('restore'));
      return purchases.filter(isPaid).map(({ productId }) => productId);
    },

    async catchUp() {
      await reach(() => collect('restore'));
    },
  };
}
