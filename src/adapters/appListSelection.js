import { summarizeSelection } from '../domain/appSelection';
import { filterSelectedApps, parseSelection, serializeSelection } from '../domain/selectionToken';

/** Implements the `screenTime` methods that only inspect tokens. */
export function createSelectionQueries(listApps) {
  /** Returns the installed apps that `firstToken` covers and `secondToken` does not. */
  async function listExclusiveApps(firstToken, secondToken) {
    const firstApps = filterSelectedApps(await listApps(), firstToken);
    const sharedApps = new Set(filterSelectedApps(firstApps, secondToken));
    return firstApps.filter((app) => !sharedApps.has(app));
  }

  return {
    async getSelectionSummary(token) {
      return summarizeSelection(parseSelection(token), await listApps());
    },

    async hasOverlap(firstToken, secondToken) {
      const firstApps = filterSelectedApps(await listApps(), firstToken);
      return filterSelectedApps(firstApps, secondToken).length > 0;
    },

    async subtractSelection(firstToken, secondToken) {
      const apps = await listExclusiveApps(firstToken, secondToken);
      const secondCategories = parseSelection(secondToken).categories;
      return serializeSelection({
        packageNames: apps.map((app) => app.packageName),
        categories: parseSelection(firstToken).categories.filter(
          (category) => !secondCategories.includes(category),
        ),
      });
    },
  };
}
