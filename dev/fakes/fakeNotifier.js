export function createNotifierState() {
  return { hasPermission: false, grantsRequests: true, scheduledById: {} };
}

export function createFakeNotifier(state) {
  async function storeNotification(notification) {
    state.scheduledById[notification.id] = notification;
  }

  return {
    hasPermission: async () => state.hasPermission,
    async requestPermission() {
      if (state.grantsRequests) state.hasPermission = true;
      return state.hasPermission;
    },
    schedule: storeNotification,
    scheduleDaily: storeNotification,
    async cancel(id) {
      delete state.scheduledById[id];
    },
    async cancelAll() {
      state.scheduledById = {};
    },
    async openSettings() {},
  };
}
