// Hands every part's texts to i18n, which so depends on none of them.
import { REFUSAL_TEXTS, REFUSAL_WORDINGS } from '@csc/domain';
import { common } from '@/components/texts';
import { attention } from '@/features/attention/texts';
import { collect } from '@/features/collect/texts';
import { home } from '@/features/home/texts';
import { prepare } from '@/features/prepare/texts';
import { results } from '@/features/results/texts';
import { samples } from '@/features/samples/texts';
import { session } from '@/features/session/texts';
import { shipments } from '@/features/shipments/texts';
import { subjects } from '@/features/subjects/texts';
import { i18n } from '@/i18n';
import { account } from '@/shared/account/texts';
import { audit } from '@/shared/audit/texts';
import { drafts } from '@/shared/drafts/texts';
import { forms } from '@/shared/forms/texts';
import { records } from '@/shared/records/texts';
import { schedule } from '@/shared/schedule/texts';
import { camera } from '@/shared/scanner/cameraTexts';
import { scanner } from '@/shared/scanner/texts';
import { sync } from '@/shared/sync/texts';

const en = {
  account,
  attention,
  audit,
  camera,
  collect,
  common,
  drafts,
  forms,
  home,
  prepare,
  records,
  refusal: { ...REFUSAL_TEXTS, ...(REFUSAL_WORDINGS as object) },
  results,
  samples,
  scanner,
  schedule,
  session,
  shipments,
  subjects,
  sync,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

for (const [part, texts] of Object.entries(en)) i18n.addResourceBundle('en', part, texts);
