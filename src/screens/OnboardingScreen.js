import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import LanguageGrid from '../components/account/LanguageGrid';
import WelcomeHeading from '../components/account/WelcomeHeading';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import SectionLabel from '../components/common/SectionLabel';
import { settingsChanged } from '../redux/slices/settingsSlice';
import { backdropColors } from '../utils/theme';

function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmLanguage = () => dispatch(settingsChanged({ hasConfirmedLanguage: true }));
  return (
    <Screen
      backdropColor={backdropColors.brand}
      footer={<Button label={t('common.continue')} onPress={confirmLanguage} />}
    >
      <WelcomeHeading emblemSize={112} />
      <SectionLabel>{t('onboarding.choose_language')}</SectionLabel>
      <LanguageGrid />
    </Screen>
  );
}

export default OnboardingScreen;
