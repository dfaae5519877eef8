import { expectAccessible } from './support/accessibility';
import { colleague, expect, picture, press, seen, signIn, startAs, test } from './support/app';

test('Acceptance check 2: five wrong passwords lock sign-in for 15 minutes, each audited', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  for (let tries = 0; tries < 4; tries++) {
    await signIn(page, 'staff', 'wrong');
    await expect(seen(page, 'The e-mail address or password is wrong.')).toBeVisible();
  }
  await signIn(page, 'staff', 'wrong');
  await expect(seen(page, 'locked for 15 minutes')).toBeVisible();
  await expectAccessible(page);

  const { auditEntries } = await (await colleague(server, 'tech')).pull();
  expect(auditEntries.filter(({ action }) => action === 'sign_in_failed')).toHaveLength(5);
});

test('an idle phone locks, shows no data, and unlocks with no signal', async ({ page, server }) => {
  await page.clock.install();
  await startAs(page, server);
  await page.context().setOffline(true);
  await expect(seen(page, 'Offline')).toBeVisible();
  await expectAccessible(page);

  await page.clock.fastForward('16:00');
  await expect(seen(page, 'App Locked')).toBeVisible();
  await expect(page.getByText('Riverside Clinic')).toBeHidden();
  await page.getByLabel('Password', { exact: true }).fill(server.password);
  await press(page, 'Unlock');
  await expect(seen(page, 'Riverside Clinic')).toBeVisible();
});

test('a second tab says that the app is open elsewhere, and works once the first is closed', async ({
  page,
  server,
}) => {
  await startAs(page, server);
  const second = await page.context().newPage();
  await second.goto(server.url);
  await expect(seen(second, 'open in another tab')).toBeVisible();
  await page.close();
  await press(second, 'Try again');
  await expect(seen(second, 'Riverside Clinic')).toBeVisible();
});

test('users of all four sites can take turns on one device', async ({ page, server }) => {
  await page.goto(server.url);
  const sites = {
    staff: 'Riverside Clinic',
    hillview: 'Hillview Clinic',
    prep: 'Preparation Lab',
    lab: 'Central Lab',
  };
  for (const [mailbox, site] of Object.entries(sites)) {
    await signIn(page, mailbox, server.password);
    await expect(seen(page, site)).toBeVisible();
    await expect(seen(page, /^Last synced/)).toBeVisible();
    await press(page, 'Sign out');
  }
});

test('a user changes their password, and the new one unlocks with no signal', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await startAs(page, server);
  await press(page, 'Change password');
  const field = (name) => page.getByLabel(name, { exact: true });
  await field('Present password').fill(server.password);
  for (const name of ['New password', 'New password again'])
    await field(name).fill('Password2027!');
  await press(page, 'Save new password');
  await expect(seen(page, 'too easy to guess')).toBeVisible();
  await picture(page, 'change-password');
  await expectAccessible(page);
  for (const name of ['New password', 'New password again'])
    await field(name).fill('heron under the bridge');
  await press(page, 'Save new password');
  await press(page, 'Done');

  await page.context().setOffline(true);
  await page.clock.fastForward('16:00');
  await field('Password').fill('heron under the bridge');
  await press(page, 'Unlock');
  await expect(seen(page, 'Riverside Clinic')).toBeVisible();
});
