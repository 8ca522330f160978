// The key that RefreshService.kt starts.
const TASK_KEY = 'FairtimeRefresh';

/** The background members of Android's `ScreenTime`. `appRegistry` is React Native's AppRegistry. */
export function createBackgroundRefresh({ nativeModule, appRegistry, logger }) {
  return {
    subscribeBackgroundRefresh(task) {
      // React Native does not finish a task that rejects, so its wake lock would last to the timeout.
      appRegistry.registerHeadlessTask(TASK_KEY, () => async () => {
        try {
          await task();
        } catch (error) {
          logger.logError('backgroundRefresh', error);
        }
      });
    },

    async setBackgroundRefresh(isEnabled) {
      await nativeModule.setBackgroundRefresh(isEnabled);
    },

    async getBackgroundStatus() {
      const { isRunning } = await nativeModule.getEnforcementStatus();
      return isRunning ? 'available' : 'serviceStopped';
    },
  };
}
