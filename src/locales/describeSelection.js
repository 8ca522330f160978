import { formatList } from './format';
import { i18n } from './i18n';

const MAX_NAMED_APP_COUNT = 3;

/** Returns, for example, "2 apps" or "1 app and 2 categories". */
export function describeSelectionCounts({ appCount, categoryCount, webDomainCount }) {
  const parts = [
    appCount > 0 && i18n.t('picker.appCount', { count: appCount }),
    categoryCount > 0 && i18n.t('picker.categoryCount', { count: categoryCount }),
    webDomainCount > 0 && i18n.t('picker.webDomainCount', { count: webDomainCount }),
  ].filter(Boolean);
  return parts.length > 0 ? formatList(parts) : i18n.t('picker.appCount', { count: 0 });
}

/** Returns, for example, "Clips and Feed". It is empty on iOS, which hides the names. */
export function describeSelectionNames({ appLabels }) {
  if (appLabels.length <= MAX_NAMED_APP_COUNT) return formatList(appLabels);
  const namedLabels = appLabels.slice(0, MAX_NAMED_APP_COUNT - 1);
  const otherCount = appLabels.length - namedLabels.length;
  return formatList([...namedLabels, i18n.t('picker.otherCount', { count: otherCount })]);
}
