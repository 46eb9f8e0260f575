import { ALL_BOARDS_PRODUCT_ID, BOARDS } from '../../src/game/boards';
import { BillingError } from '../../src/services/billing';

const RECEIPTS_KEY = 'dev:receipts';
const PRODUCTS = [
  { productId: ALL_BOARDS_PRODUCT_ID, price: '€19.99' },
  ...BOARDS.filter(({ isFree }) => !isFree).map(({ productId }) => ({ productId, price: '€3.99' })),
];

/** A store account kept in `storage`. Set `outcome` to 'owned', 'cancelled' or 'error'. */
export function createFakeBilling({ storage, createId }) {
  const billing = { outcome: 'owned', listProducts, purchase, restore };

  function assertReachable() {
    if (billing.outcome === 'error') {
      throw new BillingError('The fake store has outcome=error');
    }
  }

  async function listProducts() {
    assertReachable();
    return PRODUCTS;
  }

  async function restore() {
    assertReachable();
    return JSON.parse((await storage.getItem(RECEIPTS_KEY)) ?? '[]');
  }

  async function purchase(productId) {
    const receipts = await restore();
    if (billing.outcome === 'cancelled') {
      return { status: 'cancelled' };
    }
    const receipt = { platform: 'ios', productId, receipt: `dev:${productId}:${createId()}` };
    await storage.setItem(RECEIPTS_KEY, JSON.stringify([...receipts, receipt]));
    return { status: 'owned', receipt };
  }

  return billing;
}
