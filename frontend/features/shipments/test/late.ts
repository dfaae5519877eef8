import { colleague, pass, press, setOnline, signAs, startAs } from '@/test/app';
import { scan, see } from '@/test/collect';
import { confirm, findings, sendBox, startReceiving, stored } from './steps';

async function loseTube() {
  const { clinic, tubes, box } = await sendBox(2);
  const [lost] = tubes;
  const exceptions = [{ sampleId: lost.sampleId, condition: 'missing' }];
  await (await colleague('lab')).receive(box().id, { exceptions });
  return { clinic, lost };
}

describe('a missing tube that turns up', () => {
  test('by itself is received from its detail, offline too, and can be held at once', async () => {
    const { lost } = await loseTube();
    await startAs('lab');
    await setOnline(false);
    await press('Scan', 'tab');
    await scan(lost.tubeQr);
    await press('Scan it to receive it');
    await see('Scan the box, or a missing tube');
    await scan(lost.tubeQr);
    await press('Thawed', 'radio');
    await press('Put it on hold', 'checkbox');
    await press('Receive this tube');
    await signAs('lab');
    await press('Sign and confirm');
    await see(`${lost.tubeQr} is now Received.`);
    await press('Open that tube');
    await see('Do not test this tube');
    await setOnline(true);
    await pass(1000);
    expect(stored(lost)).toMatchObject({
      status: 'Received',
      receiptCondition: 'thawed',
      doNotTest: true,
    });
  });

  test('in another box is received with that box', async () => {
    const { clinic, lost } = await loseTube();
    const { box, tubes } = await sendBox(1, { courierRef: 'BOX 2' });
    await startReceiving();
    await scan(tubes[0].tubeQr);
    await see(/is not a missing tube/);
    await scan(box().qrCode);
    await see('Scan each tube: 0 of 1');
    await scan(lost.tubeQr);
    await see(`${lost.tubeQr} was missing from another box`);
    await press('It was in the box');
    await confirm();
    expect(findings([lost])).toEqual(['Received ok']);
    expect(box().unexpectedCodes).toEqual([]);
    expect((await clinic.history(lost.sampleId)).at(-1).note).toBe(`found in ${box().qrCode}`);
  });
});
