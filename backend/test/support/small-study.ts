// Nine days of DEMO-02, with few enough tubes to work every figure out on paper. Times are in UTC.
import { newCode, signIn, type Server } from './client';

/** It begins on Monday, 7 January 2030, and leaves the server's clock at noon on the 16th. */
export async function runSmallStudy(server: Server & { wait(ms: number): void }) {
  const at = (time: string) => server.wait(Date.parse(`2030-01-${time}:00Z`) - server.now());
  const user = (mailbox: string) => signIn(server, mailbox, { deviceId: `${mailbox}-phone` });
  const enrol = (client, subjectNumber: string) =>
    client.save(client.registration({ studyId: 'demo-02', subjectNumber, qrCode: newCode('PT-') }));
  const draw = (client, { subjectId }, fields = {}) =>
    client.save(client.collection(subjectId, { tubeQr: newCode('VL-'), ...fields }));
  async function aliquot(client, parent) {
    const preparation = client.preparation(parent.sampleId, [2]);
    preparation.payload.children[0].tubeQr = newCode('VL-');
    return (await client.save(preparation)).children[0];
  }
  const report = (client, { sampleId }) =>
    client.save(client.operation('sample.report', { sampleId, reportedAt: client.time() }));
  const except = ({ sampleId }, condition: string) => ({ exceptions: [{ sampleId, condition }] });

  at('07T08:00');
  let [tech, hillview] = [await user('tech'), await user('hillview')];
  const [near, far] = [await enrol(tech, '007'), await enrol(hillview, '2001')];
  const blood = await draw(tech, near);
  at('07T08:20');
  const serum = await aliquot(tech, blood);
  const spilled = await aliquot(
    tech,
    await draw(tech, near, { collectedAt: tech.time(-1_200_000) }),
  );
  await tech.save(tech.invalidation(spilled.sampleId));
  at('07T08:30');
  const edited = await draw(tech, near, { comments: '<img src=x onerror=alert(1)>' });
  await tech.save(tech.edit(edited.sampleId, { volumeMl: { from: 5, to: 4.5 } }));
  at('07T09:00');
  const typed = newCode('VL-');
  const lost = await draw(tech, near, { tubeQr: typed, manualEntry: [typed] });
  const farBlood = await draw(hillview, far);
  at('07T10:00');
  let box = await tech.ship('central-lab', serum.sampleId, edited.sampleId, lost.sampleId);
  at('07T14:00');
  const lab = await user('lab');
  await lab.receive(box, except(lost, 'missing'));
  at('07T18:00');
  await report(lab, serum);
  at('07T20:30');
  await report(lab, edited);

  at('08T09:00');
  box = await (await user('hillview')).ship('prep-lab', farBlood.sampleId);
  at('08T13:00');
  const prep = await user('prep');
  await prep.receive(box);
  at('08T14:00');
  const leaked = await aliquot(prep, farBlood);
  at('08T15:00');
  box = await prep.ship('central-lab', leaked.sampleId);
  at('09T09:00');
  await (await user('lab')).receive(box, except(leaked, 'leaked'));

  at('14T08:00');
  [tech, hillview] = [await user('tech'), await user('hillview')];
  const { subjectId } = far;
  await hillview.save(
    hillview.operation('visit.dose', { subjectId, visit: 'Day 1', dosedAt: hillview.time() }),
  );
  const stuck = await draw(tech, near);
  const otherStudy = await tech.collect();
  await tech.push(tech.collection(otherStudy.subjectId, { tubeQr: otherStudy.tubeQr }));
  at('14T08:44');
  const late = await draw(hillview, far, {
    expectedTubeId: 'demo-02-pk-30',
    deviationReason: 'Blocked',
  });
  await hillview.save(
    hillview.operation('visit.miss', {
      subjectId,
      expectedTubeId: 'demo-02-pk-60',
      reason: 'Felt faint',
    }),
  );
  await hillview.push(hillview.collection(subjectId, { tubeQr: late.tubeQr }));
  at('14T11:00');
  const slowBox = await tech.ship('central-lab', stuck.sampleId, otherStudy.sampleId);

  at('16T12:00');
  for (const mailbox of ['tech', 'prep', 'lab']) await user(mailbox);
  return {
    near,
    far,
    blood,
    serum,
    spilled,
    edited,
    lost,
    farBlood,
    leaked,
    stuck,
    late,
    otherStudy,
    slowBox,
  };
}
