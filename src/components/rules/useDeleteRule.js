import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../context/ServiceContext';
import { deleteRule, restoreRule } from '../../services/ruleService';
import { showErrorToast, showToast } from '../toasts';

/** Returns a function that deletes a rule, offers Undo, and resolves to whether it succeeded. */
export function useDeleteRule() {
  const { t } = useTranslation();
  const context = useServiceContext();

  return async function deleteWithUndo(rule) {
    try {
      await deleteRule(context, rule.id);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    const undo = () => restoreRule(context, rule).catch(showErrorToast);
    showToast(t('rules.deleted'), {
      icon: 'trash',
      action: { label: t('common.undo'), onPress: undo },
    });
    return true;
  };
}
