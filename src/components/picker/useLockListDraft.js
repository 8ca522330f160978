import { useState } from 'react';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { useSelectionSummary } from '../../context/useSelectionSummary';
import { countSelectedItems, saveLockList } from '../../services/selectionService';

/** Holds an edit of the lock list until `save(onSaved)` stores it. */
export function useLockListDraft() {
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
    pick: () =>
      pickAction.perform(async ({ screenTime }) => {
        const pickedToken = await screenTime.pickApps({ token, purpose: 'lock' });
        if (pickedToken !== null) setToken(pickedToken);
      }),
    save(onSaved) {
      setSubmittedToken(token);
      saveAction.perform((context) => saveLockList(context, token), onSaved);
    },
  };
}
