// A summary is the `{ appCount, categoryCount, webDomainCount, appLabels }` of a selection token.

export function countSelectedItems({ appCount, categoryCount, webDomainCount }) {
  return appCount + categoryCount + webDomainCount;
}
