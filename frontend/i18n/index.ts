import { REFUSAL_TEXTS, REFUSAL_WORDINGS } from '@csc/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { common } from '@/components/texts';
import { camera } from '@/features/scanner/cameraTexts';
import { attention } from '@/features/attention/texts';
import { audit } from '@/features/audit/texts';
import { collect } from '@/features/collect/texts';
import { drafts } from '@/features/drafts/texts';
import { forms } from '@/features/forms/texts';
import { home } from '@/features/home/texts';
import { prepare } from '@/features/prepare/texts';
import { records } from '@/features/records/texts';
import { samples } from '@/features/samples/texts';
import { scanner } from '@/features/scanner/texts';
import { session } from '@/features/session/texts';
import { shipments } from '@/features/shipments/texts';
import { subjects } from '@/features/subjects/texts';

const en = {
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
  samples,
  scanner,
  session,
  shipments,
  subjects,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React renders text as text; escaping would show "O'Neil" as "O&#39;Neil".
  interpolation: { escapeValue: false },
});
