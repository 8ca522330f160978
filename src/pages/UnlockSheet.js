import { PurchaseSheet } from '../components/unlock/PurchaseSheet';
import { RefusalSheet } from '../components/unlock/RefusalSheet';
import { UnenforcedLockSheet } from '../components/unlock/UnenforcedLockSheet';
import { usePurchase } from '../components/unlock/usePurchase';

export function UnlockSheet() {
  const purchase = usePurchase();
  const { lockState, unlockPolicy } = purchase.snapshot;
  // A deep link can open the sheet when there is nothing to unlock.
  if (lockState.status !== 'enforced') {
    return <UnenforcedLockSheet lockState={lockState} purchaseError={purchase.error} />;
  }
  if (unlockPolicy.maxMinutes === 0) return <RefusalSheet purchase={purchase} />;
  return <PurchaseSheet purchase={purchase} />;
}
