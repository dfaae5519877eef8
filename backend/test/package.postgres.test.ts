// Runs the commands of docs/running-a-study.md, in order, with the packed program.
import { execFileSync, spawn } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { temporaryDirectory } from './support/backend';
import { post, signIn } from './support/client';
import { readCsv, ROOT, scanPdf, watch } from './support/program';
import { workbookOf } from './support/workbook';

const PAGE = readFileSync(join(ROOT, 'docs/running-a-study.md'), 'utf8');
const directory = temporaryDirectory();
const installed = join(directory, 'lib/node_modules/clinical-sample-collection');
const cluster = new URL(inject('backend').url);
const urlOf = (role, database = 'study') => `postgres://${role}@127.0.0.1/${database}`;
const SUPERUSER = { PGUSER: 'postgres', PGPASSWORD: cluster.password };
const OWNER = { PGPASSWORD: 'server secret' };
const ADMINISTRATOR = { PGPASSWORD: 'admin secret', DATABASE_URL: urlOf('study_admin') };
const study = { url: '', password: '' };
const servers = [];

const under = (heading) => /```sh\n([^]*?)```/.exec(PAGE.split(`# ${heading}\n`)[1])[1];
const exampleUnder = (heading) => /```csv\n([^]*?)```/.exec(PAGE.split(`# ${heading}\n`)[1])[1];
const read = (name) => readFileSync(join(directory, name));

function start(script, env, input?) {
  const child = spawn('bash', ['-ec', script], {
    cwd: directory,
    // Without a terminal, password prompts read standard input.
    detached: true,
    env: {
      ...process.env,
      PATH: join(directory, 'bin') + delimiter + process.env.PATH,
      npm_config_prefix: directory,
      npm_config_prefer_offline: 'true',
      PGHOST: '127.0.0.1',
      PGPORT: cluster.port,
      PORT: '0',
      ...env,
    },
  });
  return watch(child, input);
}

async function run(script, env = {}, input?) {
  const { status, output } = await start(script, env, input).ended;
  expect(status, output).toBe(0);
  return output;
}

function serve(script) {
  servers.push(start(script.replace(/^clinical/m, 'exec clinical'), OWNER));
  return servers.at(-1).served();
}

beforeAll(async () => {
  execFileSync('npm', ['pack', '--pack-destination', directory], { cwd: ROOT, stdio: 'pipe' });
  await run(under('Install'));
  const typed = 'server secret\nserver secret\nadmin secret\nadmin secret\n';
  // Each createuser would otherwise buffer the other's lines away.
  const prompted = `createuser() { read -r a; read -r b; command createuser "$@" <<<"$a"$'\\n'"$b"; }`;
  await run(`${prompted}\n${under('Create the database')}`, SUPERUSER, typed);
  [study.url] = await Promise.all([serve(under('Serve')), serve(under('Serve'))]);
  await run(under('Name the administrators'), OWNER);
  const output = await run(under('Set up the study'), ADMINISTRATOR);
  [study.password] = /\w{4}(-\w{4}){3}/.exec(output);
}, 900_000);

afterAll(() => Promise.all(servers.map(({ child, ended }) => (child.kill(), ended))));

test('the package has the whole web app, and none of its build tools', async () => {
  const filesIn = (root) => readdirSync(join(root, 'frontend/dist'), { recursive: true }).sort();
  expect(filesIn(installed)).toEqual(filesIn(ROOT));
  for (const tool of ['expo', 'react-native', 'tsx', 'esbuild', 'typescript']) {
    expect(existsSync(join(installed, 'node_modules', tool))).toBe(false);
  }
  const page = await fetch(study.url);
  expect(page.headers.get('strict-transport-security')).toContain('max-age');
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  expect((await fetch(study.url + script)).status).toBe(200);
});

test.each([
  'demo',
  'serve',
  'console',
  'import schedule',
  'import accounts',
  'labels',
  'export',
  'verify',
])('%s has help', async (name) => {
  expect(await run(`clinical-sample-collection ${name} --help`)).toContain('DATABASE_URL');
});

test('a study has no demo accounts and no page of labels', async () => {
  const credentials = { email: 'staff@example.org', password: study.password };
  expect((await post(study, '/auth/sign-in', credentials)).status).toBe(401);
  expect((await fetch(`${study.url}/labels`)).status).toBe(404);
});

test("the package holds the monitor's pages", async () => {
  expect(await (await fetch(`${study.url}/monitor/trail`)).text()).toContain(
    '/monitor/files/main.js',
  );
  expect((await fetch(`${study.url}/monitor/files/main.js`)).status).toBe(200);
});

test('a sample is collected with printed labels, and exported with its trail', async () => {
  await run(under('Print labels'), ADMINISTRATOR);
  const [qrCode] = await scanPdf(read('subjects.pdf'), 300);
  const [tubeQr] = await scanPdf(read('tubes.pdf'), 300);

  const nurse = await signIn(study, 'nurse');
  const newPassword = 'heron under the bridge';
  await nurse.post('/auth/change-password', { password: study.password, newPassword });
  study.password = newPassword;
  const { studies, sampleTypes } = await nurse.page();
  const subject = { studyId: studies[0].id, subjectNumber: '007', qrCode };
  const { subjectId } = await nurse.save(nurse.registration(subject));
  await nurse.save(nurse.collection(subjectId, { tubeQr, sampleTypeId: sampleTypes[0].id }));

  await run(under('Export'), ADMINISTRATOR);
  expect(readCsv(String(read('samples.csv')))).toMatchObject([
    { tube_code: tubeQr, subject_number: '007', status: 'Collected', created_by: 'North Nurse' },
  ]);
  const trail = readCsv(String(read('audit.csv'))).map((row) => `${row.user_name}: ${row.record}`);
  expect(trail).toEqual(
    expect.arrayContaining([
      'study_server: study_admin',
      'study_admin: ONC-12',
      'study_admin: nurse@example.org',
      'study_admin: tube labels',
      `North Nurse: ${tubeQr}`,
    ]),
  );
});

test('an administrator imports the example schedule, also from a workbook, and the example accounts', async () => {
  const example = exampleUnder('Import a schedule');
  writeFileSync(join(directory, 'schedule.csv'), example);
  expect(await run(under('Import a schedule'), ADMINISTRATOR)).toContain('Imported: 5 added.');
  const rows = example.split('\n').map((line) => line.split(','));
  writeFileSync(join(directory, 'schedule.xlsx'), await workbookOf({ rows }));
  const again = under('Import a schedule').replaceAll('.csv', '.xlsx');
  expect(await run(again, ADMINISTRATOR)).toContain('Nothing to change');

  writeFileSync(join(directory, 'accounts.csv'), exampleUnder('Import accounts'));
  const [name] = /passwords-\w+\.csv/.exec(await run(under('Import accounts'), ADMINISTRATOR));
  const [email, password] = String(read(name)).split('\n')[1].split(',');
  expect((await post(study, '/auth/sign-in', { email, password })).status).toBe(200);
});

test('a restored backup has the same trail, accounts, administrators and protection', async () => {
  await run(under('Verify the trail'), ADMINISTRATOR);
  await run(under('Back up and restore'), OWNER);
  await run(under('Restore'), SUPERUSER);
  const restored = { ...ADMINISTRATOR, DATABASE_URL: urlOf('study_admin', 'study_restored') };
  expect(
    await run('clinical-sample-collection verify --against digest-1.json', restored),
  ).toContain('is unchanged');

  const url = await serve(under('Serve').replace('/study\n', '/study_restored\n'));
  const nurse = await signIn({ ...study, url }, 'nurse');
  expect((await nurse.pull()).samples).toHaveLength(1);
  const inConsole = (statement) => `clinical-sample-collection console -c "${statement}"`;
  await run(inConsole(`select reset_password('nurse@example.org', reason => 'Forgot')`), restored);
  const refused = await start(inConsole(`select add_administrator('postgres')`), restored).ended;
  expect(refused.output).toContain('permission denied');
});

test('the installed demo starts on its embedded database', async () => {
  const demo = start('exec clinical-sample-collection demo', { DATABASE_URL: '' });
  servers.push(demo);
  expect((await fetch(`${await demo.served()}/labels/sheet.pdf`)).status).toBe(200);
});

test('serve stops cleanly on SIGTERM', async () => {
  servers[0].child.kill();
  expect((await servers[0].ended).status).toBe(0);
});
