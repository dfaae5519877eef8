import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  defaultNS: 'common',
  initAsync: false,
  // React renders text as text; escaping would show "O'Neil" as "O&#39;Neil".
  interpolation: { escapeValue: false },
});
