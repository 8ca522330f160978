import { listInvalidFields, MAX_PERIOD_COUNT } from '../../domain/blockedPeriods';
import { AppError } from '../../domain/errors';
import { ALL_WEEKDAYS } from '../../domain/rules';
import { DAILY_LIMIT_MINUTES, isInRange } from '../../domain/unlockPolicy';
import {
  insertBlockedPeriod,
  listBlockedPeriods,
  removeBlockedPeriod,
  updateBlockedPeriod,
} from '../../models/blockedPeriodModel';
import { updateProfile } from '../../models/profileModel';
import { commitSettingsChange } from './settingsService';

/** A `dailyLimitMin` of `null` turns the limit off. */
export function setDailyLimit(context, dailyLimitMin) {
  return commitSettingsChange(context, async (connection) => {
    if (dailyLimitMin !== null && !isInRange(dailyLimitMin, DAILY_LIMIT_MINUTES)) {
      throw new AppError('INVALID_INPUT', `dailyLimitMin is out of range: ${dailyLimitMin}`);
    }
    await updateProfile(connection, { dailyLimitMin });
  });
}

/** Creates the period with this `id`, or edits it. A running unlock is never shortened. */
export function saveBlockedPeriod(context, draft) {
  return commitSettingsChange(context, async (connection) => {
    const invalidFields = listInvalidFields(draft);
    if (invalidFields.length > 0) {
      throw new AppError('INVALID_INPUT', `draft has invalid fields: ${invalidFields.join(', ')}`);
    }
    const storedPeriods = await listBlockedPeriods(connection);
    const isNew = storedPeriods.every(({ id }) => id !== draft.id);
    if (isNew && storedPeriods.length >= MAX_PERIOD_COUNT) {
      const details = { count: MAX_PERIOD_COUNT };
      throw new AppError('TOO_MANY_PERIODS', `${MAX_PERIOD_COUNT} periods exist`, { details });
    }
    const period = {
      ...draft,
      name: draft.name.trim(),
      weekdays: ALL_WEEKDAYS.filter((weekday) => draft.weekdays.includes(weekday)),
    };
    await (isNew ? insertBlockedPeriod : updateBlockedPeriod)(connection, period);
  });
}

export function deleteBlockedPeriod(context, id) {
  return commitSettingsChange(context, (connection) => removeBlockedPeriod(connection, id));
}
