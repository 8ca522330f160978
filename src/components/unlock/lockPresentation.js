export const LIMIT_ICONS = { DAILY_LIMIT: 'hourglass', BLOCKED_PERIOD: 'moon' };

/** Whether choosing apps is the action that restores the lock. */
export function needsNewSelection({ status }) {
  return ['noSelection', 'selectionVoided', 'appsUninstalled'].includes(status);
}
