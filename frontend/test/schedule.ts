// A subject of the study that has a schedule.
import { MINUTE_MS } from '@csc/domain';
import { colleague, newCode } from './app';

/** Screened last week, and dosed so many minutes ago, if at all. */
export async function onDayOne(minutesSinceDose = null, subjectNumber = '2001') {
  const tech = await colleague();
  const subject = await tech.save(
    tech.registration({ studyId: 'demo-02', qrCode: newCode('PT-'), subjectNumber }),
  );
  const { subjectId } = subject;
  const ago = (minutes) => tech.time(-minutes * MINUTE_MS);
  const draw = (row, minutes = 0, fields = {}) =>
    tech.save(
      tech.collection(subjectId, {
        tubeQr: newCode('VL-'),
        expectedTubeId: `demo-02-${row}`,
        collectedAt: ago(minutes),
        ...fields,
      }),
    );
  const dose = (minutes) =>
    tech.save(tech.operation('visit.dose', { subjectId, visit: 'Day 1', dosedAt: ago(minutes) }));
  const screening = await draw('screening-blood', 7 * 24 * 60);
  const boxId = await tech.ship('central-lab', screening.sampleId);
  const preDose = minutesSinceDose === null ? null : await draw('pre-dose', minutesSinceDose + 5);
  if (preDose) await dose(minutesSinceDose);
  return { tech, subject, draw, dose, screening, preDose, boxId };
}
