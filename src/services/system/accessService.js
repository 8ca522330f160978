import pTimeout from 'p-timeout';

export const READ_TIMEOUT_MS = 10_000;

export async function readScreenTimeAccess({ screenTime, status }) {
  const screenTimeAccess = await pTimeout(screenTime.getAccessStatus(), {
    milliseconds: READ_TIMEOUT_MS,
  });
  status.update({ screenTimeAccess });
  return screenTimeAccess;
}

export async function readHealthAccess({ healthSource, status }) {
  const healthAccess = await pTimeout(healthSource.getAccessStatus(), {
    milliseconds: READ_TIMEOUT_MS,
  });
  status.update({ healthAccess });
  return healthAccess;
}
