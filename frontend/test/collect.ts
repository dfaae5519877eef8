// The steps of a collection, as a user takes them.
import { screen } from '@testing-library/react-native';
import { colleague, newCode, pass, press, server, startAs } from './app';
import { camera } from './device';

/** One frame, and long enough for its verdict. */
export async function scan(...codes) {
  await camera.show(...codes);
  await pass(250);
}

/** Long enough with nothing in view for any code to count anew. */
export async function lookAway() {
  await camera.show();
  await pass(4500);
}

export const see = (text) => screen.findByText(text);
export const valueOf = (label) => screen.getByLabelText(label).props.value;
export const pick = (type) => press(type, 'radio');
export const save = () => press(/^Save /);

/** Opens Collect at a site with two subjects. `prepare` runs before the phone first syncs. */
export async function openCollect(prepare = async () => {}) {
  const tech = await colleague();
  const first = await tech.save(tech.registration({ subjectNumber: '1001', yearOfBirth: 1974 }));
  const second = await tech.save(tech.registration({ subjectNumber: '1002' }));
  const prepared = await prepare(tech, first, second);
  await startAs();
  await press('Collect sample');
  return { tech, first, second, prepared };
}

export async function reachTube(prepare) {
  const site = await openCollect(prepare);
  await scan(site.first.qrCode);
  await pick('Blood draw');
  return site;
}

export async function reachDetails(prepare) {
  const site = await reachTube(prepare);
  const tube = newCode('TUB-');
  await scan(tube);
  await see('Step 3 of 3: Details');
  return { ...site, tube };
}

/** Waits for the confirmation and the sync, and gives the newest sample on the server. */
export async function synced() {
  await see('Sample saved');
  await see('Synced');
  return server.tables.samples.at(-1);
}

export const entriesOf = ({ id }) =>
  server.tables.auditEntries.filter(({ recordId }) => recordId === id);

export const nextSync = () => pass(31_000);

/** The card that was used last is only offered, so it takes a tap. */
export async function confirmCard(code) {
  await scan(code);
  await press(`Use ${code}`);
}
