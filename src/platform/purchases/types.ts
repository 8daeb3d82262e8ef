export type PurchaseResult = 'success' | 'cancelled' | 'failed' | 'pending';

export interface Entitlement {
  pro: boolean;
  verifiedAt?: string;
  source: 'purchase' | 'restore';
}

/**
 * Called whenever the store shows that Pro is owned, asked or not. The purchase is finished only
 * once this resolves, so one that could not be saved is offered again.
 */
export type Grant = (source: Entitlement['source']) => Promise<void>;

/** Called whenever the store shows whether a purchase awaits payment or a parent's approval. */
export type NotePending = (isPending: boolean) => void;

/** The phone's store, as far as Pro needs it. A call that cannot reach it rejects. */
export interface PurchaseService {
  /** `charges` is false where there is no real store. */
  fetchProduct(): Promise<{ price: string; charges: boolean }>;
  purchase(): Promise<PurchaseResult>;
  /**
   * The ids of the owned products. May ask for a sign-in, so only for a tap. Null if that was not
   * finished, and the phone itself knows of no purchase.
   */
  restorePurchases(): Promise<string[] | null>;
  /** Quietly picks up what was bought or approved while the app was not looking. */
  catchUp(): Promise<void>;
}
