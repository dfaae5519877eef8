// The sheet of paper that goes with a box.
import { showTime, type Sample, type Shipment } from '@csc/domain';
import escape from 'escape-html';
import { toString as drawQrCode } from 'qrcode';
import { i18n } from '@/i18n';
import type { Names } from '@/shared/records/names';

const STYLE = `@page { margin: 15mm } body { font: 11pt sans-serif; color: #000 } svg { width: 40mm; float: right }
  table { border-collapse: collapse; width: 100%; clear: both } dt { font-weight: bold } dd { margin: 0 0 2mm }
  th, td { border-bottom: 1px solid #888; padding: 1.5mm; text-align: left } tr { break-inside: avoid }`;

const tagged = (tag: string, texts: readonly (string | number)[]): string =>
  texts.map((text) => `<${tag}>${escape(String(text))}</${tag}>`).join('');

export async function manifestPage(
  shipment: Shipment,
  tubes: readonly Sample[],
  names: Names,
): Promise<string> {
  const t = i18n.getFixedT(null, 'shipments');
  const { qrCode, fromSiteId, toSiteId, courierRef, transport, sentAt } = shipment;
  const facts = [
    [t('from'), names.site(fromSiteId)],
    [t('to'), names.site(toSiteId)],
    [t('courier'), courierRef],
    [t('transport'), transport && t(`transports.${transport}`)],
    [t('sentAt'), sentAt && showTime(sentAt)],
  ].flatMap(([label, value]) =>
    label && value ? tagged('dt', [label]) + tagged('dd', [value]) : [],
  );
  const rows = tubes.map((tube, index) =>
    tagged('td', [
      index + 1,
      tube.tubeQr,
      names.study(tube.studyId),
      tube.subjectNumber,
      names.type(tube.sampleTypeId),
      tube.volumeMl,
      tube.storageTempC ?? '',
      showTime(tube.drawnAt),
    ]),
  );
  return `<!doctype html><meta charset="utf-8">${tagged('title', [qrCode])}<style>${STYLE}</style>
    ${await drawQrCode(qrCode, { type: 'svg' })}${tagged('h1', [qrCode])}<dl>${facts.join('')}</dl>
    ${tagged('h2', [t('tubes', { count: tubes.length })])}
    <table><thead><tr>${tagged('th', Object.values(t('manifest.columns', { returnObjects: true })))}</tr></thead>
    ${rows.map((row) => `<tr>${row}</tr>`).join('')}</table>`;
}
