/**
 * The native module beneath react-native-device-activity, modeled on the library's Swift source, so that
 * tests run the library's own JavaScript. A token lists its entries: "app:doordash,website:wolt".
 */

function parseToken({ activitySelectionToken }) {
  return activitySelectionToken?.split(',') ?? [];
}

function describeEntries(entries) {
  const countEntries = (kind) => entries.filter((entry) => entry.startsWith(`${kind}:`)).length;
  return {
    familyActivitySelection: entries.join(','),
    applicationCount: countEntries('app'),
    categoryCount: countEntries('category'),
    webdomainCount: countEntries('website'),
  };
}

export function createFakeScreenTime() {
  const system = {
    authorizationStatus: 2,
    shielded: [],
    filteredDomains: [],
    schedules: {},
    userDefaults: {},
  };

  function resetBlocks() {
    system.shielded = [];
    system.userDefaults.lastBlockUpdate = {};
  }

  function clearWebContentFilterPolicy() {
    system.filteredDomains = [];
    system.userDefaults.lastWebContentFilterPolicyUpdate = {};
  }

  /** Runs the stored actions as the monitor extension would at the Date `firedAt`. */
  function fireCallback(activityName, callbackName, firedAt) {
    const actions = system.userDefaults[`actions_for_${activityName}_${callbackName}`] ?? [];
    for (const action of actions) {
      if (firedAt.getTime() >= (action.neverTriggerBefore ?? 0)) nativeModule[action.type]();
    }
  }

  const nativeModule = {
    resetBlocks,
    clearWebContentFilterPolicy,
    authorizationStatus: () => system.authorizationStatus,
    async requestAuthorization() {},
    blockSelection(input) {
      system.shielded = [...new Set([...system.shielded, ...parseToken(input)])];
    },
    setWebContentFilterPolicy({ domains }) {
      if (domains.length === 0) throw new Error('domains must contain at least one domain');
      system.filteredDomains = domains;
    },
    isShieldActive: () => system.shielded.length > 0,
    isWebContentFilterPolicyActive: () => system.filteredDomains.length > 0,
    async startMonitoring(activityName, schedule) {
      system.schedules[activityName] = schedule;
    },
    stopMonitoring(activityNames) {
      for (const activityName of activityNames) delete system.schedules[activityName];
    },
    difference: (firstInput, secondInput) =>
      describeEntries(parseToken(firstInput).filter((entry) => !parseToken(secondInput).includes(entry))),
    union: (firstInput, secondInput) =>
      describeEntries([...new Set([...parseToken(firstInput), ...parseToken(secondInput)])]),
    userDefaultsSet({ key, value }) {
      if (JSON.stringify(value).includes(':null')) throw new Error(`UserDefaults key ${key} holds null`);
      system.userDefaults[key] = value;
    },
    userDefaultsClearWithPrefix(prefix) {
      for (const key of Object.keys(system.userDefaults)) {
        if (key.startsWith(prefix)) delete system.userDefaults[key];
      }
    },
  };

  return { system, nativeModule, fireCallback };
}
