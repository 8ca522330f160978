import { applyTimeout } from '../utils/async';

export const READ_TIMEOUT_MS = 10_000;

export async function readScreenTimeAccess({ screenTime, status }) {
  const screenTimeAccess = await applyTimeout(screenTime.getAccessStatus(), READ_TIMEOUT_MS);
  status.update({ screenTimeAccess });
  return screenTimeAccess;
}

export async function readHealthAccess({ healthSource, status }) {
  const healthAccess = await applyTimeout(healthSource.getAccessStatus(), READ_TIMEOUT_MS);
  status.update({ healthAccess });
  return healthAccess;
}
