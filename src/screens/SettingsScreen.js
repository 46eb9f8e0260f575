import { useTranslation } from 'react-i18next';
import AccountCard from '../components/account/AccountCard';
import AccountNotices from '../components/account/AccountNotices';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SectionLabel from '../components/common/SectionLabel';
import DataRows from '../components/settings/DataRows';
import PreferenceRows from '../components/settings/PreferenceRows';
import useSignOut from '../hooks/useSignOut';
import { colors } from '../utils/theme';

function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const confirmSignOut = useSignOut();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <AccountNotices />
      <AccountCard />
      <SectionLabel>{t('settings.preferences')}</SectionLabel>
      <PreferenceRows />
      <SectionLabel>{t('settings.your_data')}</SectionLabel>
      <DataRows />
      <ListCard>
        <ListRow
          icon="log-out-outline"
          title={t('settings.sign_out')}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash-outline"
          iconColor={colors.danger}
          title={t('deletion.title')}
          titleColor={colors.danger}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </ListCard>
    </Screen>
  );
}

export default SettingsScreen;
