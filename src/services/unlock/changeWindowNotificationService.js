export async function syncChangeWindowNotification() {}
