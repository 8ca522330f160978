import { AppError } from '../../domain/errors';
import { updateProfile } from '../../models/profileModel';

export async function setNotificationsOn({ database, notifier }, notificationsOn) {
  if (notificationsOn && !(await notifier.requestPermission())) {
    throw new AppError('NOTIFICATIONS_DENIED', 'Notification permission was denied');
  }
  await database.write((connection) => updateProfile(connection, { notificationsOn }));
}
