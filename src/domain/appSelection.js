// A selection from a list of installed apps is `{ packageNames, categories }`.
// An installed app is `{ packageName, label, category, iconUri }`; the last two can be null.

function isInSelectedCategory(selection, app) {
  return selection.categories.includes(app.category);
}

export function isAppSelected(selection, app) {
  return selection.packageNames.includes(app.packageName) || isInSelectedCategory(selection, app);
}

export function summarizeSelection(selection, apps) {
  const selectedApps = apps.filter((app) => isAppSelected(selection, app));
  return {
    appCount: selectedApps.filter((app) => !isInSelectedCategory(selection, app)).length,
    categoryCount: selection.categories.length,
    webDomainCount: 0,
    appLabels: selectedApps.map((app) => app.label),
  };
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
  const memberNames = listPackageNames(apps, category);
  const otherCategories = selection.categories.filter((candidate) => candidate !== category);
  return {
    packageNames: selection.packageNames.filter((name) => !memberNames.includes(name)),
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
