import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';

// The time that iOS is given to put a new shield on screen.
export const TRIAL_DURATION_MS = 1500;
const CANCELLATION_POLL_MS = 250;

/**
 * Holds the draft of the iOS picker. What a draft for locking adds to `token` is under the trial
 * shield, so a tap in the picker after `TRIAL_DURATION_MS` proves that it leaves Fairtime usable.
 * A cancelled trial restores the last draft with that proof.
 */
export function useActivityDraft({ trialShield, token, purpose }) {
  const [draft, setDraft] = useState({ token, usableToken: token });
  const [hasUndoneChange, setHasUndoneChange] = useState(false);
  // The native list owns the selection while mounted: passing each change back would undo a tap
  // made in between. A new `key` mounts another list.
  const [list, setList] = useState({ key: 0, initialToken: token });
  const [testedDraft, setTestedDraft] = useState(null);
  const trialToken = useMemo(
    () => (purpose === 'lock' ? trialShield.findAdditions(draft.token, token) : null),
    [trialShield, purpose, draft.token, token],
  );
  const isTesting = trialToken !== null && testedDraft !== draft;
  const isTrialCancelled = () => trialToken !== null && !trialShield.isRunning();

  function mountList(initialToken) {
    setList(({ key }) => ({ key: key + 1, initialToken }));
  }

  function undoChange() {
    setDraft({ token: draft.usableToken, usableToken: token });
    mountList(draft.usableToken);
    setHasUndoneChange(true);
  }

  const undoIfCancelled = useEffectEvent(() => {
    if (isTrialCancelled()) undoChange();
  });

  // A passive effect would leave a moment in which a trial that has yet to start looks cancelled.
  useLayoutEffect(() => {
    if (trialToken === null) return undefined;
    trialShield.start(trialToken);
    const trialTimer = setTimeout(() => setTestedDraft(draft), TRIAL_DURATION_MS);
    const pollTimer = setInterval(() => undoIfCancelled(), CANCELLATION_POLL_MS);
    return () => {
      clearTimeout(trialTimer);
      clearInterval(pollTimer);
      trialShield.stop();
    };
  }, [trialShield, trialToken, draft]);

  return {
    token: draft.token,
    list,
    isTesting,
    hasUndoneChange,
    reloadList: () => mountList(draft.token),
    changeToken(newToken) {
      if (isTrialCancelled()) undoChange();
      else setDraft({ token: newToken, usableToken: isTesting ? draft.usableToken : draft.token });
    },
    /** Calls `onAccepted` unless the trial was cancelled since the last poll. */
    acceptDraft(onAccepted) {
      if (isTrialCancelled()) undoChange();
      else onAccepted();
    },
  };
}
