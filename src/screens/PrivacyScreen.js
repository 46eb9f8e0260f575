import { useTranslation } from 'react-i18next';
import InfoCard from '../components/common/InfoCard';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import { colors } from '../utils/theme';

const SECTIONS = [
  { key: 'therapy', icon: 'heart-outline', color: colors.danger },
  { key: 'device', icon: 'phone-portrait-outline', color: colors.gold },
  { key: 'server', icon: 'cloud-outline', color: colors.blue },
  { key: 'sharing', icon: 'eye-off-outline', color: colors.violet },
  { key: 'deletion', icon: 'trash-outline', color: colors.streak },
  { key: 'texts', icon: 'document-text-outline', color: colors.snake },
];

function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      {SECTIONS.map(({ key, ...iconProps }) => (
        <InfoCard
          key={key}
          {...iconProps}
          title={t(`privacy.${key}_title`)}
          text={t(`privacy.${key}_text`)}
        />
      ))}
    </Screen>
  );
}

export default PrivacyScreen;
