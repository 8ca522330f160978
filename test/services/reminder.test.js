import { refreshEarnings } from '../../src/services/earning/refreshService';
import { setReminderOn } from '../../src/services/earning/reminderService';
import { setNotificationsOn } from '../../src/services/system/notificationService';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { createFreeUser, createProUser } from '../support/users';

async function syncReminder({ context, state }) {
  await refreshEarnings(context);
  await syncSystemState(context);
  return state.notifier.scheduledById.eveningReminder;
}

describe('for a free user with notifications on', () => {
  let user;

  beforeEach(async () => {
    user = await createFreeUser();
    await setNotificationsOn(user.context, true);
  });

  test('the reminder is scheduled at 21:00', async () => {
    expect(await syncReminder(user)).toMatchObject({ hour: 21 });
  });

  test.each([
    ['its own switch', setReminderOn],
    ['the notifications switch', setNotificationsOn],
  ])('%s cancels the reminder', async (_, setSwitch) => {
    await syncReminder(user);
    await setSwitch(user.context, false);
    expect(await syncReminder(user)).toBeUndefined();
  });

  test('the reminder ignores the background access of a source that cannot earn', async () => {
    user.state.health.backgroundStatus = 'permissionOff';
    expect((await syncReminder(user)).body).not.toContain('midnight');
  });
});

test.each([
  ['available', false],
  ['permissionOff', true],
])('with Steps and background access %s, mentioning midnight is %s', async (status, expected) => {
  const user = await createProUser(['steps']);
  await setNotificationsOn(user.context, true);
  user.state.health.backgroundStatus = status;
  expect((await syncReminder(user)).body.includes('midnight')).toBe(expected);
});
