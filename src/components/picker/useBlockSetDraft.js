import { useState } from 'react';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { useSelectionSummary } from '../../context/useSelectionSummary';
import { countSelectedItems } from '../../domain/selectionSummary';
import { saveBlockSet } from '../../services/unlock/blockSetService';

/** Holds an edit of the BlockSet until `saveDraft(onSaved)` stores it. */
export function useBlockSetDraft() {
  const { blockSet } = useSnapshot();
  const storedToken = blockSet && !blockSet.needsReselection ? blockSet.selectionToken : null;
  const [token, setToken] = useState(storedToken);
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
    keepsStoredList: isEmpty && storedToken !== null,
    isSaving: saveAction.isPending,
    error: token === submittedToken ? saveAction.error : null,
    pickApps: () =>
      pickAction.runAction(async ({ screenTime }) => {
        const pickedToken = await screenTime.pickApps({ token, purpose: 'lock' });
        if (pickedToken !== null) setToken(pickedToken);
      }),
    saveDraft(onSaved) {
      setSubmittedToken(token);
      saveAction.runAction((context) => saveBlockSet(context, token), onSaved);
    },
  };
}
