// A selection from a list of installed apps is `{ packageNames, categories }`.
// An installed app is `{ packageName, label, category, iconUri }`; the last two can be null.
// `dailyAverages` maps a package name to its minutes of use on an average day.

function isInSelectedCategory(selection, app) {
  return selection.categories.includes(app.category);
}

/** Returns a predicate that tells in constant time whether `selection` covers an app. */
export function createSelectionPredicate(selection) {
  const packageNames = new Set(selection.packageNames);
  return (app) => packageNames.has(app.packageName) || isInSelectedCategory(selection, app);
}

export function isAppSelected(selection, app) {
  return createSelectionPredicate(selection)(app);
}

/** Counts only what is installed, so a category without an app is left out. */
export function summarizeSelection(selection, apps) {
  const selectedApps = apps.filter(createSelectionPredicate(selection));
  return {
    appCount: selectedApps.filter((app) => !isInSelectedCategory(selection, app)).length,
    categoryCount: selection.categories.filter((category) =>
      selectedApps.some((app) => app.category === category),
    ).length,
    webDomainCount: 0,
    appLabels: selectedApps.map((app) => app.label),
  };
}

export function getDailyMinutes(app, dailyAverages) {
  return Math.round(dailyAverages[app.packageName] ?? 0);
}

/** Sums the rounded minutes of each app, so that the total equals the sum of the displayed rows. */
export function sumDailyMinutes(apps, dailyAverages) {
  return apps.reduce((total, app) => total + getDailyMinutes(app, dailyAverages), 0);
}

/** Deselecting one app of a selected category keeps the category's other apps selected. */
export function toggleApp(selection, app, apps) {
  if (!isAppSelected(selection, app)) {
    return { ...selection, packageNames: [...selection.packageNames, app.packageName] };
  }
  const siblingNames = isInSelectedCategory(selection, app)
    ? listPackageNames(apps, app.category)
    : [];
  const packageNames = new Set([...selection.packageNames, ...siblingNames]);
  packageNames.delete(app.packageName);
  return {
    packageNames: [...packageNames],
    categories: selection.categories.filter((category) => category !== app.category),
  };
}

export function toggleCategory(selection, category, apps) {
  const memberNames = new Set(listPackageNames(apps, category));
  const otherCategories = selection.categories.filter((candidate) => candidate !== category);
  return {
    packageNames: selection.packageNames.filter((name) => !memberNames.has(name)),
    categories: selection.categories.includes(category)
      ? otherCategories
      : [...otherCategories, category],
  };
}

export function sortApps(apps) {
  const collator = new Intl.Collator();
  return [...apps].sort((first, second) => collator.compare(first.label, second.label));
}

/** Lowercases `text` and strips its accents, so that "cafe" finds "Café". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

function listPackageNames(apps, category) {
  return apps.filter((app) => app.category === category).map((app) => app.packageName);
}
