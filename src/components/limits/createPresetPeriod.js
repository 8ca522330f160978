import { PERIOD_PRESETS } from '../../domain/blockedPeriods';
import { i18n } from '../../locales/i18n';
import { createId } from '../../utils/createId';

/** Returns a new period from the entry `presetKey` of `PERIOD_PRESETS`. */
export function createPresetPeriod(presetKey) {
  const name = i18n.t(`limits.periods.presets.${presetKey}`);
  return { ...PERIOD_PRESETS[presetKey], id: createId(), name };
}
