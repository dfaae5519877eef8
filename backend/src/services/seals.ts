// Keys and statements that derive from the installation's secret, and so outlive a row lost in a restore.
import { createHmac, timingSafeEqual } from 'node:crypto';

type Purpose = 'proofs' | 'signing' | 'receipt' | 'session' | 'verdict';

export function isSameSecret(given: string, expected: string): boolean {
  const [one, other] = [Buffer.from(given), Buffer.from(expected)];
  return one.length === other.length && timingSafeEqual(one, other);
}

export class Seals {
  private readonly secret: string;

  constructor(secret: string) {
    this.secret = secret;
  }

  keyFor(purpose: Purpose, subject: string): string {
    return createHmac('sha256', this.secret).update(`${purpose} ${subject}`).digest('hex');
  }

  seal(purpose: Purpose, statement: object): string {
    const text = Buffer.from(JSON.stringify(statement)).toString('base64url');
    return `${text}.${this.keyFor(purpose, text)}`;
  }

  /** Undefined unless this installation sealed it, for this purpose. */
  open<Statement>(purpose: Purpose, sealed: string | null | undefined): Statement | undefined {
    if (!sealed) return undefined;
    const [text = '', mac = ''] = sealed.split('.');
    if (!isSameSecret(mac, this.keyFor(purpose, text))) return undefined;
    return JSON.parse(Buffer.from(text, 'base64url').toString());
  }
}
