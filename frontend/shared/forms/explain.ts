import { Refusal, REFUSAL_TEXTS, type RefusalCode, type RefusalValues } from '@csc/domain';
import { i18n } from '@/i18n';

interface Stored {
  readonly code?: RefusalCode;
  readonly reason?: string;
  readonly values?: RefusalValues;
}

/** A refusal in the user's words. One from a newer server keeps that server's text. */
export function explainRefusal({ code, reason = '', values }: Stored): string {
  if (!code || !(code in REFUSAL_TEXTS)) return reason;
  return i18n.t(code as 'not_found', {
    ns: 'refusal',
    replace: values,
    context: values?.context as undefined,
  });
}

/** Anything other than a refusal is the phone's storage failing. */
export function explain(error: unknown): string {
  return error instanceof Refusal ? explainRefusal(error) : i18n.t('storageFailed');
}
