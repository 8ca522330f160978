import { sortApps } from '../../domain/appSelection';
import { MINUTE_MS } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { parseSelection } from '../../domain/selectionToken';
import { i18n } from '../../locales/i18n';
import { createSelectionQueries } from '../appListSelection';
import { createPickerRequests } from '../pickerRequests';
import { createExpiringCache } from './expiringCache';
import { createUsageReader } from './usageReader';

const ACCESS_STEP_IDS = ['usageAccess', 'overlay'];

// A package change reloads the list at once. The age covers a changed dialer and purged icon files.
const APP_LIST_MAX_AGE_MS = 10 * MINUTE_MS;

/** The `ScreenTime` of Android, plus `listApps()` for its picker. */
export function createAndroidScreenTime({ nativeModule, clock }) {
  const appListCache = createExpiringCache({ clock, maxAgeMs: APP_LIST_MAX_AGE_MS });
  const usageReader = createUsageReader({ nativeModule, clock });

  async function listApps() {
    const sequenceNumber = await nativeModule.getPackageSequenceNumber();
    return appListCache.getOrLoad(sequenceNumber, async () =>
      sortApps(await nativeModule.listApps()),
    );
  }

  async function getAccessStatus() {
    const permissions = await nativeModule.getPermissions();
    const steps = ACCESS_STEP_IDS.map((id) => ({ id, isGranted: permissions[id] }));
    return { isGranted: steps.every((step) => step.isGranted), steps };
  }

  async function findMissingStepId() {
    const { steps } = await getAccessStatus();
    return steps.find((step) => !step.isGranted)?.id;
  }

  async function assertAccess() {
    const stepId = await findMissingStepId();
    if (stepId) throw new AppError('SCREEN_TIME_DENIED', `Permission ${stepId} is not granted`);
  }

  function openSettingsPage(stepId) {
    return stepId === 'overlay'
      ? nativeModule.openOverlaySettings()
      : nativeModule.openUsageAccessSettings();
  }

  // Must precede a start of the service. Kotlin fills in the `{app}` and `{time}` placeholders.
  function saveLabels() {
    return nativeModule.setLabels(i18n.t('android.nativeLabels', { returnObjects: true }));
  }

  return {
    ...createSelectionQueries(listApps),
    ...createPickerRequests(),
    capabilities: {
      usageStepMinutes: 1,
      invalidatesTokensOnRevoke: false,
    },
    listApps,
    getAccessStatus,

    async requestAccess() {
      const stepId = await findMissingStepId();
      if (!stepId) return 'granted';
      await openSettingsPage(stepId);
      return 'denied';
    },

    async openSettings() {
      await openSettingsPage(await findMissingStepId());
    },

    async shield(token) {
      await assertAccess();
      await saveLabels();
      const { packageNames, categories } = parseSelection(token);
      await nativeModule.shield(packageNames, categories);
    },

    async scheduleEnd(endAt, token) {
      await assertAccess();
      await saveLabels();
      const { packageNames, categories } = parseSelection(token);
      await nativeModule.scheduleEnd(endAt, packageNames, categories);
    },

    async unshield() {
      await assertAccess();
      await nativeModule.unshield();
    },

    consumeInterruption: () => nativeModule.consumeInterruption(),

    async updateShieldText({ message }) {
      await nativeModule.setShieldMessage(message);
    },

    // Android records every app's use. The call marks a refresh, which must read new events.
    async trackUsage() {
      usageReader.clearCache();
    },

    async usage(token, date) {
      const { isGranted } = await getAccessStatus();
      return isGranted ? usageReader.readMinutes(parseSelection(token).packageNames, date) : null;
    },

    async clearAll() {
      appListCache.clear();
      usageReader.clearCache();
      await nativeModule.clearAll();
    },
  };
}
