import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../components/common/Button';
import PageHeading from '../components/common/PageHeading';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import TextField from '../components/common/TextField';
import useAsyncAction from '../hooks/useAsyncAction';
import { requestEmailCode } from '../redux/thunks/signInThunks';
import { getErrorMessageKey } from '../utils/errorMessages';
import { backdropColors } from '../utils/theme';

function EmailScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });

  async function sendCode(values) {
    const email = values.email.trim();
    // KeyboardAvoidingView on the next screen does not measure a keyboard that is already open.
    Keyboard.dismiss();
    await dispatch(requestEmailCode(email));
    navigation.navigate('EmailCode', { email });
  }

  function showFieldError(error) {
    const key = error.fields?.email ? 'sign_in.email_invalid' : getErrorMessageKey(error);
    setError('email', { message: t(key) });
  }

  const [submitEmail, isSending] = useAsyncAction(() => handleSubmit(sendCode)(), showFieldError);

  return (
    <Screen
      backdropColor={backdropColors.brand}
      header={<ScreenHeader />}
      footer={<Button label={t('sign_in.send_code')} isLoading={isSending} onPress={submitEmail} />}
    >
      <PageHeading title={t('sign_in.email_title')} subtitle={t('sign_in.email_subtitle')} />
      <TextField
        control={control}
        name="email"
        label={t('sign_in.email_label')}
        placeholder={t('sign_in.email_label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
    </Screen>
  );
}

export default EmailScreen;
