import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/theme';
import IconButton from '../common/IconButton';
import Wordmark from '../common/Wordmark';

function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.wordmark}>
        <Wordmark size={32} />
      </View>
      <IconButton
        icon="book-outline"
        label={t('journal.title')}
        onPress={() => navigation.navigate('Journal')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wordmark: { flex: 1, alignItems: 'flex-start' },
});

export default HomeHeader;
