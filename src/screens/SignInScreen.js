import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AccountNotices from '../components/account/AccountNotices';
import ProviderButton from '../components/account/ProviderButton';
import WelcomeHeading from '../components/account/WelcomeHeading';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import useAsyncAction from '../hooks/useAsyncAction';
import useSignInProviders from '../hooks/useSignInProviders';
import { selectIsGuest, selectIsSignedIn } from '../redux/slices/accountSlice';
import { selectIsOnline } from '../redux/slices/syncSlice';
import { continueAsGuest } from '../redux/thunks/signInThunks';
import { backdropColors, colors, sizes } from '../utils/theme';

function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  const isUpgrade = useSelector(selectIsSignedIn);
  const isGuest = useSelector(selectIsGuest);
  // After a 401 on an account, signing in again is what opens its journal.
  const isGuestPrimary = isGuest && !isUpgrade;
  const isOnline = useSelector(selectIsOnline);
  const providers = useSignInProviders();
  const [startAsGuest, isStarting] = useAsyncAction(() => dispatch(continueAsGuest()));

  const languageButton = (
    <IconButton
      icon="language-outline"
      label={t('settings.language')}
      onPress={() => navigation.navigate('Language')}
    />
  );
  const guestButton = (
    <Button
      label={t('sign_in.as_guest')}
      variant={isGuestPrimary ? 'primary' : 'secondary'}
      isLoading={isStarting}
      onPress={startAsGuest}
    />
  );
  return (
    <Screen
      backdropColor={backdropColors.brand}
      header={<ScreenHeader action={!isUpgrade && languageButton} />}
    >
      <AccountNotices />
      <WelcomeHeading emblemSize={height < sizes.shortScreenHeight ? 64 : 168} />
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('sign_in.offline')} />}
      {isGuestPrimary && guestButton}
      <AppText variant="note" color={colors.textSecondary} isCentered>
        {t(isUpgrade ? 'sign_in.upgrade_hint' : 'sign_in.account_hint')}
      </AppText>
      <Button
        label={t('sign_in.with_email')}
        icon="mail-outline"
        variant={isGuestPrimary ? 'secondary' : 'primary'}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('Email')}
      />
      {providers.map((provider) => (
        <ProviderButton key={provider} provider={provider} isDisabled={!isOnline} />
      ))}
      {!isGuestPrimary && !isUpgrade && guestButton}
      <Button
        label={t('privacy.title')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}

export default SignInScreen;
