export async function loadReadingSnapshot() {
  return {};
}
