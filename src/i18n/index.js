// Hermes has no Intl.PluralRules, and i18next looks for it when it loads.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { selectMembership } from '../store/sessionSlice';
import * as en from './en';
import * as pl from './pl';
import * as uk from './uk';

export const CATALOGUES = { en, uk, pl };
export const LANGUAGE_NAMES = { en: 'English', uk: 'Українська', pl: 'Polski' };

const systemLanguage =
  getLocales().find(({ languageCode }) => languageCode in CATALOGUES)?.languageCode ?? 'en';

export const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: CATALOGUES,
  lng: systemLanguage,
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Keeps the language at the phone's choice, else the member's, else the system's. Returns `unsubscribe`. */
export function followStoreLanguage(store) {
  let appliedLanguage;
  function applyLanguage() {
    const state = store.getState();
    const language = state.preferences.language ?? selectMembership(state)?.locale ?? systemLanguage;
    if (language !== appliedLanguage) {
      appliedLanguage = language;
      i18n.changeLanguage(language);
    }
  }
  applyLanguage();
  return store.subscribe(applyLanguage);
}

/** Returns the sentence for an error's `code`, or a general one if the code is unknown. */
export function translateError(error) {
  return i18n.t([`errors:${error?.code}`, 'errors:internal_error']);
}
