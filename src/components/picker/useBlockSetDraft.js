import { useState } from 'react';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { useSelectionSummary } from '../../context/useSelectionSummary';
import { countSelectedItems } from '../../domain/selectionSummary';
import { saveBlockSet } from '../../services/unlock/blockSetService';

/**
 * Holds an edit of the BlockSet until `saveDraft(options)` stores it and calls `onSaved`. The edit
 * starts at `initialToken` if there is one, and `onPicked(token)` follows each change.
 */
export function useBlockSetDraft({ initialToken, onPicked, onSaved }) {
  const { blockSet, lockState } = useSnapshot();
  const storedToken = blockSet && !blockSet.needsReselection ? blockSet.selectionToken : null;
  const [pickedToken, setPickedToken] = useState(null);
  const token = pickedToken ?? initialToken ?? storedToken;
  const summary = useSelectionSummary(token);
  const pickAction = useAction();
  const saveAction = useAction({ isErrorInline: true });
  const [submittedToken, setSubmittedToken] = useState(null);
  const isEmpty = token === null || Boolean(summary && countSelectedItems(summary) === 0);

  return {
    token,
    summary,
    isEmpty,
    isDirty: token !== storedToken && !isEmpty,
    keepsStoredBlockSet: isEmpty && token !== storedToken && lockState.status === 'enforced',
    isSaving: saveAction.isPending,
    error: token === submittedToken ? saveAction.error : null,
    pickApps: () =>
      pickAction.runAction(async ({ screenTime }) => {
        const newToken = await screenTime.pickApps({ token, purpose: 'lock' });
        if (newToken === null) return;
        setPickedToken(newToken);
        onPicked?.(newToken);
      }),
    discardDraft: () => setPickedToken(storedToken),
    saveDraft(options) {
      setSubmittedToken(token);
      saveAction.runAction((context) => saveBlockSet(context, token, options), onSaved);
    },
  };
}
