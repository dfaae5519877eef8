// A code as a QR symbol, for both the PDF and the demo's page.
import QRCode from 'qrcode';

/** In modules, on every side, as ISO/IEC 18004 asks. */
const QUIET_ZONE = 4;

export interface QrSymbol {
  /** In modules, with the quiet zone. */
  readonly side: number;
  /** The dark stretches of each row. */
  readonly bars: readonly { x: number; y: number; length: number }[];
}

export function symbolOf(code: string): QrSymbol {
  // One mode throughout, so that codes of one length give symbols of one size.
  const segments = [{ data: code, mode: 'alphanumeric' as const }];
  const { size, data } = QRCode.create(segments, { errorCorrectionLevel: 'M' }).modules;
  const bars = Array.from({ length: size }).flatMap((_, row) => {
    const modules = data.subarray(row * size, (row + 1) * size).join('');
    return Array.from(modules.matchAll(/1+/g), ({ index, 0: { length } }) => ({
      x: index + QUIET_ZONE,
      y: row + QUIET_ZONE,
      length,
    }));
  });
  return { side: size + 2 * QUIET_ZONE, bars };
}
