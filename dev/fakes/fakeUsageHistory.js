export function createFakeUsageHistory() {
  return {};
}
