import { useSnapshot } from '../../context/SnapshotContext';
import { chooseMinStartDate, findDeferralReason } from '../../domain/rules';
import { findUnavailableReason } from '../../domain/sources';
import { describeFirstDay } from '../../locales/describeRule';
import { Banner } from '../Banner';

/** Names the first day of a `draft` that cannot pay today. A rule that is off or paused has none. */
export function DeferralNotice({ draft, source }) {
  const { today, rules, earningInputs } = useSnapshot();
  const storedRule = rules.find(({ id }) => id === draft.id);
  const isPaused = storedRule?.pauseReason === 'freeLimit' || findUnavailableReason(source);
  if (isPaused || ['off', 'paid'].includes(storedRule?.state)) return null;

  const minStartDate = storedRule ? storedRule.minStartDate : chooseMinStartDate(earningInputs);
  const reason = findDeferralReason({ ...draft, minStartDate }, source, today);
  if (!reason) return null;
  return (
    <Banner tone="info" message={describeFirstDay(`rules.form.deferral.${reason}`, draft, today)} />
  );
}
