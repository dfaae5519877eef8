// Where the symbol and the text go on one label. Lengths are in millimetres.
import { symbolOf, type QrSymbol } from './qr';
import type { Size } from './stock';

export interface Label {
  readonly code: string;
  /** The study and what the code is for. */
  readonly caption: string;
  /** A line of the study's own. */
  readonly text?: string;
  /** Leaves a line on which to write the subject's number. */
  readonly hasSubjectSpace?: boolean;
}

interface Writing {
  readonly lines: readonly string[];
  readonly fontSize: number;
}

export interface Layout {
  readonly qr: QrSymbol;
  readonly symbol: { x: number; y: number; side: number };
  readonly text: Writing & { x: number; y: number };
}

/** Of the font's size. Courier's characters all have one width. */
const CHARACTER_WIDTH = 0.6;
export const LINE_HEIGHT = 1.15;

const SMALLEST_MODULE = 0.3;
const SMALLEST_FONT = 1.55;
const LARGEST_FONT = 4;
const SMALLEST_MARGIN = 1;

/** Breaks after hyphens, but no minus sign, and at spaces, and inside a word only where `width` forces it. */
function wrap(text: string, width: number): string[] {
  const line = new RegExp(`.{1,${width}}(?:$|(?<=\\w-)| )|.{1,${width}}`, 'g');
  return (text.match(line) ?? []).map((part) => part.trim());
}

function largestWriting(label: Label, space: Size): Writing | undefined {
  const { code, caption, text = '' } = label;
  const words = `${code} ${caption} ${text}`.split(/(?<=\w-)| /);
  const wholeWords = Math.min(12, Math.max(...words.map(({ length }) => length)));
  for (let fontSize = LARGEST_FONT; fontSize >= SMALLEST_FONT; fontSize -= 0.05) {
    const width = Math.floor(space.width / (fontSize * CHARACTER_WIDTH));
    if (width < wholeWords) continue;
    const lines = [...wrap(code, width), ...wrap(caption, width), ...wrap(text, width)];
    // The empty line gives a pen its height.
    if (label.hasSubjectSpace) lines.push('', 'Subj.'.padEnd(width, '_'));
    if (lines.length * fontSize * LINE_HEIGHT <= space.height) return { lines, fontSize };
  }
  return undefined;
}

/** The text goes beside the symbol, or under it on an upright label. Throws if they do not fit. */
export function layOut(label: Label, { width, height }: Size): Layout {
  const isWide = width > height;
  const [long, short] = isWide ? [width, height] : [height, width];
  const qr = symbolOf(label.code);
  const smallest = qr.side * SMALLEST_MODULE;
  const side = Math.max(smallest, Math.min(short, long / 2));
  // A printer drifts, and a larger label has room to allow for more.
  const margin = Math.max(SMALLEST_MARGIN, short / 12);
  const [along, across] = [long - side - margin, short - 2 * margin];
  const space = isWide ? { width: along, height: across } : { width: across, height: along };
  const writing = side <= short && largestWriting(label, space);
  if (!writing) {
    throw new Error(
      `A label of ${width} x ${height} mm is too small for a QR code of ${smallest.toFixed(1)} mm and its text.`,
    );
  }

  const centred = (short - side) / 2;
  const { lines, fontSize } = writing;
  if (isWide) {
    const y = (height - lines.length * fontSize * LINE_HEIGHT) / 2;
    return { qr, symbol: { x: 0, y: centred, side }, text: { ...writing, x: side, y } };
  }
  const longest = Math.max(...lines.map(({ length }) => length));
  const x = (width - longest * fontSize * CHARACTER_WIDTH) / 2;
  return { qr, symbol: { x: centred, y: 0, side }, text: { ...writing, x, y: side } };
}
