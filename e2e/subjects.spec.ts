import { withCheckCharacter } from '@csc/domain';
import { expectAccessible } from './support/accessibility';
import { colleague, expect, press, seen, startAs, test } from './support/app';
import { show } from './support/camera';

const card = withCheckCharacter('SUB-000001');

test('Acceptance check 1: after the first sign-in Home shows role and site, and Subjects is empty', async ({
  page,
  server,
}) => {
  await startAs(page, server);
  await expect(seen(page, 'Site staff · Riverside Clinic')).toBeVisible();
  await press(page, 'Subjects');
  await expect(seen(page, 'No subjects yet')).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance check 3: a subject added with a valid card is Active, with a create entry', async ({
  page,
  server,
}) => {
  await startAs(page, server);
  await press(page, 'Subjects');
  await press(page, 'Add subject');
  await show(page, card);
  await expect(seen(page, card)).toBeVisible();
  await page.getByLabel('Subject number', { exact: true }).fill('R-001');
  await page.getByLabel('Year of birth').fill('1980');
  await expectAccessible(page);
  await press(page, 'Save subject');
  await expect(seen(page, 'Active')).toBeVisible();

  const other = await colleague(server, 'tech');
  const created = async () =>
    (await other.pull()).auditEntries.filter(({ action }) => action === 'create');
  await expect.poll(created).toMatchObject([
    {
      entity: 'subject',
      userId: 'riverside-staff',
      deviceTime: expect.any(String),
      serverTime: expect.any(String),
    },
  ]);
});

test('Acceptance check 4: a card that a subject already has is rejected', async ({
  page,
  server,
}) => {
  const other = await colleague(server, 'tech');
  await other.save(other.registration({ subjectNumber: 'R-001', qrCode: card }));
  await startAs(page, server);
  await press(page, 'Subjects');
  await press(page, 'Add subject');
  await show(page, card);
  await expect(seen(page, 'Code already assigned to subject R-001.')).toBeVisible();
  await expectAccessible(page);
  expect((await other.pull()).subjects).toHaveLength(1);
});

test('a subject is found, given a new card and withdrawn, each with a reason', async ({
  page,
  server,
}) => {
  const other = await colleague(server, 'tech');
  const register = (number: number) =>
    other.save(
      other.registration({
        subjectNumber: `R-00${number}`,
        qrCode: withCheckCharacter(`SUB-00000${number}`),
        yearOfBirth: 1974,
      }),
    );
  const { subjectId } = await register(1);
  for (const number of [2, 3, 4, 5, 6]) await register(number);
  await other.save(other.collection(subjectId, { tubeQr: withCheckCharacter('TUB-000001') }));
  await startAs(page, server);
  await press(page, 'Subjects');
  await expect(seen(page, 'R-006')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Search by subject number').fill('001');
  await expect(page.getByText('R-006')).toBeHidden();
  await press(page, /R-001/);
  await expect(seen(page, 'Blood draw')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Show QR');
  await expectAccessible(page);
  await page.getByRole('dialog').getByLabel('Close').click();

  await press(page, 'Edit');
  await press(page, 'Replace card');
  await show(page, withCheckCharacter('SUB-000099'));
  await expect(seen(page, /^Accepted$/)).toBeVisible();
  await expect(seen(page, `${card} will no longer be accepted.`)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Keep working');
  await page.getByRole('radio', { name: 'Card lost' }).click();
  await expectAccessible(page);
  await press(page, 'Save changes');
  await expect(seen(page, 'Replaced cards')).toBeVisible();

  await press(page, 'Withdraw');
  await page.getByRole('radio', { name: 'Yes, they may be used' }).click();
  await page.getByRole('radio', { name: 'Consent withdrawn' }).click();
  await expectAccessible(page);
  await press(page, 'Withdraw subject');
  await expect
    .poll(async () => (await other.history(subjectId)).map(({ reason }) => reason))
    .toEqual([null, null, 'Card lost', 'Consent withdrawn']);
});
