// The token format of a picker that lists the installed apps, as Android's does.

import { isAppSelected, summarizeSelection } from '../domain/appSelection';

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

export function filterSelectedApps(apps, token) {
  const selection = parseSelection(token);
  return apps.filter((app) => isAppSelected(selection, app));
}

/** Implements the `screenTime` methods that only inspect tokens. */
export function createSelectionQueries(listApps) {
  return {
    async getSelectionSummary(token) {
      return summarizeSelection(parseSelection(token), await listApps());
    },

    async hasOverlap(firstToken, secondToken) {
      const firstApps = filterSelectedApps(await listApps(), firstToken);
      return filterSelectedApps(firstApps, secondToken).length > 0;
    },
  };
}
