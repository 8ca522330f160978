import { createSimulatedActivityCenter } from './simulatedActivityCenter';
import {
  decodeSelection,
  encodeSelection,
  getSelectionMetadata,
  intersectSelections,
  isSelectionEmpty,
  issueItem,
  subtractSelections,
  uniteSelections,
} from './simulatedSelections';

export const AUTHORIZATION_STATUS = { notDetermined: 0, denied: 1, approved: 2 };
const BLOCKLIST_KEY = 'currentBlockedSelection';
const MAX_SHIELDED_ITEM_COUNT = 50;

/**
 * Simulates iOS, the extensions and the Swift half of react-native-device-activity.
 * `nativeFunctions` replaces the library's native module and `nativeModule` replaces
 * modules/fairtime-ios; the other members are the system's state and faults.
 */
export function createSimulatedScreenTimeSystem(clock) {
  const userDefaults = new Map();
  let logEntryCount = 0;
  const system = {
    userDefaults,
    authorizationStatus: AUTHORIZATION_STATUS.approved,
    authorizationResult: 'success',
    revocationCount: 0,
    categoryByApp: {},
    // Added to the Gregorian year by the user's calendar: 543 for the Buddhist one.
    calendarYearOffset: 0,
    // Apple does not document whether a schedule follows the time zone in its components.
    isScheduleZoneIgnored: false,
    // False for the extension of version 1.0.
    hasCallbackLog: true,
    isBootSessionIdReadable: true,
    waitBeforeRegistration: async () => {},
    shieldedSelection: decodeSelection(null),
    trialSelection: decodeSelection(null),
    // Each makes the store or the center read as empty. A stale one does so until it is reloaded.
    isStateUnreadable: false,
    isStoreStale: false,
    isCenterStale: false,
    isCallbackLost: () => false,
    isRegistrationRejected: () => false,
    isRegistrationIgnored: () => false,
    isShieldChangeIgnored: false,
  };
  const center = createSimulatedActivityCenter({
    clock,
    system,
    sendCallback: runMonitorExtension,
  });
  system.center = center;
  const isApproved = () => system.authorizationStatus === AUTHORIZATION_STATUS.approved;
  const parseInput = (input) => decodeSelection(input.activitySelectionToken);

  function runMonitorExtension(activityName, callbackName, eventName) {
    if (system.isCallbackLost(activityName, callbackName)) return;
    const getKeySuffix = (name) => [activityName, name, eventName].filter(Boolean).join('_');
    const keySuffix = getKeySuffix(callbackName);
    runActions(keySuffix);
    runActions(getKeySuffix(`${callbackName}ByUptime`));
    userDefaults.set(`events_${keySuffix}`, clock.getNowMs());
    if (system.hasCallbackLog) logCallback(activityName, callbackName, eventName);
  }

  function runActions(keySuffix) {
    const uptimeMs = clock.getUptimeMs();
    for (const action of userDefaults.get(`actions_for_${keySuffix}`) ?? []) {
      if (action.type !== 'blockSelection') throw new Error(`Unexpected action ${action.type}`);
      if (clock.getNowMs() < action.neverTriggerBefore) continue;
      const isInRange = uptimeMs >= action.skipFromUptimeMs && uptimeMs < action.skipUntilUptimeMs;
      if (isInRange && !hasRebootedSince(action.skipInBootId)) continue;
      const token = userDefaults.get('familyActivitySelectionIds')?.[
        action.familyActivitySelectionId
      ];
      if (token) addToBlocklist(decodeSelection(token));
    }
  }

  function hasRebootedSince(bootId) {
    return bootId !== undefined && system.isBootSessionIdReadable && bootId !== clock.getBootId();
  }

  function logCallback(activityName, callbackName, eventName) {
    const nowMs = clock.getNowMs();
    const date = new Date(nowMs + clock.getUtcOffsetMs(nowMs)).toISOString().slice(0, 10);
    logEntryCount += 1;
    const entryName = `log/${activityName}/${date}/${logEntryCount}`;
    userDefaults.set(
      ['events', entryName, callbackName, eventName].filter(Boolean).join('_'),
      nowMs,
    );
  }

  function addToBlocklist(selection) {
    const blocklist = uniteSelections(decodeSelection(userDefaults.get(BLOCKLIST_KEY)), selection);
    userDefaults.set(BLOCKLIST_KEY, encodeSelection(blocklist));
    applyBlocklist();
  }

  function applyBlocklist() {
    if (!isApproved() || system.isShieldChangeIgnored) return;
    const blocklist = decodeSelection(userDefaults.get(BLOCKLIST_KEY));
    const isTooLarge = Object.values(blocklist).some(
      (items) => items.length > MAX_SHIELDED_ITEM_COUNT,
    );
    system.shieldedSelection = isTooLarge ? decodeSelection(null) : blocklist;
  }

  function clearShield() {
    system.shieldedSelection = decodeSelection(null);
  }

  function clearTrialShield() {
    system.trialSelection = decodeSelection(null);
  }

  const listEntries = (prefix) => [...userDefaults].filter(([key]) => key.startsWith(prefix));

  system.revokeAccess = () => {
    system.authorizationStatus = AUTHORIZATION_STATUS.denied;
    system.revocationCount += 1;
    center.removeAll();
    clearTrialShield();
    clearShield();
  };
  system.grantAccess = () => {
    system.authorizationStatus = AUTHORIZATION_STATUS.approved;
  };
  system.getItem = (label) => issueItem(label, system.revocationCount);
  system.isShielded = (appLabel) => {
    const { apps, categories } = uniteSelections(system.shieldedSelection, system.trialSelection);
    const category = system.categoryByApp[appLabel];
    return apps.includes(system.getItem(appLabel)) || categories.includes(system.getItem(category));
  };
  system.pressShieldButton = () => {
    userDefaults.delete('trialShieldConfiguration');
    clearTrialShield();
  };
  system.sendCallback = runMonitorExtension;
  system.nativeModule = {
    getUptimeMs: clock.getUptimeMs,
    getUtcOffsetMs: clock.getUtcOffsetMs,
    getBootSessionId: () => (system.isBootSessionIdReadable ? clock.getBootId() : null),
    applyTrialShield(token) {
      system.trialSelection = decodeSelection(token);
    },
    clearTrialShield,
    async requestAuthorization() {
      if (system.authorizationResult === 'success') system.grantAccess();
      return system.authorizationResult;
    },
  };
  system.nativeFunctions = {
    authorizationStatus: () => system.authorizationStatus,

    userDefaultsGet: (key) => userDefaults.get(key) ?? null,
    userDefaultsSet: ({ key, value }) => userDefaults.set(key, convertToPropertyList(value)),
    userDefaultsRemove: (key) => userDefaults.delete(key),
    userDefaultsClear: () => userDefaults.clear(),
    userDefaultsClearWithPrefix: (prefix) =>
      listEntries(prefix).forEach(([key]) => userDefaults.delete(key)),
    getEvents: (activityName = '') => Object.fromEntries(listEntries(`events_${activityName}`)),
    getAppGroupFileDirectory: () => 'file:///AppGroup/',

    activitySelectionMetadata: (input) => getSelectionMetadata(parseInput(input)),
    activitySelectionWithMetadata: (input) => ({
      ...getSelectionMetadata(parseInput(input)),
      familyActivitySelection: encodeSelection(parseInput(input)),
    }),
    intersection: (first, second) =>
      getSelectionMetadata(intersectSelections(parseInput(first), parseInput(second))),
    difference(first, second) {
      const selection = subtractSelections(parseInput(first), parseInput(second));
      return {
        ...getSelectionMetadata(selection),
        familyActivitySelection: encodeSelection(selection),
      };
    },

    blockSelection: (input) => addToBlocklist(parseInput(input)),
    resetBlocks() {
      userDefaults.delete(BLOCKLIST_KEY);
      applyBlocklist();
    },
    refreshManagedSettingsStore() {
      system.isStoreStale = false;
    },
    isShieldActive: () =>
      !system.isStateUnreadable &&
      !system.isStoreStale &&
      !isSelectionEmpty(system.shieldedSelection),
    clearAllManagedSettingsStoreSettings: clearShield,

    reloadDeviceActivityCenter() {
      system.isCenterStale = false;
    },
    activities: () => (system.isStateUnreadable || system.isCenterStale ? [] : center.listNames()),
    stopMonitoring: center.stopMonitoring,
    async startMonitoring(activityName, schedule, events, tokens) {
      await system.waitBeforeRegistration(activityName);
      if (!isApproved()) throw new Error('unauthorized');
      if (system.isRegistrationRejected(activityName)) throw new Error('Registration rejected');
      if (system.isRegistrationIgnored(activityName)) return;
      const eventsWithTokens = events.map((event) => ({
        ...event,
        token: tokens[event.familyActivitySelectionIndex],
      }));
      center.startMonitoring(activityName, schedule, eventsWithTokens);
    },
  };
  return system;
}

// Expo drops `undefined` properties and passes `null` as NSNull, which crashes UserDefaults.
function convertToPropertyList(value) {
  const json = JSON.stringify(value, (key, nestedValue) => {
    if (nestedValue === null) throw new Error(`Property "${key}" is null in a UserDefaults value`);
    return nestedValue;
  });
  return JSON.parse(json);
}
