// The token format of a picker that lists the installed apps, as Android's does.
// An installed app is `{ packageName, label, category, iconUri }`; the last two can be null.

const EMPTY_SELECTION = { packageNames: [], categories: [] };

export function parseSelection(token) {
  return token ? JSON.parse(token) : EMPTY_SELECTION;
}

export function serializeSelection({ packageNames, categories = [] }) {
  return JSON.stringify({
    packageNames: [...packageNames].sort(),
    categories: [...categories].sort(),
  });
}

export function isAppSelected(selection, app) {
  return selection.packageNames.includes(app.packageName) || isInSelectedCategory(selection, app);
}

export function isInSelectedCategory(selection, app) {
  return selection.categories.includes(app.category);
}

export function filterSelectedApps(apps, token) {
  const selection = parseSelection(token);
  return apps.filter((app) => isAppSelected(selection, app));
}

/** Implements the `screenTime` methods that only inspect tokens. */
export function createSelectionQueries(listApps) {
  return {
    async getSelectionSummary(token) {
      const selection = parseSelection(token);
      const selectedApps = filterSelectedApps(await listApps(), token);
      return {
        appCount: selectedApps.filter((app) => !isInSelectedCategory(selection, app)).length,
        categoryCount: selection.categories.length,
        webDomainCount: 0,
        appLabels: selectedApps.map((app) => app.label),
      };
    },

    async hasOverlap(firstToken, secondToken) {
      const firstApps = filterSelectedApps(await listApps(), firstToken);
      return filterSelectedApps(firstApps, secondToken).length > 0;
    },
  };
}
