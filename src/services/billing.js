export class BillingError extends Error {
  constructor(message) {
    super(message);
    this.name = 'BillingError';
  }
}

async function rejectAsUnavailable() {
  throw new BillingError('This build has no connection to an app store');
}

/**
 * The interface to the app stores. This implementation has no store connection; docs/purchases.md
 * describes the one to supply. A receipt is `{ platform, productId, receipt }`, and every failure
 * is a `BillingError`.
 */
export const billing = {
  /** Resolves to `[{ productId, price }]`, where `price` is formatted by the store. */
  listProducts: rejectAsUnavailable,
  /** Takes a `productId`. Resolves to `{ status: 'owned', receipt }` or `{ status: 'cancelled' }`. */
  purchase: rejectAsUnavailable,
  /** Resolves to the receipts of everything that the store account owns. */
  restore: rejectAsUnavailable,
};
