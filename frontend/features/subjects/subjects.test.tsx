import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  colleague,
  launch,
  newCode,
  pass,
  press,
  server,
  setOnline,
  signIn,
  startAs,
  type,
} from '@/test/app';
import { startAsNewPhone } from '@/test/newPhone';
import { camera } from '@/test/device';

const entries = (action) => server.tables.auditEntries.filter((entry) => entry.action === action);

async function register(fields = {}, mailbox = 'tech') {
  const other = await colleague(mailbox);
  return {
    other,
    ...(await other.save(other.registration({ subjectNumber: 'R-001', ...fields }))),
  };
}

async function openForm() {
  await startAs();
  await press('Subjects');
  await press('Add subject');
}

async function openSubject() {
  await startAs();
  await press('Subjects');
  await press(/R-001/);
}

async function scanCard(card = newCode('SUB-')) {
  await camera.show(card);
  await screen.findByText('Accepted');
  return card;
}

test('Acceptance check 1: after the first sign-in Home shows role and site, and Subjects is empty', async () => {
  await startAs();
  expect(screen.getByText(/Site staff.* · Riverside Clinic/)).toBeOnTheScreen();
  await press('Subjects');
  expect(await screen.findByText('No subjects yet')).toBeOnTheScreen();
});

test('Acceptance check 3: a subject added with a valid card is Active, with a create entry', async () => {
  await openForm();
  const qrCode = await scanCard();
  await type('Subject number', ' R-001 ');
  await type('Year of birth', '1980');
  await press('Save subject');
  await screen.findByText('Active');
  await pass(1000);

  const [subject] = server.tables.subjects;
  expect(subject).toMatchObject({
    qrCode,
    subjectNumber: 'R-001',
    yearOfBirth: 1980,
    status: 'Active',
  });
  const time = expect.stringMatching(/^\d{4}-/);
  expect(entries('create')).toMatchObject([
    { recordId: subject.id, userId: 'riverside-staff', deviceTime: time, serverTime: time },
  ]);
});

test('Acceptance check 4: a card that a subject already has is rejected', async () => {
  const { qrCode } = await register();
  await openForm();
  await camera.show(qrCode);
  await screen.findByText('Code already assigned to subject R-001.');
  await type('Subject number', 'R-002');
  await press('Save subject');
  await screen.findByText('Scan the card, or type its code.');
  await pass(1000);
  expect(server.tables.subjects).toHaveLength(1);
});

test('a taken number, an implausible year and a card of another study each say what is wrong', async () => {
  await register();
  await openForm();
  await scanCard();
  await type('Subject number', 'r-001');
  await type('Year of birth', '85');
  await press('Save subject');
  await screen.findByText(/^Enter a year from 1900/);
  await type('Year of birth', '');
  await press('Save subject');
  await screen.findByText('Subject number r-001 is already used in this study.');
  await press('DEMO-02', 'radio');
  await press('Save subject');
  expect(await screen.findByText(/This label is for study DEMO-01/)).toBeOnTheScreen();
});

test('a number that another site has used flags the subject, which leads to Needs attention', async () => {
  await register({}, 'hillview');
  await openForm();
  await scanCard();
  await type('Subject number', 'R-001');
  await press('Save subject');
  await pass(1000);
  await press(/Needs attention/);
  await press('Review');
  expect(screen).toHavePathname('/attention');
});

test('a card typed on another screen arrives with its study, and is logged as manual entry', async () => {
  const card = newCode('PT-');
  await startAs();
  await act(async () => router.push(`/subject/new?code=${card}&typed=1`));
  expect(await screen.findByRole('radio', { name: 'DEMO-02' })).toBeChecked();
  expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  await type('Subject number', 'P-1');
  await press('Save subject');
  await pass(1000);
  expect(screen).toHavePathname('/');
  expect(entries('link_qr')).toMatchObject([{ newValue: card, note: 'manual entry' }]);
});

test('leaving a half-filled form asks first', async () => {
  await openForm();
  await type('Subject number', 'R-009');
  await press('Back');
  await press('Keep working');
  expect(screen.getByLabelText('Subject number')).toHaveDisplayValue('R-009');
  await press('Back');
  await press('Discard');
  expect(screen).toHavePathname('/subjects');
});

test('the search finds part of a number in any case, and takes % and _ as plain text', async () => {
  for (const subjectNumber of ['R-001', 'R_100%', 'Ö-7']) await register({ subjectNumber });
  await startAs();
  await press('Subjects');
  for (const [text, found] of [
    [' r-0', 'R-001'],
    ['%', 'R_100%'],
    ['r_', 'R_100%'],
    ['ö', 'Ö-7'],
  ]) {
    await type('Search by subject number', text);
    await pass(100);
    expect(screen.getAllByText('Active')).toHaveLength(1);
    expect(screen.getByText(found)).toBeOnTheScreen();
  }
  await type('Search by subject number', 'zz');
  await screen.findByText('No subject matches');
});

test('a subject shows its samples, its history and a large QR code', async () => {
  const { other, subjectId, qrCode } = await register({ yearOfBirth: 1975 });
  const { tubeQr } = await other.save(other.collection(subjectId));
  await openSubject();
  await screen.findByText(tubeQr);
  expect(screen.getAllByText('1975')).not.toHaveLength(0);
  expect(await screen.findAllByText(/Riverside Tech/)).not.toHaveLength(0);
  await press('Show QR');
  expect(screen.getAllByLabelText(`QR code ${qrCode}`)).toHaveLength(2);
});

test('a lost card is replaced with a reason, offline too, and the old code stays taken', async () => {
  const { qrCode } = await register();
  await openSubject();
  await setOnline(false);
  await press('Edit');
  await press('Replace card');
  const card = await scanCard();
  await press('Save changes');
  await screen.findByText('Give a reason.');
  await press('Card lost', 'radio');
  await press('Save changes');
  await screen.findByText('Replaced cards');
  await setOnline(true);
  await pass(1000);
  expect(server.tables.subjects).toMatchObject([{ qrCode: card, formerCodes: [qrCode] }]);
  expect(entries('link_qr').at(-1)).toMatchObject({
    oldValue: qrCode,
    newValue: card,
    reason: 'Card lost',
  });
});

test('an edit overwrites nothing that a sync brought in unseen', async () => {
  const { other, subjectId } = await register({ yearOfBirth: 1975 });
  await openSubject();
  await press('Edit');
  await type('Year of birth', '1977');
  await press('Typing error', 'radio');
  const changes = {
    yearOfBirth: { from: 1975, to: 1976 },
    subjectNumber: { from: 'R-001', to: 'R-010' },
  };
  await other.save(other.operation('subject.edit', { subjectId, changes, reason: 'Source' }));
  await pass(31_000);

  await press('Save changes');
  await screen.findByText(/^The record now has 1976 as its year of birth/);
  await press('Save changes');
  await pass(1000);
  expect(server.tables.subjects).toMatchObject([{ subjectNumber: 'R-010', yearOfBirth: 1977 }]);
  expect(entries('update').at(-1)).toMatchObject({ oldValue: '1976', newValue: '1977' });
});

test('withdrawing needs a reason, and is audited', async () => {
  await register();
  await openSubject();
  await press('Withdraw');
  await press('Withdraw subject');
  await screen.findByText('Give a reason.');
  await press('Consent withdrawn', 'radio');
  await press('Yes, they may be used', 'radio');
  await press('Withdraw subject');
  await screen.findByText('Withdrawn on');
  await pass(1000);
  expect(entries('withdraw')).toMatchObject([
    { newValue: 'Withdrawn', reason: 'Consent withdrawn' },
  ]);
  await press('Close');
  expect(screen).toHavePathname('/subjects');
});

test('Withdraw asks about the samples already taken, and their use can be revoked later', async () => {
  const { other, subjectId } = await register();
  await other.save(other.collection(subjectId));
  await openSubject();
  await press('Withdraw');
  await press('Lost to follow-up', 'radio');
  await press('Withdraw subject');
  await screen.findByText('Choose whether samples already taken may still be used.');
  await press('Yes, they may be used', 'radio');
  await press('Withdraw subject');
  await screen.findByText('Subject withdrawn');
  expect(screen.queryByText('Do not test')).toBeNull();

  await press('Revoke use');
  await press('Consent withdrawn', 'radio');
  await press('Revoke the use of all samples');
  await screen.findByText('Use revoked on');
  await pass(1000);
  expect(server.tables.samples).toMatchObject([{ doNotTest: true }]);
  expect(screen.queryByText('Revoke use')).toBeNull();
});

test('subjects sort by number, and are found whatever the dashes and digits', async () => {
  for (const subjectNumber of ['10', '2', '1', 'R-100']) await register({ subjectNumber });
  await startAs();
  await press('Subjects');
  await screen.findByText('R-100');
  const listed = () => screen.getAllByText(/^(R-)?\d+$/).map(({ props }) => props.children);
  expect(listed()).toEqual(['1', '2', '10', 'R-100']);
  await type('Search by subject number', 'r１００');
  await pass(100);
  expect(listed()).toEqual(['R-100']);
});

test('subject 7 beside subject 007 is saved only as another person', async () => {
  await register({ subjectNumber: '007' });
  await openForm();
  await scanCard();
  await type('Subject number', '7');
  await press('Save subject');
  await screen.findByText('Is this the same person?');
  await press('Same person: do not save');
  await pass(1000);
  expect(server.tables.subjects).toHaveLength(1);
  await press('Save subject');
  await press('Another person: save 7');
  await pass(1000);
  expect(server.tables.subjects).toHaveLength(2);
});

test('a new card left in the Code field is not passed over by Save', async () => {
  await register();
  await openSubject();
  await press('Edit');
  await type('Year of birth', '1980');
  await press('Card lost', 'radio');
  await press('Replace card');
  await press('Type the code');
  const card = newCode('SUB-');
  await type('Code', card);
  await press('Save changes');
  await screen.findByText(/was still in the Code field/);
  await press('Save changes');
  await pass(1000);
  expect(server.tables.subjects).toMatchObject([{ qrCode: card, yearOfBirth: 1980 }]);
});

test.each([
  ['starts like a usual one', 'Consent withdrawn, by letter', null, 'Consent withdrawn, by letter'],
  ['comes before a usual one', 'By letter', 'Consent withdrawn', 'Consent withdrawn: By letter'],
])('a typed reason that %s loses no word', async (_, typed, usual, reason) => {
  await register();
  await openSubject();
  await press('Withdraw');
  await type('Or write your own', typed);
  if (usual) await press(usual, 'radio');
  await press('Yes, they may be used', 'radio');
  await press('Withdraw subject');
  await pass(1000);
  expect(entries('withdraw')).toMatchObject([{ reason }]);
});

test('if the first download is cut, nothing is called empty or unknown', async () => {
  const { qrCode } = await register();
  globalThis.fetch = (url, init) =>
    url.includes('/sync/changes') ? Promise.reject(new TypeError('Cut')) : server.fetch(url, init);
  launch();
  await signIn();
  await press('Subjects');
  await screen.findByText('This site’s data has not arrived');
  await press('Collect', 'tab');
  await screen.findByText(/^Still downloading/);
  await camera.show(qrCode);
  await screen.findByText(/^This site’s data has not arrived on this phone yet/);
});

test('a subject that came ahead of the download says that its tubes and history may lack some', async () => {
  const { qrCode } = await register();
  await startAsNewPhone();
  await press('Subjects', 'tab');
  await screen.findByText(/some may be missing here/);
  await press(new RegExp(qrCode));
  await screen.findByText(/this history may not be whole yet/);
});
