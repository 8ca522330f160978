export function syncBackgroundReading({ backgroundTask }, { dependsOnDeviceData }) {
  return dependsOnDeviceData ? backgroundTask.register() : backgroundTask.unregister();
}
