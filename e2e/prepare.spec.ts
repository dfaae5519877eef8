import { withCheckCharacter } from '@csc/domain';
import { expectAccessible } from './support/accessibility';
import { colleague, expect, press, seen, startAs, test } from './support/app';
import { show } from './support/camera';
import { addTube, startPreparing } from './support/handling';

const [parent, first, second] = [1, 2, 3].map((number) => withCheckCharacter(`TUB-00000${number}`));

async function collectParent(server) {
  const other = await colleague(server, 'staff');
  const { subjectId } = await other.save(other.registration({ subjectNumber: 'R-001' }));
  await other.save(other.collection(subjectId, { tubeQr: parent }));
  return async () => (await other.pull()).samples.sort((a, b) => a.tubeQr.localeCompare(b.tubeQr));
}

test('Acceptance check 7: two 2 mL serum aliquots are Prepared, and their 5 mL parent Processed', async ({
  page,
  server,
}) => {
  const samples = await collectParent(server);
  await startAs(page, server, 'tech');
  await press(page, 'Prepare sample');
  await expectAccessible(page);
  await show(page, parent);
  await expect(seen(page, 'Preparation type')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Serum separation' }).click();
  await addTube(page, first);
  await page.getByLabel('Storage').fill('-80');
  await addTube(page, second);
  await expect(seen(page, '1 mL left of 5 mL')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save preparation');
  await expect(seen(page, '2 tubes prepared')).toBeVisible();
  await expectAccessible(page);

  const child = { status: 'Prepared', volumeMl: 2, storageTempC: -80 };
  await expect.poll(samples).toMatchObject([{ status: 'Processed' }, child, child]);
});

test('Acceptance check 8: children totalling 6 mL from a 5 mL parent are blocked', async ({
  page,
  server,
}) => {
  const samples = await collectParent(server);
  await startAs(page, server, 'tech');
  await startPreparing(page, parent);
  await addTube(page, first);
  await page.getByLabel('Volume').fill('3');
  await addTube(page, second);
  await press(page, 'Save preparation');
  await expect(seen(page, "total 6 mL, more than their parent's volume of 5 mL")).toBeVisible();
  await expectAccessible(page);
  expect(await samples()).toMatchObject([{ status: 'Collected' }]);
});
