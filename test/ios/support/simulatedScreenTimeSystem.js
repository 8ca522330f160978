import { createSimulatedActivityCenter } from './simulatedActivityCenter';
import {
  decodeSelection,
  encodeSelection,
  getSelectionMetadata,
  intersectSelections,
  isSelectionEmpty,
  uniteSelections,
} from './simulatedSelections';

export const AUTHORIZATION_STATUS = { notDetermined: 0, denied: 1, approved: 2 };
const BLOCKLIST_KEY = 'currentBlockedSelection';
const MAX_SHIELDED_ITEM_COUNT = 50;

/**
 * Simulates iOS and the Swift half of react-native-device-activity. `nativeFunctions` replaces the
 * library's native module; the other members are the system's state and faults.
 */
export function createSimulatedScreenTimeSystem(clock) {
  const userDefaults = new Map();
  const center = createSimulatedActivityCenter({ clock, sendCallback: runMonitorExtension });
  const system = {
    userDefaults,
    center,
    authorizationStatus: AUTHORIZATION_STATUS.approved,
    grantsRequests: true,
    shieldedSelection: decodeSelection(null),
    isCallbackLost: () => false,
    isRegistrationRejected: () => false,
    isRegistrationIgnored: () => false,
    isShieldChangeIgnored: false,
  };
  const isApproved = () => system.authorizationStatus === AUTHORIZATION_STATUS.approved;
  const parseInput = (input) => decodeSelection(input.activitySelectionToken);

  function runMonitorExtension(activityName, callbackName, eventName) {
    if (system.isCallbackLost(activityName, callbackName)) return;
    const keySuffix = [activityName, callbackName, eventName].filter(Boolean).join('_');
    for (const action of userDefaults.get(`actions_for_${keySuffix}`) ?? []) {
      if (action.type !== 'blockSelection') throw new Error(`Unexpected action ${action.type}`);
      if (clock.getNowMs() < action.neverTriggerBefore) continue;
      const token = userDefaults.get('familyActivitySelectionIds')?.[
        action.familyActivitySelectionId
      ];
      if (token) addToBlocklist(decodeSelection(token));
    }
    userDefaults.set(`events_${keySuffix}`, clock.getNowMs());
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

  const listEntries = (prefix) => [...userDefaults].filter(([key]) => key.startsWith(prefix));

  system.revokeAccess = () => {
    system.authorizationStatus = AUTHORIZATION_STATUS.denied;
    center.removeAll();
    clearShield();
  };
  system.sendCallback = runMonitorExtension;
  system.nativeFunctions = {
    authorizationStatus: () => system.authorizationStatus,
    async requestAuthorization(member) {
      if (member !== 'individual') throw new Error('invalidAccountType');
      if (!system.grantsRequests) throw new Error('authorizationCanceled');
      system.authorizationStatus = AUTHORIZATION_STATUS.approved;
    },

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

    blockSelection: (input) => addToBlocklist(parseInput(input)),
    resetBlocks() {
      userDefaults.delete(BLOCKLIST_KEY);
      applyBlocklist();
    },
    isShieldActive: () => !isSelectionEmpty(system.shieldedSelection),
    clearAllManagedSettingsStoreSettings: clearShield,

    activities: center.listNames,
    stopMonitoring: center.stopMonitoring,
    async startMonitoring(activityName, schedule, events, tokens) {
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
