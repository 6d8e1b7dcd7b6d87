import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en.json';
import {remembering} from './remembering';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

// Strings take only plain `{{values}}`. Hermes has no Intl.PluralRules, so none takes a `count`.
i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Each of these would be searched on every look-up, and the strings use none.
  fallbackLng: false,
  nsSeparator: false,
  interpolation: {escapeValue: false},
});

export const t = remembering(i18next.t);
