export async function readScreenTimeAccess({ screenTime, status }) {
  const screenTimeAccess = await screenTime.getAccessStatus();
  status.update({ screenTimeAccess });
  return screenTimeAccess;
}

export async function readHealthAccess({ healthSource, status }) {
  const healthAccess = await healthSource.getAccessStatus();
  status.update({ healthAccess });
  return healthAccess;
}
