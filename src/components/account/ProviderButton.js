import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import useAsyncAction from '../../hooks/useAsyncAction';
import { toastShown } from '../../redux/slices/toastsSlice';
import { signInWithProvider } from '../../redux/thunks/signInThunks';
import { colors } from '../../utils/theme';
import Button from '../common/Button';

function ProviderButton({ provider, isDisabled }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [startSignIn, isSigningIn] = useAsyncAction(async () => {
    if (!(await dispatch(signInWithProvider(provider)))) {
      dispatch(toastShown({ messageKey: 'sign_in.cancelled', tone: 'info' }));
    }
  });
  return (
    <Button
      label={t(`sign_in.with_${provider}`)}
      icon={`logo-${provider}`}
      isLoading={isSigningIn}
      isDisabled={isDisabled}
      onPress={startSignIn}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.providerButton },
});

export default ProviderButton;
