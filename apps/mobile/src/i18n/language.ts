import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { createPersistedState } from '../lib/persistedState';
import * as en from './en';
import * as ko from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type Language = 'en' | 'ko';
export type LanguagePreference = 'system' | Language;

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  ko: { translation: ko },
};

export const useLanguagePreference = createPersistedState<{ preference: LanguagePreference }>(
  'language',
  { preference: 'system' },
);

function resolveLanguage(preference: LanguagePreference): Language {
  if (preference !== 'system') {
    return preference;
  }
  return getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
}

void i18next.use(initReactI18next).init({
  resources,
  lng: resolveLanguage('system'),
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

useLanguagePreference.subscribe(
  ({ preference }) => void i18next.changeLanguage(resolveLanguage(preference)),
);
