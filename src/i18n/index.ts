import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

// Hermes has no Intl.PluralRules. i18next then uses one and other, which is right for English.
i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  fallbackLng: 'en',
  nsSeparator: false,
  interpolation: {escapeValue: false},
});

export const {t} = i18next;
