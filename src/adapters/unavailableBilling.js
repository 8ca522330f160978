import { AppError } from '../domain/errors';

async function rejectAsUnavailable() {
  throw new AppError('STORE_UNAVAILABLE', 'This build has no store implementation');
}

export const unavailableBilling = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
