import { useTranslation } from 'react-i18next';
import { getLanguage } from '../i18n/languages';

export default function useLanguage() {
  const { i18n } = useTranslation();
  return getLanguage(i18n.language);
}
