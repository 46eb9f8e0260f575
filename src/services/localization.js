import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export const localization = {
  listDeviceLanguages: () => getLocales().map((locale) => locale.languageCode),

  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  /** Stores `direction` natively. It takes effect when the app next loads. */
  setLayoutDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
