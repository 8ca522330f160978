import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../context/ServiceContext';
import { showToast, TOAST_ACTION_DURATION_MS } from '../../context/toasts';
import { useErrorReporter } from '../../context/useErrorReporter';
import { deleteRule, restoreRule } from '../../services/earning/ruleService';

// The rules that the Undo on screen restores, by service context. A new toast replaces the last one.
const undoStatesByContext = new WeakMap();

/** Returns a function that deletes a rule, offers Undo, and resolves to whether it succeeded. */
export function useDeleteRule() {
  const { t } = useTranslation();
  const context = useServiceContext();
  const reportError = useErrorReporter('rules');

  function offerUndo(rule) {
    const uptimeMs = context.clock.getUptimeMs();
    const undoState = undoStatesByContext.get(context);
    const rules = undoState?.expiresAtUptimeMs > uptimeMs ? [...undoState.rules, rule] : [rule];
    undoStatesByContext.set(context, {
      rules,
      expiresAtUptimeMs: uptimeMs + TOAST_ACTION_DURATION_MS,
    });
    showToast(t('rules.deleted', { count: rules.length }), {
      icon: 'trash',
      action: { label: t('common.undo'), onPress: () => restoreRules(rules) },
    });
  }

  function restoreRules(rules) {
    undoStatesByContext.delete(context);
    Promise.all(rules.map((rule) => restoreRule(context, rule))).catch(reportError);
  }

  return async function deleteWithUndo(rule) {
    try {
      await deleteRule(context, rule.id);
    } catch (error) {
      reportError(error);
      return false;
    }
    offerUndo(rule);
    return true;
  };
}
