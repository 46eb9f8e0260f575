// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOADERS } from './loaders';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {},
  initAsync: false,
  fallbackLng: false,
  interpolation: { escapeValue: false },
});

/** Loads the interface text of `languageCode` and makes it the current language. */
export function activateLanguage(languageCode) {
  const { translation } = LOADERS[languageCode].loadInterfaceText();
  i18n.addResourceBundle(languageCode, 'translation', translation);
  return i18n.changeLanguage(languageCode);
}

/** Returns a board's text in the current language. The file is parsed on first use. */
export function getBoardText(boardId) {
  return LOADERS[i18n.language].boardTextLoaders[boardId]();
}

export default i18n;
