import { LOADERS } from './loaders';

const DEFAULT_LANGUAGE = 'en';

// `speechTag` is the full BCP 47 tag that speech input and output need. `usesSystemFont` marks the
// scripts that the bundled fonts do not cover.
const LANGUAGE_DEFINITIONS = [
  { code: 'en', nativeName: 'English', speechTag: 'en-US', formatTag: 'en-GB' },
  { code: 'es', nativeName: 'Español', speechTag: 'es-ES' },
  { code: 'fr', nativeName: 'Français', speechTag: 'fr-FR' },
  { code: 'de', nativeName: 'Deutsch', speechTag: 'de-DE' },
  { code: 'pt', nativeName: 'Português', speechTag: 'pt-BR' },
  { code: 'ru', nativeName: 'Русский', speechTag: 'ru-RU' },
  { code: 'uk', nativeName: 'Українська', speechTag: 'uk-UA' },
  { code: 'tr', nativeName: 'Türkçe', speechTag: 'tr-TR' },
  {
    code: 'ar',
    nativeName: 'العربية',
    speechTag: 'ar-SA',
    // Dates use the digits that the board shows, and the calendar that the streak counts in.
    formatTag: 'ar-u-ca-gregory-nu-latn',
    direction: 'rtl',
    usesSystemFont: true,
  },
  { code: 'hi', nativeName: 'हिन्दी', speechTag: 'hi-IN', usesSystemFont: true },
  { code: 'ja', nativeName: '日本語', speechTag: 'ja-JP', usesSystemFont: true },
  { code: 'ko', nativeName: '한국어', speechTag: 'ko-KR', usesSystemFont: true },
  { code: 'zh', nativeName: '简体中文', speechTag: 'zh-CN', usesSystemFont: true },
  { code: 'lt', nativeName: 'Lietuvių', speechTag: 'lt-LT' },
];

export const LANGUAGES = LANGUAGE_DEFINITIONS.filter(({ code }) => code in LOADERS).map(
  (definition) => ({
    direction: 'ltr',
    formatTag: definition.speechTag,
    usesSystemFont: false,
    ...definition,
  }),
);

export function getLanguage(languageCode) {
  return LANGUAGES.find(({ code }) => code === languageCode);
}

/** Returns the first supported code in `deviceLanguageCodes`, or the default language. */
export function selectSupportedLanguage(deviceLanguageCodes) {
  return deviceLanguageCodes.find(getLanguage) ?? DEFAULT_LANGUAGE;
}
