import { unavailableBilling } from '../../src/adapters/unavailableBilling';

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  '%s rejects with STORE_UNAVAILABLE',
  async (methodName) => {
    await expect(unavailableBilling[methodName]()).rejects.toMatchObject({
      code: 'STORE_UNAVAILABLE',
    });
  },
);
