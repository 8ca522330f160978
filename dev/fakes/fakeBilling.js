import { addMonths } from 'date-fns/addMonths';

import { AppError } from '../../src/domain/errors';

const PLANS = [
  { productId: 'pro.yearly', period: 'year', price: 29.99, currencyCode: 'USD' },
  { productId: 'pro.monthly', period: 'month', price: 4.99, currencyCode: 'USD' },
];
const MONTH_COUNT_BY_PERIOD = { month: 1, year: 12 };

/** `outcome` is `success`, `cancelled` or `unavailable`. */
export function createBillingState() {
  return { outcome: 'success', productId: null, expiresAt: null };
}

export function createFakeBilling(state, clock) {
  function assertAvailable() {
    if (state.outcome === 'unavailable') {
      throw new AppError('STORE_UNAVAILABLE', 'FakeBilling outcome is "unavailable"');
    }
  }

  async function getEntitlement() {
    assertAvailable();
    const { productId, expiresAt } = state;
    return { isPro: expiresAt !== null && expiresAt > clock.getNowMs(), productId, expiresAt };
  }

  return {
    async getPlans() {
      assertAvailable();
      return PLANS;
    },
    async purchase(productId) {
      assertAvailable();
      if (state.outcome === 'cancelled') {
        throw new AppError('PURCHASE_CANCELLED', 'FakeBilling outcome is "cancelled"');
      }
      const { period } = PLANS.find((plan) => plan.productId === productId);
      state.productId = productId;
      state.expiresAt = addMonths(clock.getNowMs(), MONTH_COUNT_BY_PERIOD[period]).getTime();
      return getEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
  };
}
