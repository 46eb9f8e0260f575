import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAccount, selectIsGuest } from '../../redux/slices/accountSlice';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSelector(selectAccount);
  const isGuest = useSelector(selectIsGuest);
  const title = isGuest
    ? t('settings.guest')
    : (user.email ?? t(`settings.account_${user.providers[0]}`));
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile
          icon={isGuest ? 'person-outline' : 'shield-checkmark-outline'}
          color={isGuest ? colors.gold : colors.success}
        />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t(isGuest ? 'settings.guest_hint' : 'settings.signed_in_hint')}
          </AppText>
        </View>
      </View>
      {isGuest && (
        <Button label={t('sign_in.title')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

export default AccountCard;
