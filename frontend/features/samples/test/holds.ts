import { screen } from '@testing-library/react-native';
import { colleague, pass, press, server, setOnline, signAs } from '@/test/app';
import { nextSync } from '@/test/collect';
import { expectNewestEvent, openTube, sees } from './steps';

const stored = ({ sampleId }) => server.tables.samples.find(({ id }) => id === sampleId);

async function sign(action, reason, meaning, mailbox = 'staff') {
  await press(action);
  await press(reason, 'radio');
  await press('Continue');
  await sees(new RegExp(`^You sign as .* Meaning: ${meaning}\\.$`));
  await signAs(mailbox);
  await press(/^Sign (and|for) /);
}

describe('holds and disposal', () => {
  test('Late discovery: a hold on a shipped tube reaches the lab’s aliquots, until it is lifted', async () => {
    const [clinic, lab] = [await colleague(), await colleague('prep')];
    const tube = await clinic.collect();
    await lab.receive(await clinic.ship('prep-lab', tube.sampleId));
    const [aliquot] = (await lab.save(lab.preparation(tube.sampleId, [1]))).children;
    await openTube(tube);
    expect(screen.queryByText('Record disposal')).toBeNull();
    await press('Put on hold');
    await press('Continue');
    await sees('Give a reason.');
    await press('May be the wrong subject', 'radio');
    await press('Continue');
    await signAs();
    await press('Sign and hold');
    await sees('Do not test this tube');
    await pass(1000);
    expect(stored(aliquot).causes).toMatchObject([{ reason: 'May be the wrong subject' }]);

    await sign('Lift the hold', 'Query answered', 'the hold is lifted');
    await expectNewestEvent(/Hold lifted.*Query answered.*Signed by Riverside Staff/);
    await pass(1000);
    expect([tube, aliquot].map(stored)).toMatchObject([{ doNotTest: false }, { doNotTest: false }]);
  });

  test('a lab cannot lift another site’s hold, but signs offline that it disposed of the tube', async () => {
    const clinic = await colleague();
    const tube = await clinic.collect();
    await (await colleague('lab')).receive(await clinic.ship('central-lab', tube.sampleId));
    await clinic.save(clinic.signature('sample.hold', { sampleId: tube.sampleId, reason: 'Why' }));
    await openTube(tube, 'lab');
    expect(screen.queryByText('Lift the hold')).toBeNull();
    await setOnline(false);
    await sign('Record disposal', 'Not to be tested', 'disposal', 'lab');
    await sees(/^Disposed of on/);
    expect(screen.queryByText('Record disposal')).toBeNull();
    await setOnline(true);
    await pass(1000);
    expect((await clinic.history(tube.sampleId)).at(-1)).toMatchObject({
      reason: 'Not to be tested',
      signature: { meaning: 'disposal', userId: 'central-tech' },
    });
  });
});

test('a hold that arrives while another screen is in front shows on returning', async () => {
  const tech = await colleague();
  const tube = await tech.collect();
  const [child] = (await tech.save(tech.preparation(tube.sampleId, [1]))).children;
  await openTube(tube);
  await press(new RegExp(child.tubeQr));
  await tech.save(tech.signature('sample.hold', { sampleId: tube.sampleId, reason: 'Cloudy' }));
  await nextSync();
  await press('Close');
  await screen.findAllByText(/Do not test/);
});
