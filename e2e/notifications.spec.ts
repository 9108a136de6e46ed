import { expect, signedOutTest, test } from './fixtures';

function postNotification({ database }, title, kind = 'notice') {
  return database.query(
    `insert into notifications (store_id, title, body, kind) values (null, $1, 'Body', $2)`,
    title,
    kind,
  );
}

test('acceptance 9: tapping a pushed notice opens it, unread', async ({ app, system }) => {
  await postNotification(system, 'Maintenance');
  await app.tapButtons('System notification: Maintenance');
  await app.expectScreen('Notifications');
  await expect(app.getButton(/Maintenance.*Unread/)).toBeVisible();
});

test('reading a notice lowers the badge', async ({ app, system }) => {
  await app.setDeviceFlag('denyNotifications');
  await postNotification(system, 'First');
  await postNotification(system, 'Second');
  await app.tapButtons('Notifications, 2 unread', /First.*Mark as read/);
  await expect(app.getButton(/First/)).toBeHidden();
  await app.tapButtons('Back');
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
});

test('an announcement shows on Home although permission is denied', async ({ app, system }) => {
  await app.setDeviceFlag('denyNotifications');
  await postNotification(system, 'Double data', 'announcement');
  await expect(app.getButton('Double data Body')).toBeVisible();
});

test('a notice posted while the channel was down shows after it reconnects', async ({
  app,
  page,
  system,
}) => {
  let isChannelDown = true;
  await page.routeWebSocket('**/v1/push', (socket) =>
    isChannelDown ? socket.close() : socket.connectToServer(),
  );
  const listResponse = page.waitForResponse('**/v1/notifications');
  await app.restartApp();
  await listResponse;

  await postNotification(system, 'Missed');
  isChannelDown = false;
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
});

signedOutTest(
  'cold-start tap: Notifications opens after sign-in, once',
  async ({ app, store, system }) => {
    await postNotification(system, 'Maintenance');
    await app.setDeviceFlag('pendingNotificationTap');
    await app.restartApp();
    await app.submitSignIn(store.terminalId);
    await expect(app.getButton(/Maintenance.*Unread/)).toBeVisible();

    await app.tapButtons('Back', 'Settings', 'Sign out');
    await app.submitSignIn(store.terminalId);
    await app.expectText('Updated');
    await app.expectHome();
  },
);
