import { useSnapshot } from '../../context/SnapshotContext';
import { BILLING_NOTICES } from './notices/billingNotices';
import { CLOCK_NOTICES } from './notices/clockNotices';
import { GOAL_NOTICES } from './notices/goalNotices';
import { LIMIT_NOTICES } from './notices/limitNotices';
import { LOCK_FAULT_NOTICES, LOCK_OFFER_NOTICES } from './notices/lockNotices';
import { READING_NOTICES } from './notices/readingNotices';

// Each notice is `{ isDue(snapshot), Notice }`, and the most important comes first.
const NOTICES = [
  ...LOCK_FAULT_NOTICES,
  ...CLOCK_NOTICES,
  ...BILLING_NOTICES,
  ...LOCK_OFFER_NOTICES,
  ...READING_NOTICES,
  ...LIMIT_NOTICES,
  ...GOAL_NOTICES,
];

/** Shows the first notice that is due. */
export function HomeNotice() {
  const snapshot = useSnapshot();
  const notice = NOTICES.find(({ isDue }) => isDue(snapshot));
  return notice ? <notice.Notice /> : null;
}
