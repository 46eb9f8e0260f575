import { useTranslation } from 'react-i18next';
import LanguageGrid from '../components/account/LanguageGrid';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';

function LanguageScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.language')} />}>
      <LanguageGrid />
    </Screen>
  );
}

export default LanguageScreen;
